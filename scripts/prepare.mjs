import { relative } from 'node:path';

import { ROOT, run } from './run.mjs';

// An install from a git URL has to build the command. An install inside the checkout need not wait for that.
const installedFromOutside = relative(ROOT, process.env.INIT_CWD ?? ROOT).startsWith('..');
if (installedFromOutside || process.argv.includes('--always'))
  run('npm', ['run', '-s', 'build'], { stdio: ['ignore', 2, 2] });
