import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentDate } from '../../store/sessionSlice';
import { selectItemIndex, selectItemMap } from '../inventory/inventorySelectors';
import { selectActiveSummaries, selectTaskSpares } from '../maintenance/maintenanceSelectors';
import { getRestockNeed, type RestockNeed, type SpareDemand } from './restockNeed';

const selectDemandsByItemId = createSelector(
  [selectActiveSummaries, selectTaskSpares],
  (summaries, spares) => {
    const dueTaskNames = new Map(
      summaries.filter(({ status }) => status !== 'onTrack').map(({ task }) => [task.id, task.name]),
    );
    const demands = new Map<string, SpareDemand>();
    for (const { taskId, itemId, quantity } of spares) {
      const taskName = dueTaskNames.get(taskId);
      if (taskName === undefined) continue;
      const demand = demands.get(itemId) ?? { quantity: 0, taskNames: [] };
      demands.set(itemId, {
        quantity: demand.quantity + quantity,
        taskNames: [...demand.taskNames, taskName].sort(),
      });
    }
    return demands;
  },
);

/** In inventory order. */
export const selectRestockNeeds = createSelector(
  [selectItemIndex, selectItemMap, selectDemandsByItemId, selectCurrentDate],
  (index, itemsById, demands, currentDate) => {
    const needs: RestockNeed[] = [];
    for (const { id } of index) {
      const need = getRestockNeed(itemsById.get(id)!, demands.get(id), currentDate);
      if (need) needs.push(need);
    }
    return needs;
  },
);
