import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useFormatter } from '../../../ui/useFormatter';
import { selectCampsiteById, selectOpenVisit } from '../../campsites/campsitesSelectors';
import { EndVisitSheet } from '../../campsites/components/EndVisitSheet';
import type { Visit } from '../../campsites/visit';
import { DEPARTURE_CHECKLIST_ID, type ChecklistRun } from '../checklist';
import { FlagIllustration } from './FlagIllustration';
import { OverdueTasksNotice } from './OverdueTasksNotice';

function EndVisitButton(): ReactNode {
  const openVisit = useAppSelector(selectOpenVisit);
  const campsite = useAppSelector((state) => openVisit && selectCampsiteById(state, openVisit.campsiteId));
  const [endingVisit, setEndingVisit] = useState<Visit>();
  return (
    <>
      {campsite && (
        <Button label={`End stay at ${campsite.name}`} onPress={() => setEndingVisit(openVisit)} />
      )}
      {endingVisit && <EndVisitSheet visit={endingVisit} onClose={() => setEndingVisit(undefined)} />}
    </>
  );
}

export function CompletionState({ run, onUndo }: { run: ChecklistRun; onUndo: () => void }): ReactNode {
  const { formatDateTime } = useFormatter();
  const isDeparture = run.checklistId === DEPARTURE_CHECKLIST_ID;
  const title = isDeparture ? 'Ready for departure' : 'All done';
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<FlagIllustration />}
      title={title}
      message={`Completed ${formatDateTime(run.completedAt)}`}
    >
      {isDeparture && <OverdueTasksNotice />}
      {isDeparture && <EndVisitButton />}
      <Button label="Undo" variant="secondary" icon={Undo} onPress={onUndo} />
    </EmptyState>
  );
}
