import { buildBackup } from '../../../test/builders/buildBackup';
import { TABLES } from '../../app/tables';
import { parseBackup, parseBackupText } from './parseBackup';

function parseDocument(document) {
  return parseBackupText(JSON.stringify(document), TABLES);
}

/** Parses a backup in which the first record of `key` has the fields of `changes`. */
function parseChangedRecord(key, changes) {
  return parseDocument(buildBackup({ [key]: [{ ...buildBackup()[key][0], ...changes }] }));
}

test('fills absent optional fields with their defaults', () => {
  expect(parseDocument(buildBackup()).records.items[0]).toMatchObject({ binId: null, notes: null });
});

test('stores lastDoneAt as initialDoneAt when that is absent', () => {
  expect(parseDocument(buildBackup()).records.maintenanceTasks[0].initialDoneAt).toBe('2027-03-01');
});

test('ignores a lastDoneAt that is the date of a service record', () => {
  const [{ doneAt }] = buildBackup().serviceRecords;

  const { records } = parseChangedRecord('maintenanceTasks', { lastDoneAt: doneAt });

  expect(records.maintenanceTasks[0].initialDoneAt).toBeNull();
});

test('ignores lastDoneAt when initialDoneAt is null', () => {
  const { records } = parseChangedRecord('maintenanceTasks', { initialDoneAt: null });

  expect(records.maintenanceTasks[0].initialDoneAt).toBeNull();
});

test('reads an odometer without a unit in the distance unit of the file', () => {
  expect(parseDocument(buildBackup()).records.serviceRecords[0].odometerUnit).toBe('km');
});

test.each([
  ['UTF-8', (text) => Buffer.from(text), undefined],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`), undefined],
  ['UTF-16 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`, 'utf16le'), undefined],
  ['a named encoding', (text) => Buffer.from(text, 'latin1'), 'windows-1252'],
])('decodes %s', (_name, encodeText, encoding) => {
  const text = JSON.stringify(buildBackup()).replace('Lentils', 'Crème');

  expect(parseBackup(new Uint8Array(encodeText(text)), TABLES, encoding).records.items[0].name).toBe('Crème');
});

test.each(['latin1', 'utf16le'])('rejects a backup saved as %s without a byte order mark', (encoding) => {
  const text = JSON.stringify(buildBackup()).replace('Lentils', 'Crème');

  expect(parseBackup(new Uint8Array(Buffer.from(text, encoding)), TABLES).errorMessage).toContain(
    'This file is not saved as UTF-8 text',
  );
});

test('rejects a binary file as not a backup', () => {
  expect(parseBackup(Uint8Array.of(0xff, 0xd8, 0xff, 0), TABLES).errorMessage).toContain('is not a backup');
});

test('rejects more than 50 MB', () => {
  expect(parseBackup(new Uint8Array(50_000_001), TABLES).errorMessage).toBe(
    'This file is larger than 50 MB, the limit for a backup.',
  );
});

test.each([
  [' \n', 'This file is empty.'],
  ['{"schemaVersion": 1, "items": [', 'This file is damaged or cut short: its JSON cannot be read.'],
  ['name,quantity', 'This file is not a backup. A backup is the JSON file that “Export backup” saves.'],
  ['null', 'This file is not a backup of this app: it has no “schemaVersion”.'],
  ['{"items": []}', 'This file is not a backup of this app: it has no “schemaVersion”.'],
])('rejects the text %j', (text, expectedMessage) => {
  expect(parseBackupText(text, TABLES).errorMessage).toBe(expectedMessage);
});

test.each([
  [
    { schemaVersion: 2 },
    'This backup was made by a newer version of the app (backup version 2). Update the app and try again.',
  ],
  [{ schemaVersion: '1' }, 'In this file, “schemaVersion” is “1”, but must be a number.'],
  [{ exportedAt: undefined }, 'In this file, “exportedAt” is missing.'],
  [{ visits: undefined }, 'This backup is incomplete: “visits” is missing.'],
  [{ visits: null }, '“visits” is null, but must be a list of records.'],
  [{ visits: [7] }, 'In “visits”, record 1 is 7, but must be a record with fields.'],
  [{ settings: { dueSoonDays: 7 } }, 'In “settings”, record 1: “distanceUnit” is missing.'],
])('rejects the top-level values %j', (overrides, expectedMessage) => {
  expect(parseDocument(buildBackup(overrides)).errorMessage).toBe(expectedMessage);
});

test.each([
  ['items', { quantity: -1 }, 'In “items”, record 1 (“Lentils”): “quantity” is -1, but must be at least 0.'],
  ['items', { name: ' ' }, 'In “items”, record 1: “name” is “ ”, but must not be blank.'],
  [
    'items',
    { category: 'Toys' },
    '“category” is “Toys”, but must be one of Food, Tools, Spares, Medical, Other.',
  ],
  ['items', { expiry: '2027-02-31' }, '“expiry” is “2027-02-31”, but must be a real date, like 2027-05-14.'],
  ['maintenanceTasks', { intervalDays: 3651 }, '“intervalDays” is 3651, but must be at most 3650.'],
  ['maintenanceTasks', { intervalDays: 1.5 }, '“intervalDays” is 1.5, but must be a whole number.'],
  ['maintenanceTasks', { lastDoneAt: 'May' }, '“lastDoneAt” is “May”, but must be a real date'],
  ['campsites', { lat: 95 }, '“lat” is 95. Latitude must be between −90 and 90.'],
  ['campsites', { water: 'yes' }, '“water” is “yes”, but must be true or false.'],
  ['serviceRecords', { taskId: 't9' }, '“taskId” is “t9”, which is not in “maintenanceTasks”.'],
  ['visits', { campsiteId: 'c9' }, '“campsiteId” is “c9”, which is not in “campsites”.'],
])('rejects a record of %s with %j', (key, changes, expectedMessage) => {
  expect(parseChangedRecord(key, changes).errorMessage).toContain(expectedMessage);
});

test('rejects a duplicate id', () => {
  const [visit] = buildBackup().visits;

  expect(parseDocument(buildBackup({ visits: [visit, visit] })).errorMessage).toBe(
    'In “visits”, record 2: “id” is “v1”, the same as in record 1.',
  );
});
