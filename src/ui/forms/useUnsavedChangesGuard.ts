import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DISCARD_CONFIRMATION, useConfirm } from '../overlays/ConfirmProvider';

/**
 * Asks before the screen is left by the back button, the back swipe or its tab. Returns a function that
 * leaves without asking, after a save or a delete; its `navigate` argument defaults to going back.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const isGuardBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isGuardBypassedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    isGuardBypassedRef.current = true;
    navigate();
  };
}
