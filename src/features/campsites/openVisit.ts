import { countDaysBetween, toLocalDate, type LocalDate } from '../../lib/localDate';
import { clampNumber, sumNumbers } from '../../lib/numbers';
import type { LocationFix } from '../../platform/LocationSource';
import { MAX_NIGHT_COUNT, type Campsite } from './campsite';
import { calculateDistanceM } from './campsiteLocation';
import type { Visit } from './visit';

const MAX_UNCONFIRMED_DAYS = 14;
/** Beyond the range of most errands from a campsite. */
const MAX_PRESENCE_DISTANCE_M = 50_000;

export interface OpenVisitStatus {
  visit: Visit;
  campsite: Campsite;
  /**
   * Only an `active` visit counts nights. It is `superseded` by a later overnight visit, and `unconfirmed`
   * after MAX_UNCONFIRMED_DAYS or a distant fix, because the user may have left without ending it.
   */
  state: 'active' | 'unconfirmed' | 'superseded';
  /** The arrival date of the next overnight visit, or the current date. */
  maxDepartureDate: LocalDate;
  /** Null when nothing indicates the date on which the user left. */
  defaultDepartureDate: LocalDate | null;
}

interface OpenVisitContext {
  campsite: Campsite;
  /** The visits of all campsites. */
  visits: readonly Visit[];
  lastFix: LocationFix | undefined;
  currentDate: LocalDate;
}

/** Clamped to the range of `Visit.nights`. */
export function countNights(arrivalDate: LocalDate, departureDate: LocalDate): number {
  return clampNumber(countDaysBetween(arrivalDate, departureDate), 0, MAX_NIGHT_COUNT);
}

function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

function findNextArrivalDate(visit: Visit, visits: readonly Visit[]): LocalDate | undefined {
  return visits
    .filter(({ date, isOpen, nights }) => date > visit.date && (isOpen || (nights ?? 0) > 0))
    .map(({ date }) => date)
    .sort()[0];
}

export function getOpenVisitStatus(
  visit: Visit,
  { campsite, visits, lastFix, currentDate }: OpenVisitContext,
): OpenVisitStatus {
  const nextArrivalDate = findNextArrivalDate(visit, visits);
  // The current date can precede the arrival date after a drive west.
  const maxDepartureDate = nextArrivalDate ?? getLaterDate(visit.date, currentDate);
  const confirmedDate = getLaterDate(visit.date, visit.confirmedDate ?? visit.date);
  const hasExpired = countDaysBetween(confirmedDate, maxDepartureDate) > MAX_UNCONFIRMED_DAYS;
  const status = { visit, campsite, maxDepartureDate };
  if (nextArrivalDate !== undefined) {
    return { ...status, state: 'superseded', defaultDepartureDate: hasExpired ? null : nextArrivalDate };
  }

  const hasDistantFix =
    lastFix !== undefined &&
    toLocalDate(lastFix.timestamp) > confirmedDate &&
    calculateDistanceM(lastFix, campsite) > MAX_PRESENCE_DISTANCE_M;
  return hasExpired || hasDistantFix
    ? { ...status, state: 'unconfirmed', defaultDepartureDate: null }
    : { ...status, state: 'active', defaultDepartureDate: maxDepartureDate };
}

/** The 1-based number of the coming night of an active visit. */
export function getNightNumber({ visit, maxDepartureDate }: OpenVisitStatus): number {
  return countNights(visit.date, maxDepartureDate) + 1;
}

/** `Night 11`, or `Night 11 of 14` at a campsite with a stay limit. */
export function formatNightNumber(status: OpenVisitStatus): string {
  const { visitLimitNights } = status.campsite;
  return `Night ${getNightNumber(status)}${visitLimitNights === null ? '' : ` of ${visitLimitNights}`}`;
}

/** Sums the recorded nights of `visits` and the completed nights of those that are active. */
export function countTotalNights(visits: readonly Visit[], statuses: readonly OpenVisitStatus[]): number {
  return sumNumbers(
    visits.map((visit) => {
      if (!visit.isOpen) return visit.nights ?? 0;
      const status = statuses.find((candidate) => candidate.visit.id === visit.id);
      return status?.state === 'active' ? getNightNumber(status) - 1 : 0;
    }),
  );
}
