import { createSteps } from '../support/createSteps';
import { fillFields, pressButton, pressControl } from '../support/preview';

const EMPTY = { dataset: 'empty' };
const EXTREME = { dataset: 'extreme' };

function createVan(...buttonNames) {
  return async (page) => {
    await createSteps('My rig', 'Add vehicle')(page);
    await fillFields(page, { Name: 'Sprinter' });
    await pressControl(page, 'radio', 'Van');
    await createSteps('Save', /^Sprinter/, ...buttonNames)(page);
  };
}

export const VEHICLES_SCENARIOS = [
  { name: 'vehicles-empty', query: EMPTY, run: createSteps('My rig'), text: 'No vehicles yet' },
  { name: 'vehicles-filled', run: createSteps('My rig'), text: 'Tow vehicle · 48,210 mi' },
  { name: 'vehicles-extreme', query: EXTREME, run: createSteps('My rig'), text: 'Sold trailer' },
  {
    name: 'vehicles-new-errors',
    async run(page) {
      await createSteps('My rig', 'Add vehicle')(page);
      await fillFields(page, { 'Track width': '6.5' });
      await pressButton(page, 'Save');
    },
    text: 'Enter 30 or more',
  },
  {
    name: 'vehicles-new-generator',
    async run(page) {
      await createSteps('My rig', 'Add vehicle')(page);
      await pressControl(page, 'radio', 'Generator');
    },
    text: 'Current reading',
  },
  { name: 'vehicles-edit', run: createSteps('My rig', /^Trailer/, 'Edit'), text: 'Axle to coupler' },
  {
    name: 'vehicles-trip-sheet',
    run: createSteps('My rig', 'Update meter of Trailer'),
    text: 'Now at 9,260 mi',
  },
  {
    name: 'vehicles-lower-reading',
    async run(page) {
      await createSteps('My rig', 'Update meter of Truck')(page);
      await fillFields(page, { Odometer: '4,830' });
      await pressButton(page, 'Save');
    },
    text: 'Lower than before',
  },
  { name: 'vehicles-detail', run: createSteps('My rig', /^Truck/), text: 'Service history' },
  { name: 'vehicles-detail-empty', query: EMPTY, run: createVan(), text: 'No reading yet' },
  {
    name: 'vehicles-detail-extreme',
    query: EXTREME,
    run: createSteps('My rig', /^The forty/),
    text: 'Service history',
  },
  {
    name: 'vehicles-detail-archived',
    query: EXTREME,
    run: createSteps('My rig', /^Sold/),
    text: 'Unarchive',
  },
  {
    name: 'vehicles-archive',
    run: createSteps('My rig', /^Truck/, 'Sold it? Archive'),
    text: 'Archive Truck?',
  },
  {
    name: 'vehicles-delete',
    run: createSteps('My rig', /^Truck/, 'Delete vehicle'),
    text: '5 service records',
  },
  {
    name: 'vehicles-history',
    run: createSteps('My rig', /^Truck/, /^Service history/),
    text: 'in 5 records',
  },
  {
    name: 'vehicles-history-empty',
    query: EMPTY,
    run: createVan(/^Service history/),
    text: 'No service yet',
  },
  {
    name: 'vehicles-history-no-cost',
    query: EMPTY,
    run: createVan('Add task', { Name: 'Seals' }, 'Save', 'Mark Seals done', 'Mark done', /^Service history/),
    text: 'Save to print',
  },
  {
    name: 'vehicles-history-extreme',
    query: EXTREME,
    run: createSteps('My rig', /^The forty/, /^Service history/),
    text: 'in 2 records',
  },
  { name: 'vehicles-readings', run: createSteps('My rig', /^Trailer/, /^Meter readings/), text: '+240 mi' },
  {
    name: 'vehicles-readings-empty',
    query: EMPTY,
    run: createVan(/^Meter readings/),
    text: 'No readings yet',
  },
  {
    name: 'vehicles-reading-edit',
    run: createSteps('My rig', /^Trailer/, /^Meter readings/, /^\+240/),
    text: 'Correct entry',
  },
  {
    name: 'vehicles-reading-delete',
    run: createSteps('My rig', /^Trailer/, /^Meter readings/, /^Delete \+240/),
    text: 'Delete +240 mi?',
  },
].map((scenario) => ({ tab: 'Maintenance', ...scenario }));
