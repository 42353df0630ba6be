import { fireEvent, screen } from '@testing-library/react-native';
import { buildCampsite } from '../../../../test/builders/buildCampsite';
import { openTab, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const MOAB_CAMPSITE = buildCampsite({ name: 'Willow Springs', lat: 38.696, lon: -109.707 });
const ZION_CAMPSITE = buildCampsite({ name: 'Watchman', lat: 37.1983, lon: -112.9864 });

async function layOutMap(height) {
  const layout = { x: 0, y: 0, width: 360, height };
  await fireEvent(await screen.findByLabelText('Map'), 'layout', { nativeEvent: { layout } });
}

async function renderMapCard(campsites) {
  await renderApp({ campsites });
  await openTab('Camp Log');
  await layOutMap(190);
}

test('a marker opens its campsite', async () => {
  await renderMapCard([MOAB_CAMPSITE, ZION_CAMPSITE]);

  await pressButton('Map marker: Watchman');

  expect(await screen.findByRole('heading', { name: 'Watchman' })).toBeOnTheScreen();
});

test('a cluster separates into its campsites when pressed', async () => {
  await renderMapCard([
    MOAB_CAMPSITE,
    ZION_CAMPSITE,
    buildCampsite({ name: 'Devils Garden', lat: 38.7766, lon: -109.5889 }),
  ]);

  await pressButton('Map marker: 2 sites');

  expect(await screen.findByRole('button', { name: 'Map marker: Devils Garden' })).toBeOnTheScreen();
});

test('campsites at the same coordinates open from a list', async () => {
  await renderMapCard([MOAB_CAMPSITE, { ...MOAB_CAMPSITE, id: 'overflow', name: 'Overflow' }]);

  await pressButton('Map marker: 2 sites');
  await pressButton(/^Overflow.*12 mi NW of Moab, UT$/);

  expect(await screen.findByRole('heading', { name: 'Overflow' })).toBeOnTheScreen();
});

test('Zoom in shortens the distance on the scale bar', async () => {
  await renderMapCard([MOAB_CAMPSITE]);
  await pressButton('Expand map');
  await layOutMap(600);
  await screen.findByText('50 mi', { includeHiddenElements: true });

  await pressButton('Zoom in');

  expect(await screen.findByText('20 mi', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Zoom out on the card merges two markers into a cluster', async () => {
  await renderMapCard([MOAB_CAMPSITE, ZION_CAMPSITE]);

  for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressButton('Zoom out');

  expect(await screen.findByRole('button', { name: 'Map marker: 2 sites' })).toBeOnTheScreen();
});
