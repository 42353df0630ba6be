import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { TOUCH_TARGET } from '../../../ui/theme';
import type { Bounds, Size } from './viewport';

const MARGIN = 10;
const GAP = 8;

/** The area that the buttons cover, in dp from the map's top left corner. */
export function getControlBounds({ width, height }: Size, isCard: boolean): Bounds {
  const left = isCard ? 0 : width - MARGIN - TOUCH_TARGET;
  const buttonCount = isCard ? 1 : 4;
  return {
    left,
    top: height - MARGIN - buttonCount * (TOUCH_TARGET + GAP) + GAP,
    right: left + MARGIN + TOUCH_TARGET,
    bottom: height,
  };
}

interface CardControlsProps {
  onExpand: () => void;
  /** Absent while the card shows all the campsites. */
  onReset?: () => void;
}

export function CardControls({ onExpand, onReset }: CardControlsProps): ReactNode {
  return (
    <View style={[styles.column, styles.left]}>
      {onReset && <IconButton icon={Scan} label="Show all sites" onPress={onReset} />}
      <IconButton icon={Maximize2} label="Expand map" onPress={onExpand} />
    </View>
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
    <View style={[styles.column, styles.right]}>
      {onLocate && <IconButton icon={LocateFixed} label="Center on my position" onPress={onLocate} />}
      <IconButton icon={Scan} label="Show all sites" onPress={onReset} />
      <IconButton icon={Plus} label="Zoom in" isDisabled={!canZoomIn} onPress={() => onScale(2)} />
      <IconButton icon={Minus} label="Zoom out" isDisabled={!canZoomOut} onPress={() => onScale(0.5)} />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { position: 'absolute', bottom: MARGIN, gap: GAP },
  left: { left: MARGIN },
  right: { right: MARGIN },
});
