import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type HostInstance,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { SCREEN_MARGIN } from './theme';

/** Scroll indicators and the overscroll glow have system colors, which night mode cannot change. */
export const SCROLL_PROPS = {
  showsVerticalScrollIndicator: false,
  overScrollMode: 'never',
  keyboardShouldPersistTaps: 'handled',
} as const;

/** A field passes its container when it gains focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: HostInstance | null) => void>(() => undefined);

/** Scrolling content with the screen margins. It keeps the focused field and its error above the keyboard. */
export function ScrollArea({
  contentContainerStyle,
  children,
  ...props
}: Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children' | 'scrollEnabled'>): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    const content = scrollViewRef.current?.getInnerViewRef();
    if (!content) return;
    focusedFieldRef.current?.measureLayout(content, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SCREEN_MARGIN - viewport.height;
      const offset = Math.max(minOffset, Math.min(viewport.top, top));
      if (offset !== viewport.top) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: HostInstance | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      {...SCROLL_PROPS}
      scrollEventThrottle={32}
      onScroll={(event) => (viewportRef.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
      onContentSizeChange={scrollToFocusedField}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    >
      <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SCREEN_MARGIN },
});
