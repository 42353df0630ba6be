import type { LoadValues } from './solarSetup';

export type LoadPreset = Omit<LoadValues, 'isEnabled'>;

/** Typical values from owners' guides. */
export const LOAD_PRESETS: readonly LoadPreset[] = [
  { name: '12 V fridge, small', watts: 45, hoursPerDay: 8, schedule: 'allDay' },
  { name: '12 V fridge, large', watts: 70, hoursPerDay: 10, schedule: 'allDay' },
  { name: 'Gas fridge controls', watts: 6, hoursPerDay: 24, schedule: 'allDay' },
  { name: 'Detectors and standby', watts: 5, hoursPerDay: 24, schedule: 'allDay' },
  { name: 'Furnace fan', watts: 80, hoursPerDay: 4, schedule: 'night' },
  { name: 'Diesel heater', watts: 25, hoursPerDay: 8, schedule: 'night' },
  { name: 'Water pump', watts: 60, hoursPerDay: 0.25, schedule: 'allDay' },
  { name: 'Roof fan', watts: 24, hoursPerDay: 4, schedule: 'day' },
  { name: 'Lights', watts: 15, hoursPerDay: 4, schedule: 'night' },
  { name: 'Laptop', watts: 50, hoursPerDay: 3, schedule: 'day' },
  { name: 'Phone', watts: 10, hoursPerDay: 2, schedule: 'night' },
  { name: 'TV', watts: 40, hoursPerDay: 2, schedule: 'night' },
  { name: 'CPAP, no humidifier', watts: 15, hoursPerDay: 8, schedule: 'night' },
  { name: 'Starlink Mini', watts: 30, hoursPerDay: 8, schedule: 'day' },
  { name: 'Starlink Standard', watts: 85, hoursPerDay: 8, schedule: 'day' },
  { name: 'Inverter idle', watts: 20, hoursPerDay: 8, schedule: 'allDay' },
  { name: 'Microwave', watts: 1200, hoursPerDay: 0.15, schedule: 'day' },
  { name: 'Coffee maker', watts: 900, hoursPerDay: 0.15, schedule: 'day' },
];

/** Typical usable depth of discharge by battery chemistry. */
export const BATTERY_PRESETS = [
  { name: 'Flooded, AGM or gel', dodPct: 50 },
  { name: 'LiFePO4', dodPct: 80 },
] as const;
