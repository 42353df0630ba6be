import { MAX_NAME_LENGTH } from '../../lib/fieldSchemas';
import { normalizeText } from '../../lib/text';
import { itemSchema, type ItemCategory, type ItemValues } from '../inventory/item';
import { isBlank, readLine, readNotes, readNumber, rejectCell, splitUnit } from './convert/cellValues';
import { parseDateCell } from './convert/parseDateCell';
import { InvalidCellError } from './importError';
import type { Conventions, FieldDefinition, ImportFormat, RowCells } from './importFormat';

const MAX_UNIT_LENGTH = itemSchema.shape.unit.unwrap().maxLength ?? MAX_NAME_LENGTH;
const SUMMARY_ROW_NAME = /^(?:grand |sub-?)?totals?:?$/i;

const FIELD_DEFINITIONS: readonly FieldDefinition[] = [
  {
    field: 'name',
    label: 'Name',
    aliases: [
      'itemname',
      'item',
      'productname',
      'product',
      'partname',
      'entryname',
      'title',
      'gear',
      'items',
      'part',
      'itemdescription',
      'description',
      'desc',
    ],
  },
  { field: 'category', label: 'Category', aliases: ['itemcategory', 'type', 'group', 'productgroup'] },
  {
    field: 'quantity',
    label: 'Quantity',
    aliases: [
      'qty',
      'partquantity',
      'quantityonhand',
      'qtyonhand',
      'onhand',
      'instock',
      'stock',
      'count',
      'amount',
    ],
  },
  { field: 'unit', label: 'Unit', aliases: ['units', 'uom', 'unitofmeasure', 'quantityunit'] },
  {
    field: 'lowThreshold',
    label: 'Low-stock threshold',
    aliases: [
      'lowthreshold',
      'threshold',
      'lowstock',
      'minimum',
      'min',
      'minqty',
      'minquantity',
      'minstock',
      'minlevel',
      'reorderlevel',
      'reorderpoint',
    ],
  },
  { field: 'restockQuantity', label: 'Restock to', aliases: ['restockquantity', 'parlevel', 'par'] },
  {
    field: 'binId',
    label: 'Bin',
    aliases: [
      'binid',
      'binnumber',
      'location',
      'storagelocation',
      'storage',
      'container',
      'box',
      'compartment',
      'shelf',
      'where',
    ],
  },
  {
    field: 'expiry',
    label: 'Expiry date',
    aliases: [
      'expiry',
      'expires',
      'expirationdate',
      'expiration',
      'expdate',
      'exp',
      'bestbefore',
      'bestbeforedate',
      'bestby',
      'useby',
    ],
  },
  { field: 'description', label: 'Description', aliases: ['desc', 'itemdescription', 'details'] },
  { field: 'notes', label: 'Notes', aliases: ['note', 'comments', 'comment', 'remarks'] },
];

const CATEGORY_PATTERNS: readonly [ItemCategory, RegExp][] = [
  ['Food', /^(?:foods?|pantry|groceries|grocery|drinks?|snacks?)$/i],
  ['Tools', /^tools?$/i],
  ['Spares', /^(?:spares?|(?:spare )?parts?)$/i],
  ['Medical', /^(?:medical(?: supplies)?|medicines?|meds|first[ -]aid)$/i],
  ['Other', /^(?:other|misc\.?|miscellaneous)$/i],
];

const QUANTITY_RULE = {
  label: 'Quantity',
  schema: itemSchema.shape.quantity,
  requirement: 'between 0 and 1,000,000',
};
const THRESHOLD_RULE = { ...QUANTITY_RULE, label: 'Low-stock threshold' };
const RESTOCK_RULE = { ...QUANTITY_RULE, label: 'Restock to' };

function readExpiry(cell: string | undefined, dateOrder: Conventions['dateOrder']): string | null {
  if (isBlank(cell)) return null;
  return parseDateCell(cell, dateOrder) ?? rejectCell('Expiry date', cell, 'is not a date');
}

function convertRow(cells: RowCells, { dateOrder, decimalMark }: Conventions): ItemValues {
  if (cells.name === undefined) throw new InvalidCellError('No name');
  const isSummaryRow = SUMMARY_ROW_NAME.test(cells.name) && !cells.category && !cells.binId;
  if (isSummaryRow) throw new InvalidCellError('A totals row, not an item');
  const categoryText = cells.category ?? 'Other';
  const category = CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(categoryText))?.[0];
  return {
    name: readLine(cells.name, 'Name', MAX_NAME_LENGTH),
    category: category ?? 'Other',
    quantity: readNumber(cells.quantity, QUANTITY_RULE, decimalMark) ?? 1,
    unit: readLine(cells.unit ?? splitUnit(cells.quantity ?? '').unit.trim(), 'Unit', MAX_UNIT_LENGTH),
    lowThreshold: readNumber(cells.lowThreshold, THRESHOLD_RULE, decimalMark) ?? 0,
    restockQuantity: readNumber(cells.restockQuantity, RESTOCK_RULE, decimalMark) || null,
    binId: cells.binId === undefined ? null : readLine(cells.binId, 'Bin', MAX_NAME_LENGTH),
    expiry: readExpiry(cells.expiry, dateOrder),
    // The user's own category stays searchable in the notes.
    notes: readNotes(cells, category ? undefined : `Category: ${categoryText}`),
  };
}

export const ITEM_FORMAT: ImportFormat<ItemValues> = {
  kind: 'items',
  fieldDefinitions: FIELD_DEFINITIONS,
  hasRequiredFields: (fields) => fields.includes('name'),
  convertRow,
  getDuplicateKey: ({ name, binId }) => `${normalizeText(name)}\n${normalizeText(binId ?? '')}`,
};
