import { useEffect, useState } from 'react';

/**
 * Returns `value` in an uninterruptible render that follows its commit.
 * FlashList 2.3 drops row layouts while it renders new data. If that render is deferred, a layout event of
 * a row that is still mounted throws "not enough layouts". Remove this when FlashList tolerates that.
 */
export function useCommittedValue<Value>(value: Value): Value {
  const [committedValue, setCommittedValue] = useState(() => value);
  useEffect(() => setCommittedValue(() => value), [value]);
  return committedValue;
}
