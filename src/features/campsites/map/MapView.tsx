import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LocationFix } from '../../../platform/LocationSource';
import type { Campsite } from '../campsite';
import { isClusterSeparable, projectCampsites, type Cluster } from './clusters';
import { ClusterSheet } from './ClusterSheet';
import { listButtonBounds, MapControls } from './MapControls';
import { MapDrawing } from './MapDrawing';
import { MapGestures } from './MapGestures';
import { projectLatLon } from './mercator';
import { SCALE_BAR_BOUNDS, ScaleBar } from './ScaleBar';
import type { MapData } from './tiles';
import { useViewport } from './useViewport';
import {
  clampViewport,
  fitViewport,
  getMinZoom,
  getPointBounds,
  MAX_ZOOM,
  scaleViewport,
  toFramePoint,
  type Frame,
  type Size,
  type Viewport,
} from './viewport';

export interface CampsiteMapProps {
  campsites: readonly Campsite[];
  position: LocationFix | undefined;
  onOpenCampsite: (campsiteId: string) => void;
  /** Makes the map a card in a scrolling list: it has an expand button, and no gestures. */
  onExpand?: () => void;
}

interface MapViewProps extends CampsiteMapProps {
  mapData: MapData;
  size: Size;
}

/**
 * In dp. `overscan` is how far the map is drawn beyond each edge, for a gesture to reveal.
 * `fitPadding` keeps fitted markers clear of the edges and of the buttons.
 */
const CARD_LAYOUT = { overscan: 0, fitPadding: { x: 76, y: 22 } };
const FULL_SCREEN_LAYOUT = { overscan: 140, fitPadding: { x: 36, y: 132 } };
/** A view of one point still shows the towns and borders around it. */
const SINGLE_POINT_ZOOM = 7;
/** A press on a cluster zooms in by at least this, even if its members then overflow the map. */
const MIN_ZOOM_STEP = 0.5;

/** Positions a drawing of `frame` so that a map of `size` shows `viewport`. */
function getDrawingStyle(frame: Frame, viewport: Viewport, size: Size): ViewStyle {
  const center = toFramePoint(frame.viewport, { ...size, viewport });
  return {
    width: frame.width,
    height: frame.height,
    transform: [
      { translateX: center.x - frame.width / 2 },
      { translateY: center.y - frame.height / 2 },
      { scale: 2 ** (viewport.zoom - frame.viewport.zoom) },
    ],
  };
}

export function MapView({
  campsites,
  position,
  onOpenCampsite,
  onExpand,
  mapData,
  size,
}: MapViewProps): ReactNode {
  const isCard = onExpand !== undefined;
  const { overscan, fitPadding } = isCard ? CARD_LAYOUT : FULL_SCREEN_LAYOUT;
  const [listedCampsites, setListedCampsites] = useState<Campsite[]>();

  const points = useMemo(() => projectCampsites(campsites), [campsites]);
  const positionPoint = useMemo(
    () => position && projectLatLon({ lat: position.latitude, lon: position.longitude }),
    [position],
  );
  const fittedViewport = useMemo(
    () =>
      fitViewport(
        getPointBounds(positionPoint ? [...points, positionPoint] : points),
        size,
        fitPadding,
        SINGLE_POINT_ZOOM,
      ),
    [points, positionPoint, size, fitPadding],
  );

  const { viewport, drawnViewport, isMoved, dragViewport, moveViewport, resetViewport } =
    useViewport(fittedViewport);
  const frame = useMemo(
    () => ({ viewport: drawnViewport, width: size.width + 2 * overscan, height: size.height + 2 * overscan }),
    [drawnViewport, size, overscan],
  );
  const controlBounds = useMemo(
    () =>
      isCard ? listButtonBounds(size, isMoved ? 2 : 1) : [...listButtonBounds(size, 2), SCALE_BAR_BOUNDS],
    [size, isCard, isMoved],
  );

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const { members } = cluster;
      if (members.length === 1) {
        onOpenCampsite(members[0]!.campsite.id);
      } else if (isClusterSeparable(cluster, drawnViewport.zoom)) {
        const fitted = fitViewport(getPointBounds(members), size, fitPadding, MAX_ZOOM);
        moveViewport(({ zoom }) =>
          clampViewport({ ...fitted, zoom: Math.max(fitted.zoom, zoom + MIN_ZOOM_STEP) }, size),
        );
      } else {
        setListedCampsites(members.map(({ campsite }) => campsite));
      }
    },
    [drawnViewport, moveViewport, onOpenCampsite, size, fitPadding],
  );

  const scaleMap = useCallback(
    (scale: number) =>
      moveViewport((current) =>
        scaleViewport(current, scale, { x: size.width / 2, y: size.height / 2 }, size),
      ),
    [moveViewport, size],
  );
  const centerOnPosition = useCallback(
    () =>
      moveViewport((current) =>
        clampViewport(
          { ...current, ...positionPoint, zoom: Math.max(current.zoom, SINGLE_POINT_ZOOM) },
          size,
        ),
      ),
    [moveViewport, positionPoint, size],
  );

  const drawing = (
    <View style={[styles.drawing, getDrawingStyle(frame, viewport, size)]}>
      <MapDrawing
        mapData={mapData}
        frame={frame}
        overscan={overscan}
        controlBounds={controlBounds}
        points={points}
        position={positionPoint}
        onPressCluster={openCluster}
      />
    </View>
  );

  return (
    <>
      {isCard ? (
        drawing
      ) : (
        <>
          <MapGestures dragViewport={dragViewport} moveViewport={moveViewport} size={size}>
            {drawing}
          </MapGestures>
          <ScaleBar viewport={drawnViewport} />
        </>
      )}
      <MapControls
        canZoomIn={drawnViewport.zoom < MAX_ZOOM}
        canZoomOut={drawnViewport.zoom > getMinZoom(size)}
        onScale={scaleMap}
        onReset={isMoved || !isCard ? resetViewport : undefined}
        onLocate={positionPoint && !isCard ? centerOnPosition : undefined}
        onExpand={onExpand}
      />
      {listedCampsites && (
        <ClusterSheet
          campsites={listedCampsites}
          onOpenCampsite={onOpenCampsite}
          onClose={() => setListedCampsites(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', left: 0, top: 0 } });
