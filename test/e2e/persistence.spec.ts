import { expect, test } from '@playwright/test';
import { fillFields, getControl, openPreview, pressButton } from './support/preview';

test('keeps an entered item across a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, 'Add item');
  await fillFields(page, { Name: 'Rice', Quantity: '2' });
  await pressButton(page, 'Save');
  await getControl(page, 'button', 'Set Rice, now 2').waitFor();

  await page.reload();

  await expect(getControl(page, 'button', 'Set Rice, now 2')).toBeVisible();
});
