import './install.mjs';

import { installBrowser } from './browser.mjs';
import { run, runSteps } from './run.mjs';

runSteps({
  lint: () => run('npm', ['run', '-s', 'lint']),
  types: () => run('npm', ['run', '-s', 'types']),
  app: () => run('npx', ['jest']),
  // The backend, the shared package, and the config plugins through a real prebuild.
  node: () => run('npx', ['vitest', 'run']),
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
