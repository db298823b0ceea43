import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig(({ mode }) => ({
  plugins: [swc.vite({ tsconfigFile: 'backend/tsconfig.json' })],
  oxc: false,
  test: {
    include: [mode === 'postgres' ? 'backend/test/*.postgres.ts' : '{backend,packages,plugins,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
}));
