import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildVisit } from '../../../test/builders/buildVisit';
import { filterCampsites } from './campsiteFilters';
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
