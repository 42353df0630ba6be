import { randomLcg } from 'd3-random';
import { MAX_COST, serviceRecordSchema } from '../../src/features/maintenance/serviceRecord';
import { taskSchema, type TaskSpare } from '../../src/features/maintenance/task';
import { MAX_METER_VALUE } from '../../src/features/vehicles/meter';
import type { Vehicle } from '../../src/features/vehicles/vehicle';
import { addDays, toLocalDateTime, type LocalDate } from '../../src/lib/localDate';
import type { Dataset, DatasetSource } from './dataset';
import {
  createReading,
  createSampleReadings,
  GENERATOR,
  getSampleUnit,
  SAMPLE_VEHICLES,
  TRAILER,
  TRUCK,
} from './vehicles';

const USUAL_TASK_COUNT = 40;
const RECORDS_PER_TASK = 10;

type RecordSeed = [daysAgo: number, odometer?: number, cost?: number, note?: string];

interface TaskSeed {
  name: string;
  vehicle: Vehicle;
  intervalDays: number;
  meterInterval?: number;
  notes?: string;
  records: RecordSeed[];
  spares?: [itemId: string, quantity: number][];
}

const SAMPLE_TASKS: TaskSeed[] = [
  {
    name: 'Oil change',
    vehicle: TRUCK,
    intervalDays: 180,
    meterInterval: 5000,
    notes: '6 qt of 5W-30 synthetic. Drain plug: 19 ft-lb.',
    records: [
      [190, 43_900, 68.5, 'Synthetic 5W-30'],
      [365, 39_120, 64],
      [548, 34_300, 92.75, 'Dealer, with tire rotation'],
    ],
    spares: [['item-oil-filter', 1]],
  },
  { name: 'Tire check', vehicle: TRAILER, intervalDays: 30, records: [[25, 8450], [57]] },
  {
    name: 'Generator oil',
    vehicle: GENERATOR,
    intervalDays: 365,
    meterInterval: 150,
    records: [[193, 150, 18]],
  },
  {
    name: 'Roof seal inspection',
    vehicle: TRAILER,
    intervalDays: 90,
    records: [[49, 7900, 14, 'Resealed around the front vent']],
    spares: [['item-lap-sealant', 1]],
  },
  {
    name: 'Wheel bearings',
    vehicle: TRAILER,
    intervalDays: 365,
    meterInterval: 12_000,
    records: [[122, 6200, 240]],
  },
  { name: 'Sanitize fresh water', vehicle: TRAILER, intervalDays: 365, records: [[70]] },
  { name: 'Water heater anode', vehicle: TRAILER, intervalDays: 365, records: [[68, undefined, 16.99]] },
  { name: 'Gas leak test', vehicle: TRAILER, intervalDays: 365, records: [[49]] },
  {
    name: 'Spark plug',
    vehicle: GENERATOR,
    intervalDays: 730,
    meterInterval: 450,
    records: [[193, 150, 6.5]],
    spares: [['item-spark-plug', 1]],
  },
  {
    name: 'Air filter',
    vehicle: TRUCK,
    intervalDays: 730,
    meterInterval: 30_000,
    records: [[365, 39_120, 24]],
  },
  { name: 'Brake fluid', vehicle: TRUCK, intervalDays: 730, records: [[190, 43_900, 110]] },
  { name: 'Replace CO and gas alarms', vehicle: TRAILER, intervalDays: 1825, records: [[400]] },
];

