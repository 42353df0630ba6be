import type { ReactNode } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { toRadians } from '../lib/angles';
import { clampNumber } from '../lib/numbers';
import { SCREEN_MARGIN, useTheme } from './theme';

/** The drawing spans −DIAL_RADIUS to DIAL_RADIUS on both axes. */
export const DIAL_RADIUS = 100;
export const DIAL_VIEW_BOX = '-100 -100 200 200';
const TICK_OUTER_RADIUS = 95;
const MIN_DIAL_SIZE = 150;
const MAX_DIAL_SIZE = 320;

function createTickPath(tickCount: number, tickLength: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = toRadians((360 * index) / tickCount);
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(TICK_OUTER_RADIUS)}L${formatPoint(TICK_OUTER_RADIUS - tickLength)}`;
  }).join('');
}

const MINOR_TICK_PATH = createTickPath(72, 4);
const MAJOR_TICK_PATH = createTickPath(12, 9);

/** Returns the diameter in dp that leaves `reservedHeight` of the safe area to the rest of the screen. */
export function useDialSize(reservedHeight: number): number {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom - reservedHeight;
  return clampNumber(Math.min(availableHeight, width - 2 * SCREEN_MARGIN), MIN_DIAL_SIZE, MAX_DIAL_SIZE);
}

interface DialProps {
  size: number;
  faceRadius: number;
  /** SVG elements on the dial, with the origin at its center. */
  children?: ReactNode;
}

/** A decorative round instrument with a graduated bezel. */
export function Dial({ size, faceRadius, children }: DialProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} aria-hidden>
      <Circle r={DIAL_RADIUS - 0.5} fill={colors.header} stroke={colors.tintBorder} />
      <Circle r={faceRadius} fill={colors.headerControl} />
      <Path d={MINOR_TICK_PATH} stroke={colors.onHeaderMuted} strokeWidth={0.8} strokeOpacity={0.8} />
      <Path d={MAJOR_TICK_PATH} stroke={colors.onHeaderMuted} strokeWidth={1.6} />
      {children}
    </Svg>
  );
}
