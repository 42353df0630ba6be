import X from 'lucide-react-native/icons/x';
import { use, useRef, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { IconButton } from '../IconButton';
import { useEntranceProgress } from '../motion';
import { ScrollArea } from '../ScrollArea';
import { Text } from '../Text';
import { SCREEN_MARGIN, useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { useIsKeyboardVisible } from '../useIsKeyboardVisible';
import { DISCARD_CONFIRMATION, useConfirm } from './ConfirmProvider';
import { Overlay } from './Overlay';
import { VisibleToastContext } from './Toast';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When true, a dismissal asks before it calls `onClose`. */
  hasUnsavedChanges?: boolean;
  /** When true, the sheet has a fixed height and `children` do their own scrolling, as a `List` does. */
  hasList?: boolean;
  /** Primary actions, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Vertical offset at entrance progress 0. A drag down by half of it closes the sheet. */
const SLIDE_DISTANCE = 160;

function SheetContainer({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  // A toast above the sheet has cleared the top inset already.
  const topInset = use(VisibleToastContext) ? 0 : insets.top;
  return <View style={[styles.container, { paddingTop: topInset + 8 }]}>{children}</View>;
}

function SheetPanel({ title, subtitle, onClose, hasList, footer, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const progress = useEntranceProgress();
  const dragStartYRef = useRef(0);
  useAnnouncement(title);

  function getDragProgress(event: GestureResponderEvent): number {
    return 1 - Math.max(0, event.nativeEvent.pageY - dragStartYRef.current) / SLIDE_DISTANCE;
  }

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        hasList && styles.listPanel,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
          transform: [{ translateY }],
        },
      ]}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => {
          dragStartYRef.current = event.nativeEvent.pageY;
        }}
        onResponderMove={(event) => progress.setValue(getDragProgress(event))}
        onResponderTerminate={() => progress.setValue(1)}
        onResponderRelease={(event) => {
          progress.setValue(1);
          if (getDragProgress(event) < 0.5) onClose();
        }}
      >
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="panelTitle" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="textMuted" style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton variant="plain" icon={X} label="Close" onPress={onClose} />
        </View>
      </View>
      {hasList ? children : <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** A bottom sheet, visible while mounted. */
export function Sheet({ onClose, hasUnsavedChanges, ...props }: SheetProps): ReactNode {
  const requestConfirmation = useConfirm();

  const dismissSheet = useLatestCallback(async () => {
    if (!hasUnsavedChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  });

  return (
    <Overlay onDismiss={dismissSheet}>
      <SheetContainer>
        <SheetPanel onClose={dismissSheet} {...props} />
      </SheetContainer>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopWidth: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  listPanel: { height: 620 },
  handle: { alignSelf: 'center', width: 40, height: 5, marginTop: 8, borderRadius: 3 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingTop: 4,
  },
  subtitle: { paddingBottom: 6 },
  titles: { flex: 1 },
  content: { paddingTop: 8, paddingBottom: 12 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
