import { SCENARIOS } from './scenarios/scenarios';
import { openScenario } from './support/openScenario';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT, test } from './support/scenarioTest';

const VARIANTS = [
  { name: 'day', viewport: REGULAR_VIEWPORT },
  { name: 'night', viewport: REGULAR_VIEWPORT, isNight: true },
  { name: 'small-day', viewport: SMALL_VIEWPORT },
  { name: 'small-night', viewport: SMALL_VIEWPORT, isNight: true },
  { name: 'large-text', viewport: REGULAR_VIEWPORT, fontScale: 2 },
];

for (const variant of VARIANTS) {
  for (const scenario of SCENARIOS) {
    test(`${scenario.name} @${variant.name}`, async ({ page }) => {
      await page.setViewportSize(variant.viewport);
      await openScenario(page, scenario, variant);
      await page.screenshot({ path: `screenshots/${variant.name}/${scenario.name}.png` });
    });
  }
}
