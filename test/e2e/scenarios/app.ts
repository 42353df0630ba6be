import { createSteps } from '../support/createSteps';
import { pressButton } from '../support/preview';

export const APP_SCENARIOS = [
  {
    name: 'app-loading',
    query: { database: 'loading' },
    isStartup: true,
    run: (page) => page.getByRole('progressbar').waitFor(),
  },
  {
    name: 'app-save-failed',
    query: { database: 'full' },
    run: (page) => pressButton(page, 'Increase Coffee'),
    text: 'Could not save',
  },

  { name: 'settings', run: (page) => pressButton(page, 'Settings'), text: 'Distance unit' },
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
