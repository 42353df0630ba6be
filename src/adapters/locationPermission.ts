import type Geolocation from '@react-native-community/geolocation';
import type { PermissionsAndroid } from 'react-native';
import type { LocationStatus, Spec as StatusModule } from '../../modules/device/src/NativeLocationStatus';
import type { LocationErrorCode } from '../platform/LocationSource';
import type { PhoneOs } from '../platform/PhoneOs';

export interface LocationLibraries {
  geolocation: typeof Geolocation;
  permissionsAndroid: typeof PermissionsAndroid;
  statusModule: StatusModule;
}

/** `requestAuthorization` calls back only when the status changes, which a dismissed prompt does not do. */
const IOS_PROMPT_TIMEOUT_MS = 60_000;

export function getStatusErrorCode({ isEnabled, permission }: LocationStatus): LocationErrorCode | undefined {
  // This comes first because iOS reports every app as denied while the system switch is off.
  if (!isEnabled) return 'SERVICES_DISABLED';
  if (permission === 'approximate') return 'APPROXIMATE_ONLY';
  return permission === 'precise' ? undefined : 'PERMISSION_DENIED';
}

function showIosPrompt(geolocation: typeof Geolocation): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, IOS_PROMPT_TIMEOUT_MS);
    function handleResponse(): void {
      clearTimeout(timer);
      resolve();
    }
    geolocation.requestAuthorization(handleResponse, handleResponse);
  });
}

/** Shows the permission prompt if it can change the status, and returns the resulting status. */
export async function requestLocationPermission(
  { geolocation, permissionsAndroid, statusModule }: LocationLibraries,
  os: PhoneOs,
): Promise<LocationStatus> {
  const status = await statusModule.getStatus();
  if (!status.isEnabled || status.permission === 'precise') return status;

  if (os === 'android') {
    // Android 12 and later ignore a request for the fine permission alone.
    await permissionsAndroid.requestMultiple([
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ]);
  } else if (status.permission === 'undetermined') {
    await showIosPrompt(geolocation);
  }
  return statusModule.getStatus();
}
