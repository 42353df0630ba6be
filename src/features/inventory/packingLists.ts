import type { ItemCategory, ItemValues } from './item';
import { NEW_ITEM_VALUES } from './itemForm';

type PackingEntry = [name: string, quantity: number, unit?: string, lowThreshold?: number];

export interface PackingList {
  name: string;
  items: ItemValues[];
}

function createPackingList(listName: string, category: ItemCategory, entries: PackingEntry[]): PackingList {
  return {
    name: listName,
    items: entries.map(([name, quantity, unit = '', lowThreshold = 0]) => ({
      ...NEW_ITEM_VALUES,
      name,
      category,
      quantity,
      unit,
      lowThreshold,
      restockQuantity: quantity,
    })),
  };
}

export const PACKING_LISTS: readonly PackingList[] = [
  createPackingList('Pantry', 'Food', [
    ['Drinking water', 4, 'jugs', 1],
    ['Coffee', 2, 'bags', 1],
    ['Rice', 2, 'bags'],
    ['Pasta', 3, 'boxes', 1],
    ['Canned beans', 4, 'cans', 1],
    ['Canned tomatoes', 4, 'cans', 1],
    ['Oats', 1, 'bag'],
    ['Cooking oil', 1, 'bottle'],
    ['Salt and pepper', 1],
    ['Trail snacks', 6, 'pcs', 2],
  ]),
  createPackingList('Setup gear', 'Tools', [
    ['Wheel chocks', 4, 'pcs'],
    ['Leveling blocks', 10, 'pcs'],
    ['Drinking water hose', 1],
    ['Water pressure regulator', 1],
    ['Sewer hose', 1],
    ['Shore power adapter', 1],
    ['Tire gauge', 1],
    ['Lug wrench', 1],
    ['Screwdriver set', 1],
    ['Jumper cables', 1],
  ]),
  createPackingList('Spares', 'Spares', [
    ['Blade fuses', 10, 'pcs', 3],
    ['Hose washers', 6, 'pcs', 2],
    ['Roof sealant', 1, 'tube'],
    ['Duct tape', 1, 'roll'],
    ['Zip ties', 20, 'pcs', 5],
    ['AA batteries', 8, 'pcs', 2],
    ['Engine oil', 2, 'bottles'],
    ['Hitch pin', 1],
  ]),
  createPackingList('First aid', 'Medical', [
    ['Bandages', 20, 'pcs', 5],
    ['Gauze pads', 6, 'pcs', 2],
    ['Antiseptic wipes', 10, 'pcs', 3],
    ['Pain reliever', 24, 'tablets', 6],
    ['Antihistamine', 12, 'tablets', 4],
    ['Tweezers', 1],
    ['Sunscreen', 1, 'bottle'],
    ['Insect repellent', 1, 'bottle'],
  ]),
  createPackingList('Household', 'Other', [
    ['Toilet paper', 6, 'rolls', 2],
    ['Tank treatment', 6, 'doses', 2],
    ['Trash bags', 20, 'pcs', 5],
    ['Dish soap', 1, 'bottle'],
    ['Disposable gloves', 20, 'pairs', 5],
    ['Headlamp', 2],
    ['Lighter', 2],
    ['Fire extinguisher', 1],
  ]),
];
