import './install.mjs';

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { installBrowser } from './browser.mjs';
import { run, runSteps } from './run.mjs';

/** Each tool has phases that use one core, so two lanes of about equal work keep all of them busy. */
const LANES = [
  ['lint', 'types', 'node', 'app'],
  ['bundles', 'build'],
];
const workers = process.env.TEST_WORKERS ?? String(availableParallelism());

const steps = {
  lint: () => run('npm', ['run', '-s', 'lint']),
  types: () => run('npm', ['run', '-s', 'types']),
  // The backend, the shared package, and the config plugins through a real prebuild.
  node: () => run('npx', ['vitest', 'run', '--maxWorkers', workers]),
  app: () => run('npx', ['jest', '--maxWorkers', workers]),
  bundles: () =>
    run('npx', [
      ...['expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones', '--max-workers', workers],
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ]),
  build() {
    run('npm', ['run', '-s', 'build:backend']);
    run('npm', ['run', '-s', 'build:web', '--', '--max-workers', workers]);
  },
  browser() {
    installBrowser();
    run('npx', ['playwright', 'test']);
  },
};

async function lanePasses(names) {
  const env = { ...process.env, TEST_WORKERS: String(Math.ceil(availableParallelism() / LANES.length)) };
  const [status] = await once(fork(process.argv[1], names, { env }), 'exit');
  return status === 0;
}

if (process.argv.length > 2) runSteps(steps);
else if ((await Promise.all(LANES.map(lanePasses))).every(Boolean)) runSteps(steps, ['browser']);
else {
  console.error('A step failed. Look for "Failed:" above.');
  process.exitCode = 1;
}
