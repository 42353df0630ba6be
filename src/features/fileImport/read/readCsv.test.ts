import { parseItems, parseCampsites } from '../../../../test/support/parseImportContent';

const CLEAN_CSV = 'Name,Latitude,Longitude\nCañon,38.57,-109.55\nMesa,37.5,-108.25\n';
const EXPECTED_RECORDS = [
  { name: 'Cañon', lat: 38.57, lon: -109.55 },
  { name: 'Mesa', lat: 37.5, lon: -108.25 },
];
const SEMICOLON_CSV = CLEAN_CSV.replace(/,/g, ';').replace(/\./g, ',');

test.each([
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_CSV}`, 'utf16le')],
  ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['carriage returns as line ends', CLEAN_CSV.replace(/\n/g, '\r')],
  ['tabs', CLEAN_CSV.replace(/,/g, '\t')],
  ['semicolons and decimal commas', SEMICOLON_CSV],
  ['a delimiter hint', `sep=;\n${SEMICOLON_CSV}`],
  ['title rows', `Sites\nExported,2027-05-14\n\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replace(/\n/g, '\n,,\n\n')],
  ['a repeated header', CLEAN_CSV.replace('Mesa', 'Name,Latitude,Longitude\nMesa')],
  ['a code fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\`\n`],
  ['other names, order and case', 'LNG,Site_Name,Lat (deg)\n-109.55,Cañon,38.57\n-108.25,Mesa,37.5'],
  ['one column of coordinates', 'Name,GPS\nCañon,"38.57, -109.55"\nMesa,"37.5, -108.25"'],
  ['well-known text', 'WKT,name\nPOINT (-109.55 38.57),Cañon\nPOINT (-108.25 37.5),Mesa'],
  ['Garmin’s POI layout', '-109.55, 38.57, "Cañon"\n-108.25, 37.5, "Mesa"'],
  ['a title and no header', 'Sites\n38,57;-109,55;Cañon\n37,5;-108,25;Mesa'],
  ['exponents and no header', '-1.0955E+02,38.57,Cañon\n-1.0825E+02,37.5,Mesa'],
])('gives the clean result for a file with %s', async (_title, content) => {
  expect(await parseCampsites(content)).toMatchObject({ records: EXPECTED_RECORDS, skipped: [] });
});

test('keeps a quoted line break in the notes', async () => {
  const { records } = await parseItems('Name,Notes\r\nRice,"White\r\nLong grain"\r\n');
  expect(records[0].notes).toBe('White\nLong grain');
});

test('refuses Windows-1252 bytes under the default encoding', async () => {
  expect((await parseCampsites(Buffer.from(CLEAN_CSV, 'latin1'))).errorMessage).toContain(
    'not saved as UTF-8',
  );
});

test('reads Windows-1252 when that encoding is selected', async () => {
  const { records } = await parseCampsites(Buffer.from(CLEAN_CSV, 'latin1'), { encoding: 'windows-1252' });
  expect(records).toMatchObject(EXPECTED_RECORDS);
});

test('skips a row that stays garbled in the selected encoding', async () => {
  const result = await parseCampsites(Buffer.from(CLEAN_CSV, 'latin1'), { encoding: 'utf-8' });
  expect(result).toMatchObject({
    records: [{ name: 'Mesa' }],
    skipped: [{ reason: 'Some letters are damaged in the file' }],
  });
});

test.each([
  ['an unquoted comma', 'Bin,Name\nB3,Rice\nB3,Beans, black\n', 'More cells than the header has'],
  [
    'a truncated last row',
    'Name,Quantity,Bin\nRice,2,B3\nBeans,1',
    'The file ends in the middle of this row',
  ],
])('skips a row with %s', async (_title, content, reason) => {
  expect((await parseItems(content)).skipped).toMatchObject([
    { number: 3, reason: expect.stringContaining(reason) },
  ]);
});

test.each([
  ['no content', '', 'This file is empty'],
  ['only a header', 'Name,Quantity\n', 'This file is empty'],
  ['an unclosed quote', 'Name,Bin\nRice,B3\n"Beans,B3\nSalt,B1', 'The problem is in row 3'],
  ['a repeated column', 'Name,Quantity,Quantity\nRice,1,2', 'Check the columns'],
  ['unknown headers', 'Artikel;Menge\nReis;2', 'Choose the column that holds the item’s name'],
  [
    'no header and a value that is a header word',
    'Rice,Food,2\nRope,Gear,1\nSalt,Food,1',
    'Check the columns',
  ],
  ['20,001 records', `Name\n${'Rice\n'.repeat(20_001)}`, 'The limit is 20,000'],
  ['100,000 records', `Name\n${'Rice\n'.repeat(100_000)}`, 'The limit is 20,000'],
  [
    '20,100 records of three lines',
    `Name,Notes\n${'Rice,"a\nb\nc"\n'.repeat(20_100)}`,
    'The limit is 20,000',
  ],
  ['201 columns', `Name${',x'.repeat(200)}\nRice`, 'The limit is 200 columns'],
])('gives a message for a file with %s', async (_title, content, expected) => {
  expect((await parseItems(content)).errorMessage).toContain(expected);
});

test('accepts exactly 20,000 records', async () => {
  expect((await parseItems(`Name\n${'Rice\n'.repeat(20_000)}`)).records).toHaveLength(20_000);
});

test('counts a record with quoted line breaks once', async () => {
  const { records } = await parseItems(`Name,Notes\n${'Rice,"a\nb\nc"\n'.repeat(15_000)}`);
  expect(records).toHaveLength(15_000);
});
