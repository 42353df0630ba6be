import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectHasAllTables } from '../../../store/sessionSlice';
import { Chip } from '../../../ui/Chip';
import { useFormatter } from '../../../ui/useFormatter';
import { selectRestockNeeds } from '../restockSelectors';

export function RestockChip(): ReactNode {
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const needCount = useAppSelector((state) =>
    selectHasAllTables(state) ? selectRestockNeeds(state).length : 0,
  );
  return (
    <Chip
      icon={ShoppingBasket}
      label={needCount === 0 ? 'Restock' : `Restock ${formatNumber(needCount)}`}
      onPress={() => navigation.navigate('Restock')}
    />
  );
}
