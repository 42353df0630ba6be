import type { GeolocationResponse } from '@react-native-community/geolocation';
import type { LocationFix, LocationResult, LocationSource } from '../platform/LocationSource';
import { getStatusErrorCode, requestLocationPermission, type LocationLibraries } from './locationPermission';
import type { PhoneOs } from '../platform/PhoneOs';
import { shareSubscription, type Subscribe } from './sharedSubscription';

const FIX_TIMEOUT_MS = 30_000;
const MAX_FIX_AGE_MS = 5_000;
/** The first fixes can come from cell towers. A less accurate fix is returned only at the timeout. */
const TARGET_ACCURACY_M = 50;

// The library's defaults are the network provider, a fix of any age and a 100 m distance filter.
const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS, distanceFilter: 0 };

function toFreshFix({ coords, timestamp }: GeolocationResponse, os: PhoneOs): LocationFix | undefined {
  const now = Date.now();
  // iOS starts with a cached fix, and marks invalid coordinates with a negative accuracy.
  if (os === 'ios' && (now - timestamp > MAX_FIX_AGE_MS || coords.accuracy < 0)) return undefined;
  // Android stamps a fix with satellite time, and the app computes its age with the phone's clock.
  return {
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracy: coords.accuracy,
    timestamp: now,
  };
}

function waitForFix(watchFixes: Subscribe<LocationResult>): Promise<LocationResult> {
  return new Promise((resolve) => {
    let bestFix: LocationFix | undefined;
    const timer = setTimeout(
      () => finishWait(bestFix ? { fix: bestFix } : { errorCode: 'TIMEOUT' }),
      FIX_TIMEOUT_MS,
    );
    const unsubscribe = watchFixes((result) => {
      if (!result.fix || result.fix.accuracy <= TARGET_ACCURACY_M) finishWait(result);
      else if (!bestFix || result.fix.accuracy <= bestFix.accuracy) bestFix = result.fix;
    });

    function finishWait(result: LocationResult): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}

/**
 * Everything runs on one `watchPosition`: on iOS the library's `getCurrentPosition` ends a running watch,
 * and concurrent watches can be given the same id.
 */
export function createLocationSource(libraries: LocationLibraries, os: PhoneOs): LocationSource {
  const { geolocation, statusModule } = libraries;
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  const watchFixes = shareSubscription<LocationResult>((listener) => {
    function handlePosition(position: GeolocationResponse): void {
      const fix = toFreshFix(position, os);
      if (fix) listener({ fix });
    }
    // The library's codes are ambiguous. An error that the status does not explain is transient,
    // and the watch continues.
    async function handleError(): Promise<void> {
      const errorCode = getStatusErrorCode(await statusModule.getStatus());
      if (errorCode) listener({ errorCode });
    }
    const watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    return () => geolocation.clearWatch(watchId);
  });

  return {
    watchFixes,
    hasPermission: async () => (await statusModule.getStatus()).permission === 'precise',
    async getCurrentFix() {
      try {
        const errorCode = getStatusErrorCode(await requestLocationPermission(libraries, os));
        if (errorCode) return { errorCode };
      } catch {
        // Android rejects the request when there is no activity to show the prompt.
        return { errorCode: 'PERMISSION_DENIED' };
      }
      return waitForFix(watchFixes);
    },
  };
}
