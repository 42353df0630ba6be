import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from './theme';

export function Spinner({ label }: { label: string }): ReactNode {
  return <ActivityIndicator size="large" aria-label={label} color={useTheme().colors.primary} />;
}
