import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import Database from 'better-sqlite3';
import { build } from 'esbuild';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const KILLS = 200;
const ROWS_IN_A_CAPTURE = 5;

// Saving needs no phone, but its modules import one. Every such import becomes this inert object.
const noPhone = {
  name: 'no-phone',
  setup(bundler) {
    bundler.onResolve({ filter: /^expo-sqlite$/ }, () => ({ path: resolve('test/sqlite.ts') }));
    bundler.onResolve({ filter: /^(@?expo|@?react-nati|@react-navigation)/ }, () => ({
      path: 'phone',
      namespace: 'phone',
    }));
    bundler.onLoad({ filter: /./, namespace: 'phone' }, () => ({
      contents: `module.exports = { randomUUID: () => crypto.randomUUID(), getLocales: () => [{ languageTag: 'en-US' }],
        createNavigationContainerRef() {}, Platform: { select() {} }, getItem() {} };`,
    }));
  },
};

test(
  `killed ${KILLS} times while saving, it loses no acknowledged record and half saves no capture`,
  { timeout: 300_000 },
  async () => {
    const folder = mkdtempSync(join(tmpdir(), 'voice-planner-'));
    const [saver, file] = [join(folder, 'saver.cjs'), join(folder, 'planner.db')];
    await build({
      entryPoints: ['test/kill/saver.ts'],
      outfile: saver,
      bundle: true,
      minify: true,
      platform: 'node',
      external: ['better-sqlite3'],
      resolveExtensions: ['.native.ts', '.ts', '.js'],
      plugins: [noPhone],
    });

    let said = '';
    for (const delayMs of fc.sample(fc.nat(20), { numRuns: KILLS, seed: 1, unbiased: true })) {
      const child = spawn(process.execPath, [saver], {
        env: { SQLITE_FILE: file, NODE_PATH: resolve('node_modules') },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const closed = once(child, 'close');
      child.stdout.on('data', (text) => (said += text));
      await Promise.race([once(child.stdout, 'data'), closed]);
      await setTimeout(delayMs);
      child.kill('SIGKILL');
      expect((await closed)[1]).toBe('SIGKILL');
    }

    const db = new Database(file);
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
    const made =
      'SELECT lower(title) AS id FROM tasks UNION ALL SELECT text FROM journal_entries UNION ALL SELECT note FROM transactions';
    const rows = new Map(db.prepare(`SELECT id, count(*) FROM (${made}) GROUP BY id`).raw().all());
    const waiting = new Set(db.prepare('SELECT id FROM pending_captures').pluck().all());
    const idsThatWere = (word) => [...said.matchAll(new RegExp(`${word} (\\S+)`, 'g'))].map(([, id]) => id);

    expect(new Set(rows.values())).toEqual(new Set([ROWS_IN_A_CAPTURE]));
    expect(idsThatWere('saved').filter((id) => !rows.has(id))).toEqual([]);
    expect(idsThatWere('kept').filter((id) => rows.has(id) === waiting.has(id))).toEqual([]);
    // Or the kills never landed inside a save.
    expect(waiting.size).toBeGreaterThan(KILLS / 10);
    db.close();
    rmSync(folder, { recursive: true });
  },
);
