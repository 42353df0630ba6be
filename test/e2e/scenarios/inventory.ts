import { createSteps } from '../support/createSteps';
import { fillFields, getControl, openTab, pressButton, pressControl } from '../support/preview';

async function openNewItem(page, textByLabel) {
  await pressButton(page, 'Add item');
  await fillFields(page, textByLabel);
}

async function selectBin(page) {
  await pressButton(page, 'Any bin');
  await pressControl(page, 'radio', /^B3/);
}

async function deleteOpenItemInAnotherTab(page) {
  await createSteps({ 'Search items or bins': 'Tortillas' }, /^Tortillas/)(page);
  await openTab(page, 'Tools');
  await createSteps(/^Trip check/, /^Tortillas/, 'Delete item', 'Delete')(page);
  await getControl(page, 'heading', 'Trip check').waitFor();
  await openTab(page, 'Inventory');
}

export const INVENTORY_SCENARIOS = [
  { name: 'inventory-empty', query: { dataset: 'empty' }, text: 'No items yet' },
  { name: 'inventory-filled', text: 'Black beans' },
  { name: 'inventory-extreme', query: { dataset: 'extreme' }, text: 'Freeze-dried' },
  {
    name: 'inventory-no-matches',
    run: (page) => fillFields(page, { 'Search items or bins': 'kayak' }),
    text: 'No matches',
  },
  { name: 'inventory-bin-sheet', run: (page) => pressButton(page, 'Any bin'), text: '2 items' },
  {
    name: 'inventory-rename-bin',
    async run(page) {
      await selectBin(page);
      await pressButton(page, 'Rename bin');
    },
    text: 'Applies to its 3 items',
  },
  {
    name: 'inventory-merge-bins',
    async run(page) {
      await selectBin(page);
      await createSteps('Rename bin', { Bin: 'B1' }, 'Rename')(page);
    },
    text: 'Merge into B1?',
  },
  {
    name: 'inventory-item-added',
    run: createSteps('Add item', { Name: 'Lentils', Notes: 'Red' }, 'Save and add another'),
    text: 'Added Lentils',
  },
  {
    name: 'inventory-item-restock-error',
    run: createSteps(/^Coffee/, 'More', { 'Restock to': '1' }, 'Save'),
    text: 'Enter more than the low-stock threshold',
  },
  {
    name: 'inventory-quantity-sheet',
    run: (page) => getControl(page, 'button', /^Black beans/).click({ delay: 700 }),
    text: 'Quantity',
  },
  {
    name: 'inventory-item-errors',
    async run(page) {
      await openNewItem(page, { Name: 'Rice', Unit: 'c', 'Low-stock threshold': '1..5' });
      await pressButton(page, 'Save');
    },
    text: 'Enter a number, like 1 or 1.5',
  },
  {
    name: 'inventory-item-discard',
    async run(page) {
      await openNewItem(page, { Name: 'Lentils' });
      await pressButton(page, 'Back');
    },
    text: 'Discard changes?',
  },
  {
    name: 'inventory-item-date-picker',
    async run(page) {
      await pressButton(page, /^Oat milk/);
      await pressButton(page, /^Expiry date/);
    },
    text: 'May 2027',
  },
  {
    name: 'inventory-item-delete',
    async run(page) {
      await pressButton(page, /^Coffee/);
      await pressButton(page, 'Delete item');
    },
    text: 'Delete Coffee?',
  },
  { name: 'inventory-item-missing', run: deleteOpenItemInAnotherTab, text: 'This item is gone' },
  {
    name: 'inventory-packing-lists',
    async run(page) {
      await pressButton(page, 'Packing lists');
      await pressControl(page, 'checkbox', /^Drinking water/);
    },
    text: 'Add 1 item',
  },
  {
    name: 'inventory-packing-shopping',
    query: { dataset: 'empty' },
    async run(page) {
      await createSteps('Start from a packing list', 'Select all')(page);
      await pressControl(page, 'switch', /^I still need to buy these/);
    },
    text: 'Add 10 items',
  },
  {
    name: 'restock-bought',
    query: { dataset: 'empty' },
    async run(page) {
      await createSteps('Add item', { Name: 'Rice', Quantity: '0' }, 'Save', /^Restock/)(page);
      await pressControl(page, 'checkbox', /^Rice/);
    },
    text: 'Everything is bought',
  },
  {
    name: 'restock-filled',
    async run(page) {
      await pressButton(page, /^Restock/);
      await pressControl(page, 'checkbox', /^Coffee/);
    },
    text: 'Bought 1 bag',
  },
  {
    name: 'restock-extreme',
    query: { dataset: 'extreme' },
    run: (page) => pressButton(page, /^Restock/),
    text: 'to buy',
  },
  {
    name: 'restock-expiry',
    async run(page) {
      await pressButton(page, /^Restock/);
      await pressControl(page, 'checkbox', /^Oat milk/);
    },
    text: 'New expiry date',
  },
  {
    name: 'restock-quantity',
    async run(page) {
      await pressButton(page, /^Restock/);
      await pressButton(page, /^Buy .* of Coffee/);
    },
    text: 'Quantity to buy',
  },
  {
    name: 'restock-empty',
    query: { dataset: 'empty' },
    async run(page) {
      await openNewItem(page, { Name: 'Rice' });
      await pressButton(page, 'Save');
      await pressButton(page, 'Restock');
    },
    text: 'Fully stocked',
  },
];
