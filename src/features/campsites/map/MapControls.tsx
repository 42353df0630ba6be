import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { TOUCH_TARGET } from '../../../ui/theme';
import type { Bounds, Size } from './viewport';

const MARGIN = 10;
const GAP = 8;

/** The areas that the two button columns cover, in dp from the map's top left corner. */
export function listButtonBounds({ width, height }: Size, leftButtonCount: number): Bounds[] {
  const getColumnTop = (buttonCount: number): number =>
    height - MARGIN - buttonCount * (TOUCH_TARGET + GAP) + GAP;
  const columnWidth = MARGIN + TOUCH_TARGET;
  return [
    { left: 0, top: getColumnTop(leftButtonCount), right: columnWidth, bottom: height },
    { left: width - columnWidth, top: getColumnTop(2), right: width, bottom: height },
  ];
}

interface MapControlsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onScale: (scale: number) => void;
  /** Each of these three adds a button to the left column. */
  onReset?: () => void;
  onLocate?: () => void;
  onExpand?: () => void;
}

export const MapControls = memo(function MapControls({
  canZoomIn,
  canZoomOut,
  onScale,
  onReset,
  onLocate,
  onExpand,
}: MapControlsProps): ReactNode {
  return (
    <>
      <View style={[styles.column, styles.left]}>
        {onReset && <IconButton icon={MapPinned} label="Show all sites" onPress={onReset} />}
        {onLocate && <IconButton icon={LocateFixed} label="Center on my position" onPress={onLocate} />}
        {onExpand && <IconButton icon={Maximize2} label="Expand map" onPress={onExpand} />}
      </View>
      <View style={[styles.column, styles.right]}>
        <IconButton icon={Plus} label="Zoom in" isDisabled={!canZoomIn} onPress={() => onScale(2)} />
        <IconButton icon={Minus} label="Zoom out" isDisabled={!canZoomOut} onPress={() => onScale(0.5)} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  column: { position: 'absolute', bottom: MARGIN, gap: GAP },
  left: { left: MARGIN },
  right: { right: MARGIN },
});
