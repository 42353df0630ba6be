import { getControl, pressButton } from '../support/preview';

export async function expandMap(page) {
  await pressButton(page, 'Expand map');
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

async function saveTwoSitesHere(page) {
  await pressButton(page, 'Save here');
  await pressButton(page, 'Save');
  await page.getByText('1 site').waitFor();
  await pressButton(page, 'Save here');
  await pressButton(page, /^New site/);
  await pressButton(page, 'Save');
}

const SCENARIOS = [
  { name: 'card', run: waitForPosition, text: 'of Escalante' },
  {
    name: 'card-zoomed',
    async run(page) {
      await waitForPosition(page);
      await pressButton(page, /^Map marker: \d\d sites/);
      await getControl(page, 'button', 'Show all sites').waitFor();
    },
  },
  { name: 'full', run: expandMap, text: 'Salt Lake City' },
  { name: 'many-sites', query: { dataset: 'usual' }, run: expandMap },
  { name: 'antimeridian', query: { dataset: 'extreme', location: 'denied' }, run: expandMap },
  {
    name: 'position',
    async run(page) {
      await expandMap(page);
      await pressButton(page, 'Center on my position');
    },
    text: '50 mi',
  },
  {
    name: 'world',
    async run(page) {
      await expandMap(page);
      await zoomOutFully(page);
    },
  },
  {
    name: 'same-spot',
    query: { dataset: 'empty' },
    async run(page) {
      await saveTwoSitesHere(page);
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
