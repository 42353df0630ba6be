import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../store/useDependencies';

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

const ShowToastContext = createContext<(content: ToastContent) => void>(() => undefined);

export const VisibleToastContext = createContext<ToastContent | undefined>(undefined);

/** Returns a function that shows a toast, replacing the visible one. */
export function useToast(): (content: ToastContent) => void {
  return use(ShowToastContext);
}

/** Holds the visible toast, which `OverlayHost` renders. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useDependencies();
  const [toast, setToast] = useState<ToastContent>();

  const showToast = useCallback(
    ({ message, onUndo }: ToastContent) => {
      function undoAndHide(): void {
        setToast(undefined);
        onUndo?.();
      }
      setToast({ message, onUndo: onUndo && undoAndHide });
      system.announceMessage(message);
    },
    [system],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(undefined),
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}
