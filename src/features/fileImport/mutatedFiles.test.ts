import fc from 'fast-check';
import { zipSync } from 'fflate';
import { createTestStore } from '../../../test/support/createTestStore';
import { parseItems, parseCampsites } from '../../../test/support/parseImportContent';
import { campsiteTable } from '../campsites/campsitesTables';
import { itemTable } from '../inventory/inventoryTables';
import { importItems, importCampsites } from './fileImportCommands';

const SEED = 20270514;
const FILE_COUNT_PER_SAMPLE = 300;

const GPX = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1"><wpt lat="38.57" lon="-109.55"><name>Cañon</name><desc>Quiet &amp; level</desc>
<extensions><rvCampsite rating="4" water="true" visitLimitNights="14" accuracyM="5.5"/></extensions></wpt>
<wpt lat="-33.9" lon="151.2"/><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`;
const KML = `<kml><Document><Placemark><name>Cañon</name><description><![CDATA[Quiet<br><b>level</b>]]></description>
<Point><coordinates>-109.55,38.57,0</coordinates></Point></Placemark>
<Placemark><ExtendedData><Data name="Fee"><value>5</value></Data></ExtendedData>
<Point><coordinates>151.2,-33.9</coordinates></Point></Placemark></Document></kml>`;
const CAMPSITES_CSV = `Name,Latitude,Longitude,Rating,Water,Stay limit,Notes
Cañon,38.57,-109.55,4,Potable,14,"Quiet, ""level""
and shaded"
Mesa,37°30'N,108°15'W,,No,,`;
const GARMIN_CSV =
  '-109.55, 38.57, "Cañon", "Quiet, level"\r\n-121.5, 44.12, "Flat", ""\r\n151.2, -33.9, "Bay", "Windy"\r\n';
const ITEMS_CSV = `Name;Category;Quantity;Unit;Min;Restock to;Bin;Expiry;Notes
Jalapeños;Food;2,5;lb;1;4;B3;24/05/2027;"Hot; sliced"
Fuses;Spares;1 200;;10;;C1;Mar 2028;15 A`;

const CAMPSITES = { parse: parseCampsites, command: importCampsites, table: campsiteTable };
const ITEMS = { parse: parseItems, command: importItems, table: itemTable };

const INSERTED_TEXTS = [
  '',
  '"',
  '<',
  '>',
  '&',
  ',',
  ';',
  '\n',
  '-',
  '.',
  '9',
  '999999999',
  'e+9',
  ' ',
  '\0',
  'x'.repeat(300),
];

/** Each edit deletes some bytes at a relative offset and inserts others. The result may then be truncated. */
const mutation = fc.record({
  edits: fc.array(
    fc.record({
      offsetPermille: fc.nat(999),
      deletedCount: fc.nat(6),
      inserted: fc.oneof(
        { arbitrary: fc.constantFrom(...INSERTED_TEXTS), weight: 5 },
        { arbitrary: fc.uint8Array({ minLength: 1, maxLength: 3 }), weight: 1 },
      ),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  keptPermille: fc.oneof({ arbitrary: fc.constant(1000), weight: 4 }, { arbitrary: fc.nat(999), weight: 1 }),
});

function applyMutation(content, { edits, keptPermille }) {
  let bytes = Buffer.from(content);
  for (const { offsetPermille, deletedCount, inserted } of edits) {
    const offset = Math.floor((bytes.length * offsetPermille) / 1000);
    bytes = Buffer.concat([
      bytes.subarray(0, offset),
      Buffer.from(inserted),
      bytes.subarray(offset + deletedCount),
    ]);
  }
  return bytes.subarray(0, Math.floor((bytes.length * keptPermille) / 1000));
}

describe.each([
  ['GPX', GPX, CAMPSITES],
  ['KML', KML, CAMPSITES],
  ['KMZ', zipSync({ 'doc.kml': Buffer.from(KML) }, { mtime: '2027-05-14T12:00:00' }), CAMPSITES],
  ['campsites CSV', CAMPSITES_CSV, CAMPSITES],
  ['Garmin CSV', GARMIN_CSV, CAMPSITES],
  ['items CSV', ITEMS_CSV, ITEMS],
])(`${FILE_COUNT_PER_SAMPLE} mutated %s files`, (_title, content, { parse, command, table }) => {
  let results;
  let acceptedResults;

  beforeAll(async () => {
    const mutations = fc.sample(mutation, { seed: SEED, numRuns: FILE_COUNT_PER_SAMPLE, unbiased: true });
    results = await Promise.all(mutations.map((value) => parse(applyMutation(content, value))));
    acceptedResults = results.filter((result) => result.records);
  });

  test('each give records or a message', () => {
    expect(results.filter((result) => !result.records?.length && !result.errorMessage)).toEqual([]);
  });

  test('include accepted and refused files', () => {
    expect(acceptedResults.length).toBeGreaterThan(0);
    expect(acceptedResults.length).toBeLessThan(FILE_COUNT_PER_SAMPLE);
  });

  test('commit whole, as rows that their schema accepts', async () => {
    const { store, dependencies } = await createTestStore();
    let addedCount = 0;
    for (const { records } of acceptedResults) {
      const outcome = await store.dispatch(command({ records, onProgress() {} }));
      expect(outcome.isCommitted).toBe(true);
      addedCount += outcome.result;
    }

    const rows = [...store.getState().tables[table.key].values()];
    expect(rows.filter((row) => !table.schema.safeParse(row).success)).toEqual([]);
    expect(dependencies.databaseFile.query(`SELECT id FROM ${table.sqlName}`)).toHaveLength(addedCount);
  });
});
