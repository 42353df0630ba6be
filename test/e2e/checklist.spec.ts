import { expect, test } from '@playwright/test';
import { createSteps } from './support/createSteps';
import { openPreview, openTab } from './support/preview';

test('dragging a handle reorders the checklist', async ({ page }) => {
  await openPreview(page, { dataset: 'empty' });
  await openTab(page, 'Tools');
  await createSteps(/^Departure checklist/, 'Edit list')(page);
  const { x, y } = await page.getByTestId('drag-handle-gas-off').boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 150, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Edit / })).toHaveText([
    'Jacks up',
    'Hitch secure',
    'Gas off',
  ]);
});
