import { getControl, pressButton } from '../support/preview';

async function openMap(page) {
  await pressButton(page, 'Show map');
  await getControl(page, 'button', 'Show all sites').waitFor();
}

function waitForPosition(page) {
  return getControl(page, 'img', 'Your position').waitFor();
}

async function zoomOutFully(page) {
  const button = getControl(page, 'button', 'Zoom out');
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await button.click({ force: true });
  await page.getByRole('button', { name: 'Zoom out', disabled: true }).waitFor();
}

async function saveTwoCampsitesHere(page) {
  await pressButton(page, 'Save here');
  await pressButton(page, 'Save');
  await page.getByText('1 site').waitFor();
  await pressButton(page, 'Save here');
  await pressButton(page, /^New site/);
  await pressButton(page, 'Save');
  await page.getByText('2 sites', { exact: true }).waitFor();
  await page.getByText(/^Saved /).waitFor({ state: 'hidden' });
}

const SCENARIOS = [
  // The sample dataset has an open visit, which hides the card in a compact layout.
  { name: 'card', query: { dataset: 'usual' }, run: waitForPosition },
  {
    name: 'card-zoomed',
    query: { dataset: 'usual' },
    async run(page) {
      await waitForPosition(page);
      await getControl(page, 'button', /^Map marker: \d{2,} sites/)
        .first()
        .click();
      await getControl(page, 'button', 'Show all sites').waitFor();
    },
  },
  { name: 'full', run: openMap, text: 'Salt Lake City' },
  { name: 'many-campsites', query: { dataset: 'usual' }, run: openMap },
  { name: 'antimeridian', query: { dataset: 'extreme', location: 'denied' }, run: openMap },
  {
    name: 'position',
    async run(page) {
      await openMap(page);
      await pressButton(page, 'Center on my position');
    },
    text: '50 mi',
  },
  {
    name: 'world',
    async run(page) {
      await openMap(page);
      await zoomOutFully(page);
    },
  },
  {
    name: 'same-position',
    query: { dataset: 'empty' },
    async run(page) {
      await saveTwoCampsitesHere(page);
      await pressButton(page, 'Map marker: 2 sites');
    },
    text: '2 sites here',
  },
];

export const MAP_SCENARIOS = SCENARIOS.map(({ name, ...scenario }) => ({
  ...scenario,
  name: `map-${name}`,
  tab: 'Camp Log',
}));
