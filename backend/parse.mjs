import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { build, stop } from 'esbuild';

// Runs the parser's command line. Bundling the source afresh takes half the time of loading it file by file.
const folder = mkdtempSync(join(tmpdir(), 'voice-planner-'));
const outfile = join(folder, 'cli.mjs');
process.on('exit', () => rmSync(folder, { recursive: true }));
await build({
  entryPoints: [fileURLToPath(new URL('src/parse/cli.ts', import.meta.url))],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
});
await stop();
await import(pathToFileURL(outfile).href);
