import { mkdtempSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { readConfig } from '../src/config/config';
import { lockFolder } from '../src/db/folder-lock';
import { MailService } from '../src/mail/mail.service';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'voice-planner-'));

test('with no settings: loopback, no trust in proxies, and a private secret that lasts', () => {
  const config = readConfig({ DATA_DIR });
  expect(config).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY_HOPS: 0,
    CORS_ORIGINS: [],
    SECRET: expect.stringMatching(/^.{64}$/),
  });
  expect(readConfig({ DATA_DIR }).SECRET).toBe(config.SECRET);
  expect(statSync(join(DATA_DIR, 'secret')).mode & 0o077).toBe(0);
});

test('production names what is missing', () => {
  expect(() => readConfig({ NODE_ENV: 'production' })).toThrow(/SMTP_URL: Required[^]*SECRET: Required/);
  expect(() => readConfig({ NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1' })).toThrow(/^SECRET: Required/);
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/^PORT/);
});

test('without mail the code goes to the console', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  expect(await new MailService(readConfig({ DATA_DIR })).sendCode('a@example.com', '123456', 10)).toBe('console');
  expect(log).toHaveBeenCalledWith('Sign-in code for a@example.com: 123456');
});

test('a data folder that a live process holds is refused, and one left by a dead process is taken', () => {
  const folder = join(DATA_DIR, 'db');
  writeFileSync(`${folder}.pid`, String(process.ppid));
  expect(() => lockFolder(folder)).toThrow(/In use by process/);
  writeFileSync(`${folder}.pid`, '99999999');
  expect(() => lockFolder(folder)()).not.toThrow();
});
