import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { findFiles, parseFile, readText, readXmlElements } from './files';

const IOS_APP_DIRECTORY = 'ios/RVCampingOrganizer';
const PBXPROJ_PATH = 'ios/RVCampingOrganizer.xcodeproj/project.pbxproj';
const ICON_SET_DIRECTORY = `${IOS_APP_DIRECTORY}/Images.xcassets/AppIcon.appiconset`;
const ANDROID_SOURCES = 'android/app/src';

/** AppCompat supplies the drawables whose names start with `abc_`. */
const ANDROID_FILE_RESOURCE = /@(drawable|mipmap|xml)\/(?!abc_)(\w+)/g;

export function checkAndroidProject(): string[] {
  const xmlPaths = findFiles(ANDROID_SOURCES, /\.xml$/);
  xmlPaths.forEach(readXmlElements);

  const references = xmlPaths.flatMap((path) =>
    [...readText(path).matchAll(ANDROID_FILE_RESOURCE)].map(([, type, name]) => ({ path, type, name })),
  );
  references.push({
    path: 'src/adapters/notificationScheduler.ts',
    type: 'drawable',
    name: 'ic_notification',
  });
  return references
    .filter(
      ({ type, name }) => findFiles(ANDROID_SOURCES, new RegExp(`/${type}[^/]*/${name}\\.`)).length === 0,
    )
    .map(({ path, type, name }) => `${path} names the missing resource @${type}/${name}`);
}

/** Returns the paths of the files that the Resources build phase copies into the app. */
function listIosResourcePaths(): string[] {
  const { objects } = parseFile(PBXPROJ_PATH, () => xcode.project(PBXPROJ_PATH).parseSync()).hash.project;
  return Object.values(objects.PBXResourcesBuildPhase)
    .flatMap((phase) => phase.files ?? [])
    .map(({ value: buildFileId }) => {
      const path = objects.PBXFileReference[objects.PBXBuildFile[buildFileId]?.fileRef ?? '']?.path;
      if (!path) throw new Error(`${PBXPROJ_PATH} has no file reference for build file ${buildFileId}`);
      return join('ios', path.replaceAll('"', ''));
    });
}

export function checkIosProject(): string[] {
  // The plist parser tolerates malformed XML.
  findFiles(IOS_APP_DIRECTORY, /\.(plist|xcprivacy|storyboard)$/).forEach(readXmlElements);
  parseFile(`${IOS_APP_DIRECTORY}/PrivacyInfo.xcprivacy`, plist.parse);
  const info = parseFile(`${IOS_APP_DIRECTORY}/Info.plist`, plist.parse) as { UIAppFonts: string[] };
  const iconSet: { images: { filename: string }[] } = parseFile(
    `${ICON_SET_DIRECTORY}/Contents.json`,
    JSON.parse,
  );

  const resourcePaths = listIosResourcePaths();
  const resourceNames = resourcePaths.map((path) => basename(path));
  const iconPaths = iconSet.images.map(({ filename }) => `${ICON_SET_DIRECTORY}/${filename}`);
  return [
    ...[...resourcePaths, ...iconPaths]
      .filter((path) => !existsSync(path))
      .map((path) => `${path} is missing`),
    ...[...info.UIAppFonts, ...readdirSync('assets/tones')]
      .filter((name) => !resourceNames.includes(name))
      .map((name) => `${name} is not in the Resources build phase`),
    ...readdirSync('assets/fonts')
      .filter((name) => !info.UIAppFonts.includes(name))
      .map((name) => `${name} is not in UIAppFonts`),
  ];
}
