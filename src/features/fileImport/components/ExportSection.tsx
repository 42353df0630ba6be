import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { useSaveFile } from '../../../ui/useSaveFile';
import type { ImportTarget } from './importTargets';

export function ExportSection<Values>({ target }: { target: ImportTarget<Values> }): ReactNode {
  const { formatCount } = useFormatter();
  const saveFile = useSaveFile();
  const records = useAppSelector(target.selectStoredRecords);
  const currentDate = useAppSelector(selectCurrentDate);
  const countText = formatCount(records.length, target.noun);

  if (records.length === 0) {
    return (
      <Text variant="detail" color="textMuted" isCentered>
        Once you have {target.noun}s, you can export them here.
      </Text>
    );
  }
  return (
    <Section title="Export" detail={countText}>
      <RowCard>
        {target.exportOptions.map((option) => (
          <ListRow
            key={option.title}
            title={option.title}
            detail={option.detail}
            icon={option.icon}
            onPress={() => saveFile(option.createFile(records, currentDate), `Exported ${countText}`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
