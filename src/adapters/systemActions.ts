import { AccessibilityInfo, Share, type Linking } from 'react-native';
import type { MapLocation, SystemActions } from '../platform/SystemActions';
import type { PhoneOs } from '../platform/PhoneOs';

interface SystemLibraries {
  clipboard: { setString(text: string): void };
  linking: typeof Linking;
}

function createMapsUrl({ name, lat, lon }: MapLocation, os: PhoneOs): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // encodeURIComponent keeps parentheses, which delimit the label of a geo URI.
  const label = encodeURIComponent(name).replaceAll('(', '%28').replaceAll(')', '%29');
  return os === 'ios'
    ? `maps://?ll=${coordinates}&q=${label}`
    : `geo:${coordinates}?q=${coordinates}(${label})`;
}

export function createSystemActions({ clipboard, linking }: SystemLibraries, os: PhoneOs): SystemActions {
  return {
    copyText: (text) => clipboard.setString(text),
    async shareText(text) {
      await Share.share({ message: text });
    },
    openMapsApp: (location) => linking.openURL(createMapsUrl(location, os)),
    openAppSettings: () => linking.openSettings(),
    openLocationSettings: () =>
      os === 'android'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings(),
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
