import { useDeferredValue, useEffect } from 'react';
import { useAppDispatch } from '../store/hooks';
import { finishStartup } from './startApp';

/** Loads the remaining tables after the deferred render that shows the first screen's content. */
export function StartupFinisher({ onError }: { onError: (error: unknown) => void }): null {
  const dispatch = useAppDispatch();
  const isContentShown = useDeferredValue(true, false);
  useEffect(() => {
    if (isContentShown) dispatch(finishStartup()).catch(onError);
  }, [dispatch, isContentShown, onError]);
  return null;
}
