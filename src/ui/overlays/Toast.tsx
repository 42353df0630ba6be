import { createContext, use, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../motion';
import { Text } from '../Text';
import { RADIUS, SCREEN_MARGIN, useTheme } from '../theme';
import { Touchable } from '../Touchable';

export interface ToastContent {
  message: string;
  onUndo?: () => void;
}

/** `OverlayHost` provides it to its layers only. */
export const VisibleToastContext = createContext<ToastContent | null>(null);

interface ToastProps {
  /** At the `top` the toast takes space from the content after it; at the `bottom` it floats. */
  position: 'top' | 'bottom';
}

/** Clears the tab bar and a floating button or footer above it. */
const BOTTOM_OFFSET = 148;
const LARGE_TEXT_BOTTOM_OFFSET = 220;

function ToastPanel({ message, onUndo, position }: ToastContent & ToastProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useEntranceProgress();
  const bottomOffset = hasLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;

  return (
    <Animated.View
      role="alert"
      style={[
        styles.toast,
        position === 'top'
          ? { marginTop: insets.top + 8 }
          : [styles.floating, { bottom: insets.bottom + bottomOffset }],
        { backgroundColor: colors.header, borderColor: colors.primary, opacity },
      ]}
    >
      <View style={styles.message}>
        <Text color="onHeader" numberOfLines={7}>
          {message}
        </Text>
      </View>
      {onUndo && (
        <Touchable style={styles.undoButton} onPress={onUndo}>
          <Text variant="rowTitle" color="accent">
            Undo
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Renders the visible toast, if there is one. */
export function Toast({ position }: ToastProps): ReactNode {
  const content = use(VisibleToastContext);
  return content && <ToastPanel key={content.message} {...content} position={position} />;
}

const styles = StyleSheet.create({
  toast: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', left: 0, right: 0 },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14, pointerEvents: 'none' },
  undoButton: { justifyContent: 'center', paddingHorizontal: 18 },
});
