import { memo, startTransition, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { MapView, type CampsiteMapProps } from './MapView';
import { useMapData } from './useMapData';
import type { Size } from './viewport';

/** Fills its parent. It paints an empty surface first, and draws in a deferred render. */
export const CampsiteMap = memo(function CampsiteMap({
  campsites,
  position,
  ...props
}: CampsiteMapProps): ReactNode {
  const { colors } = useTheme();
  const mapData = useMapData();
  const deferredCampsites = useDeferredValue(campsites);
  const deferredPosition = useDeferredValue(position);
  const [size, setSize] = useState<Size>();

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width === 0 || height === 0 || (width === size?.width && height === size.height)) return;
    startTransition(() => setSize({ width, height }));
  }

  return (
    <View
      role="group"
      aria-label="Map"
      onLayout={updateSize}
      style={[styles.map, { backgroundColor: colors.mapUndrawn }]}
    >
      {mapData && size && (
        <MapView
          {...props}
          campsites={deferredCampsites}
          position={deferredPosition}
          mapData={mapData}
          size={size}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
