import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { clientOf, RAISED_LIMITS } from '../../backend/test/client';
import { openMailbox } from '../../backend/test/mailbox';

/** The built backend and web app in a process of their own, on a free loopback port. */
export async function startServer(settings = {}, script = 'dist/backend/main.mjs') {
  const mailbox = await openMailbox();
  const dataDir = mkdtempSync(join(tmpdir(), 'voice-planner-'));
  const env = {
    PORT: '0',
    DATA_DIR: dataDir,
    WEB_DIR: 'dist/web',
    SMTP_URL: mailbox.url,
    ...RAISED_LIMITS,
    ...settings,
  };
  const child = spawn(process.execPath, [script], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const url = /http:\S+/.exec(String(greeting))?.[0];
  if (!url) throw new Error(`The backend did not start: ${greeting}`);
  return {
    ...clientOf(url, mailbox),
    pid: child.pid,
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await mailbox.close();
      rmSync(dataDir, { recursive: true });
    },
  };
}
