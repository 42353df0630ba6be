import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompassRose } from './CompassRose';

/** A static picture of the compass; it reads no sensor. */
export function CompassThumbnail({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden style={styles.rotated}>
      <CompassRose size={size} hasNeedle />
    </View>
  );
}

const styles = StyleSheet.create({ rotated: { transform: [{ rotate: '-20deg' }] } });
