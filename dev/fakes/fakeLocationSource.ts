import type { Clock } from '../../src/platform/Clock';
import type { LocationErrorCode, LocationResult, LocationSource } from '../../src/platform/LocationSource';
import { createEmitter } from './emitter';

export const LOCATION_OUTCOMES = [
  'granted',
  'denied',
  'timeout',
  'unavailable',
  'approximate',
  'inaccurate',
  'pending',
] as const;
export type LocationOutcome = (typeof LOCATION_OUTCOMES)[number];

/** Near Boulder, Utah. */
export const DEFAULT_COORDINATES = { latitude: 37.9, longitude: -111.42 };

const ERROR_CODE_BY_OUTCOME: Partial<Record<LocationOutcome, LocationErrorCode>> = {
  denied: 'PERMISSION_DENIED',
  timeout: 'TIMEOUT',
  unavailable: 'SERVICES_DISABLED',
  approximate: 'APPROXIMATE_ONLY',
};

export interface FakeLocationSource extends LocationSource {
  outcome: LocationOutcome;
  /** False until the first `getCurrentFix`, as on a fresh install. */
  hasPrompted: boolean;
  /** Changes the position and notifies the watchers. */
  moveTo(latitude: number, longitude: number): void;
  countWatchers(): number;
}

export function createFakeLocationSource(clock: Clock): FakeLocationSource {
  const emitter = createEmitter<LocationResult>();
  let coordinates = DEFAULT_COORDINATES;

  function getResult(): LocationResult {
    const errorCode = ERROR_CODE_BY_OUTCOME[source.outcome];
    if (errorCode) return { errorCode };
    const accuracy = source.outcome === 'inaccurate' ? 450 : 6;
    return { fix: { ...coordinates, accuracy, timestamp: clock.getNow().getTime() } };
  }

  const source: FakeLocationSource = {
    outcome: 'granted',
    hasPrompted: false,
    hasPermission: async () =>
      source.hasPrompted && source.outcome !== 'denied' && source.outcome !== 'approximate',
    async getCurrentFix() {
      source.hasPrompted = true;
      if (source.outcome === 'pending') await new Promise(() => undefined);
      return getResult();
    },
    watchFixes(listener) {
      if (source.outcome !== 'pending') listener(getResult());
      return emitter.subscribe(listener);
    },
    moveTo(latitude, longitude) {
      coordinates = { latitude, longitude };
      emitter.emit(getResult());
    },
    countWatchers: emitter.countListeners,
  };
  return source;
}
