import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';

import { ROOT, run } from './run.mjs';

const isGlobal = process.env.npm_config_global === 'true';
const fromOutside = relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..');

// An install from a git URL has to build the command. An install inside the checkout need not wait for that.
if (isGlobal || fromOutside || process.argv.includes('--always')) {
  // A global install gives a clone none of its packages.
  if (!existsSync(join(ROOT, 'node_modules'))) {
    if (isGlobal && process.env.npm_config_install_links !== 'true') {
      console.error('Add --install-links to this command. Without it npm only links to a clone that it then deletes.');
      process.exit(1);
    }
    await import('./install.mjs');
  }
  run('npm', ['run', '-s', 'build'], { stdio: ['ignore', 2, 2] });
}
