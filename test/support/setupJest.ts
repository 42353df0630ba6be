import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';
import { AccessibilityInfo } from 'react-native';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without animations, no timer updates a component after a test's last interaction.
AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

configure({ asyncUtilTimeout: 10_000 });
