import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { createNumberFieldSchema } from '../../../lib/formSchemas';
import type { RouteProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { CardRow } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { DatePickerSheet } from '../../../ui/fields/DateField';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { updateItem } from '../../inventory/inventoryCommands';
import { itemSchema } from '../../inventory/item';
import { CrateIllustration } from '../components/CrateIllustration';
import { RestockRowView } from '../components/RestockRowView';
import type { RestockNeed } from '../restockNeed';
import { formatShoppingList } from '../restockText';
import { useRestockRows, type RestockRow } from '../useRestockRows';

const purchasedQuantitySchema = itemSchema.shape.quantity.positive();

export function RestockScreen({ navigation }: RouteProps<'Restock'>): ReactNode {
  const dispatch = useAppDispatch();
  const { system, locale } = useDependencies();
  const formatter = useFormatter();
  const { rows, togglePurchase, setSuggestedQuantity } = useRestockRows();
  const [sheet, setSheet] = useState<{ field: 'quantity' | 'expiry'; need: RestockNeed }>();
  const closeSheet = (): void => setSheet(undefined);
  const openNeeds = rows.filter((row) => !row.purchase).map((row) => row.need);

  async function toggleRow(row: RestockRow): Promise<void> {
    const isPurchased = await togglePurchase(row);
    if (isPurchased && row.need.item.expiry !== null) setSheet({ field: 'expiry', need: row.need });
  }

  if (rows.length === 0) {
    return (
      <Screen title="Restock">
        <ScrollArea>
          <EmptyState
            illustration={<CrateIllustration />}
            title="Fully stocked"
            message="Items appear here when they run low, expire, or are missing for a service that is due."
          >
            <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen
      title="Restock"
      subtitle={
        openNeeds.length === 0
          ? 'Everything is bought'
          : `${formatter.formatCount(openNeeds.length, 'item')} to buy`
      }
      footer={
        <Button
          label="Share list"
          icon={Share}
          isDisabled={openNeeds.length === 0}
          onPress={() => system.shareText(formatShoppingList(openNeeds, formatter))}
        />
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => row.need.item.id}
        renderItem={({ item: row, index }) => (
          <CardRow isFirst={index === 0} isLast={index === rows.length - 1}>
            <RestockRowView
              row={row}
              onToggle={() => toggleRow(row)}
              onEditQuantity={() => setSheet({ field: 'quantity', need: row.need })}
            />
          </CardRow>
        )}
      />
      {sheet?.field === 'quantity' && (
        <TextEntrySheet
          title={sheet.need.item.name}
          label="Quantity to buy"
          inputMode="decimal"
          suffix={sheet.need.item.unit}
          initialText={formatter.formatInput(sheet.need.suggestedQuantity)}
          schema={createNumberFieldSchema(purchasedQuantitySchema, locale.decimalSeparator)}
          onSubmit={async (quantity) => {
            setSuggestedQuantity(sheet.need, quantity);
            return true;
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.field === 'expiry' && (
        <DatePickerSheet
          title="New expiry date"
          subtitle={sheet.need.item.name}
          value={sheet.need.isExpired ? null : sheet.need.item.expiry}
          isOptional
          onChange={(expiry) => dispatch(updateItem({ itemId: sheet.need.item.id, changes: { expiry } }))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
