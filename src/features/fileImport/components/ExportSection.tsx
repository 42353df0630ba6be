import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import type { ExportOption, ImportTarget } from './importTargets';

export function ExportSection<Values>({ target }: { target: ImportTarget<Values> }): ReactNode {
  const { fileTransfer } = useDependencies();
  const { formatCount } = useFormatter();
  const showToast = useToast();
  const records = useAppSelector(target.selectStoredRecords);
  const currentDate = useAppSelector(selectCurrentDate);
  const [isSaving, setIsSaving] = useState(false);
  const countText = formatCount(records.length, target.noun);

  async function exportRecords({ createFile }: ExportOption<Values>): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    try {
      const status = await fileTransfer.saveFile(createFile(records, currentDate));
      if (status === 'saved') showToast({ message: `Exported ${countText}` });
    } catch {
      showToast({ message: 'The file was not saved. Check the free space and try again.' });
    } finally {
      setIsSaving(false);
    }
  }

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
            onPress={() => exportRecords(option)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
