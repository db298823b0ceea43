import { once } from 'node:events';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test, vi } from 'vitest';

import { readConfig } from '../src/config/config';
import { DbService } from '../src/db/db.service';
import { lockFolder } from '../src/db/folder-lock';
import { MailService } from '../src/mail/mail.service';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'voice-planner-'));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

/** A server on a free loopback port that does only this with a connection. */
async function startBrokenServer(onConnection) {
  const server = createServer(onConnection).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `127.0.0.1:${server.address().port}`;
}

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

test('a web folder that holds no app is named', () => {
  expect(() => readConfig({ DATA_DIR, WEB_DIR: DATA_DIR })).toThrow(/^WEB_DIR: Holds no index.html/);
  writeFileSync(join(DATA_DIR, 'index.html'), '');
  expect(readConfig({ DATA_DIR, WEB_DIR: DATA_DIR }).WEB_DIR).toBe(DATA_DIR);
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

test('a secret that was cut short is replaced, and a data folder that cannot be used is named', () => {
  writeFileSync(join(DATA_DIR, 'secret'), '');
  expect(readConfig({ DATA_DIR }).SECRET).toHaveLength(64);
  expect(() => readConfig({ DATA_DIR: join(DATA_DIR, 'secret') })).toThrow(/^DATA_DIR: Cannot be used/);
});

test('origins are taken as people type them', () => {
  const CORS_ORIGINS = 'http://localhost:8081/, https://App.example.com,';
  expect(readConfig({ DATA_DIR, CORS_ORIGINS }).CORS_ORIGINS).toEqual([
    'http://localhost:8081',
    'https://app.example.com',
  ]);
  expect(() => readConfig({ DATA_DIR, CORS_ORIGINS: 'app.example.com' })).toThrow(/^CORS_ORIGINS/);
});

test('a database that cannot be opened is named, without its password', async () => {
  const DATABASE_URL = `postgres://me:hunter2@${await startBrokenServer((socket) => socket.destroy())}/db`;
  const { message } = await new DbService(readConfig({ DATA_DIR, DATABASE_URL }))
    .onModuleInit()
    .catch((error) => error);
  expect(message).toMatch(/^DATABASE_URL: The database could not be opened/);
  expect(message).not.toContain('hunter2');
});

test('a mail server that says nothing is given up on', async () => {
  const SMTP_URL = `smtp://${await startBrokenServer((socket) => socket.unref())}?greetingTimeout=50`;
  const sending = new MailService(readConfig({ DATA_DIR, SMTP_URL })).sendCode('a@example.com', '123456', 10);
  await expect(sending).rejects.toThrow('The code could not be sent');
});
