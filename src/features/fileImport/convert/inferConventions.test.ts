import { parseItems, parseCampsites } from '../../../../test/support/parseImportContent';

test.each([
  ['coordinates without a header', parseCampsites, '-82.5,35.5,Lake', 'Which number comes first?'],
  [
    'one column of coordinates',
    parseCampsites,
    'Name,Coordinates\nLake,"47.5, 8.5"',
    'Which number comes first?',
  ],
  [
    'one typo among ambiguous coordinates',
    parseCampsites,
    `95.5,8.5,A\n${'47.5,8.5,B\n'.repeat(9)}`,
    'Which number comes first?',
  ],
  [
    'a date with two readings',
    parseItems,
    'Name,Expiry\nRice,3/4/2028',
    'Does the day or the month come first?',
  ],
  [
    'dates in both orders',
    parseItems,
    'Name,Expiry\nA,3/4/28\nB,13/4/28\nC,4/13/28',
    'Does the day or the month come first?',
  ],
  [
    'a mark before three digits',
    parseItems,
    'Name;Quantity\nScrews;1,500',
    'Decimal point or decimal comma?',
  ],
])('asks about %s', async (_title, parse, content, expected) => {
  expect((await parse(content)).errorMessage).toContain(expected);
});

test.each([
  [parseCampsites, '-82.5,35.5,Lake', { coordinateOrder: 'lonFirst' }, { lat: 35.5, lon: -82.5 }],
  [parseCampsites, 'GPS,Name\n"8.5, 47.5",Lake', { coordinateOrder: 'lonFirst' }, { lat: 47.5, lon: 8.5 }],
  [parseItems, 'Name,Expiry\nRice,3/4/2028', { dateOrder: 'dayFirst' }, { expiry: '2028-04-03' }],
  [parseItems, 'Name;Quantity\nScrews;1,500', { decimalMark: 'point' }, { quantity: 1500 }],
])('applies the answer in case %#', async (parse, content, answers, expected) => {
  expect((await parse(content, { answers })).records).toMatchObject([expected]);
});

test.each([
  ['coordinate order', parseCampsites, '-82.5,35.5,Lake\n-109.5,38.5,Mesa', { lat: 35.5, lon: -82.5 }],
  ['date order', parseItems, 'Name,Expiry\nRice,3/4/2028\nSalt,25/4/2028', { expiry: '2028-04-03' }],
  ['decimal mark', parseItems, 'Name;Quantity\nRice;1,500\nSalt;0,5', { quantity: 1.5 }],
])('takes the %s from another row', async (_title, parse, content, expected) => {
  expect((await parse(content)).records[0]).toMatchObject(expected);
});

test('never exchanges axes that the headers name', async () => {
  const { errorMessage } = await parseCampsites('Latitude,Longitude\n-109.5,38.5', {
    answers: { coordinateOrder: 'lonFirst' },
  });
  expect(errorMessage).toContain('Latitude “-109.5” is not between −90 and 90');
});
