import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../store/useDependencies';
import type { ToastContent } from './Toast';

type ShowToast = (content: ToastContent | null) => void;

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

const ShowToastContext = createContext<ShowToast>(() => undefined);

/** Returns a function that replaces the visible toast with `content`, or hides it when `content` is null. */
export function useToast(): ShowToast {
  return use(ShowToastContext);
}

interface ToastProviderProps {
  /** Receives the visible toast. A context above the screens would make React traverse them on each change. */
  children: (toast: ToastContent | null) => ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactNode {
  const { system } = useDependencies();
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>(
    (content) => {
      if (!content) {
        setToast(null);
        return;
      }
      const { message, onUndo } = content;
      function undoAndHide(): void {
        setToast(null);
        onUndo?.();
      }
      setToast({ message, onUndo: onUndo && undoAndHide });
      system.announceMessage(message);
    },
    [system],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ShowToastContext value={showToast}>{children(toast)}</ShowToastContext>;
}
