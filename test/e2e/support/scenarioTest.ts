import { test as baseTest } from '@playwright/test';

/**
 * A `test` whose `page` is shared by the tests of one worker, because a new browser context costs more than
 * a scenario. Each scenario resets the preview's storage through its `dataset`, and sets its own viewport.
 */
export const test = baseTest.extend({
  workerPage: [
    async ({ browser }, use, { project }) => {
      const { baseURL, timezoneId, contextOptions, actionTimeout } = project.use;
      const context = await browser.newContext({ baseURL, timezoneId, ...contextOptions });
      context.setDefaultTimeout(actionTimeout);
      await use(await context.newPage());
      await context.close();
    },
    { scope: 'worker' },
  ],
  async page({ workerPage }, use) {
    await use(workerPage);
    await workerPage.removeAllListeners();
  },
});

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
