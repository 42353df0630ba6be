import { formatNameList } from '../../lib/formatNameList';
import type { Formatter } from '../../lib/formatter';
import { joinDetails } from '../../lib/text';
import { formatQuantity } from '../inventory/itemText';
import type { RestockNeed } from './restockNeed';

const MAX_TASK_NAME_COUNT = 2;

export function describeNeed(
  { item, isLow, isExpired, taskNames }: RestockNeed,
  formatter: Formatter,
): string {
  const stockText =
    item.quantity === 0 ? 'None left' : `${formatQuantity(item.quantity, item.unit, formatter)} left`;
  return joinDetails([
    isExpired && item.quantity > 0 ? `Replaces ${formatter.formatNumber(item.quantity)} expired` : stockText,
    isLow && !isExpired && item.quantity > 0 && 'Low',
    taskNames.length > 0 && `For ${formatNameList(taskNames, MAX_TASK_NAME_COUNT, formatter)}`,
  ]);
}

export function formatShoppingList(needs: readonly RestockNeed[], formatter: Formatter): string {
  const lines = needs.map(
    ({ item, suggestedQuantity }) =>
      `- ${item.name}: ${formatQuantity(suggestedQuantity, item.unit, formatter)}`,
  );
  return ['Restock list', ...lines].join('\n');
}
