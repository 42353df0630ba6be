import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import type { LocationErrorCode } from '../platform/LocationSource';
import { useDependencies } from '../store/useDependencies';
import { Button, ButtonRow } from './Button';
import { Notice } from './Notice';
import { useAnnouncement } from './useAnnouncement';

const ERROR_TEXTS: Record<LocationErrorCode, { title: string; message: string }> = {
  PERMISSION_DENIED: {
    title: 'Location permission is off',
    message: 'The app needs your permission to read the GPS. Your position stays on this phone.',
  },
  APPROXIMATE_ONLY: {
    title: 'Precise location is off',
    message: 'An approximate position can be miles from where you are. Allow precise location for this app.',
  },
  SERVICES_DISABLED: {
    title: 'Location is switched off',
    message: 'Switch on location on your phone. GPS works without a signal, even in airplane mode.',
  },
  TIMEOUT: {
    title: 'No GPS fix after 30\u00A0seconds',
    message: 'Step outside, or away from trees and canyon walls, and try again.',
  },
};

interface LocationErrorNoticeProps {
  errorCode: LocationErrorCode;
  onRetry: () => void;
}

/** Explains why there is no fix, and offers the system settings where they can resolve it. */
export function LocationErrorNotice({ errorCode, onRetry }: LocationErrorNoticeProps): ReactNode {
  const { system } = useDependencies();
  useAnnouncement(ERROR_TEXTS[errorCode].title);
  const openSettings =
    errorCode === 'SERVICES_DISABLED' ? system.openLocationSettings : system.openAppSettings;
  return (
    <Notice tone="warning" icon={MapPinOff} {...ERROR_TEXTS[errorCode]}>
      <ButtonRow>
        {errorCode !== 'TIMEOUT' && (
          <Button label="Open settings" variant="secondary" onPress={openSettings} />
        )}
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </ButtonRow>
    </Notice>
  );
}
