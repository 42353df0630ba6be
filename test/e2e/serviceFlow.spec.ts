import { expect, test } from '@playwright/test';
import { createSteps } from './support/createSteps';
import { getControl, openPreview, openTab, pressControl } from './support/preview';

async function addOilFilter(page) {
  await createSteps(
    'Add item',
    { Name: 'Oil filter', Quantity: '1', 'Low-stock threshold': '0' },
    'Save',
  )(page);
}

async function addTruckWithOilChange(page) {
  await openTab(page, 'Maintenance');
  await createSteps('My rig', 'Add vehicle', { Name: 'Truck' })(page);
  await pressControl(page, 'radio', 'Tow vehicle');
  await createSteps({ 'Current reading': '43,000' }, 'Save')(page);
  await getControl(page, 'heading', 'My rig').waitFor();
  await createSteps(
    'Back',
    'Add task',
    { Name: 'Oil change', 'Interval in days': '180' },
    /^Last completed/,
    'Today',
  )(page);
  await pressControl(page, 'radio', 'Truck');
  await createSteps({ 'Meter interval': '5,000', 'Starting reading': '43,000' }, 'Add spare')(page);
  await pressControl(page, 'radio', /^Oil filter/);
  await createSteps({ 'Oil filter': '2' }, 'Save')(page);
  await getControl(page, 'checkbox', '1 On Track').waitFor();
}

async function updateOdometer(page, reading) {
  await openTab(page, 'Maintenance');
  await createSteps('My rig', 'Update meter of Truck', { Odometer: reading }, 'Save', 'Back')(page);
}

test('a task that comes due by distance restocks and then uses its spare', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await addOilFilter(page);
  await addTruckWithOilChange(page);
  await openTab(page, 'Inventory');
  await expect(getControl(page, 'button', 'Restock')).toBeVisible();

  await updateOdometer(page, '47,600');
  await expect(getControl(page, 'checkbox', '1 Due Soon')).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(getControl(page, 'button', 'Restock 1')).toBeVisible();

  await updateOdometer(page, '48,001');
  await expect(getControl(page, 'checkbox', '1 Overdue')).toBeVisible();

  await openTab(page, 'Inventory');
  await createSteps('Restock 1')(page);
  await pressControl(page, 'checkbox', /^Oil filter/);
  await expect(page.getByText('Bought 1')).toBeVisible();
  await createSteps('Back')(page);
  await openTab(page, 'Maintenance');
  await createSteps('Mark Oil change done', 'Mark done')(page);

  await createSteps(/^Oil change.*Done today/)(page);
  await expect(
    page
      .getByText(/53,001\smi/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await openTab(page, 'Inventory');
  await expect(getControl(page, 'button', 'Set Oil filter, now 0')).toBeVisible();
});
