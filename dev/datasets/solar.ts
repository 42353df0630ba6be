import { LOAD_PRESETS, type LoadPreset } from '../../src/features/solar/presets';
import { DEFAULT_INPUTS, MAX_RATING, type SolarInputs } from '../../src/features/solar/solarSetup';
import { SINGLETON_ID } from '../../src/lib/fieldSchemas';
import type { Dataset, DatasetSource } from './dataset';

const USUAL_PROFILE_COUNT = 3;
const USUAL_LOAD_COUNT = 12;

interface ProfileTemplate {
  name: string;
  inputs: Partial<SolarInputs>;
  loads: readonly LoadPreset[];
}

/** The first profile is also the current setup. */
function createSolarRows(templates: ProfileTemplate[]): Dataset {
  const solarProfiles = templates.map(({ name, inputs }, index) => ({
    ...DEFAULT_INPUTS,
    ...inputs,
    id: `profile-${index}`,
    name,
  }));
  const loadsByProfileIndex = templates.map(({ loads }, profileIndex) =>
    loads.map((load, index) => ({
      ...load,
      id: `load-${profileIndex}-${index}`,
      profileId: `profile-${profileIndex}`,
      isEnabled: true,
    })),
  );
  const { id: profileId, name, ...currentInputs } = solarProfiles[0]!;
  return {
    solarProfiles,
    loads: loadsByProfileIndex.flat(),
    solarDraft: [{ ...currentInputs, id: SINGLETON_ID, profileId }],
    draftLoads: loadsByProfileIndex[0]!.map(({ profileId, ...load }) => load),
  };
}

function getPresets(...names: string[]): LoadPreset[] {
  return LOAD_PRESETS.filter((preset) => names.includes(preset.name));
}

export const solarDatasetSource: DatasetSource = {
  createSample: () =>
    createSolarRows([
      {
        name: 'Weekend setup',
        inputs: { batteryAh: 100, voltage: 12, dodPct: 50, panelW: 100, sunHours: 4, efficiencyPct: 80 },
        loads: [
          ...getPresets('12 V fridge, small', 'Lights', 'Phone', 'Water pump'),
          { name: 'Roof fan', watts: 15, hoursPerDay: 3, schedule: 'day' },
        ],
      },
      {
        name: 'Working from the road',
        inputs: { batteryAh: 200, dodPct: 80, panelW: 400 },
        loads: getPresets(
          '12 V fridge, small',
          'Laptop',
          'Lights',
          'Phone',
          'Starlink Mini',
          'Inverter idle',
        ),
      },
    ]),
  createGenerated: (_currentDate, scale) =>
    createSolarRows(
      Array.from({ length: USUAL_PROFILE_COUNT * scale }, (_profile, profileIndex) => ({
        name: `Setup ${profileIndex + 1}`,
        inputs: { batteryAh: 400 * scale, dodPct: 80, panelW: (400 + 20 * profileIndex) * scale },
        loads: Array.from({ length: USUAL_LOAD_COUNT * scale }, (_load, index) => {
          const preset = LOAD_PRESETS[(profileIndex + index) % LOAD_PRESETS.length]!;
          return { ...preset, name: `${preset.name} ${index + 1}` };
        }),
      })),
    ),
  createExtreme: () =>
    createSolarRows([
      {
        name: 'Full-time winter setup with both roof arrays, the portable panels and the second battery bank',
        inputs: { batteryAh: MAX_RATING, voltage: 48, dodPct: 99.5, panelW: MAX_RATING, sunHours: 23.75 },
        loads: [
          {
            name: 'Roof air conditioner with heat pump, soft starter and the ducted bedroom booster fan',
            watts: MAX_RATING,
            hoursPerDay: 19.001,
            schedule: 'night',
          },
          { name: 'Wasserpumpendruckschalterheizung', watts: 0.125, hoursPerDay: 0.25, schedule: 'day' },
        ],
      },
    ]),
};
