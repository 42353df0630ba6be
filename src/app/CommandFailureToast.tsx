import { useEffect } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectFailedCommandCount } from '../store/sessionSlice';
import { useToast } from '../ui/overlays/ToastProvider';

export function CommandFailureToast(): null {
  const failedCommandCount = useAppSelector(selectFailedCommandCount);
  const showToast = useToast();
  useEffect(() => {
    if (failedCommandCount === 0) return;
    showToast({
      message:
        'Could not save, so nothing was changed. Check that the phone has free storage, then try again.',
    });
  }, [failedCommandCount, showToast]);
  return null;
}