/** Ids have the form `task-oil-change`. */
function createTaskRows(currentDate: LocalDate, seeds: TaskSeed[]): Dataset {
  const createdAt = toLocalDateTime(addDays(currentDate, -600), 12).toISOString();
  const rows = seeds.map(({ vehicle, records, spares = [], ...fields }) => {
    const taskId = `task-${fields.name.toLowerCase().replaceAll(' ', '-')}`.slice(0, 40);
    const unit = getSampleUnit(vehicle);
    return {
      task: taskSchema.parse({
        ...fields,
        id: taskId,
        vehicleId: vehicle.id,
        meterIntervalUnit: unit,
        createdAt,
      }),
      records: records.map(([daysAgo, odometer, cost, note]) => {
        const doneAt = addDays(currentDate, -daysAgo);
        return serviceRecordSchema.parse({
          id: `record-${taskId}-${daysAgo}`,
          taskId,
          doneAt,
          odometer,
          odometerUnit: unit,
          cost,
          note,
          createdAt: toLocalDateTime(doneAt, 12).toISOString(),
        });
      }),
      spares: spares.map(([itemId, quantity], index): TaskSpare => ({
        id: `spare-${taskId}-${index}`,
        taskId,
        itemId,
        quantity,
      })),
    };
  });
  return {
    maintenanceTasks: rows.map(({ task }) => task),
    serviceRecords: rows.flatMap(({ records }) => records),
    taskSpares: rows.flatMap(({ spares }) => spares),
  };
}

function createGeneratedSeeds(taskCount: number): TaskSeed[] {
  const getRandom = randomLcg(0.17);
  return Array.from({ length: taskCount }, (_, taskIndex): TaskSeed => {
    const { name, vehicle, intervalDays, meterInterval, records } =
      SAMPLE_TASKS[taskIndex % SAMPLE_TASKS.length]!;
    const newestOdometer = records[0]![1];
    const newestDaysAgo = 2 + Math.floor(getRandom() * intervalDays * 1.15);
    return {
      name: `${name} ${taskIndex + 1}`,
      vehicle,
      intervalDays,
      meterInterval,
      records: Array.from({ length: RECORDS_PER_TASK }, (_record, index) => [
        newestDaysAgo + index * 45,
        newestOdometer && Math.round(newestOdometer * (1 - index / RECORDS_PER_TASK)),
        Math.round(getRandom() * 20_000) / 100,
        getRandom() < 0.3 ? 'Done at the campground; parts from the hardware store' : undefined,
      ]),
      spares: taskIndex % 4 === 0 ? [[`item-${taskIndex}`, 2]] : [],
    };
  });
}

function createVehicleDataset(currentDate: LocalDate, seeds: TaskSeed[]): Dataset {
  return {
    vehicles: SAMPLE_VEHICLES,
    meterReadings: createSampleReadings(currentDate),
    ...createTaskRows(currentDate, seeds),
  };
}

function createExtremeDataset(currentDate: LocalDate): Dataset {
  const vehicle: Vehicle = {
    ...TRUCK,
    id: 'vehicle-long',
    name: 'The forty-five-foot diesel pusher that Grandpa bought in Albuquerque',
    type: 'motorhome',
    trackWidthCm: 400,
    wheelbaseCm: 2000,
  };
  const note = 'Both rear seals were weeping, so the shop replaced them under the extended warranty. '.repeat(
    3,
  );
  return {
    vehicles: [vehicle, { ...TRAILER, name: 'Sold trailer', isArchived: true }],
    meterReadings: [createReading(currentDate, vehicle, 1, 'absolute', MAX_METER_VALUE)],
    ...createTaskRows(currentDate, [
      {
        name: 'Inspect, clean and reseal every roof seam, skylight, vent, ladder mount and antenna base',
        vehicle,
        intervalDays: 3650,
        meterInterval: 1_000_000,
        notes: note,
        records: [[400, 1_234_567, MAX_COST, note]],
        spares: [['item-long', 1_000_000]],
      },
      { name: 'Wasserpumpenmembranreparatursatzdichtung', vehicle, intervalDays: 1, records: [[3650]] },
      { name: 'Brake check', vehicle, intervalDays: 3650, meterInterval: 3000, records: [] },
      { name: 'Tire check', vehicle: TRAILER, intervalDays: 30, records: [[700, 8450, 20]] },
    ]),
  };
}

export const maintenanceDatasetSource: DatasetSource = {
  createSample: (currentDate) => createVehicleDataset(currentDate, SAMPLE_TASKS),
  createGenerated: (currentDate, scale) =>
    createVehicleDataset(currentDate, createGeneratedSeeds(USUAL_TASK_COUNT * scale)),
  createExtreme: createExtremeDataset,
};
