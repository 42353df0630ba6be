import { act, screen } from '@testing-library/react-native';
import { buildCampsite } from '../../test/builders/buildCampsite';
import { openTab } from '../../test/support/interactions';
import { renderApp } from '../../test/support/renderApp';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function renderIdleApp(configure = undefined) {
  const { dependencies } = await renderApp({ campsites: [buildCampsite({ name: 'Calf Creek' })] }, configure);
  await act(async () => dependencies.appLifecycle.runIdleTasks());
  return dependencies;
}

test('an idle app mounts the header of a hidden tab without its content', async () => {
  await renderIdleApp();

  expect(screen.getByLabelText('Search sites', INCLUDING_HIDDEN)).toBeOnTheScreen();
  expect(screen.queryByText('Calf Creek', INCLUDING_HIDDEN)).not.toBeOnTheScreen();
});

test('a preloaded tab shows its content when it is opened', async () => {
  await renderIdleApp();

  await openTab('Camp Log');

  expect(await screen.findAllByText('Calf Creek')).not.toHaveLength(0);
});

test('a preloaded tab requests no position', async () => {
  const { location } = await renderIdleApp((dependencies) => {
    dependencies.location.hasPrompted = true;
    jest.spyOn(dependencies.location, 'getCurrentFix');
  });

  expect(location.getCurrentFix).not.toHaveBeenCalled();
});
