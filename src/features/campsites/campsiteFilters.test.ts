import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildVisit } from '../../../test/builders/buildVisit';
import { filterCampsites, getSearchTextWithTown } from './campsiteFilters';
import townData from './towns/towns.generated.json';
import { groupVisitsByCampsite } from './visit';

const CAMPSITES = [
  buildCampsite({ name: 'Piñon Flats', water: true, dumpStation: true }),
  buildCampsite({ name: 'Calf Creek', water: true, notes: 'Shallow ford' }),
];
const VISITS = groupVisitsByCampsite([buildVisit({ notes: 'Frogs all night' })]);

test.each([
  [' ', [], ['Piñon Flats', 'Calf Creek']],
  ['PINON', [], ['Piñon Flats']],
  ['ford calf', [], ['Calf Creek']],
  ['frogs', [], ['Calf Creek']],
  ['', ['water', 'dumpStation'], ['Piñon Flats']],
  ['calf', ['dumpStation'], []],
])('query %j with amenities %j matches %j', (query, amenities, expected) => {
  expect(filterCampsites(CAMPSITES, VISITS, { query, amenities }).map(({ name }) => name)).toEqual(expected);
});

describe('with a search index that lacks the second campsite', () => {
  const campsites = [
    buildCampsite({ name: 'Ramfjord', lat: 69.6489, lon: 18.9551 }),
    buildCampsite({ name: 'Calf Creek' }),
  ];
  const searchIndex = new Map([[campsites[0], getSearchTextWithTown(campsites[0], townData)]]);

  test.each([
    ['Tromsø, Norway', ['Ramfjord']],
    ['ramfjord norway', ['Ramfjord']],
    ['calf', ['Calf Creek']],
  ])('query %j matches %j', (query, expected) => {
    const matches = filterCampsites(campsites, VISITS, { query, amenities: [] }, searchIndex);
    expect(matches.map(({ name }) => name)).toEqual(expected);
  });
});
