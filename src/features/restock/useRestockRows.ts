import { useCallback, useMemo, useRef, useState } from 'react';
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

/** The derived needs, merged with the rows that the user has touched, which keep their position on this screen. */
export function useRestockRows(): RestockRows {
  const dispatch = useAppDispatch();
  const index = useAppSelector(selectItemIndex);
  const needs = useAppSelector(selectRestockNeeds);
  const [touchedRows, setTouchedRows] = useState<ReadonlyMap<string, RestockRow>>(new Map());
  const pendingItemIdsRef = useRef(new Set<string>());

  const rows = useMemo(() => {
    const needsByItemId = new Map(needs.map((need) => [need.item.id, need]));
    return index
      .filter(({ id }) => touchedRows.has(id) || needsByItemId.has(id))
      .map(({ id }) => touchedRows.get(id) ?? { need: needsByItemId.get(id)! });
  }, [index, needs, touchedRows]);

  const setRow = useCallback(
    (row: RestockRow) => setTouchedRows((previousRows) => new Map(previousRows).set(row.need.item.id, row)),
    [],
  );

  const togglePurchase = useCallback(
    async ({ need, purchase }: RestockRow) => {
      const itemId = need.item.id;
      if (pendingItemIdsRef.current.has(itemId)) return false;
      pendingItemIdsRef.current.add(itemId);
      try {
        if (purchase) {
          if ((await dispatch(undoPurchase(purchase))).isCommitted) setRow({ need });
          return false;
        }
        // Set before the commit removes the need, so that the row is never missing for a frame.
        setRow({ need });
        const outcome = await dispatch(recordPurchase({ itemId, quantity: need.suggestedQuantity }));
        if (outcome.isCommitted) setRow({ need, purchase: outcome.result });
        return outcome.isCommitted;
      } finally {
        pendingItemIdsRef.current.delete(itemId);
      }
    },
    [dispatch, setRow],
  );

  return {
    rows,
    togglePurchase,
    setSuggestedQuantity: (need, suggestedQuantity) => setRow({ need: { ...need, suggestedQuantity } }),
  };
}
