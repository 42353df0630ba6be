import { expect, test } from '@playwright/test';
import { collectProblems, countNonRedPixels } from './support/audits';
import { getControl, openPreview, openTab, pressControl } from './support/preview';

const TAB_LABELS = ['Inventory', 'Maintenance', 'Camp Log', 'Solar', 'Tools'];

test('check 12: all tabs turn red on black, and no request leaves the origin', async ({ page, baseURL }) => {
  const problems = collectProblems(page, baseURL);
  await openPreview(page, { dataset: 'sample' });
  for (const label of TAB_LABELS) await openTab(page, label);
  expect(await countNonRedPixels(page)).toBeGreaterThan(0);

  await pressControl(page, 'switch', 'Night mode');

  for (const label of TAB_LABELS) {
    await openTab(page, label);
    await getControl(page, 'heading', label).waitFor();
    expect(await countNonRedPixels(page), label).toBe(0);
  }
  expect(problems).toEqual([]);
});
