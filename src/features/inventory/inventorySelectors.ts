import { createTableSelectors } from '../../store/tableSelectors';
import { itemTable } from './inventoryTables';

export const {
  selectAll: selectItems,
  selectById: selectItemById,
  selectMap: selectItemMap,
} = createTableSelectors(itemTable);
