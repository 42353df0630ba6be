import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildVisit } from '../../../test/builders/buildVisit';
import { sortByCreation, sortByDistance, sortByLastVisit, sortByRating } from './campsiteOrder';
import { groupVisitsByCampsite } from './visit';

const CAMPSITES = [
  buildCampsite({ name: 'C', lat: 40, rating: null }),
  buildCampsite({ name: 'A', lat: 39, rating: 1 }),
  buildCampsite({ name: 'B', lat: 37, rating: 5, createdAt: '2027-02-01T12:00:00.000Z' }),
];

const listNames = (campsites) => campsites.map((campsite) => campsite.name);

test('sortByCreation puts the newest first and orders equal timestamps by name', () => {
  expect(listNames(sortByCreation(CAMPSITES))).toEqual(['B', 'A', 'C']);
});

test('sortByLastVisit orders by the latest visit and puts unvisited campsites last', () => {
  const visits = groupVisitsByCampsite([
    buildVisit({ campsiteId: 'campsite-B', date: '2025-01-01' }),
    buildVisit({ campsiteId: 'campsite-B', date: '2027-01-01' }),
    buildVisit({ campsiteId: 'campsite-A', date: '2026-01-01' }),
  ]);
  expect(listNames(sortByLastVisit(CAMPSITES, visits))).toEqual(['B', 'A', 'C']);
});

test('sortByRating puts the highest first and unrated campsites last', () => {
  expect(listNames(sortByRating(CAMPSITES))).toEqual(['B', 'A', 'C']);
});

test('sortByDistance puts the nearest first', () => {
  expect(listNames(sortByDistance(CAMPSITES, { latitude: 39.1, longitude: -111 }))).toEqual(['A', 'C', 'B']);
});
