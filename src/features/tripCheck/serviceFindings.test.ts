import { buildItem } from '../../../test/builders/buildItem';
import { buildTask, buildTaskSpare } from '../../../test/builders/buildTask';
import { buildMeterReading, buildVehicle } from '../../../test/builders/buildVehicle';
import { createTripStore, getFindings } from '../../../test/support/tripStore';

/** The task is due 30 days after `initialDoneAt`: on 2027-05-22 by default. */
function buildDueTask(overrides = {}) {
  return buildTask({ intervalDays: 30, initialDoneAt: '2027-04-22', ...overrides });
}

/** Due at 45,000 mi. */
const METER_TASK = buildDueTask({
  vehicleId: 'vehicle-Truck',
  intervalDays: 365,
  meterInterval: 5000,
  initialOdometer: 40_000,
});

test.each([
  ['before the current date', '2027-04-13', ['overdue']],
  ['before the departure', '2027-04-19', ['date']],
  ['the day before the return', '2027-04-23', ['date']],
  ['on the return date', '2027-04-24', []],
])('reports a task that is due %s', async (_description, initialDoneAt, expectedReasons) => {
  const store = await createTripStore({ maintenanceTasks: [buildDueTask({ initialDoneAt })] });

  expect(getFindings(store).map((finding) => finding.reason)).toEqual(expectedReasons);
});

test.each([
  [601, 'mi', ['distance']],
  [599, 'mi', []],
  [970, 'km', ['distance']],
  [960, 'km', []],
  [null, 'mi', []],
])(
  'with 600 mi remaining, a trip of %p %s gives the reasons %j',
  async (distance, distanceUnit, expectedReasons) => {
    const dataset = {
      vehicles: [buildVehicle()],
      meterReadings: [buildMeterReading({ value: 44_400 })],
      maintenanceTasks: [METER_TASK],
    };

    const store = await createTripStore(dataset, { distance, distanceUnit });

    expect(getFindings(store).map((finding) => finding.reason)).toEqual(expectedReasons);
  },
);

test('reports a spare that covers only one of two due tasks', async () => {
  const store = await createTripStore({
    items: [buildItem({ name: 'Oil filter', quantity: 1 })],
    maintenanceTasks: [buildDueTask({ name: 'A' }), buildDueTask({ name: 'B' })],
    taskSpares: [buildTaskSpare({ taskId: 'task-A' }), buildTaskSpare({ taskId: 'task-B' })],
  });

  expect(getFindings(store)).toMatchObject([
    { type: 'task', missingSpares: [] },
    { type: 'task', missingSpares: [{ missingQuantity: 1 }] },
    { type: 'spare', taskName: 'B', missingQuantity: 1 },
  ]);
});

test.each([
  [600, []],
  [700, ['distance']],
])(
  'with 500 mi logged since the departure and 150 mi remaining, a trip of %d mi gives the reasons %j',
  async (distance, expectedReasons) => {
    const dataset = {
      vehicles: [buildVehicle()],
      meterReadings: [
        buildMeterReading({ value: 44_350 }),
        buildMeterReading({ kind: 'increment', value: 500, date: '2027-05-13' }),
      ],
      maintenanceTasks: [METER_TASK],
    };

    const store = await createTripStore(dataset, { departureDate: '2027-05-12', distance });

    expect(getFindings(store).map((finding) => finding.reason)).toEqual(expectedReasons);
  },
);
