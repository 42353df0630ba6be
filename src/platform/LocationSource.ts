import type { Unsubscribe } from './Unsubscribe';

export interface LocationFix {
  latitude: number;
  longitude: number;
  /** Horizontal accuracy in meters. */
  accuracy: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export type LocationErrorCode = 'PERMISSION_DENIED' | 'APPROXIMATE_ONLY' | 'SERVICES_DISABLED' | 'TIMEOUT';

export type LocationResult =
  { fix: LocationFix; errorCode?: never } | { errorCode: LocationErrorCode; fix?: never };

export interface LocationSource {
  /** Never shows a permission prompt. */
  hasPermission(): Promise<boolean>;
  /** Requests permission if needed, then waits up to 30 s for a fresh GPS fix. Never rejects. */
  getCurrentFix(): Promise<LocationResult>;
  /** Streams fixes and errors. Call it only while `hasPermission` is true. */
  watchFixes(listener: (result: LocationResult) => void): Unsubscribe;
}
