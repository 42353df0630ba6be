import { createSteps } from '../support/createSteps';
import { pressButton, pressControl } from '../support/preview';

const EMPTY = { dataset: 'empty' };

function createTripSteps(...steps) {
  return createSteps(/^Trip check/, ...steps);
}

async function selectDestinationAndShorePower(page) {
  await createTripSteps('Edit trip', /^Destination/)(page);
  await pressControl(page, 'radio', /^Calf Creek/);
  await pressControl(page, 'switch', /^Shore power/);
}

export const TRIP_CHECK_SCENARIOS = [
  { name: 'trip-none', query: EMPTY, run: createTripSteps(), text: 'No trip planned' },
  { name: 'trip-findings', run: createTripSteps(), text: 'Battery runs out on night 3' },
  { name: 'trip-extreme', query: { dataset: 'extreme' }, run: createTripSteps(), text: '180 nights' },
  {
    name: 'trip-unchecked',
    query: EMPTY,
    run: createTripSteps('Plan a trip', { Nights: '3' }, 'Check trip'),
    text: 'Nothing to check yet',
  },
  {
    name: 'trip-finished',
    run: createTripSteps(
      'Edit trip',
      { Nights: '1' },
      'Check trip',
      /^Dismiss Oil change/,
      /^Dismiss Tire check/,
      /^Dismiss .* restock/,
    ),
    text: 'Nothing to sort out',
  },
  {
    name: 'trip-shore-power',
    async run(page) {
      await selectDestinationAndShorePower(page);
      await pressButton(page, 'Check trip');
    },
    text: 'nights on shore power',
  },
  { name: 'trip-edit', run: selectDestinationAndShorePower, text: 'Remove destination' },
  {
    name: 'trip-edit-errors',
    query: EMPTY,
    run: createTripSteps('Plan a trip', { Nights: '2.5', Distance: '0' }, 'Check trip'),
    text: 'Enter a whole number',
  },
  { name: 'trip-delete', run: createTripSteps('Edit trip', 'Delete trip'), text: 'Delete this trip?' },
].map((scenario) => ({ tab: 'Tools', ...scenario }));
