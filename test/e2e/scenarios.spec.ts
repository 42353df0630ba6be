import { expect } from '@playwright/test';
import { SCENARIOS } from './scenarios/scenarios';
import { collectProblems, countNonRedPixels, listAxeViolations, listSmallControls } from './support/audits';
import { openScenario } from './support/openScenario';
import { REGULAR_VIEWPORT, SMALL_VIEWPORT, test } from './support/scenarioTest';

// Each test audits one state once, because reaching the state is most of its time.
for (const scenario of SCENARIOS) {
  for (const isNight of [false, true]) {
    test(`${scenario.name} passes the ${isNight ? 'night' : 'day'} audit`, async ({ page, baseURL }) => {
      const problems = collectProblems(page, baseURL);
      // One theme runs on the smallest phone, so that the target sizes are checked at both widths.
      await page.setViewportSize(isNight ? SMALL_VIEWPORT : REGULAR_VIEWPORT);

      await openScenario(page, scenario, { isNight });

      if (isNight) expect.soft(await countNonRedPixels(page), 'pixels with green or blue').toBe(0);
      expect.soft(await listSmallControls(page), 'controls below 48 dp').toEqual([]);
      expect.soft(await listAxeViolations(page), 'axe violations').toEqual([]);
      expect(problems, 'console messages and external requests').toEqual([]);
    });
  }
}
