import Clock from 'lucide-react-native/icons/clock';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Chip, ChipRow, OptionChip } from '../../../ui/Chip';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { filtersChanged, selectItemFilters } from '../inventorySlice';
import { ITEM_CATEGORIES, type ItemCategory } from '../item';
import { BinFilterChip } from './BinFilterChip';

function CategoryChips(): ReactNode {
  const dispatch = useAppDispatch();
  const selectedCategory = useAppSelector((state) => selectItemFilters(state).category);
  const selectCategory = useCallback(
    (category: ItemCategory | null) => dispatch(filtersChanged({ category })),
    [dispatch],
  );
  return (
    <ChipRow>
      {[null, ...ITEM_CATEGORIES].map((category) => (
        <OptionChip
          key={category}
          role="radio"
          label={category ?? 'All'}
          isSelected={category === selectedCategory}
          value={category}
          onSelect={selectCategory}
        />
      ))}
    </ChipRow>
  );
}

export function ItemFilterChips({ restockChip }: { restockChip: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isLowStockOnly = useAppSelector((state) => selectItemFilters(state).isLowStockOnly);
  const isExpiringSoonOnly = useAppSelector((state) => selectItemFilters(state).isExpiringSoonOnly);

  return (
    <View style={FULL_WIDTH_STYLE}>
      <CategoryChips />
      <ChipRow>
        <BinFilterChip />
        <Chip
          role="checkbox"
          label="Low stock only"
          isSelected={isLowStockOnly}
          onPress={() => dispatch(filtersChanged({ isLowStockOnly: !isLowStockOnly }))}
        />
        {restockChip}
        <Chip
          role="checkbox"
          icon={Clock}
          label="Expiring soon"
          isSelected={isExpiringSoonOnly}
          onPress={() => dispatch(filtersChanged({ isExpiringSoonOnly: !isExpiringSoonOnly }))}
        />
        <Chip icon={ListPlus} label="Packing lists" onPress={() => navigation.navigate('PackingLists')} />
      </ChipRow>
    </View>
  );
}
