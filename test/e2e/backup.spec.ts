import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { buildBackup } from '../builders/buildBackup';
import { chooseFile, openPreview, pressButton } from './support/preview';

async function downloadBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, /^Export backup/);
  return JSON.parse(await readFile(await (await downloadPromise).path(), 'utf8'));
}

async function importDocument(page, document) {
  await pressButton(page, 'Settings');
  await chooseFile(page, /^Import backup/, 'backup.json', JSON.stringify(document));
  await pressButton(page, 'Replace');
  await page.getByText('Backup restored', { exact: true }).waitFor();
}

test('moves the data to a fresh install through a backup file', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await pressButton(page, 'Settings');
  const document = await downloadBackup(page);
  const { exportedAt, checklistItems, levelCalibration, hitchPosition, ...expectedEntities } = document;

  await openPreview(page);
  await importDocument(page, document);
  await page.reload();
  await pressButton(page, 'Settings');

  expect(await downloadBackup(page)).toMatchObject(expectedEntities);
});

test('recovers from a database that does not open with a snapshot', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await importDocument(page, buildBackup());
  await openPreview(page, { dataset: 'empty', reset: false, database: 'corrupt' });

  await pressButton(page, /Before an import/);
  await pressButton(page, 'Restore');

  await expect(page.getByText('Black beans')).toBeVisible();
});
