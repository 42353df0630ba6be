import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../ui/theme';
import { useTownData } from '../towns/useTownData';
import { Basemap } from './Basemap';
import { clusterPoints, type CampsitePoint, type Cluster } from './clusters';
import {
  doBoundsOverlap,
  getSquareBounds,
  listCampsiteCandidates,
  listStateCandidates,
  listTownCandidates,
  layoutLabels,
} from './labels';
import { MapLabel } from './MapLabel';
import { DOT_DIAMETER, layoutMarker } from './markerLayout';
import { ClusterMarker, PositionMarker } from './markers';
import type { Point } from './mercator';
import type { MapData } from './tiles';
import { toFramePoint, type Bounds, type Frame } from './viewport';

interface MapDrawingProps {
  mapData: MapData;
  frame: Frame;
  /** The margin of `frame`, in dp, that is beyond the visible edges until a gesture moves the map. */
  overscan: number;
  /** The areas of the visible map that controls cover, in dp from its top left corner. */
  controlBounds: readonly Bounds[];
  points: readonly CampsitePoint[];
  position: Point | undefined;
  onPressCluster: (cluster: Cluster) => void;
}

function offsetBounds({ left, top, right, bottom }: Bounds, offset: number): Bounds {
  return { left: left + offset, top: top + offset, right: right + offset, bottom: bottom + offset };
}

/** Everything that moves with the map. It does not render during a gesture. */
export const MapDrawing = memo(function MapDrawing({
  mapData,
  frame,
  overscan,
  controlBounds,
  points,
  position,
  onPressCluster,
}: MapDrawingProps): ReactNode {
  const { fontScale } = useTheme();
  const townData = useTownData();
  const clusters = useMemo(() => clusterPoints(points, frame), [points, frame]);

  const visibleBounds = {
    left: overscan,
    top: overscan,
    right: frame.width - overscan,
    bottom: frame.height - overscan,
  };
  const positionCenter = position && toFramePoint(position, frame);
  const markers = clusters.map((cluster) => layoutMarker(cluster, frame, positionCenter));

  function isVisible(center: Point): boolean {
    return doBoundsOverlap(getSquareBounds(center, 0), visibleBounds);
  }

  const labels = layoutLabels(
    [
      ...listCampsiteCandidates(markers),
      ...listStateCandidates(mapData.states, frame),
      ...(townData ? listTownCandidates(townData, frame) : []),
    ],
    [
      ...markers.filter(isVisible).map((marker) => getSquareBounds(marker, marker.diameter)),
      ...(positionCenter ? [getSquareBounds(positionCenter, DOT_DIAMETER)] : []),
      ...controlBounds.map((bounds) => offsetBounds(bounds, overscan)),
    ],
    visibleBounds,
    fontScale,
  );

  return (
    <>
      <View aria-hidden style={styles.backdrop}>
        <Basemap levels={mapData.levels} frame={frame} />
        {labels.map((label) => (
          <MapLabel key={label.key} label={label} />
        ))}
      </View>
      {positionCenter && isVisible(positionCenter) && <PositionMarker center={positionCenter} />}
      {markers.map((marker) => (
        <ClusterMarker
          key={marker.cluster.members[0]!.campsite.id}
          marker={marker}
          onPress={isVisible(marker) ? onPressCluster : undefined}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
