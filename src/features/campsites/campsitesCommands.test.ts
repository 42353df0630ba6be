import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildVisit } from '../../../test/builders/buildVisit';
import { createTestStore } from '../../../test/support/createTestStore';
import { deleteCampsite, startVisit, updateCampsite, updateVisit } from './campsitesCommands';
import {
  selectCampsiteById,
  selectCampsiteVisits,
  selectOpenVisit,
  selectOpenVisitStatuses,
} from './campsitesSelectors';

const CAMPSITE = buildCampsite({ rating: 3, accuracyM: 8 });
const OTHER_CAMPSITE = buildCampsite({ name: 'Fruita' });
const OLDER_VISIT = buildVisit({ date: '2026-05-01' });
const NEWER_VISIT = buildVisit({ date: '2027-05-01' });

async function dispatchCommands(visits, ...commands) {
  const { store } = await createTestStore({ campsites: [CAMPSITE, OTHER_CAMPSITE], visits });
  await Promise.all(commands.map((command) => store.dispatch(command)));
  return store.getState();
}

test.each([
  [{ lat: 38 }, null],
  [{ lon: -110 }, null],
  [{ name: 'Lower Calf Creek' }, 8],
  [{}, 8],
])('updateCampsite with %j leaves accuracyM %s', async (changes, expected) => {
  const state = await dispatchCommands([], updateCampsite({ campsiteId: CAMPSITE.id, changes }));
  expect(selectCampsiteById(state, CAMPSITE.id).accuracyM).toBe(expected);
});

test.each([
  ['rating the newest visit', NEWER_VISIT, 5, 5],
  ['rating an older visit', OLDER_VISIT, 5, 3],
  ['clearing the rating of the newest visit', NEWER_VISIT, null, 3],
])('%s gives the expected campsite rating', async (_description, visit, rating, expected) => {
  const state = await dispatchCommands(
    [OLDER_VISIT, NEWER_VISIT],
    updateVisit({ visitId: visit.id, changes: { rating } }),
  );
  expect(selectCampsiteById(state, CAMPSITE.id).rating).toBe(expected);
});

test('deleteCampsite deletes its open visit', async () => {
  const state = await dispatchCommands([buildVisit({ isOpen: true })], deleteCampsite(CAMPSITE.id));
  expect(selectOpenVisit(state)).toBeUndefined();
});

test('startVisit twice adds one open visit', async () => {
  const state = await dispatchCommands([], startVisit(CAMPSITE.id), startVisit(CAMPSITE.id));
  expect(selectCampsiteVisits(state, CAMPSITE.id)).toMatchObject([{ date: '2027-05-14', isOpen: true }]);
});

test('startVisit ends another visit of the same date with 0 nights', async () => {
  const state = await dispatchCommands([], startVisit(CAMPSITE.id), startVisit(OTHER_CAMPSITE.id));
  expect(selectCampsiteVisits(state, CAMPSITE.id)).toMatchObject([{ isOpen: false, nights: 0 }]);
});

test('startVisit supersedes an earlier open visit', async () => {
  const state = await dispatchCommands([{ ...NEWER_VISIT, isOpen: true }], startVisit(OTHER_CAMPSITE.id));
  expect(selectOpenVisitStatuses(state)).toMatchObject([
    { campsite: { name: 'Fruita' }, state: 'active' },
    { campsite: { name: 'Calf Creek' }, state: 'superseded' },
  ]);
});
