import { listLinkedDependencies } from './autolinking';
import { findFiles, readXmlElements } from './files';

/** docs/privacy.md gives the purpose of each. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

/** The manifests that Gradle merges into a release. */
const RELEASE_MANIFEST = /\/src\/(main|release)\/AndroidManifest\w*\.xml$/;

interface PermissionEntry {
  manifestPath: string;
  name: string;
  isRemoval: boolean;
}

function readPermissionEntries(projectDirectory: string): PermissionEntry[] {
  return findFiles(`${projectDirectory}/src`, RELEASE_MANIFEST).flatMap((manifestPath) =>
    readXmlElements(manifestPath)
      .filter((element) => element.name.startsWith('uses-permission'))
      .map(({ attributes }) => ({
        manifestPath,
        name: attributes['android:name'] ?? '',
        isRemoval: attributes['tools:node'] === 'remove',
      })),
  );
}

export function checkPermissions(): string[] {
  const appEntries = readPermissionEntries('android/app');
  const libraryEntries = listLinkedDependencies().flatMap(({ platforms }) =>
    platforms.android ? readPermissionEntries(platforms.android.sourceDir) : [],
  );
  const removedNames = appEntries.filter((entry) => entry.isRemoval).map((entry) => entry.name);

  return [...appEntries, ...libraryEntries]
    .filter(({ name }) => !ALLOWED_PERMISSIONS.includes(name) && !removedNames.includes(name))
    .map(
      ({ manifestPath, name }) => `${manifestPath} declares ${name}, which is neither allowed nor removed`,
    );
}
