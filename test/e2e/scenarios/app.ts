import { createSteps } from '../support/createSteps';
import { fillFields, getControl, pressButton } from '../support/preview';

/** Makes a built-in throw while the item form renders a name with a diacritic. */
async function injectRenderError(page) {
  await pressButton(page, 'Add item');
  await page.evaluate(() => {
    const injectedError = new Error('Injected render error');
    String.prototype.normalize = () => {
      throw injectedError;
    };
    // React logs each error that a boundary catches. The audit still receives every other message.
    const logError = console.error;
    console.error = (...values) => values.includes(injectedError) || logError(...values);
  });
  await fillFields(page, { Name: 'Café' });
}

export const APP_SCENARIOS = [
  {
    name: 'app-loading',
    query: { database: 'loading' },
    isStartup: true,
    run: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'app-tab-loading',
    query: { database: 'partial' },
    tab: 'Camp Log',
    run: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'app-save-failed',
    query: { database: 'full' },
    run: (page) => pressButton(page, 'Increase Coffee'),
    text: 'Could not save',
  },
  { name: 'app-render-error', run: injectRenderError, text: 'Something went wrong' },

  { name: 'settings', run: (page) => pressButton(page, 'Settings'), text: 'Distance unit' },
  {
    name: 'settings-end',
    async run(page) {
      await pressButton(page, 'Settings');
      await getControl(page, 'button', /^About/).scrollIntoViewIfNeeded();
    },
    text: 'Files from other apps',
  },
  {
    name: 'settings-unit',
    run: createSteps('Settings', /^Distance unit/),
    text: 'Kilometers',
  },
  {
    name: 'settings-due-soon',
    run: createSteps('Settings', /^Due Soon window/),
    text: /^Days before/,
  },
  { name: 'settings-about', run: createSteps('Settings', /^About/), text: 'GeoNames' },
  { name: 'tools-filled', tab: 'Tools', text: 'My rig' },
  { name: 'tools-empty', query: { dataset: 'empty' }, tab: 'Tools', text: 'My rig' },
];
