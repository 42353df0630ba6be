import { createSteps } from '../support/createSteps';
import { getControl, pressButton, pressControl } from '../support/preview';

/**
 * Returns scenarios that open the tool's tile on the Tools tab and then run their own steps.
 * `readingText` shows that the default sensors have delivered their first reading.
 */
function createToolScenarios(tileName, scenarios, readingText = undefined) {
  return scenarios.map(({ name, run, ...scenario }) => ({
    ...scenario,
    name: `${tileName.toLowerCase()}-${name}`,
    tab: 'Tools',
    async run(page) {
      await pressButton(page, new RegExp(`^${tileName}`));
      if (readingText && !scenario.query) await page.getByText(readingText).waitFor();
      await run?.(page);
    },
  }));
}

async function openVehiclePicker(page) {
  await createSteps('Back', /^My rig/, 'Add vehicle', { Name: 'Sprinter' })(page);
  await pressControl(page, 'radio', 'Van');
  await pressButton(page, 'Save');
  await getControl(page, 'heading', 'My rig').waitFor();
  await createSteps('Back', /^Level/)(page);
  await page.getByText('Raise left').waitFor();
  await pressButton(page, /Choose the rig to level/);
}

async function waitForToastToClose(page, text) {
  const toast = page.getByRole('alert').getByText(text);
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

async function reopenHitchSheet(page) {
  await createSteps(/^Hitch height/, 'Save this height')(page);
  await waitForToastToClose(page, 'Hitch height saved');
  await pressButton(page, /^Hitch height/);
}

const LEVEL_SCENARIOS = [
  { name: 'trailer', text: 'Raise left 2 in' },
  { name: 'reached', query: { pitch: 0.2, roll: -0.1 }, text: 'Sides are level' },
  { name: 'metric', query: { locale: 'metric', pitch: -3.4, roll: -2 }, text: 'Over the 3° fridge limit' },
  { name: 'motorhome-extreme', query: { dataset: 'extreme', pitch: -2.6 }, text: 'Front left' },
  { name: 'no-dimensions', query: { dataset: 'empty' }, text: 'Within the fridge limit' },
  { name: 'too-steep', query: { roll: 14 }, text: 'Too steep for blocks' },
  { name: 'not-flat', query: { pitch: 70 }, text: 'Lay the phone flat' },
  { name: 'no-reading', query: { sensors: 'silent' }, text: 'No reading' },
  { name: 'unsupported', query: { sensors: 'none' }, text: 'Level not supported' },
  {
    name: 'sound',
    run: createSteps('Sound off'),
    text: 'Sound on',
  },
  { name: 'calibrate', run: createSteps('Calibrate'), text: 'Two-position calibration' },
  { name: 'calibrate-first', run: createSteps('Calibrate', /^Two-position/), text: 'Step 1 of 2' },
  {
    name: 'calibrate-second',
    run: createSteps('Calibrate', /^Two-position/, 'Measure'),
    text: 'Step 2 of 2',
  },
  {
    name: 'calibrate-error',
    query: { pitch: 70 },
    run: createSteps('Calibrate', /^Two-position/, 'Measure'),
    text: 'The phone is not flat',
  },
  {
    name: 'calibrate-zero',
    run: createSteps('Calibrate', /^Set current/),
    text: 'The rig must already be level',
  },
  {
    name: 'calibrate-reset',
    async run(page) {
      await createSteps('Calibrate', /^Set current/, 'Set as zero')(page);
      await waitForToastToClose(page, 'Calibrated:');
      await pressButton(page, 'Calibrate');
    },
    text: 'Reset calibration',
  },
  { name: 'vehicle-picker', run: openVehiclePicker, text: 'No dimensions yet' },
  { name: 'hitch-save', run: createSteps(/^Hitch height/), text: 'Save this height' },
  {
    name: 'hitch-saved',
    run: reopenHitchSheet,
    text: 'Guide me back',
  },
  {
    name: 'hitch-recall',
    async run(page) {
      await reopenHitchSheet(page);
      await pressButton(page, 'Guide me back');
    },
    text: 'At hitch height',
  },
  {
    name: 'block-height-error',
    run: createSteps(/^Block height/, { 'Block height': '40' }, 'Save'),
    text: 'Enter 10 or less',
  },
];

async function requestPosition(page) {
  await page.getByText('302° NW').waitFor();
  await pressButton(page, /^Use my position/);
}

const COMPASS_SCENARIOS = [
  { name: 'true-north', text: '312° NW' },
  { name: 'magnetic', query: { dataset: 'empty' }, text: '302° NW' },
  {
    name: 'denied',
    query: { dataset: 'empty', location: 'denied' },
    run: requestPosition,
    text: 'Location permission is off',
  },
  {
    name: 'locating',
    query: { dataset: 'empty', location: 'pending' },
    run: requestPosition,
    text: 'Up to 30 seconds',
  },
  {
    name: 'stale-position',
    query: { dataset: 'extreme', location: 'denied' },
    run: (page) => page.getByText(/^329° /).waitFor(),
    text: 'Update my position',
  },
  { name: 'low-accuracy', query: { sensors: 'inaccurate' }, text: 'The compass needs calibrating' },
  { name: 'no-reading', query: { sensors: 'silent' }, text: 'No reading' },
  {
    name: 'polar-day',
    query: { latitude: 75 },
    run: (page) => page.getByText(/° NW$/).waitFor(),
    text: 'Midnight sun',
  },
  { name: 'unsupported', query: { sensors: 'none' }, text: 'Compass not supported' },
  {
    name: 'campsite',
    async run(page) {
      await pressButton(page, /^Point me to a site/);
      await pressControl(page, 'radio', /^Calf Creek/);
    },
    text: /away at/,
  },
];

const FLASHLIGHT_SCENARIOS = [
  { name: 'off', text: 'Light off' },
  { name: 'on', run: (page) => pressControl(page, 'switch', 'Flashlight'), text: 'Light on' },
  {
    name: 'screen-light',
    async run(page) {
      await pressButton(page, 'Screen light');
      await pressControl(page, 'slider', 'Brightness');
    },
    text: 'Brightness 55%',
  },
  {
    name: 'fallback',
    query: { torch: 'none' },
    run: (page) => pressControl(page, 'switch', 'Flashlight'),
    text: 'The flashlight is not available',
  },
];

export const INSTRUMENTS_SCENARIOS = [
  ...createToolScenarios('Level', LEVEL_SCENARIOS, 'Raise left'),
  ...createToolScenarios('Compass', COMPASS_SCENARIOS, '312° NW'),
  ...createToolScenarios('Flashlight', FLASHLIGHT_SCENARIOS),
];
