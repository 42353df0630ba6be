import { buildBackup } from '../../builders/buildBackup';
import { createSteps } from '../support/createSteps';
import { chooseFile, getControl, openPreview, pressButton } from '../support/preview';

const openBackupScreen = createSteps('Settings', /^Snapshots/);
const exportBackup = createSteps('Settings', /^Export backup/);

async function pickDocument(page, document) {
  await openBackupScreen(page);
  await chooseFile(page, /^Import backup/, 'backup.json', JSON.stringify(document));
}

async function importBackup(page) {
  await pickDocument(page, buildBackup());
  await pressButton(page, 'Replace');
  await page.getByText('Backup restored', { exact: true }).waitFor();
}

/** Saves a snapshot, then reloads with a database that does not open. */
async function openCorruptDatabase(page) {
  const corruptUrl = `${page.url()}&reset=false&database=corrupt`;
  await importBackup(page);
  await page.goto(corruptUrl);
}

/** Changes the persistent database, then reloads it 31 days later. */
async function openOverdueExport(page) {
  const isNight = await getControl(page, 'switch', 'Night mode').isChecked();
  const fontScale = new URL(page.url()).searchParams.get('fontScale');
  await openPreview(page, { fontScale });
  await importBackup(page);
  await openPreview(page, { fontScale });
  await createSteps(/^Lentils/, { Quantity: '4' }, 'Save')(page);
  await getControl(page, 'button', /^Set Lentils, now 4/).waitFor();
  await openPreview(page, { fontScale, now: '2027-06-14T18:17:00-06:00' });
  if (isNight) await getControl(page, 'switch', 'Night mode').click();
}

/** Pads the backup's JSON with 50 MB of whitespace, which is faster than storing that much data. */
async function exportOverLimit(page) {
  await page.evaluate(() => {
    const { stringify } = JSON;
    JSON.stringify = (value, ...options) => {
      const json = stringify(value, ...options);
      return value?.schemaVersion ? json + ' '.repeat(50_000_000) : json;
    };
  });
  await exportBackup(page);
}

export const BACKUP_SCENARIOS = [
  {
    name: 'backup-empty',
    query: { dataset: 'empty' },
    run: (page) => pressButton(page, 'Restore a backup'),
    text: 'No snapshots yet',
  },
  { name: 'backup-exported', run: exportBackup, text: 'Last export: May 14, 2027' },
  { name: 'backup-over-limit', run: exportOverLimit, text: 'Saved, but too large to import' },
  { name: 'backup-confirm', run: (page) => pickDocument(page, buildBackup()), text: 'Replace your data?' },
  {
    name: 'backup-invalid-file',
    run: (page) => pickDocument(page, buildBackup({ campsites: [] })),
    text: 'which is not in “campsites”',
  },
  { name: 'backup-snapshots', run: importBackup, text: 'Before an import or restore' },
  {
    name: 'backup-reminder',
    query: { dataset: 'empty' },
    run: openOverdueExport,
    text: 'No backup in 30 days',
  },
  {
    name: 'backup-database-error',
    query: { database: 'corrupt' },
    isStartup: true,
    text: 'No snapshots yet',
  },
  {
    name: 'backup-database-start-empty',
    query: { database: 'corrupt' },
    isStartup: true,
    run: createSteps('Start with an empty app'),
    text: 'Start with an empty app?',
  },
  { name: 'backup-database-newer', query: { database: 'newer' }, isStartup: true, text: 'Update the app' },
  {
    name: 'backup-database-snapshots',
    isStartup: true,
    run: openCorruptDatabase,
    text: 'Before an import or restore',
  },
  {
    name: 'backup-database-confirm',
    isStartup: true,
    async run(page) {
      await openCorruptDatabase(page);
      await pressButton(page, /Before an import/);
    },
    text: 'Restore this snapshot?',
  },
];
