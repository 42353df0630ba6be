import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useScreenSize } from '../../../ui/useScreenSize';

/** A screen's main figure on the header color, with a badge or a caption as `children`. */
export function HeaderValue({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  const { hasLargeText } = useTheme();
  const { isShort } = useScreenSize();
  return (
    <View style={styles.row}>
      <Text variant={hasLargeText || isShort ? 'heading' : 'answer'} color="onHeader" style={styles.text}>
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
