import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { run } from './run.mjs';

const generate = (dialect, schema, out) =>
  run('npx', [
    'drizzle-kit',
    'generate',
    '--casing=snake_case',
    `--dialect=${dialect}`,
    `--schema=${schema}`,
    `--out=${out}`,
    `--name=${process.argv[2] ?? 'schema'}`,
  ]);

generate('postgresql', 'backend/src/db/schema.ts', 'backend/src/db/migrations');

const folder = 'lib/db/migrations';
generate('sqlite', 'lib/db/schema/index.ts', folder);
// A phone has no folder to read migrations from, so they go into its bundle.
const steps = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
writeFileSync(`${folder}/bundle.json`, `${JSON.stringify(steps, null, 2)}\n`);
