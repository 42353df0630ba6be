import { randomLcg } from 'd3-random';
import { ITEM_CATEGORIES, MAX_QUANTITY, type Item } from '../../src/features/inventory/item';
import { addDays, toLocalDateTime, type LocalDate } from '../../src/lib/localDate';
import type { DatasetSource } from './dataset';

const USUAL_ITEM_COUNT = 300;

type SampleItem = [
  name: string,
  quantity: number,
  unit: string,
  lowThreshold: number,
  binId: string,
  daysUntilExpiry?: number,
];

const SAMPLE_ITEMS: Record<Item['category'], SampleItem[]> = {
  Food: [
    ['Black beans', 6, 'cans', 2, 'B3', 420],
    ['Coffee', 1, 'bag', 1, 'B1'],
    ['Oat milk', 3, 'cartons', 1, 'B2', -3],
    ['Olive oil', 0.75, 'liters', 0.25, 'B1'],
    ['Pasta', 4, 'boxes', 1, 'B3'],
    ['Rice', 2, 'lb', 1, 'B3'],
    ['Tortillas', 2, 'packs', 0, 'Fridge', 9],
  ],
  Tools: [
    ['Leveling blocks', 10, 'pcs', 0, 'Front bay'],
    ['Tire gauge', 1, '', 0, 'Cab'],
    ['Torque wrench', 1, '', 0, 'C3'],
  ],
  Spares: [
    ['15 A fuses', 8, 'pcs', 2, 'C1'],
    ['Lap sealant', 2, 'tubes', 0, 'C2', 300],
    ['Oil filter', 0, 'pcs', 0, 'C2'],
    ['Spark plug', 2, 'pcs', 0, 'C2'],
  ],
  Medical: [
    ['Bandages', 4, 'pcs', 5, 'A1'],
    ['Ibuprofen', 40, 'tablets', 10, 'A1', 500],
  ],
  Other: [
    ['Headlamp', 2, '', 0, 'Door'],
    ['Toilet paper', 6, 'rolls', 2, 'A2'],
  ],
};

function createItem(
  currentDate: LocalDate,
  id: string,
  category: Item['category'],
  sampleItem: SampleItem,
): Item {
  const [name, quantity, unit, lowThreshold, binId, daysUntilExpiry] = sampleItem;
  const createdAt = toLocalDateTime(addDays(currentDate, -200), 12).toISOString();
  const expiry = daysUntilExpiry === undefined ? null : addDays(currentDate, daysUntilExpiry);
  return {
    id,
    name,
    category,
    quantity,
    unit,
    lowThreshold,
    restockQuantity: null,
    binId,
    expiry,
    notes: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Ids have the form `item-oil-filter`. */
function createSampleItems(currentDate: LocalDate): Item[] {
  return ITEM_CATEGORIES.flatMap((category) =>
    SAMPLE_ITEMS[category].map((sampleItem) =>
      createItem(
        currentDate,
        `item-${sampleItem[0].toLowerCase().replaceAll(' ', '-')}`,
        category,
        sampleItem,
      ),
    ),
  );
}

/** Ids have the form `item-17`. */
function createGeneratedItems(currentDate: LocalDate, itemCount: number): Item[] {
  const getRandom = randomLcg(0.42);
  const getRandomInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const templates = createSampleItems(currentDate);
  return Array.from({ length: itemCount }, (_, index) => {
    const template = templates[getRandomInteger(templates.length)]!;
    return {
      ...template,
      id: `item-${index}`,
      name: `${template.name} ${index + 1}`,
      quantity: getRandomInteger(20),
      binId: `${'ABCDEF'[getRandomInteger(6)]}${1 + getRandomInteger(12)}`,
      expiry: getRandom() < 0.3 ? addDays(currentDate, getRandomInteger(700) - 30) : null,
      notes: getRandom() < 0.2 ? 'Bought at the café by the gate; keep it dry' : null,
    };
  });
}

export const inventoryDatasetSource: DatasetSource = {
  createSample: (currentDate) => ({ items: createSampleItems(currentDate) }),
  createGenerated: (currentDate, scale) => ({
    items: createGeneratedItems(currentDate, USUAL_ITEM_COUNT * scale),
  }),
  createExtreme: (currentDate) => ({
    items: [
      createItem(currentDate, 'item-long', 'Food', [
        'Freeze-dried three-bean chili with cornbread crumble, family size, gluten free, extra hot',
        MAX_QUANTITY - 0.125,
        'single-serving pouches',
        MAX_QUANTITY,
        'Passenger-side rear compartment, upper shelf',
        -400,
      ]),
      createItem(currentDate, 'item-unbroken', 'Spares', [
        'Wasserpumpenmembranreparatursatzdichtung',
        12345,
        'pcs',
        0,
        'C2',
      ]),
    ],
  }),
};
