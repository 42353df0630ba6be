import { exportDocument, importFile } from '../support/backups';
import { createSeededApp } from './createSeededApp';
import { dumpDatabase } from './dumpDatabase';
import { createPicker, EDGE_VALUES } from './randomSource';

const FILE_COUNT_PER_MUTATION = 120;
const INVALID_VALUES = [undefined, [], {}, -0.5, 1e308, ' ', '2027-02-31', '__proto__', 'x'.repeat(10_001)];
const MESSAGE_PATTERN = /^(This|In|“).+\.$/s;

function pickIndex(sequence, pickValue) {
  return pickValue(Array.from(sequence, (_, index) => index));
}

/** Returns a mutation of the text that lets `changeDocument` edit its JSON value. */
function mutateDocument(changeDocument) {
  return (text, pickValue) => {
    const document = JSON.parse(text);
    changeDocument(document, pickValue);
    return JSON.stringify(document);
  };
}

function pickList(document, pickValue) {
  return pickValue(Object.values(document).filter((entity) => Array.isArray(entity) && entity.length > 0));
}

function replaceProperty(object, pickValue) {
  object[pickValue(Object.keys(object))] = pickValue([...EDGE_VALUES, ...INVALID_VALUES]);
}

const MUTATIONS = {
  truncation: (text, pickValue) => text.slice(0, pickIndex(text, pickValue)),
  'a changed byte'(text, pickValue) {
    const bytes = new TextEncoder().encode(text);
    bytes[pickIndex(bytes, pickValue)] = pickIndex(new Uint8Array(256), pickValue);
    return bytes;
  },
  'a deleted range'(text, pickValue) {
    const startIndex = pickIndex(text, pickValue);
    return text.slice(0, startIndex) + text.slice(startIndex + pickValue([1, 2, 10, 100]));
  },
  'a replaced entity': mutateDocument(replaceProperty),
  'a replaced field': mutateDocument((document, pickValue) => {
    const records = Object.values(document)
      .flat()
      .filter((value) => value instanceof Object);
    replaceProperty(pickValue(records), pickValue);
  }),
  'a deleted record': mutateDocument((document, pickValue) => pickList(document, pickValue).shift()),
  'a duplicated record': mutateDocument((document, pickValue) => {
    const records = pickList(document, pickValue);
    records.push({ ...records[0], id: pickValue([records[0].id, 'copy']) });
  }),
};

test.each(Object.entries(MUTATIONS))(
  'a backup with %s is restored whole, or rejected without a write',
  async (_name, mutateText) => {
    const app = await createSeededApp();
    const { databaseFile } = app.dependencies;
    const text = JSON.stringify(await exportDocument(app));
    const pickValue = createPicker(1);
    const violations = [];

    let previousDump = dumpDatabase(databaseFile);
    for (let fileIndex = 0; fileIndex < FILE_COUNT_PER_MUTATION; fileIndex++) {
      const outcome = await importFile(app, mutateText(text, pickValue));
      const dump = dumpDatabase(databaseFile);
      const isCleanRejection = MESSAGE_PATTERN.test(outcome) && dump === previousDump;
      if (outcome !== 'restored' && !isCleanRejection) violations.push({ fileIndex, outcome });
      previousDump = dump;
    }

    expect(violations).toEqual([]);
  },
);
