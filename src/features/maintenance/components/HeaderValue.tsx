import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/useIsCompact';

/** A screen's main figure on the header color, with a badge or a caption as `children`. */
export function HeaderValue({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      <Text variant={isCompact ? 'heading' : 'answer'} color="onHeader" style={styles.text}>
        {text}
      </Text>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 2 },
  text: { maxWidth: '100%' },
});
