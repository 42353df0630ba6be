import type { Formatter } from '../../lib/formatter';
import { joinDetails } from '../../lib/text';
import type { RestockNeed } from './restockNeed';

export function formatQuantity(quantity: number, unit: string, { formatNumber }: Formatter): string {
  return `${formatNumber(quantity)} ${unit}`.trim();
}

export function describeNeed(
  { item, isLow, isExpired, taskNames }: RestockNeed,
  formatter: Formatter,
): string {
  const stockText =
    item.quantity === 0 ? 'None left' : `${formatQuantity(item.quantity, item.unit, formatter)} left`;
  return joinDetails([
    isExpired && item.quantity > 0 ? `Replaces ${formatter.formatNumber(item.quantity)} expired` : stockText,
    isLow && !isExpired && item.quantity > 0 && 'Low',
    taskNames.length > 0 &&
      `For ${taskNames.slice(0, 2).join(', ')}${taskNames.length > 2 ? ' and more' : ''}`,
  ]);
}

export function formatShoppingList(needs: readonly RestockNeed[], formatter: Formatter): string {
  const lines = needs.map(
    ({ item, suggestedQuantity }) =>
      `- ${item.name}: ${formatQuantity(suggestedQuantity, item.unit, formatter)}`,
  );
  return ['Restock list', ...lines].join('\n');
}
