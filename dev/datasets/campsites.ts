import { randomInt, randomLcg, randomNormal } from 'd3-random';
import { MAX_NIGHT_COUNT, type Amenity, type Campsite } from '../../src/features/campsites/campsite';
import { MAX_VISIT_COST, visitSchema, type Visit } from '../../src/features/campsites/visit';
import { SINGLETON_ID } from '../../src/lib/fieldSchemas';
import { addDays, toLocalDateTime, type LocalDate } from '../../src/lib/localDate';
import { roundToDecimals } from '../../src/lib/numbers';
import type { Dataset, DatasetSource } from './dataset';

const USUAL_CAMPSITE_COUNT = 200;
const USUAL_VISIT_COUNT = 400;

type SampleCampsite = [name: string, lat: number, lon: number, rating: number | null, amenities: Amenity[]];

const SAMPLE_CAMPSITES: SampleCampsite[] = [
  ['Calf Creek', 37.7936, -111.4146, 4, ['water']],
  ['Willow Springs', 38.696, -109.707, 5, ['cellSignal']],
  ['Watchman', 37.1983, -112.9864, 4, ['water', 'electricity', 'dumpStation']],
  ['Fruita', 38.2824, -111.2474, 5, ['water', 'dumpStation']],
  ['Kodachrome Basin', 37.5291, -111.9926, 4, ['water', 'electricity', 'dumpStation']],
  ['Goblin Valley', 38.5731, -110.7131, 3, ['water', 'dumpStation']],
  ['Devils Garden', 38.7766, -109.5889, 5, ['water']],
  ['Dead Horse Point', 38.4869, -109.7403, 4, ['electricity', 'dumpStation', 'cellSignal']],
  ['Goosenecks', 37.1747, -109.9271, 3, ['cellSignal']],
  ['Lone Rock Beach', 37.0167, -111.5447, 3, ['dumpStation', 'cellSignal']],
  ['Mather', 36.0497, -112.1203, 4, ['water', 'dumpStation', 'cellSignal']],
  ['Lost Dutchman', 33.4589, -111.4814, 4, ['water', 'electricity', 'dumpStation', 'cellSignal']],
  ['Gilbert Ray', 32.2203, -111.1442, 4, ['water', 'electricity', 'dumpStation']],
  ['Atlatl Rock', 36.4192, -114.5511, 5, ['water', 'electricity', 'dumpStation']],
  ['Jumbo Rocks', 33.9917, -116.0675, 4, []],
  ['Furnace Creek', 36.4631, -116.8681, 2, ['water', 'dumpStation']],
  ['Piñon Flats', 37.7456, -105.5047, null, ['water', 'dumpStation']],
  ['City of Rocks', 32.5897, -107.9753, null, ['water', 'electricity']],
];

const SAMPLE_DETAILS: Record<string, Partial<Campsite>> = {
  'campsite-calf-creek': {
    visitLimitNights: 14,
    notes: 'Tight turns and a shallow ford. Walk to the lower falls before 9 for shade.',
  },
  'campsite-willow-springs': {
    visitLimitNights: 14,
    notes: 'Washboard for the first mile. Level slickrock pads on the left, full sun all day.',
  },
};

type SampleVisit = [slug: string, daysAgo: number, details: Partial<Visit>];

const SAMPLE_VISITS: SampleVisit[] = [
  ['calf-creek', 10, { isOpen: true, campsiteNumber: '9' }],
  [
    'calf-creek',
    370,
    { nights: 3, campsiteNumber: '4', cost: 45, rating: 4, notes: 'Frogs sang all night.' },
  ],
  ['fruita', 14, { nights: 4, campsiteNumber: 'B31', cost: 100, rating: 5 }],
  ['willow-springs', 23, { nights: 9, cost: 135, rating: 5, notes: 'Windy after 3 pm. Keep the awning in.' }],
  ['willow-springs', 210, { nights: 6, cost: 90, rating: 4 }],
  ['willow-springs', 395, { nights: 2 }],
  ['goblin-valley', 26, { nights: 3, campsiteNumber: '12', cost: 135 }],
  ['kodachrome-basin', 40, { nights: 5, campsiteNumber: '22', cost: 175 }],
  ['watchman', 42, { nights: 2, campsiteNumber: 'A14', cost: 90, rating: 4 }],
  ['atlatl-rock', 48, { nights: 6, cost: 150 }],
  ['furnace-creek', 53, { nights: 5, cost: 150 }],
  ['jumbo-rocks', 60, { nights: 7, cost: 140 }],
  ['gilbert-ray', 82, { nights: 7, cost: 140 }],
  ['lost-dutchman', 96, { nights: 10, cost: 350 }],
  ['mather', 190, { nights: 4, cost: 72 }],
  ['lone-rock-beach', 195, { nights: 5, cost: 70 }],
  ['goosenecks', 197, { nights: 2, cost: 20 }],
  ['dead-horse-point', 213, { nights: 3, cost: 150 }],
  ['devils-garden', 216, { nights: 3, cost: 75 }],
];

