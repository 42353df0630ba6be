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
  placeLabels,
} from './labels';
import { MapLabel } from './MapLabel';
import { ClusterMarker, getMarkerSize, POSITION_MARKER_SIZE, PositionMarker } from './markers';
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
  const markers = clusters.map((cluster) => {
    const center = toFramePoint(cluster, frame);
    return { cluster, center, bounds: getSquareBounds(center, getMarkerSize(cluster)) };
  });
  const positionCenter = position && toFramePoint(position, frame);
  const positionBounds = positionCenter ? [getSquareBounds(positionCenter, POSITION_MARKER_SIZE - 12)] : [];

  const labels = placeLabels(
    [
      ...listCampsiteCandidates(clusters, frame),
      ...listStateCandidates(mapData.states, frame),
      ...(townData ? listTownCandidates(townData, frame) : []),
    ],
    [
      ...markers.map(({ bounds }) => bounds),
      ...positionBounds,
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
      {positionCenter && doBoundsOverlap(positionBounds[0]!, visibleBounds) && (
        <PositionMarker center={positionCenter} />
      )}
      {markers.map(({ cluster, center, bounds }) => (
        <ClusterMarker
          key={cluster.members[0]!.campsite.id}
          cluster={cluster}
          center={center}
          onPress={doBoundsOverlap(bounds, visibleBounds) ? onPressCluster : undefined}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
