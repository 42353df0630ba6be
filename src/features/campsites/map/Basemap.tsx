import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme, type ColorToken } from '../../../ui/theme';
import { layoutTiles, type TileLayer, type TileLevel } from './tiles';
import { toFramePoint, type Frame } from './viewport';

interface DrawingPass {
  layer: TileLayer;
  color: ColorToken;
  /** In dp. A pass without it fills. */
  strokeWidth?: number;
}

// An area is stroked before it is filled, so that the fills cover the strokes along tile edges.
const DRAWING_PASSES: DrawingPass[] = [
  { layer: 'land', color: 'mapShore', strokeWidth: 1.8 },
  { layer: 'land', color: 'mapLand' },
  { layer: 'rivers', color: 'mapShore', strokeWidth: 1.1 },
  { layer: 'lakes', color: 'mapShore', strokeWidth: 1.4 },
  { layer: 'lakes', color: 'mapWater' },
  { layer: 'stateBorders', color: 'mapBorder', strokeWidth: 0.7 },
  { layer: 'countryBorders', color: 'mapBorder', strokeWidth: 1.2 },
];

interface BasemapProps {
  levels: readonly TileLevel[];
  frame: Frame;
}

/** One Svg of the frame's size at every zoom, because Android keeps a bitmap as large as each Svg. */
export const Basemap = memo(function Basemap({ levels, frame }: BasemapProps): ReactNode {
  const { colors } = useTheme();
  const { width, height } = frame;
  const tileLayouts = layoutTiles(levels, frame);
  // The projection ends at 85° S, and Antarctica continues to the bottom of the frame.
  const worldBottom = toFramePoint({ x: 0, y: 1 }, frame).y - 2;

  return (
    <Svg width={width} height={height} fillRule="evenodd" strokeLinejoin="round" aria-hidden>
      <Rect width={width} height={height} fill={colors.mapWater} />
      {DRAWING_PASSES.map(({ layer, color, strokeWidth }) =>
        tileLayouts.map(
          ({ key, tile, left, top, scale }) =>
            tile[layer] && (
              <Path
                key={key}
                d={tile[layer]}
                transform={[scale, 0, 0, scale, left, top]}
                fill={strokeWidth ? 'none' : colors[color]}
                stroke={strokeWidth ? colors[color] : 'none'}
                strokeWidth={strokeWidth && strokeWidth / scale}
              />
            ),
        ),
      )}
      {worldBottom < height && (
        <Rect y={worldBottom} width={width} height={height - worldBottom} fill={colors.mapLand} />
      )}
    </Svg>
  );
});
