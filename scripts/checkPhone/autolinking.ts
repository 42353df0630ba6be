import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runReactNativeCli } from './commands';
import { readText } from './files';

interface LinkedDependency {
  root: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

export function listLinkedDependencies(): LinkedDependency[] {
  const config: { dependencies: Record<string, LinkedDependency> } = JSON.parse(
    runReactNativeCli(['config']),
  );
  return Object.values(config.dependencies);
}

function listNativePackageDirectories(): string[] {
  const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(readText('package.json'));
  const libraryDirectories = Object.keys(dependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => join('node_modules', name));
  const localDirectories = readdirSync('modules').map((name) => join('modules', name));
  return [...libraryDirectories, ...localDirectories].filter(
    (directory) => existsSync(join(directory, 'android')) || existsSync(join(directory, 'ios')),
  );
}

export function checkAutolinking(): string[] {
  const linkedDependencies = listLinkedDependencies();
  return listNativePackageDirectories().flatMap((directory) => {
    const dependency = linkedDependencies.find(({ root }) => root === resolve(directory));
    return (['android', 'ios'] as const)
      .filter((platform) => !dependency?.platforms[platform])
      .map((platform) => `autolinking does not list ${directory} for ${platform}`);
  });
}
