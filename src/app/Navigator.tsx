import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useTheme as useNavigationTheme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ContourPatternContext } from '../ui/Contours';
import { useIsMotionReduced } from '../ui/motion';
import { useTheme, type Theme } from '../ui/theme';
import { FEATURE_MODULES } from './modules/featureModules';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import { TabPreloader } from './TabPreloader';
import { TabStoreProvider } from './TabStoreProvider';
import { TABS } from './tabs';
import { useTrailingValue } from './useTrailingValue';

const BottomTabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const STACK_SCREENS = FEATURE_MODULES.flatMap(({ screens }) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  )),
);
/** `TabPreloader` decides when a tab mounts. */
const TAB_OPTIONS = { headerShown: false, lazy: false };
const DOCUMENT_TITLE = { enabled: false };

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

const TabStack = memo(function TabStack({ tabIndex }: { tabIndex: number }): ReactNode {
  const isNight = useNavigationTheme().dark;
  const screenOptions: NativeStackNavigationOptions = {
    headerShown: false,
    animation: useIsMotionReduced() ? 'none' : 'simple_push',
    animationDuration: 250,
    // From iOS 26 a swipe anywhere goes back by default, which competes with sliders and map pans.
    fullScreenGestureEnabled: false,
    statusBarStyle: 'light',
    statusBarHidden: isNight,
    navigationBarHidden: isNight,
    autoHideHomeIndicator: isNight,
  };
  return (
    <ContourPatternContext value={tabIndex}>
      <Stack.Navigator
        initialRouteName={TABS[tabIndex]!.initialRouteName}
        screenOptions={screenOptions}
        screenLayout={renderScreenLayout}
      >
        {STACK_SCREENS}
      </Stack.Navigator>
    </ContourPatternContext>
  );
});

const TAB_SCREENS = TABS.map((tab, tabIndex) => (
  <BottomTabs.Screen key={tab.label} name={`${tab.initialRouteName}Tab`}>
    {() => (
      <TabPreloader>
        <TabStoreProvider>
          <TabStack tabIndex={tabIndex} />
        </TabStoreProvider>
      </TabPreloader>
    )}
  </BottomTabs.Screen>
));

const ThemedNavigator = memo(function ThemedNavigator({
  theme: { colors, isNight },
}: {
  theme: Theme;
}): ReactNode {
  const navigationTheme = {
    ...DefaultTheme,
    dark: isNight,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <BottomTabs.Navigator tabBar={renderTabBar} screenOptions={TAB_OPTIONS}>
        {TAB_SCREENS}
      </BottomTabs.Navigator>
    </NavigationContainer>
  );
});

export function Navigator(): ReactNode {
  // The screens cover everything that the navigators draw, so they change theme first.
  return <ThemedNavigator theme={useTrailingValue(useTheme())} />;
}
