import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '../Button';
import { Dialog } from './Dialog';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation>(async () => false);

/** Returns a function that shows a dialog and resolves with true when the user confirms. */
export function useConfirm(): RequestConfirmation {
  return use(ConfirmContext);
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<Confirmation & { resolve: (isConfirmed: boolean) => void }>();

  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) =>
      new Promise((resolve) =>
        setRequest((replacedRequest) => {
          replacedRequest?.resolve(false);
          return { ...confirmation, resolve };
        }),
      ),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog title={request.title} message={request.message} onDismiss={() => resolveRequest(false)}>
          <ButtonRow>
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="secondary"
              onPress={() => resolveRequest(false)}
            />
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