/** Ids have the form `campsite-calf-creek`. */
function createCampsite(currentDate: LocalDate, sample: SampleCampsite): Campsite {
  const [name, lat, lon, rating, amenities] = sample;
  const id = `campsite-${name.toLowerCase().replaceAll(' ', '-')}`;
  return {
    id,
    name,
    lat,
    lon,
    accuracyM: 6,
    rating,
    water: amenities.includes('water'),
    electricity: amenities.includes('electricity'),
    dumpStation: amenities.includes('dumpStation'),
    cellSignal: amenities.includes('cellSignal'),
    visitLimitNights: null,
    notes: null,
    createdAt: toLocalDateTime(addDays(currentDate, -400), 12).toISOString(),
    ...SAMPLE_DETAILS[id],
  };
}

function createVisit(currentDate: LocalDate, [slug, daysAgo, details]: SampleVisit): Visit {
  return visitSchema.parse({
    id: `visit-${slug}-${daysAgo}`,
    campsiteId: `campsite-${slug}`,
    date: addDays(currentDate, -daysAgo),
    ...details,
  });
}

/** Ids have the form `campsite-17` and `visit-17`. */
function createGenerated(currentDate: LocalDate, scale: number): Dataset {
  const source = randomLcg(0.17);
  const getOffset = randomNormal.source(source)(0, 2.5);
  const getRandomInteger = (limit: number): number => randomInt.source(source)(limit)();
  const templates = SAMPLE_CAMPSITES.map((sample) => createCampsite(currentDate, sample));

  const campsites = Array.from({ length: USUAL_CAMPSITE_COUNT * scale }, (_, index) => {
    const template = templates[getRandomInteger(templates.length)]!;
    return {
      ...template,
      id: `campsite-${index}`,
      name: `${template.name} ${index + 1}`,
      lat: roundToDecimals(template.lat + 3 + getOffset(), 5),
      lon: roundToDecimals(template.lon + 3 + getOffset(), 5),
    };
  });
  const visits = Array.from({ length: USUAL_VISIT_COUNT * scale }, (_, index) =>
    createVisit(currentDate, [
      String(getRandomInteger(campsites.length)),
      15 + getRandomInteger(3650),
      { id: `visit-${index}`, nights: 1 + getRandomInteger(7), cost: 5 * getRandomInteger(40) },
    ]),
  );
  return { campsites, visits };
}

function createExtreme(currentDate: LocalDate): Dataset {
  const longCampsite = {
    ...createCampsite(currentDate, [
      'Grand Staircase-Escalante National Monument dispersed camping, Hole-in-the-Rock Road, third pullout',
      -45.123456,
      -179.987654,
      5,
      ['water', 'electricity', 'dumpStation', 'cellSignal'],
    ]),
    id: 'campsite-long',
    accuracyM: 4500,
    visitLimitNights: 7,
    notes: 'Deep sand past the cattle guard, so walk it before you tow in. '.repeat(8).trim(),
  };
  const campsiteNumber = 'Upper loop, pull-through 1234-B';
  const visits: SampleVisit[] = [
    ['long', 9, { isOpen: true, campsiteNumber }],
    ['long', 4000, { nights: MAX_NIGHT_COUNT, campsiteNumber, cost: MAX_VISIT_COST, rating: 1 }],
  ];
  return {
    campsites: [
      longCampsite,
      createCampsite(currentDate, ['Taumatawhakatangihangakoauauotamatea', -40.346, 176.5402, null, []]),
    ],
    visits: visits.map((visit) => createVisit(currentDate, visit)),
    // A stale fix near the open visit, which stays in use when `location` is not `granted`.
    lastFix: [
      {
        id: SINGLETON_ID,
        latitude: -45.2,
        longitude: 179.9,
        accuracy: 35,
        timestamp: toLocalDateTime(addDays(currentDate, -3)).getTime(),
      },
    ],
  };
}

export const campsitesDatasetSource: DatasetSource = {
  createSample: (currentDate) => ({
    campsites: SAMPLE_CAMPSITES.map((sample) => createCampsite(currentDate, sample)),
    visits: SAMPLE_VISITS.map((sample) => createVisit(currentDate, sample)),
  }),
  createGenerated,
  createExtreme,
};
