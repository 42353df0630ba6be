import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { SignpostIllustration } from './illustrations/SignpostIllustration';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface EmptyStateProps {
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Centers itself in a `ScrollArea`, and also serves as the empty component of a `List`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration ? <View style={styles.illustration}>{illustration}</View> : null}
      <Text role="heading" variant="panelTitle" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function NoMatches({ onClearFilters }: { onClearFilters: () => void }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <EmptyState
      // With little room, the illustration would push the button under the floating one.
      illustration={!isCompact && <SignpostIllustration />}
      title="No matches"
      message="Nothing fits this search and these filters."
    >
      <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: 10, paddingTop: 16, paddingBottom: 8 },
  illustration: { alignItems: 'center', marginBottom: 8 },
  message: { marginBottom: 8, paddingHorizontal: 16 },
});
