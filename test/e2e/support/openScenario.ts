import { getControl, openPreview, openTab, waitForIdle } from './preview';

/**
 * Brings the preview to the state of `scenario`, which has these fields:
 * - `name`: unique; it is the screenshot's file name.
 * - `query`: query parameters; `dataset` defaults to `sample`.
 * - `tab`: the label of the tab to open first.
 * - `run(page)`: the steps from there.
 * - `text`: a string or pattern that is visible in the final state.
 * - `isStartup`: true when the state comes before the navigator, and so has no night toggle.
 */
export async function openScenario(page, scenario, { isNight = false, fontScale = 1 } = {}) {
  await openPreview(page, { dataset: 'sample', fontScale, ...scenario.query });
  if (!scenario.isStartup) {
    const nightToggle = getControl(page, 'switch', 'Night mode');
    await (isNight ? nightToggle.click() : nightToggle.waitFor());
  }
  if (scenario.tab) await openTab(page, scenario.tab);
  await scenario.run?.(page);
  if (scenario.text) await page.getByText(scenario.text).filter({ visible: true }).first().waitFor();
  await waitForIdle(page);
}
