import { useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Moon from 'lucide-react-native/icons/moon';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../store/hooks';
import { nightModeToggled } from '../store/sessionSlice';
import { ContourBackground } from './Contours';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SCREEN_MARGIN, useTheme } from './theme';
import { useScreenSize } from './useScreenSize';

export interface HeaderProps {
  title: string;
  /** A string, or a component that renders one, so that a changing summary re-renders nothing else. */
  subtitle?: ReactNode;
  /** Shown below the title, on the header color. */
  headerContent?: ReactNode;
}

function NightModeToggle(): ReactNode {
  const dispatch = useAppDispatch();
  const { isNight } = useTheme();
  return (
    <IconButton
      variant="header"
      icon={Moon}
      label="Night mode"
      isChecked={isNight}
      onPress={() => dispatch(nightModeToggled())}
    />
  );
}

export function Header({ title, subtitle, headerContent }: HeaderProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const { isNarrow } = useScreenSize();
  const navigation = useAppNavigation();
  const { key: routeKey } = useRoute();
  const isTabRoot = useNavigationState((state) => state.routes[0]?.key === routeKey);

  return (
    <View
      testID="header"
      style={[styles.header, { backgroundColor: colors.header, paddingTop: insets.top + 10 }]}
    >
      <ContourBackground />
      <View style={styles.titleRow}>
        {!isTabRoot && (
          <IconButton variant="header" icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        )}
        <View style={[styles.titles, !isTabRoot && styles.titlesAfterBackButton]}>
          <Text
            role="heading"
            variant={isTabRoot && !isNarrow && !hasLargeText ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="onHeaderMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <NightModeToggle />
        {isTabRoot && (
          <IconButton
            variant="header"
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
      {headerContent}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1 },
  titlesAfterBackButton: { marginLeft: 6 },
});
