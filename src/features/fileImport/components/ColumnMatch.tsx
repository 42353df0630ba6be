import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { CardRow, RowCard } from '../../../ui/Card';
import { List } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { OptionSheet } from '../../../ui/overlays/OptionSheet';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { ToggleRow } from '../../../ui/ToggleRow';
import { assignColumn, listColumns, type Column } from '../columns';
import type { ColumnLayout, ImportField, ImportFormat, SourceTable } from '../importFormat';
import { describeColumnWarning } from '../reviewMessages';

interface ColumnMatchProps {
  format: ImportFormat;
  table: SourceTable;
  onChange: (layout: ColumnLayout) => void;
}

const IGNORED_LABEL = 'Not imported';

/** Lists the columns of a CSV file, each with the field that it fills. */
export function ColumnMatch({ format, table, onChange }: ColumnMatchProps): ReactNode {
  const { hasLargeText } = useTheme();
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const { layout } = table;
  const columns = listColumns(table);
  const warning = describeColumnWarning(format, table);
  const fieldOptions: { value: ImportField | null; label: string }[] = [
    { value: null, label: IGNORED_LABEL },
    ...format.fieldDefinitions.map(({ field, label }) => ({ value: field, label })),
  ];

  function renderColumn({ item: column, index }: { item: Column; index: number }): ReactElement {
    const label = fieldOptions.find(({ value }) => value === column.field)?.label ?? IGNORED_LABEL;
    const matchText = column.field ? `Imported as ${label}` : label;
    const matchLabel = (
      <View style={styles.matchLabel}>
        {column.field ? (
          <Badge label={label} isSolid />
        ) : (
          <Text variant="detail" color="textMuted">
            {label}
          </Text>
        )}
      </View>
    );
    return (
      <CardRow isFirst={index === 0} isLast={index === columns.length - 1}>
        <ListRow
          title={column.title}
          detail={hasLargeText ? `${matchText}\n${column.sample}` : column.sample}
          trailing={hasLargeText ? undefined : matchLabel}
          onPress={() => setEditedColumn(column)}
        />
      </CardRow>
    );
  }

  const header = (
    <View style={styles.header}>
      {warning && <Notice tone="warning" title="Check the columns" message={warning} />}
      <RowCard>
        <ToggleRow
          title="The file has a header row"
          isChecked={layout.hasHeader}
          onChange={(hasHeader) => onChange({ ...layout, hasHeader })}
        />
      </RowCard>
      <SectionHeader title="Tap a column to change it" />
    </View>
  );
  return (
    <>
      <List data={columns} ListHeaderComponent={header} renderItem={renderColumn} />
      {editedColumn && (
        <OptionSheet
          title={`Import “${editedColumn.title}” as`}
          options={fieldOptions}
          selectedValue={editedColumn.field}
          onSelect={(field) => onChange(assignColumn(layout, editedColumn.index, field))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 6, paddingBottom: 8 },
  matchLabel: { maxWidth: '45%' },
});
