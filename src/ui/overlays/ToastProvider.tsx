import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../motion';
import { Text } from '../Text';
import { RADIUS, SCREEN_MARGIN, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

interface ToastContent {
  message: string;
  onUndo?: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;
/** Clears the tab bar and a floating button or footer above it. */
const BOTTOM_OFFSET = 148;
const LARGE_TEXT_BOTTOM_OFFSET = 220;

const ToastContext = createContext<(content: ToastContent) => void>(() => undefined);

/** Returns a function that shows a toast, replacing the visible one. */
export function useToast(): (content: ToastContent) => void {
  return use(ToastContext);
}

function Toast({ message, onUndo, onHide }: ToastContent & { onHide: () => void }): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useEntranceProgress();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onHide, onUndo]);

  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        {
          bottom: insets.bottom + (hasLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET),
          backgroundColor: colors.header,
          borderColor: colors.primary,
          opacity,
        },
      ]}
    >
      <View style={styles.message}>
        <Text color="onHeader" numberOfLines={7}>
          {message}
        </Text>
      </View>
      {onUndo && (
        <Touchable
          style={styles.undoButton}
          onPress={() => {
            onHide();
            onUndo();
          }}
        >
          <Text variant="rowTitle" color="accent">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ content, sequenceNumber }, setState] = useState<{
    content?: ToastContent;
    sequenceNumber: number;
  }>({ sequenceNumber: 0 });
  const setContent = useCallback(
    (nextContent?: ToastContent) =>
      setState((state) => ({ content: nextContent, sequenceNumber: state.sequenceNumber + 1 })),
    [],
  );

  return (
    <ToastContext value={setContent}>
      {children}
      {content && <Toast key={sequenceNumber} {...content} onHide={setContent} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14, pointerEvents: 'none' },
  undoButton: { justifyContent: 'center', paddingHorizontal: 18 },
});
