import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/overlays/Dialog';

export function RestoreErrorDialog({
  message,
  onClose,
}: {
  message: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title="Could not restore" message={`${message} Nothing was changed.`} onDismiss={onClose}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}
