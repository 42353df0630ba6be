import { randomLcg } from 'd3-random';
import { TABLES } from '../../src/app/tables';
import { findReferences } from '../../src/features/backup/backupReferences';
import { DATASET } from './dataset';

/** A field takes those of these values that its schema accepts, and the values of the dataset. */
export const EDGE_VALUES = [
  ...[null, true, false],
  ...[-180, -45, -1, 0, 0.001, 0.1, 0.5, 1, 2, 5, 24, 48, 90, 100, 3650, 100_000, 1_000_000, 9_999_999],
  ...['', 'O\'Brien"; DROP TABLE items; --', 'Crème 🏕️ 营地', 'two\nlines', '007', 'x'.repeat(200)],
  ...['2024-02-29', '2027-05-14', '9999-12-31', '2027-05-14T23:30:00-10:00'],
  ...['mi', 'km', 'h'],
];

const ROW_METADATA_FIELDS = ['id', 'createdAt', 'updatedAt'];

function listValidValues({ key, schema }, fieldName) {
  const fieldSchema = schema.shape[fieldName];
  const candidates = [
    ...EDGE_VALUES,
    ...(fieldSchema.options ?? []),
    ...DATASET[key].map((row) => row[fieldName]),
  ];
  return candidates.filter((value) => fieldSchema.safeParse(value).data === value);
}

/** By table key: the valid values of each field, and the table that each foreign key references. */
const FIELDS_BY_TABLE_KEY = new Map(
  TABLES.map((table) => [
    table.key,
    table.columns
      .filter(({ fieldName }) => !ROW_METADATA_FIELDS.includes(fieldName))
      .map(({ fieldName }) => ({
        fieldName,
        validValues: listValidValues(table, fieldName),
        parentKey: findReferences(table, TABLES).find((reference) => reference.fieldName === fieldName)
          ?.parentKey,
      })),
  ]),
);

/** Returns a function that picks one of its `values`. The same `seed` gives the same picks. */
export function createPicker(seed) {
  const getRandom = randomLcg(Math.imul(seed + 1, 0x9e3779b1) >>> 0);
  return (values) => values[Math.floor(getRandom() * values.length)];
}

/** Seeded command arguments that fit `tablesState`. */
export function createRandomSource(seed, tablesState) {
  const pickValue = createPicker(seed);

  /** An empty table gives a deleted row, as a screen that outlives its record does. */
  function pickRow(tableKey) {
    const rows = [...tablesState[tableKey].values()];
    return pickValue(rows.length > 0 ? rows : DATASET[tableKey]);
  }

  /** Valid values for the fields of a row, without its id, its timestamps and `omittedFieldNames`. */
  function createValues(tableKey, ...omittedFieldNames) {
    const fields = FIELDS_BY_TABLE_KEY.get(tableKey).filter(
      ({ fieldName }) => !omittedFieldNames.includes(fieldName),
    );
    return Object.fromEntries(
      fields.map(({ fieldName, validValues, parentKey }) => {
        const value = pickValue(validValues);
        return [fieldName, parentKey && value !== null ? pickRow(parentKey).id : value];
      }),
    );
  }

  return { pickValue, pickRow, pickId: (tableKey) => pickRow(tableKey).id, createValues };
}
