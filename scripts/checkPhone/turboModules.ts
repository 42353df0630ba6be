import { basename, join } from 'node:path';
import { runCommand, runReactNativeCli } from './commands';
import { findFiles, readText } from './files';

const PACKAGE_DIRECTORY = 'modules/device';
const KOTLIN_DIRECTORY = `${PACKAGE_DIRECTORY}/android/src/main/java/com/rvcampingorganizer/device`;
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

function findMissingDeclarations(path: string, declarations: string[]): string[] {
  const removeFormatting = (code: string): string => code.replace(/\s/g, '').replaceAll(',)', ')');
  const source = removeFormatting(readText(path).replace(/\/\/.*|\/\*[^]*?\*\//g, ''));
  return declarations
    .filter((declaration) => !source.includes(removeFormatting(declaration)))
    .map((declaration) => `${path} lacks: ${declaration}`);
}

/** Translates each abstract Java method into the declaration of its Kotlin override. */
function listKotlinDeclarations(javaSpec: string): string[] {
  return [...javaSpec.matchAll(/public abstract \w+ (\w+)\((.*)\);/g)].map(
    ([, name, javaParameters = '']) => {
      const parameters = [...javaParameters.matchAll(/(\w+) (\w+)/g)].map(
        ([, type = '', parameterName]) => `${parameterName}: ${KOTLIN_TYPES[type] ?? type}`,
      );
      return `override fun ${name}(${parameters.join(', ')})`;
    },
  );
}

function listObjectiveCDeclarations(header: string, moduleName: string): string[] {
  const protocol = header.split(`@protocol Native${moduleName}Spec `)[1]?.split('@end')[0];
  if (!protocol) throw new Error(`codegen generated no protocol Native${moduleName}Spec`);
  return [...protocol.matchAll(/^- [^;]+/gm)].map(([signature]) => `${signature} {`);
}

/** Compares each module's implementations and registrations with the output of codegen. */
export function checkTurboModules(outputDirectory: string): string[] {
  const codegenDirectory = join(outputDirectory, 'codegen');
  runReactNativeCli(['codegen', '--platform', 'all', '--outputPath', codegenDirectory]);
  const readGenerated = (pathPattern: RegExp): string => {
    const [path] = findFiles(codegenDirectory, pathPattern);
    if (!path) throw new Error(`codegen generated no file that matches ${pathPattern}`);
    return readText(path);
  };
  const header = readGenerated(/\/ios\/.*\/RVDeviceSpec\.h$/);

  return findFiles(`${PACKAGE_DIRECTORY}/src`, /\/Native\w+\.ts$/).flatMap((specPath) => {
    const name = basename(specPath, '.ts').replace('Native', '');
    const javaSpec = readGenerated(new RegExp(`/Native${name}Spec\\.java$`));
    return [
      ...findMissingDeclarations(`${KOTLIN_DIRECTORY}/${name}Module.kt`, listKotlinDeclarations(javaSpec)),
      ...findMissingDeclarations(`${KOTLIN_DIRECTORY}/DevicePackage.kt`, [
        `Native${name}Spec.NAME to ::${name}Module`,
      ]),
      ...findMissingDeclarations(`${PACKAGE_DIRECTORY}/ios/RV${name}Module.mm`, [
        ...listObjectiveCDeclarations(header, name),
        `@implementation RV${name}Module`,
        `Native${name}SpecJSI`,
      ]),
      ...findMissingDeclarations(`${PACKAGE_DIRECTORY}/package.json`, [`"RV${name}": "RV${name}Module"`]),
    ];
  });
}

export function checkKotlinSyntax(): string[] {
  runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt', 'modules/*/android/src/**/*.kt']);
  return [];
}
