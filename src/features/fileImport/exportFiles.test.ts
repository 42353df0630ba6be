import { parseXml } from '@rgrove/parse-xml';
import fc from 'fast-check';
import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildItem } from '../../../test/builders/buildItem';
import { parseItems, parseCampsites } from '../../../test/support/parseImportContent';
import { ITEM_CATEGORIES } from '../inventory/item';
import { createItemsCsvFile, createCampsitesCsvFile, createCampsitesGpxFile } from './exportFiles';

const PROPERTY_OPTIONS = { seed: 20270514, numRuns: 200 };
const EXPORT_DATE = '2027-05-14';
const SYNTAX_FRAGMENTS = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ', "',
  ';',
  '\t',
  '<b>',
  '&amp;',
  ']]>',
  'ñ',
  '🏕',
  'n/a',
  '1,500',
  'Total',
  'sep=',
];

function createText(fragments, maxLength) {
  return fc
    .array(fc.oneof(fc.constantFrom(...fragments), fc.string({ maxLength: 4 })), { minLength: 1, maxLength })
    .map((parts) => parts.join('').trim())
    .filter((text) => text !== '');
}

function createDecimal(min, max, decimalCount) {
  const factor = 10 ** decimalCount;
  return fc.integer({ min: min * factor, max: max * factor }).map((value) => value / factor);
}

const line = createText(SYNTAX_FRAGMENTS, 4);
const notes = fc.option(createText([...SYNTAX_FRAGMENTS, '\n'], 10));
const quantity = fc.oneof(createDecimal(0, 1_000_000, 0), createDecimal(0, 999, 3));

const campsite = fc.record(
  {
    name: line,
    lat: createDecimal(-90, 90, 7),
    lon: createDecimal(-180, 180, 7),
    accuracyM: fc.option(createDecimal(0, 500, 3)),
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    water: fc.boolean(),
    electricity: fc.boolean(),
    dumpStation: fc.boolean(),
    cellSignal: fc.boolean(),
    visitLimitNights: fc.option(fc.integer({ min: 1, max: 3650 })),
    notes,
  },
  { noNullPrototype: true },
);

const item = fc.record(
  {
    name: line,
    category: fc.constantFrom(...ITEM_CATEGORIES),
    quantity,
    unit: fc.oneof(fc.constant(''), line),
    lowThreshold: quantity,
    restockQuantity: fc.option(quantity.filter((value) => value > 0)),
    binId: fc.option(line),
    expiry: fc.option(
      fc.integer({ min: 0, max: 40_000 }).map((day) => new Date(day * 86_400_000).toISOString().slice(0, 10)),
    ),
    notes,
  },
  { noNullPrototype: true },
);

/** Exports are sorted by name, so records are compared without their order. */
function serializeUnordered(records) {
  return records?.map((record) => JSON.stringify(record, Object.keys(record).sort())).sort();
}

test.each([
  ['campsites as GPX', campsite, createCampsitesGpxFile, parseCampsites],
  ['campsites as CSV', campsite, createCampsitesCsvFile, parseCampsites],
  ['items as CSV', item, createItemsCsvFile, parseItems],
])('exporting and importing %s returns the same records', async (_title, record, createFile, parse) => {
  const property = fc.asyncProperty(fc.array(record, { minLength: 1 }), async (records) => {
    const result = await parse(createFile(records, EXPORT_DATE).text);
    expect(serializeUnordered(result.records)).toEqual(serializeUnordered(records));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('writes a formula-like name as text and a negative coordinate as a number', () => {
  const { text } = createCampsitesCsvFile(
    [buildCampsite({ name: '=SUM(A1)', lat: -33.5, lon: -70.25 })],
    EXPORT_DATE,
  );
  expect(text).toContain(`\r\n"'=SUM(A1)",-33.5,-70.25,`);
});

test('writes well-formed GPX for text with markup and control characters', () => {
  const { text } = createCampsitesGpxFile([buildCampsite({ name: '</name>\u0007&' })], EXPORT_DATE);
  expect(parseXml(text).root.text).toContain('</name>&');
});

test('sorts an export by name', () => {
  const { text } = createItemsCsvFile(
    [buildItem({ name: 'Salt' }), buildItem({ name: 'beans' })],
    EXPORT_DATE,
  );
  expect(text).toMatch(/\nbeans,.*\r\nSalt,/);
});
