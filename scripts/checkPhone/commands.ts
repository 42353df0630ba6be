import { spawnSync } from 'node:child_process';

/** Returns the standard output. Throws with the whole output when the command fails. */
export function runCommand(command: string, args: string[]): string {
  const result = spawnSync(command, args, { encoding: 'utf8' });
  if (result.error) throw new Error(`${command} did not run: ${result.error.message}`);
  if (result.status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with ${result.status}\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand('node_modules/.bin/react-native', args);
}
