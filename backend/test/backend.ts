import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readConfig } from '../src/config/config';
import { createApp } from '../src/create-app';
import { clientOf, RAISED_LIMITS } from './client';
import { openMailbox } from './mailbox';

/** The real backend in this process, on a free loopback port, with its own database and mailbox. */
export async function startBackend(settings = {}) {
  const mailbox = await openMailbox();
  const dataDir = mkdtempSync(join(tmpdir(), 'voice-planner-'));
  const app = await createApp(readConfig({ DATA_DIR: dataDir, SMTP_URL: mailbox.url, ...RAISED_LIMITS, ...settings }));
  await app.listen(0, '127.0.0.1');
  return {
    ...clientOf(await app.getUrl(), mailbox),
    app,
    async stop() {
      await app.close();
      await mailbox.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
