import { fileURLToPath } from 'node:url';

import envPaths from 'env-paths';

import { serve } from './serve';

// The installed `voice-planner` command: the web app beside it, and its data in the user's data folder.
await serve({
  DATA_DIR: envPaths('voice-planner', { suffix: '' }).data,
  WEB_DIR: fileURLToPath(new URL('../web', import.meta.url)),
  ...process.env,
});
