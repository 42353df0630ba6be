import { useEffect } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { useIsInForeground } from '../../../store/useIsInForeground';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { planReminders } from '../reminders';
import { selectReminderInputs } from '../reminderSelectors';

/** Replaces the pending notifications after each change of a due date, a status or the opt-in. */
export function ReminderScheduler(): null {
  const { clock, notifications } = useDependencies();
  const formatter = useFormatter();
  const showToast = useToast();
  const inputs = useAppSelector(selectReminderInputs);
  // The time zone and the permission can change while the app is in the background.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) return undefined;
    let isCanceled = false;
    async function replaceSchedule(): Promise<void> {
      const canNotify = inputs !== null && (await notifications.hasPermission());
      // An opt-out skips the permission check, so it can finish before an earlier run resumes here.
      if (isCanceled) return;
      await notifications.replaceSchedule(canNotify ? planReminders(inputs, clock.getNow(), formatter) : []);
    }
    replaceSchedule().catch(() => {
      if (inputs)
        showToast({ message: 'Reminders could not be scheduled. Switch them off and on to try again.' });
    });
    return () => {
      isCanceled = true;
    };
  }, [inputs, isInForeground, clock, notifications, formatter, showToast]);

  return null;
}
