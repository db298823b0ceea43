import { cpSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { transformFile } from '@swc/core';
import { build } from 'esbuild';

const at = (path) => fileURLToPath(new URL(path, import.meta.url));
const { dependencies } = JSON.parse(readFileSync(at('package.json'), 'utf8'));

// Nest finds a constructor's arguments in decorator metadata, which esbuild cannot emit.
const decorators = {
  name: 'decorators',
  setup: (bundler) =>
    bundler.onLoad({ filter: /backend[\\/]src[\\/].*\.ts$/ }, async ({ path }) => {
      const { code } = await transformFile(path, {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
      });
      return { contents: code };
    }),
};

await build({
  entryPoints: [at('src/main.ts')],
  outfile: at('../dist/backend/main.mjs'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  keepNames: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@voice-planner/')),
  plugins: [decorators],
  logLevel: 'warning',
});
cpSync(at('src/db/migrations'), at('../dist/backend/migrations'), { recursive: true });
