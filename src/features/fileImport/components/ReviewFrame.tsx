import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

interface ReviewFrameProps {
  fileName: string;
  /** The result of the review, in large type where the screen has room for it. */
  answer?: string;
  footer?: ReactNode;
  children: ReactNode;
}

const MIN_HEIGHT_FOR_ANSWER = 700;

export function ReviewFrame({ fileName, answer, footer, children }: ReviewFrameProps): ReactNode {
  const { hasLargeText } = useTheme();
  const hasRoom = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_ANSWER && !hasLargeText;
  const headerContent = answer && hasRoom && (
    <Text variant="answer" color="onHeader">
      {answer}
    </Text>
  );
  return (
    <Screen title="Review import" subtitle={fileName} headerContent={headerContent} footer={footer}>
      {children}
    </Screen>
  );
}
