import { useEffect, useState } from 'react';
import { useDependencies } from '../../store/useDependencies';

/** Returns the real torch state, which the system can change. */
export function useIsTorchOn(): boolean {
  const { torch } = useDependencies();
  const [isOn, setIsOn] = useState(false);
  useEffect(() => torch.subscribeToState(setIsOn), [torch]);
  return isOn;
}
