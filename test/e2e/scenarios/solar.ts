import { createSteps } from '../support/createSteps';
import { getControl, pressButton, pressControl } from '../support/preview';

const EMPTY = { dataset: 'empty' };
const EXTREME = { dataset: 'extreme' };
const SETUP_STEPS = ['Set up solar', 'Next: panels', 'Next: loads'];
const ESTIMATE_STEPS = [/^Panels/, 'Estimate sun hours'];

/** Pressing a row scrolls the overview down, and the result is at its top. */
function scrollToText(page, text) {
  return page
    .getByText(text)
    .filter({ visible: true })
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

async function editAndSelectProfile(page) {
  await pressButton(page, /^Battery/);
  await pressControl(page, 'radio', '24 V');
  await createSteps('Back', /^Profiles/, /^Working from the road/)(page);
}

export const SOLAR_SCENARIOS = [
  { name: 'solar-empty', query: EMPTY, text: 'Will your battery last?' },
  { name: 'solar-deficit', text: 'About 1 h before sunrise' },
  { name: 'solar-extreme', query: EXTREME, text: 'Full-time winter' },
  {
    name: 'solar-sustainable',
    async run(page) {
      await createSteps(/^Profiles/, /^Working from the road/)(page);
      await scrollToText(page, 'Daily generation');
    },
    text: 'Lasts 30 nights',
  },
  {
    name: 'solar-sustainable-depleted',
    async run(page) {
      await createSteps(/^Panels/, { 'Panel watts': '300' }, 'Back')(page);
      await createSteps(/^Battery/, { 'Battery capacity': '35' }, 'Back')(page);
      await scrollToText(page, 'The battery still runs out');
    },
    text: 'The battery still runs out',
  },
  { name: 'solar-no-load', query: EMPTY, run: createSteps(...SETUP_STEPS, 'Done'), text: 'Add what you run' },
  { name: 'solar-battery', run: createSteps(/^Battery/), text: 'to last the night' },
  { name: 'solar-battery-first-setup', query: EMPTY, run: createSteps('Set up solar'), text: 'Step 1 of 3' },
  {
    name: 'solar-battery-error',
    run: createSteps(/^Battery/, { 'Battery capacity': '0' }),
    text: 'Enter more than 0',
  },
  {
    name: 'solar-panels-estimated',
    run: createSteps(...ESTIMATE_STEPS, 'My position', /^Use .* sun hours/),
    text: 'Estimate for 37.9° N',
  },
  {
    name: 'solar-estimate',
    run: createSteps(...ESTIMATE_STEPS, { Latitude: '-43.5' }),
    text: 'Use 1.9 sun hours',
  },
  {
    name: 'solar-estimate-error',
    run: createSteps(...ESTIMATE_STEPS, { Latitude: '95' }, 'Estimate'),
    text: 'Enter a latitude between',
  },
  {
    name: 'solar-estimate-denied',
    query: { location: 'denied' },
    run: createSteps(...ESTIMATE_STEPS, 'My position'),
    text: 'Location permission is off',
  },
  {
    name: 'solar-estimate-locating',
    query: { location: 'pending' },
    run: createSteps(...ESTIMATE_STEPS, 'My position'),
    text: 'Finding your position',
  },
  {
    name: 'solar-estimate-campsite',
    run: createSteps(...ESTIMATE_STEPS, 'Saved site'),
    text: 'Choose a site',
  },
  { name: 'solar-loads-empty', query: EMPTY, run: createSteps(...SETUP_STEPS), text: 'No loads yet' },
  {
    name: 'solar-loads',
    async run(page) {
      await pressButton(page, /^Loads/);
      await getControl(page, 'switch', /^Lights/).click();
    },
    text: '60 Wh · off',
  },
  { name: 'solar-loads-extreme', query: EXTREME, run: createSteps(/^Loads/), text: 'Roof air conditioner' },
  {
    name: 'solar-load-errors',
    run: createSteps(/^Loads/, 'Add load', { Watts: '40', 'Hours per day': '25' }, 'Save'),
    text: 'Enter 24 or less',
  },
  {
    name: 'solar-load-presets',
    run: createSteps(/^Loads/, 'Add load', 'Choose a device'),
    text: 'Furnace fan',
  },
  { name: 'solar-load-edit', run: createSteps(/^Loads/, 'Edit Lights'), text: 'Delete load' },
  {
    name: 'solar-load-delete',
    run: createSteps(/^Loads/, 'Edit Lights', 'Delete load'),
    text: 'Delete Lights?',
  },
  {
    name: 'solar-profiles-empty',
    query: EMPTY,
    run: createSteps(...SETUP_STEPS, 'Done', /^Profiles/),
    text: 'No profiles yet',
  },
  { name: 'solar-profiles', run: createSteps(/^Profiles/), text: 'In use' },
  { name: 'solar-profiles-extreme', query: EXTREME, run: createSteps(/^Profiles/), text: 'In use' },
  { name: 'solar-profile-save', run: createSteps(/^Profiles/, 'Save current setup'), text: 'Keep the name' },
  { name: 'solar-profile-edit', run: createSteps(/^Profiles/, 'Edit Weekend setup'), text: 'Delete profile' },
  {
    name: 'solar-profile-replace',
    run: createSteps(/^Profiles/, 'Save current setup', { 'Profile name': 'Working from the road' }, 'Save'),
    text: 'Replace Working from the road?',
  },
  {
    name: 'solar-profile-delete',
    run: createSteps(/^Profiles/, 'Edit Weekend setup', 'Delete profile'),
    text: 'Delete Weekend setup?',
  },
  { name: 'solar-profile-unsaved', run: editAndSelectProfile, text: 'Save your current setup first?' },
].map((scenario) => ({ tab: 'Solar', ...scenario }));
