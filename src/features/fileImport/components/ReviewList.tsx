import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { CardRow } from '../../../ui/Card';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { SkippedRow } from '../convert/convertTable';
import type { SourceTable } from '../importFormat';
import { describeRowNumber } from '../reviewMessages';
import type { ImportTarget, NamedValues } from './importTargets';

const GROUP_LABELS = { newRecords: 'New', duplicates: 'Duplicates', skipped: 'Skipped' };
type GroupName = keyof typeof GROUP_LABELS;
const GROUP_NAMES = Object.keys(GROUP_LABELS) as GroupName[];

interface ReviewListProps<Values> {
  target: ImportTarget<Values>;
  table: SourceTable;
  groups: { newRecords: Values[]; duplicates: Values[]; skipped: SkippedRow[] };
  /** Notices and settings above the list. */
  header: ReactNode;
}

export function ReviewList<Values extends NamedValues>({
  target,
  table,
  groups,
  header,
}: ReviewListProps<Values>): ReactNode {
  const formatter = useFormatter();
  const filledGroupNames = GROUP_NAMES.filter((name) => groups[name].length > 0);
  const [selectedName, setSelectedName] = useState<GroupName | null>(null);
  const groupName =
    filledGroupNames.find((name) => name === selectedName) ?? filledGroupNames[0] ?? 'newRecords';
  const entries: (Values | SkippedRow)[] = groups[groupName];
  const explanation = {
    newRecords: null,
    duplicates: target.duplicateText,
    skipped: 'These are left out. To add them later, fix them in the file and import it again.',
  }[groupName];

  function describeEntry(entry: Values | SkippedRow): { title: string; detail: string } {
    if (!('reason' in entry)) return { title: entry.name, detail: target.describeRecord(entry, formatter) };
    const location = describeRowNumber(table, entry.number);
    return entry.name === null
      ? { title: location, detail: entry.reason }
      : { title: entry.name, detail: joinDetails([location, entry.reason]) };
  }

  function renderEntry({ item, index }: { item: Values | SkippedRow; index: number }): ReactElement {
    return (
      <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
        <ListRow {...describeEntry(item)} />
      </CardRow>
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      <View role="radiogroup" aria-label="Show">
        <ChipGroup>
          {filledGroupNames.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={`${GROUP_LABELS[name]} ${formatter.formatNumber(groups[name].length)}`}
              isSelected={name === groupName}
              onPress={() => setSelectedName(name)}
            />
          ))}
        </ChipGroup>
      </View>
      {explanation && (
        <Text variant="detail" color="textMuted">
          {explanation}
        </Text>
      )}
    </View>
  );
  return <List data={entries} ListHeaderComponent={listHeader} renderItem={renderEntry} />;
}

const styles = StyleSheet.create({ header: { gap: 10, paddingTop: 6, paddingBottom: 10 } });
