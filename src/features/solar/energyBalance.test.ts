import { buildSolarInputs, buildSolarSetup } from '../../../test/builders/buildSolarSetup';
import { calculateBreakEvenWatts, calculateEnergyBalance } from './energyBalance';

describe('calculateEnergyBalance', () => {
  test('applies the specified formulas to a deficit', () => {
    expect(calculateEnergyBalance(buildSolarSetup())).toEqual({
      generationWh: 320,
      loadWh: 500,
      netWh: -180,
      usableWh: 600,
      verdict: 'deficit',
      runtimeDays: expect.closeTo(3.333, 3),
      daysWithoutSun: 1.2,
    });
  });

  test.each([
    ['a surplus', {}, { watts: 20 }, 'sustainable'],
    ['netWh of exactly 0', {}, { watts: 32 }, 'sustainable'],
    [
      'netWh of 0 with floating-point error',
      { panelW: 0.3, sunHours: 1, efficiencyPct: 100 },
      { watts: 0.1, hoursPerDay: 3 },
      'sustainable',
    ],
    ['a deficit of 0.01 Wh', {}, { watts: 32.001 }, 'deficit'],
    ['sunHours 0', { sunHours: 0 }, {}, 'deficit'],
    ['hoursPerDay 0', {}, { hoursPerDay: 0 }, 'noLoad'],
    ['no generation and no load', { sunHours: 0 }, { hoursPerDay: 0 }, 'noLoad'],
    ['a disabled load', {}, { isEnabled: false }, 'noLoad'],
  ])('gives the verdict for %s', (_description, inputs, load, expectedVerdict) => {
    expect(calculateEnergyBalance(buildSolarSetup(inputs, load)).verdict).toBe(expectedVerdict);
  });

  test('has no runtimeDays and no daysWithoutSun without loads', () => {
    expect(calculateEnergyBalance({ inputs: buildSolarInputs(), loads: [] })).toMatchObject({
      runtimeDays: null,
      daysWithoutSun: null,
    });
  });
});

test.each([
  [{}, 180, 57],
  [{}, 160, 50],
  [{ sunHours: 0.7, efficiencyPct: 10 }, 7, 100],
  [{ sunHours: 0 }, 180, null],
])('calculateBreakEvenWatts with %j and deficitWh %d is %p', (inputs, deficitWh, expectedWatts) => {
  expect(calculateBreakEvenWatts(buildSolarInputs(inputs), deficitWh)).toBe(expectedWatts);
});
