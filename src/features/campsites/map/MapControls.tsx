import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { TOUCH_TARGET } from '../../../ui/theme';
import type { Bounds, Size } from './viewport';

const MARGIN = 10;
const GAP = 8;

/** The areas that the buttons cover, in dp from the map's top left corner. */
export function listButtonBounds({ width, height }: Size, leftCount: number, rightCount: number): Bounds[] {
  const getRowWidth = (buttonCount: number): number => buttonCount * (TOUCH_TARGET + GAP);
  const top = height - MARGIN - TOUCH_TARGET;
  return [
    { left: MARGIN, top, right: MARGIN + getRowWidth(leftCount), bottom: height },
    { left: width - MARGIN - getRowWidth(rightCount), top, right: width - MARGIN, bottom: height },
  ].filter(({ left, right }) => right > left);
}

interface CardControlsProps {
  onExpand: () => void;
  /** Absent while the card shows all the campsites. */
  onReset?: () => void;
}

export function CardControls({ onExpand, onReset }: CardControlsProps): ReactNode {
  return (
    <>
      <View style={[styles.group, styles.left]}>
        <IconButton icon={Maximize2} label="Expand map" onPress={onExpand} />
      </View>
      {onReset && (
        <View style={[styles.group, styles.right]}>
          <IconButton icon={ZoomOut} label="Show all sites" onPress={onReset} />
        </View>
      )}
    </>
  );
}

interface FullScreenControlsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onScale: (scale: number) => void;
  onReset: () => void;
  /** Absent without a position. */
  onLocate?: () => void;
}

export const FullScreenControls = memo(function FullScreenControls({
  canZoomIn,
  canZoomOut,
  onScale,
  onReset,
  onLocate,
}: FullScreenControlsProps): ReactNode {
  return (
    <>
      <View style={[styles.group, styles.left]}>
        <IconButton icon={MapPinned} label="Show all sites" onPress={onReset} />
        {onLocate && <IconButton icon={LocateFixed} label="Center on my position" onPress={onLocate} />}
      </View>
      <View style={[styles.group, styles.right]}>
        <IconButton icon={Minus} label="Zoom out" isDisabled={!canZoomOut} onPress={() => onScale(0.5)} />
        <IconButton icon={Plus} label="Zoom in" isDisabled={!canZoomIn} onPress={() => onScale(2)} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  group: { position: 'absolute', bottom: MARGIN, flexDirection: 'row', gap: GAP },
  left: { left: MARGIN },
  right: { right: MARGIN },
});
