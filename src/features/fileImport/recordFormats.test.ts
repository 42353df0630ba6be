import { parseItems, parseCampsites } from '../../../test/support/parseImportContent';

const parseCampsiteCell = (header, cell) =>
  parseCampsites(`Latitude,Longitude,${header}\n38.5,-109.5,"${cell}"`);
const parseItemCell = (header, cell) => parseItems(`Name,${header}\nRice,"${cell}"`);

test.each([
  ['Water', 'Potable', { water: true }],
  ['Water', 'Non-Potable', { water: false }],
  ['Water', 'Natural Source', { water: false }],
  ['Electricity', 'YES', { electricity: true }],
  ['Electricity', 'Yes - Not at Sites', { electricity: false }],
  ['Sanitation dump station', 'Yes', { dumpStation: true }],
  ['Rating', '4,6', { rating: 5 }],
  ['Rating', '3/5', { rating: 3 }],
  ['Stars', '★★★★☆', { rating: 4 }],
  ['Rating', '0', { rating: null }],
  ['Stay limit', '14 days', { visitLimitNights: 14 }],
])('reads a campsite’s %s of %j', async (header, cell, expected) => {
  expect((await parseCampsiteCell(header, cell)).records).toMatchObject([expected]);
});

test.each([
  ['Rating', '8', 'Rating “8” is not between 1 and 5'],
  ['Rating', '4/10', 'Rating “4/10” is not between 1 and 5'],
  ['Stay limit', '2 weeks', 'Stay limit “2 weeks” is not a whole number of nights'],
  ['Notes', 'a'.repeat(10_001), 'The notes are longer than 10,000 characters'],
])('skips a campsite for its %s in case %#', async (header, cell, expected) => {
  expect((await parseCampsiteCell(header, cell)).errorMessage).toContain(expected);
});

test.each([
  ['Qty', '2.5 lb', { quantity: 2.5, unit: 'lb' }],
  ['Qty', '1 1/2', { quantity: 1.5 }],
  ['Qty', '1½ cups', { quantity: 1.5, unit: 'cups' }],
  ['Qty', '0', { quantity: 0 }],
  ['Qty', '', { quantity: 1 }],
  ['Category', 'first aid', { category: 'Medical', notes: null }],
  ['Category', 'Kitchen', { category: 'Other', notes: 'Category: Kitchen' }],
  ['HB.location', 'B3', { binId: 'B3' }],
  ['Best before', 'n/a', { expiry: null }],
  ['Description', 'Long<br>grain', { notes: 'Long\ngrain' }],
])('reads an item’s %s of %j', async (header, cell, expected) => {
  expect((await parseItemCell(header, cell)).records).toMatchObject([expected]);
});

test.each([
  ['Qty', 'lots', 'Quantity “lots” is not a number'],
  ['Qty', '-1', 'Quantity “-1” is not between 0 and 1,000,000'],
  ['Expiry', '2027-02-31', 'Expiry date “2027-02-31” is not a date'],
])('skips an item whose %s is %j', async (header, cell, expected) => {
  expect((await parseItemCell(header, cell)).errorMessage).toContain(expected);
});

test('uses the description as the name when there is no name column', async () => {
  expect((await parseItems('Description,PartQuantity\nFuse,3')).records).toMatchObject([
    { name: 'Fuse', quantity: 3, notes: null },
  ]);
});

test('skips a totals row', async () => {
  expect((await parseItems('Name,Qty\nRice,2\nTotal,2')).skipped).toMatchObject([{ name: 'Total' }]);
});
