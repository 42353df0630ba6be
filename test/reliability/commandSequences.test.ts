import fc from 'fast-check';
import { TABLES } from '../../src/app/tables';
import { loadTables } from '../../src/store/loadTables';
import { exportDocument, importDocument } from '../support/backups';
import { createTestStore } from '../support/createTestStore';
import { COMMANDS } from './commands';
import { createSeededApp } from './createSeededApp';

const SEQUENCE_COUNT = 40;
const SEQUENCE_LENGTH = 25;

const stepArbitrary = fc.noBias(fc.record({ command: fc.constantFrom(...COMMANDS), seed: fc.nat() }));
const sequenceArbitrary = fc.array(stepArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH });

/** Runs `checkSequence(app, steps)` for each random sequence, on a new app. */
function checkSequences(seed, checkSequence) {
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) =>
    checkSequence(await createSeededApp(), steps),
  );
  return fc.assert(property, { seed, numRuns: SEQUENCE_COUNT, endOnFailure: true });
}

function dispatchStep({ store }, { command, seed }) {
  return store.dispatch(command.createAction(seed, store));
}

function loadStoredTables({ dependencies: { databaseFile } }) {
  return loadTables({ execute: async (sql, parameters) => databaseFile.query(sql, parameters) }, TABLES);
}

/** Removes what a restore does not carry over. */
function omitUnrestoredData({ exportedAt, levelCalibration, hitchPosition, checklistItems, ...entities }) {
  return { ...entities, checklistItems: checklistItems.map(({ checked, checkedAt, ...item }) => item) };
}

test('the store equals a fresh load from SQLite after each command', async () => {
  const effectiveCommands = new Set();

  await checkSequences(1, async (app, steps) => {
    for (const step of steps) {
      const previousTables = app.store.getState().tables;
      await dispatchStep(app, step);
      const { tables } = app.store.getState();
      expect(tables).toEqual(await loadStoredTables(app));
      if (TABLES.some(({ key }) => tables[key] !== previousTables[key])) effectiveCommands.add(step.command);
    }
  });

  expect(COMMANDS.filter((command) => !effectiveCommands.has(command))).toEqual([]);
});

test('the store equals a fresh load from SQLite after commands that are dispatched at once', async () => {
  await checkSequences(2, async (app, steps) => {
    await Promise.all(steps.map((step) => dispatchStep(app, step)));

    expect(app.store.getState().tables).toEqual(await loadStoredTables(app));
  });
});

test('export, import on another phone, export gives the same data', async () => {
  const targetApp = await createTestStore();

  await checkSequences(3, async (app, steps) => {
    for (const step of steps) await dispatchStep(app, step);
    const document = await exportDocument(app);

    expect(await importDocument(targetApp, document)).toBe('restored');

    expect(omitUnrestoredData(await exportDocument(targetApp))).toEqual(omitUnrestoredData(document));
  });
});
