import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundles';
import { checkPermissions } from './permissions';
import { checkAndroidProject, checkIosProject } from './projectFiles';
import { checkKotlinSyntax, checkTurboModules } from './turboModules';

/** Returns one message for each problem, or throws when it cannot continue. */
type Check = (outputDirectory: string) => string[];

const CHECKS: Record<string, Check> = {
  'android-project': checkAndroidProject,
  'ios-project': checkIosProject,
  autolinking: checkAutolinking,
  permissions: checkPermissions,
  'turbo-modules': checkTurboModules,
  'kotlin-syntax': checkKotlinSyntax,
  'android-bundle': (outputDirectory) => checkBundle('android', outputDirectory),
  'ios-bundle': (outputDirectory) => checkBundle('ios', outputDirectory),
};

function runCheck(name: string): string[] {
  const check = CHECKS[name];
  if (!check) return [`unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  const outputDirectory = mkdtempSync(join(tmpdir(), 'check-phone-'));
  try {
    return check(outputDirectory);
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

const requestedNames = process.argv.slice(2);
for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const problems = runCheck(name);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
