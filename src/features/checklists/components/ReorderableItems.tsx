import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { CardRow } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { calculateDropIndex, type ChecklistItem } from '../checklist';

interface ReorderableItemsProps {
  items: readonly ChecklistItem[];
  onMove: (item: ChecklistItem, targetIndex: number) => Promise<void>;
  onEdit: (item: ChecklistItem) => void;
}

interface Drag {
  startIndex: number;
  dropIndex: number;
  rowHeight: number;
}

interface DragHandleProps {
  itemId: string;
  onDrag: (offset: number) => void;
  onDrop: (offset: number) => void;
}

/** Hidden from screen readers, which reorder with the buttons. */
function DragHandle({ itemId, onDrag, onDrop }: DragHandleProps): ReactNode {
  const gesture = usePanGesture({
    // Below the scroll view's own threshold, so that the drag wins.
    minDistance: 2,
    onUpdate: (event) => onDrag(event.translationY),
    onDeactivate: (event) => onDrop(event.canceled ? 0 : event.translationY),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} testID={`drag-handle-${itemId}`} style={styles.handle}>
        <Icon icon={GripVertical} color="textMuted" />
      </View>
    </GestureDetector>
  );
}

/** Rows between the start and the drop index move by one row to open the gap. */
function getRowOffset(index: number, drag?: Drag): number {
  if (!drag) return 0;
  if (index > drag.startIndex && index <= drag.dropIndex) return -drag.rowHeight;
  return index < drag.startIndex && index >= drag.dropIndex ? drag.rowHeight : 0;
}

export function ReorderableItems({ items, onMove, onEdit }: ReorderableItemsProps): ReactNode {
  const heightsByIdRef = useRef(new Map<string, number>());
  const [dragOffset] = useState(() => new Animated.Value(0));
  const [drag, setDrag] = useState<Drag>();

  function createDrag(startIndex: number, offset: number): Drag {
    const rowHeights = items.map((item) => heightsByIdRef.current.get(item.id) ?? TOUCH_TARGET);
    return {
      startIndex,
      dropIndex: calculateDropIndex(rowHeights, startIndex, offset),
      rowHeight: rowHeights[startIndex]!,
    };
  }

  function dragRow(index: number, offset: number): void {
    dragOffset.setValue(offset);
    const nextDrag = createDrag(index, offset);
    setDrag((previousDrag) => (previousDrag?.dropIndex === nextDrag.dropIndex ? previousDrag : nextDrag));
  }

  async function dropRow(item: ChecklistItem, index: number, offset: number): Promise<void> {
    const { dropIndex } = createDrag(index, offset);
    if (dropIndex !== index) await onMove(item, dropIndex);
    setDrag(undefined);
  }

  return (
    <View>
      {items.map((item, index) => {
        const isDragged = index === drag?.startIndex;
        const isLast = index === items.length - 1;
        return (
          <Animated.View
            key={item.id}
            onLayout={(event) => heightsByIdRef.current.set(item.id, event.nativeEvent.layout.height)}
            style={{
              zIndex: isDragged ? 1 : 0,
              transform: [{ translateY: isDragged ? dragOffset : getRowOffset(index, drag) }],
            }}
          >
            <CardRow
              isFirst={index === 0}
              isLast={isLast}
              background={isDragged ? 'primaryTint' : 'surface'}
              style={styles.row}
            >
              <DragHandle
                itemId={item.id}
                onDrag={(offset) => dragRow(index, offset)}
                onDrop={(offset) => dropRow(item, index, offset)}
              />
              <Touchable aria-label={`Edit ${item.label}`} onPress={() => onEdit(item)} style={styles.label}>
                <Text variant="rowTitle">{item.label}</Text>
              </Touchable>
              <IconButton
                variant="plain"
                icon={ArrowUp}
                label={`Move ${item.label} up`}
                isDisabled={index === 0}
                onPress={() => onMove(item, index - 1)}
              />
              <IconButton
                variant="plain"
                icon={ArrowDown}
                label={`Move ${item.label} down`}
                isDisabled={isLast}
                onPress={() => onMove(item, index + 1)}
              />
            </CardRow>
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: TOUCH_TARGET, height: 58, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1, minHeight: 58, justifyContent: 'center', paddingVertical: 8 },
});
