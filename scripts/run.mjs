import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command in the project's root, and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    ...options,
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

/** Runs the steps named on the command line, or else the usual ones. */
export function runSteps(steps, usual = Object.keys(steps)) {
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : usual) {
    if (!Object.hasOwn(steps, name)) {
      console.error(`No step "${name}". The steps are: ${Object.keys(steps).join(', ')}.`);
      process.exit(2);
    }
    console.log(`\n== ${name}`);
    steps[name]();
  }
}
