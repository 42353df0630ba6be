import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildSolarSetup } from '../../../test/builders/buildSolarSetup';
import { createFormatter } from '../../lib/formatter';
import { DEFAULT_DAILY_SUN } from './dailySun';
import { analyzeSetup } from './solarAnalysis';
import {
  describeDepletionPeriod,
  describeDepletionTime,
  describeVerdict,
  explainDepletion,
} from './solarText';

const formatter = createFormatter(US_LOCALE, '2027-05-14');

test.each([
  ['afternoon', 'day 3'],
  ['night', 'night 3'],
  ['morning', 'day 4'],
])('a depletion in the %s of dayIndex 2 is on %s', (period, expectedText) => {
  expect(describeDepletionPeriod({ period, dayIndex: 2 })).toBe(expectedText);
});

test.each([
  ['night', 2.4, 'About 2\u00A0h before sunrise'],
  ['morning', 0.2, 'Just after sunrise'],
  ['night', null, undefined],
])(
  'describes a depletion in the %s with sunEventOffsetHours %p',
  (period, sunEventOffsetHours, expectedText) => {
    expect(describeDepletionTime({ period, sunEventOffsetHours })).toBe(expectedText);
  },
);

test.each([
  ['a deficit', {}, {}, /dips lower while the sun is down/],
  ['a deficit from a partial charge', { startChargePct: 80 }, {}, /this one starts at 80%/],
  ['a late load', { sunHours: 0 }, { watts: 200, schedule: 'night' }, /hours when your loads run/],
  ['a small battery', { panelW: 400, batteryAh: 20 }, {}, /cannot store enough/],
  [
    'a surplus from a partial charge',
    { startChargePct: 40 },
    { watts: 20, schedule: 'night' },
    /starting at 40%/,
  ],
])('explains the depletion of %s', (_description, inputs, load, expectedPattern) => {
  const analysis = analyzeSetup(buildSolarSetup(inputs, load), DEFAULT_DAILY_SUN);

  expect(explainDepletion(analysis, analysis.forecast.depletion, formatter)).toMatch(expectedPattern);
});

test('a deficit below 0.05 Wh is not shown as 0', () => {
  expect(describeVerdict({ verdict: 'deficit', netWh: -0.01 }, formatter)).toBe(
    'Deficit\u00A0· net −0.01\u00A0Wh\u00A0a\u00A0day',
  );
});
