import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/SectionHeader';
import { BackupFileCard } from './BackupFileCard';
import { useRestoreFlow } from './useRestoreFlow';

/** The backup part of Settings. */
export function BackupSection(): ReactNode {
  const navigation = useAppNavigation();
  const { isBusy, openBackupFile, overlay } = useRestoreFlow();
  return (
    <Section title="Backup">
      <BackupFileCard isBusy={isBusy} onImport={openBackupFile}>
        <ListRow
          icon={CalendarClock}
          title="Snapshots"
          detail="Go back to an automatic copy"
          onPress={() => navigation.navigate('Backup')}
        />
      </BackupFileCard>
      {overlay}
    </Section>
  );
}
