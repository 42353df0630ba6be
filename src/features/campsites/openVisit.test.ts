import { buildCampsite } from '../../../test/builders/buildCampsite';
import { buildVisit } from '../../../test/builders/buildVisit';
import { countTotalNights, formatNightNumber, getOpenVisitStatus } from './openVisit';

const OPEN_VISIT = buildVisit({ date: '2027-05-04', isOpen: true });

function getStatus(visit, context = {}) {
  return getOpenVisitStatus(visit, {
    campsite: buildCampsite(),
    visits: [visit],
    lastFix: undefined,
    currentDate: '2027-05-14',
    ...context,
  });
}

function buildFix(latitude, date) {
  return { latitude, longitude: -111.4146, accuracy: 5, timestamp: Date.parse(`${date}T12:00:00`) };
}

describe('formatNightNumber', () => {
  test.each([
    ['2027-05-04', null, 'Night 1'],
    ['2027-05-14', null, 'Night 11'],
    ['2027-05-14', 14, 'Night 11 of 14'],
    ['2027-05-18', 14, 'Night 15 of 14'],
    ['2027-05-03', null, 'Night 1'],
  ])('on %s with visitLimitNights %s returns %s', (currentDate, visitLimitNights, expected) => {
    const status = getStatus(OPEN_VISIT, { currentDate, campsite: buildCampsite({ visitLimitNights }) });
    expect(formatNightNumber(status)).toBe(expected);
  });
});

describe('getOpenVisitStatus', () => {
  test.each([
    ['2027-05-18', null, 'active'],
    ['2027-05-19', null, 'unconfirmed'],
    ['2027-05-19', '2027-05-19', 'active'],
  ])('on %s with confirmedDate %s has state %s', (currentDate, confirmedDate, expected) => {
    expect(getStatus({ ...OPEN_VISIT, confirmedDate }, { currentDate }).state).toBe(expected);
  });

  test.each([
    ['45 km away', buildFix(38.2, '2027-05-14'), 'active'],
    ['56 km away', buildFix(38.3, '2027-05-14'), 'unconfirmed'],
    ['56 km away on the arrival date', buildFix(38.3, '2027-05-04'), 'active'],
  ])('with a fix %s has the expected state', (_description, lastFix, expected) => {
    expect(getStatus(OPEN_VISIT, { lastFix }).state).toBe(expected);
  });

  test.each([
    [{ isOpen: true }, 'superseded', '2027-05-09'],
    [{ nights: 2 }, 'superseded', '2027-05-09'],
    [{ nights: 0 }, 'active', '2027-05-14'],
    [{ nights: null }, 'active', '2027-05-14'],
  ])('with a later visit %j has state %s and maxDepartureDate %s', (fields, state, maxDepartureDate) => {
    const laterVisit = buildVisit({ campsiteId: 'other', date: '2027-05-09', ...fields });
    expect(getStatus(OPEN_VISIT, { visits: [OPEN_VISIT, laterVisit] })).toMatchObject({
      state,
      maxDepartureDate,
    });
  });

  test.each([
    ['2027-05-18', '2027-05-18'],
    ['2027-05-19', null],
  ])('superseded on %s has defaultDepartureDate %s', (date, expected) => {
    const visits = [OPEN_VISIT, buildVisit({ campsiteId: 'other', date, isOpen: true })];
    expect(getStatus(OPEN_VISIT, { visits, currentDate: '2027-06-01' }).defaultDepartureDate).toBe(expected);
  });
});

describe('countTotalNights', () => {
  test('counts no nights for a visit that has only a date', () => {
    expect(countTotalNights([buildVisit({ nights: 3 }), buildVisit({ date: '2020-01-01' })], [])).toBe(3);
  });

  test('counts the completed nights of an active visit', () => {
    expect(countTotalNights([OPEN_VISIT], [getStatus(OPEN_VISIT)])).toBe(10);
  });

  test('counts no nights for an unconfirmed visit', () => {
    expect(countTotalNights([OPEN_VISIT], [getStatus(OPEN_VISIT, { currentDate: '2027-09-01' })])).toBe(0);
  });
});
