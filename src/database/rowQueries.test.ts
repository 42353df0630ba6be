import { z } from 'zod';
import { createMemoryDatabaseFile } from '../../test/fakes/memoryDatabaseFile';
import { deleteRows, findRows, getRow, updateRow, upsertRows } from './rowQueries';
import { defineTable } from './table';

const noteTable = defineTable({
  key: 'pinnedNotes',
  schema: z.object({ id: z.string(), bodyText: z.string(), isPinned: z.boolean() }),
});

const NOTE = { id: 'a', bodyText: 'Text', isPinned: true };

async function createTable(rows) {
  const connection = await createMemoryDatabaseFile().open();
  await connection.execute(
    'CREATE TABLE pinned_notes (id TEXT PRIMARY KEY, body_text TEXT, is_pinned INTEGER) STRICT',
  );
  await upsertRows(connection, noteTable, rows);
  return connection;
}

test('reads back text with SQL syntax and a boolean unchanged', async () => {
  const note = { id: 'a', bodyText: "'); DROP TABLE pinned_notes; --", isPinned: false };

  expect(await findRows(await createTable([note]), noteTable)).toEqual([note]);
});

test('reads back text that looks like JSON as text', async () => {
  const note = { ...NOTE, bodyText: '{"a": [1, "\\n"]} 🏕' };

  expect(await findRows(await createTable([note]), noteTable)).toEqual([note]);
});

test('reads back a number with all of its 17 digits', async () => {
  const pointTable = defineTable({ key: 'points', schema: z.object({ id: z.string(), x: z.number() }) });
  const connection = await createMemoryDatabaseFile().open();
  await connection.execute('CREATE TABLE points (id TEXT PRIMARY KEY, x REAL) STRICT');

  await upsertRows(connection, pointTable, [{ id: 'a', x: 0.30000000000000004 }]);

  expect(await findRows(connection, pointTable)).toEqual([{ id: 'a', x: 0.30000000000000004 }]);
});

test('inserts more values than one statement can bind', async () => {
  const notes = Array.from({ length: 11_000 }, (_, index) => ({ ...NOTE, id: String(index) }));

  expect(await findRows(await createTable(notes), noteTable)).toHaveLength(11_000);
});

test('updates a row whose id exists', async () => {
  const connection = await createTable([NOTE]);

  await upsertRows(connection, noteTable, [{ ...NOTE, bodyText: 'New' }]);

  expect(await findRows(connection, noteTable)).toEqual([{ id: 'a', bodyText: 'New', isPinned: true }]);
});

test('updates only the given fields', async () => {
  const connection = await createTable([NOTE]);

  await updateRow(connection, noteTable, 'a', { isPinned: false });

  expect(await getRow(connection, noteTable, 'a')).toEqual({ id: 'a', bodyText: 'Text', isPinned: false });
});

test('rejects an update of a missing row', async () => {
  const update = updateRow(await createTable([]), noteTable, 'a', { isPinned: false });

  await expect(update).rejects.toThrow('Table pinned_notes has no row with id a');
});

test('rejects a row that lacks a field', async () => {
  await expect(createTable([{ id: 'a', isPinned: true }])).rejects.toThrow(
    'Row has no value for field bodyText',
  );
});

test('deletes only the given ids', async () => {
  const connection = await createTable([NOTE, { ...NOTE, id: 'b' }]);

  await deleteRows(connection, noteTable, ['b']);

  expect(await findRows(connection, noteTable)).toEqual([NOTE]);
});
