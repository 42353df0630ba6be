import { startTransition, useDeferredValue, useEffect, useState } from 'react';

/** Returns `value` in a transition that starts when the renders of `useDeferredValue` have been committed. */
export function useTrailingValue<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  const [trailingValue, setTrailingValue] = useState(() => value);
  useEffect(() => startTransition(() => setTrailingValue(() => deferredValue)), [deferredValue]);
  return trailingValue;
}
