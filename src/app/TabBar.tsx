import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible';
import { TABS, type Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const TabButton = memo(function TabButton({ tab, index, isSelected, onSelect }: TabButtonProps): ReactNode {
  const { colors } = useTheme();
  const overdueCount = useAppSelector((state) => tab.selectOverdueCount?.(state) ?? 0);
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={overdueCount === 0 ? tab.label : `${tab.label}, ${overdueCount} overdue`}
      onPress={() => onSelect(index)}
      style={styles.tab}
    >
      <View
        style={[
          styles.indicator,
          isSelected && { backgroundColor: colors.primaryTint, borderColor: colors.tintBorder },
        ]}
      >
        <Icon icon={tab.icon} color={color} />
        {overdueCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text variant="tab" color="onSolid">
              {overdueCount > 99 ? '99+' : overdueCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="tab" color={color} numberOfLines={1}>
        {tab.label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();

  const selectTab = useCallback(
    (index: number) => {
      const route = navigation.getState().routes[index]!;
      // The tab's stack pops to its first screen on this event when the tab is selected already.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    },
    [navigation],
  );

  if (useIsKeyboardVisible()) return null;
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.label}
          tab={tab}
          index={index}
          isSelected={index === state.index}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
  tab: { flexGrow: 1, flexBasis: 'auto', alignItems: 'center', gap: 2, paddingVertical: 7 },
  badge: {
    position: 'absolute',
    top: -3,
    left: 31,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
  },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 16,
  },
});
