import { useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useDependencies } from '../../store/useDependencies';
import { useIsInForeground } from '../../store/useIsInForeground';
import { selectAreRemindersEnabled } from './reminderSelectors';

/** Undefined until the first check. Checks again when the user returns from the system settings. */
export function useNotificationPermission(): boolean | undefined {
  const { notifications } = useDependencies();
  const isInForeground = useIsInForeground();
  const areRemindersEnabled = useAppSelector(selectAreRemindersEnabled);
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    if (isInForeground && areRemindersEnabled)
      notifications.hasPermission().then(setHasPermission, () => setHasPermission(false));
  }, [notifications, isInForeground, areRemindersEnabled]);

  return areRemindersEnabled ? hasPermission : undefined;
}
