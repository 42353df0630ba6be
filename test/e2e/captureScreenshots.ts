import { SCENARIOS } from './scenarios/scenarios';
import { openScenario } from './support/openScenario';
import { waitForIdle } from './support/preview';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT, test } from './support/scenarioTest';

/** Each appearance takes one page load, and one screenshot for each output directory. */
const APPEARANCES = [
  { name: 'day', viewportsByDirectory: { day: REGULAR_VIEWPORT, 'small-day': SMALL_VIEWPORT } },
  { name: 'large-text', fontScale: 2, viewportsByDirectory: { 'large-text': REGULAR_VIEWPORT } },
  {
    name: 'night',
    isNight: true,
    viewportsByDirectory: { night: REGULAR_VIEWPORT, 'small-night': SMALL_VIEWPORT },
  },
];

for (const appearance of APPEARANCES) {
  for (const scenario of SCENARIOS) {
    test(`${scenario.name} @${appearance.name}`, async ({ page }) => {
      await page.setViewportSize(REGULAR_VIEWPORT);
      await openScenario(page, scenario, appearance);
      for (const [directory, viewport] of Object.entries(appearance.viewportsByDirectory)) {
        await page.setViewportSize(viewport);
        await waitForIdle(page);
        await page.screenshot({ path: `screenshots/${directory}/${scenario.name}.png` });
      }
    });
  }
}
