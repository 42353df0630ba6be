import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createSteps } from './support/createSteps';
import { chooseFile, getControl, openPreview, openTab, pressButton, pressControl } from './support/preview';

/** For each preview locale: the text that the user types, and the text expected on screen. */
const LOCALE_CASES = [
  {
    locale: 'us',
    input: { quantity: '1.5', trackWidth: '78.5', axleToCoupler: '168', distance: '1,200', cost: '64.50' },
    expected: { quantity: '2.5', distance: '1,200 mi', lift: 'Raise left 2 in', cost: '$64.50' },
  },
  {
    locale: 'metric',
    input: { quantity: '1,5', trackWidth: '198,5', axleToCoupler: '427', distance: '1.200', cost: '64,50' },
    expected: { quantity: '2,5', distance: '1.200 km', lift: 'Raise left 5 cm', cost: '€64,50' },
  },
];

function expectVisibleText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function addItem(page, { input, expected }) {
  await expectVisibleText(page, 'No items yet');
  await createSteps('Add item', { Name: 'Olive oil', Quantity: input.quantity }, 'Save')(page);
  await pressButton(page, 'Increase Olive oil');
  await expectVisibleText(page, expected.quantity);
}

async function addTrailer(page, { input }) {
  await openTab(page, 'Tools');
  await createSteps(/^My rig/, 'Add vehicle', { Name: 'Airstream' })(page);
  await pressControl(page, 'radio', 'Travel trailer');
  await createSteps(
    { 'Track width': input.trackWidth, 'Axle to coupler': input.axleToCoupler },
    'Save',
  )(page);
  await getControl(page, 'heading', 'My rig').waitFor();
  await pressButton(page, 'Back');
}

async function planTrip(page, { input, expected }) {
  await createSteps(
    /^Trip check/,
    'Plan a trip',
    { Nights: '3', Distance: input.distance },
    'Check trip',
  )(page);
  await expectVisibleText(page, expected.distance);
  await pressButton(page, 'Back');
}

async function levelTrailer(page, { expected }) {
  await pressButton(page, /^Level/);
  await expectVisibleText(page, expected.lift);
  await pressButton(page, 'Back');
}

async function saveCampsite(page) {
  await openTab(page, 'Camp Log');
  await createSteps('Save here', { Name: 'Deer Creek' })(page);
  await pressControl(page, 'switch', /^Camping here now/);
  await pressButton(page, 'Save');
  await expectVisibleText(page, '1 site');
}

async function leaveCampsite(page) {
  await openTab(page, 'Tools');
  await pressButton(page, /^Departure checklist/);
  for (const label of ['Gas off', 'Jacks up', 'Hitch secure']) await pressControl(page, 'checkbox', label);
  await expectVisibleText(page, 'Ready for departure');
  await pressButton(page, 'End stay at Deer Creek');
  await pressButton(page, 'End stay');
  await expect(getControl(page, 'button', /^End stay/)).toHaveCount(0);
}

async function recordService(page, { input }) {
  await openTab(page, 'Maintenance');
  await createSteps('Add task', { Name: 'Roof seals', 'Interval in days': '90' }, 'Save')(page);
  await createSteps('Mark Roof seals done', { Cost: input.cost }, 'Mark done')(page);
  await expectVisibleText(page, 'Done today');
}

async function exportBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await createSteps('Settings', /^Export backup/)(page);
  return readFile(await (await downloadPromise).path());
}

async function restoreOnFreshInstall(page, { locale }, backupContent) {
  await openPreview(page, { dataset: 'empty', locale });
  await pressButton(page, 'Restore a backup');
  await chooseFile(page, /^Import backup/, 'backup.json', backupContent);
  await pressButton(page, 'Replace');
  await expectVisibleText(page, 'Backup restored');
  await pressButton(page, 'Back');
}

async function expectRestoredData(page, localeCase) {
  await expectVisibleText(page, localeCase.expected.quantity);
  await openTab(page, 'Maintenance');
  await pressButton(page, /^Roof seals/);
  await expectVisibleText(page, localeCase.expected.cost);
  await openTab(page, 'Camp Log');
  await expectVisibleText(page, 'Deer Creek');
  await openTab(page, 'Tools');
  await levelTrailer(page, localeCase);
}

for (const localeCase of LOCALE_CASES) {
  test(`data entered in each feature is restored on a fresh install with locale ${localeCase.locale}`, async ({
    page,
  }) => {
    await openPreview(page, { dataset: 'empty', locale: localeCase.locale });
    await addItem(page, localeCase);
    await addTrailer(page, localeCase);
    await planTrip(page, localeCase);
    await levelTrailer(page, localeCase);
    await saveCampsite(page);
    await leaveCampsite(page);
    await recordService(page, localeCase);

    await restoreOnFreshInstall(page, localeCase, await exportBackup(page));

    await expectRestoredData(page, localeCase);
  });
}

test.describe('tap counts from the tab', () => {
  test.beforeEach(({ page }) => openPreview(page, { dataset: 'sample' }));

  test('1 tap changes a quantity', async ({ page }) => {
    await pressButton(page, 'Increase Black beans');

    await expect(getControl(page, 'button', /^Set Black beans, now 7/)).toBeVisible();
  });

  test('2 taps save a campsite', async ({ page }) => {
    await openTab(page, 'Camp Log');

    await createSteps('Save here', 'Save')(page);

    await expectVisibleText(page, /^Saved /);
  });

  test('2 taps mark a task done', async ({ page }) => {
    await openTab(page, 'Maintenance');

    await createSteps('Mark Oil change done', 'Mark done')(page);

    await expect(getControl(page, 'button', /^Oil change.*Done today/)).toBeVisible();
  });

  test('2 taps turn the torch on', async ({ page }) => {
    await openTab(page, 'Tools');

    await pressButton(page, /^Flashlight/);
    await pressControl(page, 'switch', 'Flashlight');

    await expect(getControl(page, 'switch', 'Flashlight')).toBeChecked();
  });
});
