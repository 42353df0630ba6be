import { fillFields, getControl, pressButton, pressControl } from '../support/preview';

const pressSaveHere = (page) => pressButton(page, 'Save here');

/** The town data loads lazily, and then adds a locality to each row. */
function waitForTownData(page) {
  return page
    .getByText(/mi [NSEW]+ of /)
    .first()
    .waitFor();
}

/** The search brings the row into the rendered part of the list on any screen size. */
async function openCampsite(page, name) {
  await fillFields(page, { 'Search sites': name });
  // The coordinates tell the row from the map marker of the same name.
  await pressButton(page, new RegExp(`^${name}.+\\d\\.\\d{4}`));
}

async function openEditForm(page) {
  await openCampsite(page, 'Calf Creek');
  await pressButton(page, 'Edit site');
}

async function openVisitSheet(page) {
  await openCampsite(page, 'Willow Springs');
  await pressButton(page, /^Apr 21, 2027/);
}

async function startVisitElsewhere(page) {
  await openCampsite(page, 'Fruita');
  await pressButton(page, 'Start stay');
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
}

async function openManualForm(page) {
  await pressButton(page, 'Enter coordinates');
  await page.getByText('New site').waitFor();
}

const SCENARIOS = [
  { name: 'empty', query: { dataset: 'empty' }, text: 'No sites yet' },
  { name: 'filled', text: /mi [NSEW]+ of .+, UT/ },
  {
    name: 'extreme',
    query: { dataset: 'extreme', location: 'timeout' },
    run: waitForTownData,
    text: 'Past the stay limit',
  },
  { name: 'visit-unconfirmed', query: { dataset: 'extreme' }, text: 'Still at Grand' },
  {
    name: 'extreme-rows',
    query: { dataset: 'extreme' },
    async run(page) {
      await waitForTownData(page);
      await fillFields(page, { 'Search sites': 'a' });
    },
    text: 'No stays yet',
  },
  {
    name: 'nearest-dump-station',
    async run(page) {
      await pressControl(page, 'radio', 'Nearest');
      await pressControl(page, 'checkbox', 'Dump station');
    },
    text: 'Fruita',
  },
  {
    name: 'nearest-denied',
    query: { location: 'denied' },
    run: (page) => pressControl(page, 'radio', 'Nearest'),
    text: 'Location permission is off',
  },
  { name: 'town-search', run: (page) => fillFields(page, { 'Search sites': 'moab' }), text: 'Devils Garden' },
  { name: 'no-matches', run: (page) => fillFields(page, { 'Search sites': 'kayak' }), text: 'No matches' },
  {
    name: 'menu',
    async run(page) {
      await waitForTownData(page);
      await pressButton(page, 'Add, import or export sites');
    },
    text: 'Import or export',
  },
  { name: 'visit-ended', run: (page) => pressButton(page, 'End stay'), text: 'Stay ended after 10 nights' },
  {
    name: 'visit-superseded',
    run: startVisitElsewhere,
    text: 'When did you leave Calf Creek?',
  },
  {
    name: 'end-visit-sheet',
    async run(page) {
      await startVisitElsewhere(page);
      await pressButton(page, 'Set the date');
    },
    text: 'Left on',
  },
  { name: 'save-pending', query: { location: 'pending' }, run: pressSaveHere, text: 'Finding your position' },
  { name: 'save-denied', query: { location: 'denied' }, run: pressSaveHere, text: 'permission is off' },
  { name: 'save-switched-off', query: { location: 'unavailable' }, run: pressSaveHere, text: 'switched off' },
  {
    name: 'save-approximate',
    query: { location: 'approximate' },
    run: pressSaveHere,
    text: 'Precise location',
  },
  { name: 'save-timeout', query: { location: 'timeout' }, run: pressSaveHere, text: 'No GPS fix' },
  {
    name: 'save-last-fix',
    query: { dataset: 'extreme', location: 'timeout' },
    run: pressSaveHere,
    text: 'Use last known position',
  },
  {
    name: 'save-nearby',
    query: { dataset: 'empty' },
    async run(page) {
      await pressSaveHere(page);
      await pressButton(page, 'Save');
      await page.getByText('1 site').waitFor();
      await page.getByText(/^Saved /).waitFor({ state: 'hidden' });
      await pressSaveHere(page);
    },
    text: 'Stayed here again',
  },
  { name: 'form-new', run: pressSaveHere, text: 'Camping here now' },
  { name: 'form-inaccurate', query: { location: 'inaccurate' }, run: pressSaveHere, text: 'Weak GPS fix' },
  {
    name: 'form-errors',
    query: { dataset: 'empty' },
    async run(page) {
      await openManualForm(page);
      await fillFields(page, { Latitude: '95' });
      await pressButton(page, 'Save');
    },
    text: 'Latitude must be between',
  },
  {
    name: 'form-paste',
    query: { dataset: 'empty' },
    async run(page) {
      await openManualForm(page);
      await pressButton(page, 'Paste a location');
      await fillFields(page, { 'Coordinates or map link': 'https://maps.app.goo.gl/a1B2c3' });
      await pressButton(page, 'Use these coordinates');
    },
    text: 'needs a connection',
  },
  { name: 'form-edit', run: openEditForm, text: 'Visit dates' },
  {
    name: 'form-delete',
    async run(page) {
      await openEditForm(page);
      await pressButton(page, 'Delete site');
    },
    text: 'and its 2 stays',
  },
  { name: 'detail-open-visit', run: (page) => openCampsite(page, 'Calf Creek'), text: 'Open in Maps' },
  { name: 'detail-visits', run: (page) => openCampsite(page, 'Willow Springs'), text: 'Open in Maps' },
  { name: 'detail-no-visits', run: (page) => openCampsite(page, 'City of Rocks'), text: 'Not rated yet' },
  {
    name: 'detail-extreme',
    query: { dataset: 'extreme' },
    run: (page) => openCampsite(page, 'Grand Staircase'),
    text: 'Weak GPS fix',
  },
  {
    name: 'detail-map',
    async run(page) {
      await openCampsite(page, 'Willow Springs');
      await pressButton(page, 'Expand map');
      await getControl(page, 'button', 'Show all sites').waitFor();
    },
    text: '108 mi away',
  },
  { name: 'visit-sheet', run: openVisitSheet, text: 'Site number' },
  {
    name: 'visit-sheet-new',
    async run(page) {
      await openCampsite(page, 'City of Rocks');
      await pressButton(page, /^Add stay/);
    },
    text: 'New stay',
  },
  {
    name: 'visit-delete',
    async run(page) {
      await openVisitSheet(page);
      await pressButton(page, 'Delete stay');
    },
    text: 'Delete this stay?',
  },
];

export const CAMPSITES_SCENARIOS = SCENARIOS.map((scenario) => ({
  ...scenario,
  name: `campsites-${scenario.name}`,
  tab: 'Camp Log',
}));
