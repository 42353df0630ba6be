import { expect, test } from '@playwright/test';
import { createSteps } from './support/createSteps';
import { getControl, openPreview, openTab, pressButton, pressControl } from './support/preview';

function expectVisibleText(page, text) {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

async function markTaskDone(page, rowName) {
  await createSteps(rowName, 'Mark done')(page);
  await pressButton(page.getByRole('dialog'), 'Mark done');
  await pressButton(page, 'Back');
}

async function buyListedItems(page) {
  await pressButton(page, /^4 items to restock/);
  for (const rowName of [/^Coffee/, /^Oil filter/, /^Bandages/, /^Oat milk/])
    await pressControl(page, 'checkbox', rowName);
  await pressControl(page, 'radio', 'May 31, 2027');
  await pressButton(page, 'Back');
}

test('resolves or dismisses all five findings of the sample dataset', async ({ page }) => {
  await openPreview(page, { dataset: 'sample' });
  await openTab(page, 'Tools');
  await pressButton(page, /^Trip check/);
  await expectVisibleText(page, '5 things to sort out');

  await markTaskDone(page, /^Oil change/);
  await markTaskDone(page, /^Tire check/);
  await expectVisibleText(page, '3 things to sort out');

  await buyListedItems(page);
  await expectVisibleText(page, '2 things to sort out');

  await createSteps(/^Battery runs out/, /^Add 57 W/, { 'Panel watts': '157' }, 'Back', 'Back')(page);
  await expectVisibleText(page, '1 thing to sort out');

  await pressButton(page, 'Dismiss Tortillas');
  await expectVisibleText(page, 'Nothing to sort out');

  await pressButton(page, 'Back');
  await expect(getControl(page, 'button', /^Trip check.*Nothing to sort out/)).toBeVisible();
});
