export type InventoryRoutes = {
  Inventory: undefined;
  ItemEdit: { itemId: string } | undefined;
  PackingLists: undefined;
  Restock: undefined;
};
