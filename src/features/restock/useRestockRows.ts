import { useMemo, useRef, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectItemIndex } from '../inventory/inventorySelectors';
import { recordPurchase, undoPurchase } from './restockCommands';
import type { Purchase, RestockNeed } from './restockNeed';
import { selectRestockNeeds } from './restockSelectors';

export interface RestockRow {
  need: RestockNeed;
  /** Present while the row is checked. */
  purchase?: Purchase;
}

interface RestockRows {
  rows: RestockRow[];
  /** Records or undoes the purchase of `row`. Resolves with true when it recorded one. */
  togglePurchase: (row: RestockRow) => Promise<boolean>;
  setSuggestedQuantity: (need: RestockNeed, quantity: number) => void;
}

/** The derived needs, merged with the rows that the user has checked, which keep their position on this screen. */
export function useRestockRows(): RestockRows {
  const dispatch = useAppDispatch();
  const index = useAppSelector(selectItemIndex);
  const needs = useAppSelector(selectRestockNeeds);
  const [retainedRows, setRetainedRows] = useState<ReadonlyMap<string, RestockRow | undefined>>(new Map());
  const [editedQuantities, setEditedQuantities] = useState<ReadonlyMap<string, number>>(new Map());
  const pendingItemIdsRef = useRef(new Set<string>());

  const rows = useMemo(() => {
    const needsByItemId = new Map(needs.map((need) => [need.item.id, need]));
    const listedEntries = index.filter(({ id }) => retainedRows.get(id) || needsByItemId.has(id));
    return listedEntries.map(({ id }): RestockRow => {
      const retainedRow = retainedRows.get(id);
      if (retainedRow) return retainedRow;
      const need = needsByItemId.get(id)!;
      return { need: { ...need, suggestedQuantity: editedQuantities.get(id) ?? need.suggestedQuantity } };
    });
  }, [index, needs, retainedRows, editedQuantities]);

  async function togglePurchase({ need, purchase }: RestockRow): Promise<boolean> {
    const itemId = need.item.id;
    const setRetainedRow = (row?: RestockRow): void =>
      setRetainedRows((previousRows) => new Map(previousRows).set(itemId, row));

    if (pendingItemIdsRef.current.has(itemId)) return false;
    pendingItemIdsRef.current.add(itemId);
    try {
      if (purchase) {
        if ((await dispatch(undoPurchase(purchase))).isCommitted) setRetainedRow(undefined);
        return false;
      }
      // Set before the commit removes the need, so that the row is never missing for a frame.
      setRetainedRow({ need });
      const outcome = await dispatch(recordPurchase({ itemId, quantity: need.suggestedQuantity }));
      setRetainedRow(outcome.isCommitted ? { need, purchase: outcome.result } : undefined);
      return outcome.isCommitted;
    } finally {
      pendingItemIdsRef.current.delete(itemId);
    }
  }

  return {
    rows,
    togglePurchase,
    setSuggestedQuantity: (need, quantity) =>
      setEditedQuantities((quantities) => new Map(quantities).set(need.item.id, quantity)),
  };
}
