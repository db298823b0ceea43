import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from './support/fixtures';
import { startServer } from './support/server';

// Outside the checkout and with no dependencies beside it, so the command must carry all that it needs.
const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const home = mkdtempSync(join(tmpdir(), 'voice-planner-'));
      const packed = execFileSync('npm', ['pack', '--ignore-scripts', '--json', '--pack-destination', home]);
      execFileSync('tar', ['-xzf', JSON.parse(packed)[0].filename], { cwd: home });
      const { bin } = JSON.parse(readFileSync(join(home, 'package/package.json'), 'utf8'));
      const server = await startServer(
        { HOME: home, LOCALAPPDATA: home, DATA_DIR: undefined, WEB_DIR: undefined },
        join(home, 'package', bin['voice-planner']),
      );
      await use({ ...server, home });
      await server.stop();
      rmSync(home, { recursive: true });
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

test('the packed command serves the app compressed, and keeps its data in the user’s folder', async ({
  page,
  user,
  server,
}) => {
  const script = page.waitForResponse(/index-.*\.js$/);
  await user.openSignedIn();
  expect((await script).headers()['content-encoding']).toMatch(/^(br|gzip)$/);
  await user.speakAndSave('buy milk today at 11');
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
  const databases = readdirSync(server.home, { recursive: true }).filter((path) => path.endsWith('PG_VERSION'));
  expect(databases).not.toEqual([]);
  for (const path of databases) expect(path).toMatch(/^(\.local\/share|Library\/Application Support)?.?voice-planner/);
});
