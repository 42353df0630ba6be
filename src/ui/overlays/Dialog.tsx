import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../motion';
import { ScrollArea } from '../ScrollArea';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  onDismiss: () => void;
  /** Buttons. */
  children: ReactNode;
}

/** Smaller than the margins of a footer, so that the dialog covers the buttons below it. */
const MARGIN = 8;

function DialogPanel({ title, message, onDismiss, children }: DialogProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useEntranceProgress();
  useAnnouncement(`${title} ${message}`);
  return (
    <View
      style={[styles.container, { paddingTop: insets.top + MARGIN, paddingBottom: insets.bottom + MARGIN }]}
    >
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.border, opacity }]}
      >
        <ScrollArea contentContainerStyle={styles.content}>
          <Text role="heading" variant="panelTitle" numberOfLines={4}>
            {title}
          </Text>
          <Text color="textMuted" style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollArea>
      </Animated.View>
    </View>
  );
}

/** Visible while mounted. It sits at the bottom, within reach of one hand. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <Overlay onDismiss={props.onDismiss}>
      <DialogPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: MARGIN,
    pointerEvents: 'box-none',
  },
  panel: { flexShrink: 1, borderWidth: 1, borderRadius: 24 },
  content: { gap: 8, padding: 20 },
  message: { marginBottom: 10 },
});
