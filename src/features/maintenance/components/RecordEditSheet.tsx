import type { ReactNode } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { updateRecord } from '../maintenanceCommands';
import type { HistoryEntry } from '../serviceHistory';
import { RecordSheet } from './RecordSheet';

export function RecordEditSheet({
  task,
  record,
  onClose,
}: HistoryEntry & { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <RecordSheet
      task={task}
      recordId={record.id}
      initialValues={record}
      getSubtitle={() => 'Edit service record'}
      submitButton={{ label: 'Save' }}
      onSubmit={async (values) => (await dispatch(updateRecord({ recordId: record.id, values }))).isCommitted}
      onClose={onClose}
    />
  );
}
