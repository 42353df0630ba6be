import History from 'lucide-react-native/icons/history';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNow } from '../../../navigation/useNow';
import type { CommandOutcome } from '../../../store/commitTransaction';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { CheckboxRow } from '../../../ui/CheckboxRow';
import { Notice } from '../../../ui/Notice';
import { useFormatter } from '../../../ui/useFormatter';
import {
  DEPARTURE_CHECKLIST_ID,
  getStaleCheckAgeMs,
  type ChecklistItem,
  type Completion,
} from '../checklist';
import { finishChecklist, setItemChecked } from '../checklistRunCommands';
import { OverdueTasksNotice } from './OverdueTasksNotice';

interface ChecklistItemsProps {
  checklistId: string;
  items: readonly ChecklistItem[];
  onReset: () => void;
  onComplete: (completion: Completion) => void;
}

interface ItemCheckboxProps {
  item: ChecklistItem;
  onChange: (itemId: string, checked: boolean) => void;
}

const ItemCheckbox = memo(function ItemCheckbox({ item, onChange }: ItemCheckboxProps): ReactNode {
  return (
    <CheckboxRow
      title={item.label}
      isChecked={item.checked}
      isMutedWhenChecked
      onChange={(checked) => onChange(item.id, checked)}
    />
  );
});

export function ChecklistItems({ checklistId, items, onReset, onComplete }: ChecklistItemsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatAge } = useFormatter();
  const staleCheckAgeMs = getStaleCheckAgeMs(items, useNow());
  const pendingItemIdsRef = useRef(new Set<string>());

  const handleOutcome = useCallback(
    (outcome: CommandOutcome<Completion | null>) => {
      if (outcome.isCommitted && outcome.result) onComplete(outcome.result);
    },
    [onComplete],
  );
  const changeItem = useCallback(
    async (itemId: string, checked: boolean) => {
      // The final check clears all checks, so a repeated command would check the item for the next run.
      if (pendingItemIdsRef.current.has(itemId)) return;
      pendingItemIdsRef.current.add(itemId);
      handleOutcome(await dispatch(setItemChecked({ itemId, checked })));
      pendingItemIdsRef.current.delete(itemId);
    },
    [dispatch, handleOutcome],
  );

  return (
    <>
      {checklistId === DEPARTURE_CHECKLIST_ID && <OverdueTasksNotice />}
      {staleCheckAgeMs !== null && (
        <Notice
          tone="warning"
          title={`Ticked ${formatAge(staleCheckAgeMs)} ago`}
          message="Things may have changed since then."
        >
          <Button label="Start over" variant="secondary" onPress={onReset} />
        </Notice>
      )}
      <RowCard>
        {items.map((item) => (
          <ItemCheckbox key={item.id} item={item} onChange={changeItem} />
        ))}
      </RowCard>
      {items.every((item) => item.checked) && (
        <Button label="Finish" onPress={() => dispatch(finishChecklist(checklistId)).then(handleOutcome)} />
      )}
      <Button
        label="History"
        variant="text"
        icon={History}
        onPress={() => navigation.navigate('ChecklistHistory', { checklistId })}
      />
    </>
  );
}
