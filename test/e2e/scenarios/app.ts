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
];
