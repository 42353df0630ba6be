import { createContext, use, type ReactNode, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

/** The length of the data that the enclosing list was last given. */
export const RowCountContext = createContext<RefObject<number>>({ current: Infinity });

/**
 * FlashList 2.3 throws "not enough layouts" when a row's layout event arrives after the data has become
 * shorter than the row's index. This cell drops such events. Remove it when FlashList does that itself.
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const rowCountRef = use(RowCountContext);
  return <View {...props} onLayout={(event) => index < rowCountRef.current && onLayout?.(event)} />;
}
