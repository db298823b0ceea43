import './install.mjs';

import { availableParallelism } from 'node:os';

import { installBrowser } from './browser.mjs';
import { run, runSteps } from './run.mjs';

// Each tool leaves a core free, which on two cores is half the machine.
const workers = String(Math.max(2, availableParallelism() - 1));

runSteps({
  lint: () => run('npm', ['run', '-s', 'lint']),
  types: () => run('npm', ['run', '-s', 'types']),
  app: () => run('npx', ['jest', '--maxWorkers', workers]),
  // The backend, the shared package, and the config plugins through a real prebuild.
  node: () => run('npx', ['vitest', 'run', '--maxWorkers', workers]),
  bundles: () =>
    run('npx', [
      'expo',
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--output-dir',
      'dist/phones',
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ]),
  browser: () => {
    installBrowser();
    run('npm', ['run', '-s', 'build']);
    run('npx', ['playwright', 'test']);
  },
});
