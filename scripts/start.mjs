import './install.mjs';

import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

run('npm', ['run', '-s', 'build:backend']);
if (!process.argv.includes('--backend-only')) {
  run('npm', ['run', '-s', 'build:web']);
  process.env.WEB_DIR ??= join(ROOT, 'dist/web');
}
await import(new URL('../dist/backend/main.mjs', import.meta.url).href);
