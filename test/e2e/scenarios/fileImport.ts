import { chooseFile, pressButton, pressControl } from '../support/preview';

const CAMPSITES_CSV = `Id,Location,Name,Category,Description,Latitude,Longitude,Water,Electricity,Sanitation dump station
1,Utah,Gemini Bridges Road,Wild Camping,Level pads,38.65661,-109.67773,No,No,No
2,Utah,Goose Island Campground,Campground,On the river,38.60972,-109.55806,Potable,Yes,Yes
3,Utah,Valley of the Gods,Wild Camping,Washboard road,37.27261,-109.81689,Non-Potable,No,No
4,Utah,Muley Point,Wild Camping,,37.23333,-109.99167,No,No,No
5,Utah,Mystery pullout,Wild Camping,,95.1,-109.5,No,No,No
6,Utah,Hidden spring,Water,,,,Natural Source,No,No
`;
const ITEMS_CSV = `Item,Type,Qty,Location,Best before,Price
Maple syrup,Food,1.5 l,B1,2027-11-30,12
Sewer hose gasket,Spares,4,C2,,3
Wheel chocks,Tools,2,D4,,25
Tent stakes,Tools,lots,C1,,9
`;
const EXTREME_CSV = `Name,Quantity,Unit,Bin,A very long header that describes what the previous owner of the trailer paid
${'Stainless quick-connect propane regulator hose '.repeat(4)},999999.5,individually wrapped packages,Passenger-side pass-through storage,1
`;

async function openFileImport(page, kind) {
  await pressButton(page, 'Settings');
  await pressButton(page, new RegExp(`^Import or export ${kind}`));
}

/** Returns steps that choose the file and then run `nextSteps`. */
function createImportSteps(kind, fileName, content, nextSteps = undefined) {
  return async (page) => {
    await openFileImport(page, kind);
    await chooseFile(page, 'Choose a file', fileName, content);
    await nextSteps?.(page);
  };
}

const createCampsiteImportSteps = (nextSteps) =>
  createImportSteps('sites', 'iOverlander Utah.csv', CAMPSITES_CSV, nextSteps);

export const FILE_IMPORT_SCENARIOS = [
  { name: 'files-campsites', run: (page) => openFileImport(page, 'sites'), text: 'Export as GPX' },
  {
    name: 'files-items-empty',
    query: { dataset: 'empty' },
    run: (page) => openFileImport(page, 'items'),
    text: 'Bring in your gear list',
  },
  { name: 'files-review-campsites', run: createCampsiteImportSteps(), text: 'Import 4 sites' },
  {
    name: 'files-review-items',
    run: createImportSteps('items', 'Gear.csv', ITEMS_CSV),
    text: 'Import 3 items',
  },
  {
    name: 'files-review-extreme',
    run: createImportSteps('items', `${'Trailer inventory, final version '.repeat(3)}.csv`, EXTREME_CSV),
    text: 'Import 1 item',
  },
  {
    name: 'files-review-skipped',
    run: createCampsiteImportSteps((page) => pressControl(page, 'radio', 'Skipped 2')),
    text: 'These are left out',
  },
  {
    name: 'files-review-duplicates',
    run: createCampsiteImportSteps(async (page) => {
      await pressButton(page, 'Import 4 sites');
      await chooseFile(page, 'Import another file', 'iOverlander Utah.csv', CAMPSITES_CSV);
    }),
    text: 'Duplicates 4',
  },
  {
    name: 'files-columns',
    run: createCampsiteImportSteps((page) => pressButton(page, /^Columns/)),
    text: 'Use these columns',
  },
  {
    name: 'files-columns-unknown',
    run: createImportSteps('items', 'Vorrat.csv', 'Artikel;Menge;Fach\nReis;2;B3\nLinsen;1;B3\n'),
    text: 'Check the columns',
  },
  {
    name: 'files-column-sheet',
    run: createImportSteps('items', 'Gear.csv', ITEMS_CSV, async (page) => {
      await pressButton(page, /^Columns/);
      await pressButton(page, /^Item/);
    }),
    text: 'Import “Item” as',
  },
  {
    name: 'files-question-coordinates',
    run: createImportSteps('sites', 'Garmin POI.csv', '-82.55412,35.59511,Lake Powhatan\n'),
    text: 'Which number comes first?',
  },
  {
    name: 'files-question-date',
    run: createImportSteps('items', 'Pantry.csv', 'Name,Expiry\nRice,3/4/2028\n'),
    text: 'Day first',
  },
  {
    name: 'files-question-decimal',
    run: createImportSteps('items', 'Spares.csv', 'Name;Quantity\nScrews;1,500\n'),
    text: 'Decimal comma',
  },
  {
    name: 'files-encoding',
    run: createImportSteps(
      'items',
      'Pantry.csv',
      Buffer.from('Name\nPickled jalapeños, crème fraîche', 'latin1'),
    ),
    text: 'Some letters would come out wrong',
  },
  {
    name: 'files-refused',
    run: createImportSteps('sites', 'Sunday hike.gpx', '<gpx><trk><trkseg/></trk></gpx>'),
    text: 'Only tracks or routes here',
  },
  {
    name: 'files-progress',
    async run(page) {
      await openFileImport(page, 'sites');
      // The reader yields through a zero-delay timer, so dropping those timers holds it in this state.
      const setTimeoutHandle = await page.evaluateHandle(() => window.setTimeout);
      await setTimeoutHandle.evaluate((startTimer) => {
        window.setTimeout = (callback, delayMs) => (delayMs === 0 ? 0 : startTimer(callback, delayMs));
      });
      await chooseFile(page, 'Choose a file', 'iOverlander Utah.csv', CAMPSITES_CSV);
      await page.getByText('Reading the file').first().waitFor();
      // The audits need zero-delay timers.
      await setTimeoutHandle.evaluate((startTimer) => {
        window.setTimeout = startTimer;
      });
    },
    text: 'Reading the file',
  },
  {
    name: 'files-failed',
    query: { database: 'full' },
    run: createCampsiteImportSteps((page) => pressButton(page, 'Import 4 sites')),
    text: 'Nothing was imported',
  },
  {
    name: 'files-finished',
    run: createCampsiteImportSteps((page) => pressButton(page, 'Import 4 sites')),
    text: '4 sites added',
  },
];
