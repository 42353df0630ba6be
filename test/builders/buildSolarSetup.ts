import { DEFAULT_INPUTS } from '../../src/features/solar/solarSetup';

/** 100 Ah, 12 V, 50% usable, 100 W, 4 sun hours and 80%: 600 Wh usable and 320 Wh a day. */
export function buildSolarInputs(overrides = {}) {
  return {
    ...DEFAULT_INPUTS,
    batteryAh: 100,
    voltage: 12,
    dodPct: 50,
    panelW: 100,
    sunHours: 4,
    efficiencyPct: 80,
    ...overrides,
  };
}

export function buildLoad(overrides = {}) {
  const name = overrides.name ?? 'Fridge';
  return {
    id: `load-${name}`,
    name,
    watts: 50,
    hoursPerDay: 10,
    schedule: 'allDay',
    isEnabled: true,
    ...overrides,
  };
}

/** A setup with one load. */
export function buildSolarSetup(inputOverrides = {}, loadOverrides = {}) {
  return { inputs: buildSolarInputs(inputOverrides), loads: [buildLoad(loadOverrides)] };
}

/** The dataset whose current inputs are `buildSolarSetup` of the same arguments. */
export function buildSolarDataset(inputOverrides = {}, loadOverrides = {}) {
  const { inputs, loads } = buildSolarSetup(inputOverrides, loadOverrides);
  return { solarDraft: [{ id: 'singleton', profileId: null, ...inputs }], draftLoads: loads };
}
