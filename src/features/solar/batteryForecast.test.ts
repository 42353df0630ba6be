import fc from 'fast-check';
import { buildSolarSetup } from '../../../test/builders/buildSolarSetup';
import { addDays } from '../../lib/localDate';
import { sumNumbers } from '../../lib/numbers';
import { calculateDailySun, DEFAULT_DAILY_SUN } from './dailySun';
import { analyzeSetup } from './solarAnalysis';
import { LOAD_SCHEDULES, VOLTAGES } from './solarSetup';

const PROPERTY_OPTIONS = { seed: 20270514, numRuns: 200 };

function createDecimalArbitrary(min, max) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

const setupArbitrary = fc.record({
  inputs: fc.record({
    batteryAh: createDecimalArbitrary(1, 800),
    voltage: fc.constantFrom(...VOLTAGES),
    dodPct: createDecimalArbitrary(1, 100),
    panelW: createDecimalArbitrary(1, 1500),
    sunHours: createDecimalArbitrary(0, 24),
    efficiencyPct: createDecimalArbitrary(1, 100),
    startChargePct: createDecimalArbitrary(1, 100),
  }),
  loads: fc.array(
    fc.record({
      watts: createDecimalArbitrary(1, 300),
      hoursPerDay: createDecimalArbitrary(0, 24),
      schedule: fc.constantFrom(...LOAD_SCHEDULES),
      isEnabled: fc.boolean(),
    }),
    { maxLength: 6 },
  ),
});

const sunArbitrary = fc.option(
  fc
    .tuple(createDecimalArbitrary(-90, 90), fc.nat(364))
    .map(([latitude, dayIndex]) => calculateDailySun(latitude, addDays('2027-01-01', dayIndex))),
  { nil: DEFAULT_DAILY_SUN },
);

function assertProperty(check) {
  fc.assert(
    fc.property(setupArbitrary, sunArbitrary, (setup, sun) => {
      check(analyzeSetup(setup, sun), setup, sun);
    }),
    PROPERTY_OPTIONS,
  );
}

function sumField(records, field) {
  return sumNumbers(records.map((record) => record[field]));
}

describe('for any setup, latitude and date', () => {
  test('the hours of a day sum to the daily generation and load', () => {
    assertProperty(({ day, balance }) => {
      expect(sumField(day, 'generationWh')).toBeCloseTo(balance.generationWh, 4);
      expect(sumField(day, 'loadWh')).toBeCloseTo(balance.loadWh, 4);
    });
  });

  test('the forecast conserves energy', () => {
    assertProperty(({ balance, forecast: { startChargeWh, hours } }) => {
      const dayCount = hours.length / 24;
      const storedGenerationWh = dayCount * balance.generationWh - sumField(hours, 'curtailedWh');
      const suppliedLoadWh = dayCount * balance.loadWh - sumField(hours, 'unmetWh');

      expect(hours.at(-1).chargeWh).toBeCloseTo(startChargeWh + storedGenerationWh - suppliedLoadWh, 3);
    });
  });

  test('the charge stays between empty and full', () => {
    assertProperty(({ balance, forecast }) => {
      const charges = [forecast.startChargeWh, ...forecast.hours.map((hour) => hour.chargeWh)];

      expect(Math.min(...charges)).toBeGreaterThanOrEqual(0);
      expect(Math.max(...charges)).toBeLessThanOrEqual(balance.usableWh);
    });
  });

  test('a full battery of overnightAh lasts the first night', () => {
    assertProperty(({ overnightAh }, { inputs, loads }, sun) => {
      const resizedInputs = { ...inputs, batteryAh: overnightAh, startChargePct: 100 };

      expect(analyzeSetup({ inputs: resizedInputs, loads }, sun).forecast.depletion?.dayIndex).not.toBe(0);
    });
  });
});

describe('with the sun up from 06:00 to 18:00', () => {
  function analyzeWithDefaultSun(inputs, load) {
    return analyzeSetup(buildSolarSetup(inputs, load), DEFAULT_DAILY_SUN);
  }

  test('a runtime of 3.3 days first depletes on night 3', () => {
    expect(analyzeWithDefaultSun({}, {}).forecast.depletion).toMatchObject({ period: 'night', dayIndex: 2 });
  });

  test('a sustainable setup depletes when the night load exceeds the usable energy', () => {
    const { balance, forecast } = analyzeWithDefaultSun(
      { panelW: 400 },
      { watts: 75, hoursPerDay: 12, schedule: 'night' },
    );

    expect(balance.verdict).toBe('sustainable');
    expect(forecast.depletion).toEqual({
      elapsedHours: 14,
      dayIndex: 0,
      period: 'night',
      sunEventOffsetHours: 4,
    });
  });

  test.each([
    ['afternoon', 200, 3],
    ['morning', 75, 2],
  ])('a daytime load depletes in the %s', (period, watts, sunEventOffsetHours) => {
    const { forecast } = analyzeWithDefaultSun({ sunHours: 0 }, { watts, hoursPerDay: 12, schedule: 'day' });

    expect(forecast.depletion).toMatchObject({ period, sunEventOffsetHours });
  });

  test('a battery that becomes exactly empty at sunrise is not depleted', () => {
    expect(
      analyzeWithDefaultSun({ panelW: 400 }, { watts: 50, hoursPerDay: 12, schedule: 'night' }).forecast
        .depletion,
    ).toBeNull();
  });

  test.each([
    [100, 600],
    [70, 240],
    [50, 0],
    [20, 0],
  ])('startChargePct %d with dodPct 50 starts at %d Wh', (startChargePct, expectedWh) => {
    expect(analyzeWithDefaultSun({ startChargePct }, {}).forecast.startChargeWh).toBe(expectedWh);
  });

  test.each([
    ['allDay', 12, 25, 25],
    ['day', 6, 25, 0],
    ['night', 6, 0, 25],
    ['day', 18, 50, 25],
    ['night', 18, 25, 50],
  ])(
    'a 50 W load with schedule %s for %d h draws %d Wh at noon and %d Wh at midnight',
    (schedule, hoursPerDay, noonWh, midnightWh) => {
      const { day } = analyzeWithDefaultSun({}, { watts: 50, hoursPerDay, schedule });

      expect([day[0].loadWh, day[12].loadWh]).toEqual([noonWh, midnightWh]);
    },
  );

  test.each([
    ['a deficit', {}, {}, [{ type: 'breakEven', deficitWh: 180, additionalWatts: 57 }]],
    [
      'a night load of 900 Wh',
      { panelW: 400 },
      { watts: 75, hoursPerDay: 12, schedule: 'night' },
      [{ type: 'largerBattery', batteryAh: 150 }],
    ],
    ['a surplus', {}, { watts: 20 }, []],
  ])('lists the remedies for %s', (_description, inputs, load, expectedRemedies) => {
    expect(analyzeWithDefaultSun(inputs, load).remedies).toEqual(expectedRemedies);
  });
});

test('a depletion in polar night has no offset from a sun event', () => {
  const { forecast } = analyzeSetup(buildSolarSetup({ sunHours: 0 }), calculateDailySun(80, '2027-12-21'));

  expect(forecast.depletion).toMatchObject({ period: 'night', dayIndex: 1, sunEventOffsetHours: null });
});
