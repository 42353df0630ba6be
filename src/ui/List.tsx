import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ListCell, RowCountContext } from './ListCell';
import { SCROLL_PROPS } from './ScrollArea';
import { SCREEN_MARGIN } from './theme';
import { useCommittedValue } from './useCommittedValue';

// The default keeps the first visible row in view, which hides rows that a sort or filter puts above it.
const POSITION_OPTIONS = { disabled: true };

/** Rows beyond the viewport are rendered within twice this distance. */
const DRAW_DISTANCE = 150;

interface ListProps<Entry> extends FlashListProps<Entry> {
  /** The list scrolls to the top when this value changes; pass the filters. */
  scrollResetKey?: unknown;
}

function VirtualizedList<Entry>(latestProps: ListProps<Entry>): ReactNode {
  const { scrollResetKey, ...props } = useCommittedValue(latestProps);
  const listRef = useRef<FlashListRef<Entry>>(null);
  const rowCountRef = useRef(0);
  useLayoutEffect(() => {
    rowCountRef.current = props.data?.length ?? 0;
  });
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        {...SCROLL_PROPS}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={POSITION_OPTIONS}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={props.ListHeaderComponent ? styles.contentWithHeader : styles.content}
        {...props}
      />
    </RowCountContext>
  );
}

/** A virtualized list with the screen margins and room for the floating button. Rows are recycled. */
export const List = memo(VirtualizedList) as typeof VirtualizedList;

/** For a list header that spans the screen, such as a `ChipRow`. */
export const FULL_WIDTH_STYLE = { marginHorizontal: -SCREEN_MARGIN };

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  contentWithHeader: { padding: SCREEN_MARGIN, paddingTop: 10, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
