import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { LocationFix } from '../../../platform/LocationSource';
import type { Campsite } from '../campsite';
import { isClusterSeparable, projectCampsites, type Cluster } from './clusters';
import { ClusterSheet } from './ClusterSheet';
import { CardControls, FullScreenControls, getControlBounds } from './MapControls';
import { MapDrawing } from './MapDrawing';
import { MapGestures } from './MapGestures';
import { projectLatLon } from './mercator';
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

/** How far the full-screen map is drawn beyond each edge, in dp. */
const OVERSCAN = 140;
/** Keeps fitted markers clear of the edges and of the buttons, in dp. */
const FIT_PADDING = { x: 76, y: 26 };
/** A view of one place still shows the towns and borders around it. */
const PLACE_ZOOM = 7;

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
  const overscan = isCard ? 0 : OVERSCAN;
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
        FIT_PADDING,
        PLACE_ZOOM,
      ),
    [points, positionPoint, size],
  );

  const controller = useViewport(fittedViewport);
  const { viewport, drawnViewport, isMoved, moveViewport, resetViewport } = controller;
  const frame = useMemo(
    () => ({ viewport: drawnViewport, width: size.width + 2 * overscan, height: size.height + 2 * overscan }),
    [drawnViewport, size, overscan],
  );
  const controlBounds = useMemo(() => [getControlBounds(size, isCard)], [size, isCard]);

  const openCluster = useCallback(
    (cluster: Cluster) => {
      const { members } = cluster;
      if (members.length === 1) {
        onOpenCampsite(members[0]!.campsite.id);
      } else if (isClusterSeparable(cluster, drawnViewport.zoom)) {
        const fitted = fitViewport(getPointBounds(members), size, FIT_PADDING, MAX_ZOOM);
        moveViewport(({ zoom }) => clampViewport({ ...fitted, zoom: Math.max(fitted.zoom, zoom + 1) }, size));
      } else {
        setListedCampsites(members.map(({ campsite }) => campsite));
      }
    },
    [drawnViewport, moveViewport, onOpenCampsite, size],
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
        clampViewport({ ...current, ...positionPoint, zoom: Math.max(current.zoom, PLACE_ZOOM) }, size),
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
        <>
          {drawing}
          <CardControls onExpand={onExpand} onReset={isMoved ? resetViewport : undefined} />
        </>
      ) : (
        <>
          <MapGestures controller={controller} size={size}>
            {drawing}
          </MapGestures>
          <FullScreenControls
            canZoomIn={drawnViewport.zoom < MAX_ZOOM}
            canZoomOut={drawnViewport.zoom > getMinZoom(size)}
            onScale={scaleMap}
            onReset={resetViewport}
            onLocate={positionPoint && centerOnPosition}
          />
        </>
      )}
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
