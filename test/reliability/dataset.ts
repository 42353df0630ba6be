import { TABLES } from '../../src/app/tables';
import { parseBackupText } from '../../src/features/backup/parseBackup';
import { buildBackup } from '../builders/buildBackup';
import { buildCampsite } from '../builders/buildCampsite';
import { buildItem } from '../builders/buildItem';
import { buildServiceRecord, buildTask, buildTaskSpare } from '../builders/buildTask';
import { buildVisit } from '../builders/buildVisit';

const TIMESTAMP = '2027-05-13T12:00:00.000Z';
const CHECKED = { checked: true, checkedAt: TIMESTAMP };
const SOLAR_INPUTS = { batteryAh: 100, voltage: 12, dodPct: 50, panelW: 200, sunHours: 4, efficiencyPct: 80 };
const FRIDGE = { name: 'Fridge', watts: 50, hoursPerDay: 10 };

const PARTIAL_ROWS = {
  items: [
    buildItem({ name: 'Oil filter', category: 'Spares', binId: 'C2' }),
    buildItem({ name: 'Milk', expiry: '2027-05-01' }),
  ],
  vehicles: [{ id: 'truck', name: 'Truck', type: 'towVehicle' }],
  meterReadings: [
    {
      id: 'reading',
      vehicleId: 'truck',
      kind: 'absolute',
      value: 48_210,
      unit: 'mi',
      date: '2027-05-13',
      createdAt: TIMESTAMP,
    },
  ],
  maintenanceTasks: [buildTask({ vehicleId: 'truck' }), buildTask({ name: 'Roof seals' })],
  serviceRecords: [buildServiceRecord()],
  taskSpares: [buildTaskSpare(), buildTaskSpare({ itemId: 'item-Milk' })],
  campsites: [buildCampsite(), buildCampsite({ name: 'Goblin Valley' })],
  visits: [buildVisit(), buildVisit({ date: '2027-05-10', isOpen: true })],
  solarProfiles: [{ id: 'profile', name: 'Roof', ...SOLAR_INPUTS }],
  loads: [{ id: 'load', profileId: 'profile', ...FRIDGE }],
  solarDraft: [{ profileId: 'profile', ...SOLAR_INPUTS }],
  draftLoads: [{ id: 'draft-load', ...FRIDGE }],
  levelCalibration: [{ pitchOffset: 0.4, rollOffset: -0.2 }],
  checklists: [{ id: 'arrival', name: 'Arrival', sortOrder: 1 }],
  checklistItems: [
    { id: 'gas-off', label: 'Gas off', sortOrder: 0, ...CHECKED },
    { id: 'jacks-up', label: 'Jacks up', sortOrder: 1, ...CHECKED },
    { id: 'chocks', checklistId: 'arrival', label: 'Chocks in', sortOrder: 0, ...CHECKED },
  ],
  checklistRuns: [{ id: 'run', completedAt: TIMESTAMP }],
  trip: [
    { departureDate: '2027-04-20', nightCount: 4, distanceUnit: 'mi', campsiteId: 'campsite-Calf Creek' },
  ],
  tripDismissals: [{ id: 'dismissal', findingKey: 'restock' }],
};

/**
 * Few rows, so that random commands hit the same ones, in the states that give a command its longest path:
 * an expired item, linked spares, an open visit, an ended trip, and lists that one check completes.
 */
export const DATASET = Object.fromEntries(
  TABLES.map(({ key, schema }) => [key, (PARTIAL_ROWS[key] ?? []).map((row) => schema.parse(row))]),
);

export const { records: BACKUP_RECORDS } = parseBackupText(JSON.stringify(buildBackup()), TABLES);
