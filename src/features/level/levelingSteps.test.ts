import { US_LOCALE } from '../../../dev/fakes/locales';
import { buildVehicle } from '../../../test/builders/buildVehicle';
import { createFormatter } from '../../lib/formatter';
import { createHitchStep, createTrailerSteps, createWheelSteps } from './levelingSteps';

const formatter = createFormatter(US_LOCALE, '2027-05-14');
const OPTIONS = { blockHeightCm: 2.54, lengthUnit: 'in', formatter };
/** 78 in and 240 in. */
const DIMENSIONS = { trackWidthCm: 198.12, wheelbaseCm: 609.6 };
const TRAILER = buildVehicle({ type: 'travelTrailer', ...DIMENSIONS });
const MOTORHOME = buildVehicle({ type: 'motorhome', ...DIMENSIONS });

test.each([
  [0, 1.5, ['Raise left 2\u00A0in', 'Ends are level']],
  [0, -3, ['Raise right 4\u00A0in', 'Ends are level']],
  [1, 0.5, ['Sides are level', 'Lower tongue 4¼\u00A0in']],
  [-1, 1.5, ['Raise left 2\u00A0in', 'Raise tongue 4¼\u00A0in']],
])('a trailer at pitch %d and roll %d gets the steps %j', (pitch, roll, expected) => {
  expect(createTrailerSteps({ pitch, roll }, TRAILER, OPTIONS).map((step) => step.title)).toEqual(expected);
});

test.each([
  [1, 1.5, ['2\u00A0in', '0\u00A0in', '6¼\u00A0in', '4¼\u00A0in']],
  [1, -1.5, ['0\u00A0in', '2\u00A0in', '4¼\u00A0in', '6¼\u00A0in']],
  [-1, 1.5, ['6¼\u00A0in', '4¼\u00A0in', '2\u00A0in', '0\u00A0in']],
  [-1, -1.5, ['4¼\u00A0in', '6¼\u00A0in', '0\u00A0in', '2\u00A0in']],
  [0.5, -0.5, ['0\u00A0in', '0\u00A0in', '0\u00A0in', '0\u00A0in']],
])(
  'a motorhome at pitch %d and roll %d lifts front left, front right, rear left and rear right by %j',
  (pitch, roll, expected) => {
    expect(createWheelSteps({ pitch, roll }, MOTORHOME, OPTIONS).map((step) => step.title)).toEqual(expected);
  },
);

test('a wheel whose lift rounds to 0 in needs no action', () => {
  const van = { ...MOTORHOME, trackWidthCm: 170 };

  const steps = createWheelSteps({ pitch: 1, roll: 0.1 }, van, OPTIONS);

  expect(steps.map((step) => step.part)).toEqual([null, null, 'rearLeft', 'rearRight']);
});

test.each([
  [1, 'Lower tongue 4¼\u00A0in'],
  [-0.2, 'Raise tongue ¾\u00A0in'],
  [0.1, 'At hitch height'],
])('a hitch error of %d° gives "%s"', (hitchError, expected) => {
  expect(createHitchStep(hitchError, TRAILER, OPTIONS).title).toBe(expected);
});

test('guides a trailer without dimensions to its hitch height in degrees', () => {
  expect(createHitchStep(-1.2, { ...TRAILER, wheelbaseCm: null }, OPTIONS).title).toBe('Raise tongue 1.2°');
});
