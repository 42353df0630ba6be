import { statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { runCommand, runReactNativeCli } from './commands';
import { readText } from './files';

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const FORBIDDEN_SOURCE = /^(dev|test)\/|node_modules\/react-native-web\//;
/** The map and town data. The generated files in src/ui are artwork, and count as code. */
const DATA_SOURCE = /^(?!src\/ui\/).*\.generated\.json$/;
const BYTES_PER_MEGABYTE = 1_000_000;

function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;

  runCommand(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Builds and compiles the release bundle, and prints the size of its bytecode. */
export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): string[] {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    ...['bundle', '--platform', platform, '--entry-file', 'index.ts', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
  ]);
  const sourceMap: { sections: { map: { sources: string[] } }[] } = JSON.parse(readText(sourceMapPath));
  const sourcePaths = sourceMap.sections
    .flatMap(({ map }) => map.sources)
    .map((source) => relative('.', source));

  const dataBundlePath = join(outputDirectory, 'data.js');
  const dataLiterals = sourcePaths.filter((path) => DATA_SOURCE.test(path)).map(readText);
  writeFileSync(dataBundlePath, `globalThis.data = [${dataLiterals.join(',')}];`);
  const byteCount = compileBytecode(bundlePath);
  const codeByteCount = byteCount - compileBytecode(dataBundlePath);
  console.log(
    `INFO ${platform} bytecode: ${formatMegabytes(byteCount)}, ${formatMegabytes(codeByteCount)} without map and town data`,
  );

  return sourcePaths
    .filter((path) => FORBIDDEN_SOURCE.test(path))
    .map((path) => `the bundle contains ${path}`);
}
