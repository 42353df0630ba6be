import { convertDistance, type DistanceUnit } from '../../lib/distance';
import type { MeterValue } from '../vehicles/meter';
import type { Vehicle, VehicleType } from '../vehicles/vehicle';
import { NEW_TASK_VALUES, type TaskValues } from './task';

interface TaskTemplate {
  name: string;
  intervalDays: number;
  intervalMiles?: number;
  intervalHours?: number;
  notes?: string;
}

const TIRE_TEMPLATE: TaskTemplate = { name: 'Tire pressure and wear', intervalDays: 30 };

const LIVING_UNIT_TEMPLATES: TaskTemplate[] = [
  { name: 'Roof and seam seals', intervalDays: 90 },
  TIRE_TEMPLATE,
  { name: 'Test smoke, CO and gas alarms', intervalDays: 7 },
  { name: 'Replace CO and gas alarms', intervalDays: 1825 },
  { name: 'Flooded battery water', intervalDays: 30 },
  { name: 'Sanitize fresh water', intervalDays: 365 },
  { name: 'Water heater anode', intervalDays: 365 },
  { name: 'Gas leak test', intervalDays: 365 },
];

const TRAILER_TEMPLATES: TaskTemplate[] = [
  { name: 'Brake adjustment and lug nuts', intervalDays: 90, intervalMiles: 3000 },
  { name: 'Brake magnets and suspension', intervalDays: 180, intervalMiles: 6000 },
  { name: 'Repack wheel bearings', intervalDays: 365, intervalMiles: 12_000 },
];

const GAS_ENGINE_NOTE = 'Typical for a gas engine. For a diesel, follow its manual.';
const ENGINE_TEMPLATES: TaskTemplate[] = [
  { name: 'Oil and filter', intervalDays: 180, intervalMiles: 5000, notes: GAS_ENGINE_NOTE },
  { name: 'Air filter', intervalDays: 730, intervalMiles: 30_000, notes: GAS_ENGINE_NOTE },
  { name: 'Brake fluid', intervalDays: 730 },
];

const TEMPLATES_BY_TYPE: Record<VehicleType, TaskTemplate[]> = {
  motorhome: [...ENGINE_TEMPLATES, ...LIVING_UNIT_TEMPLATES],
  van: [...ENGINE_TEMPLATES, ...LIVING_UNIT_TEMPLATES],
  travelTrailer: [...TRAILER_TEMPLATES, ...LIVING_UNIT_TEMPLATES],
  fifthWheel: [...TRAILER_TEMPLATES, ...LIVING_UNIT_TEMPLATES],
  towVehicle: [...ENGINE_TEMPLATES, TIRE_TEMPLATE],
  generator: [
    { name: 'Run under load', intervalDays: 30 },
    {
      name: 'Oil and filter',
      intervalDays: 365,
      intervalHours: 150,
      notes: 'For a portable generator, 100 h is typical.',
    },
  ],
};

/** Null when the template has no interval for the vehicle's meter type. Kilometers are rounded to 100. */
function getTemplateInterval(
  { intervalMiles, intervalHours }: TaskTemplate,
  vehicle: Vehicle,
  distanceUnit: DistanceUnit,
): MeterValue | null {
  if (vehicle.meterType === 'hours') return intervalHours ? { value: intervalHours, unit: 'h' } : null;
  if (!intervalMiles) return null;
  return {
    value: Math.round(convertDistance(intervalMiles, 'mi', distanceUnit) / 100) * 100,
    unit: distanceUnit,
  };
}

/** Typical tasks for `vehicle`, or those that suit any vehicle when it is null. */
export function listTemplateTasks(vehicle: Vehicle | null, distanceUnit: DistanceUnit): TaskValues[] {
  return (vehicle ? TEMPLATES_BY_TYPE[vehicle.type] : LIVING_UNIT_TEMPLATES).map((template) => {
    const interval = vehicle && getTemplateInterval(template, vehicle, distanceUnit);
    return {
      ...NEW_TASK_VALUES,
      name: template.name,
      vehicleId: vehicle?.id ?? null,
      intervalDays: template.intervalDays,
      meterInterval: interval?.value ?? null,
      meterIntervalUnit: interval?.unit ?? distanceUnit,
      notes: template.notes ?? null,
    };
  });
}
