import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { DbService } from '../src/db/db.service';
import { callCounts, signInCodes } from '../src/db/schema';
import { startBackend } from './backend';

const fingerprint = Array(32).fill('AB').join(':');
const backend = await startBackend({ APPLE_APP_IDS: 'TEAM.app.voiceplanner', ANDROID_CERT_SHA256: fingerprint });
afterAll(backend.stop);
afterEach(() => vi.useRealTimers());

async function codeSentTo(email) {
  const { body } = await backend.post('/auth/otp/request', { email });
  expect(body).toEqual({ sentTo: 'email' });
  return backend.mailbox.codeFor(email.trim().toLowerCase());
}
const verify = (email, code) => backend.post('/auth/otp/verify', { email, code });
const works = async (token) => (await backend.call('GET', '/auth/passkey', undefined, token)).status === 200;
const wrongCodes = (code, count) =>
  Array.from({ length: count }, (_, i) => String((Number(code) + i + 1) % 1e6).padStart(6, '0'));
const travel = (ms) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });

test('an address matches whatever its case or spaces, and a code may be pasted with a space', async () => {
  const first = await backend.signIn('case@example.com');
  const code = await codeSentTo('  CASE@Example.com ');
  const { body } = await verify('Case@example.COM', `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.user).toEqual(first.user);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const code = await codeSentTo('once@example.com');
  const answers = await Promise.all([1, 2, 3].map(() => verify('once@example.com', code)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test('five wrong tries, made in parallel, use a code up', async () => {
  const code = await codeSentTo('tries@example.com');
  await Promise.all(wrongCodes(code, 5).map((guess) => verify('tries@example.com', guess)));
  expect((await verify('tries@example.com', code)).status).toBe(400);
});

test('a code expires after ten minutes, but a session does not expire', async () => {
  const { token } = await backend.signIn();
  const code = await codeSentTo('late@example.com');
  travel(601_000);
  expect((await verify('late@example.com', code)).status).toBe(400);
  travel(3 * 365 * 86_400_000);
  expect(await works(token)).toBe(true);
});

test('neither a code nor its address is stored readably', async () => {
  const code = await codeSentTo('hashed@example.com');
  const { db } = backend.app.get(DbService);
  const values = [...(await db.select().from(signInCodes)), ...(await db.select().from(callCounts))].flatMap(
    Object.values,
  );
  expect(values).not.toContain(code);
  expect(values.join()).not.toMatch(/example\.com|127\.0\.0\.1/);
});

test('answers are the same whether or not an account exists', async () => {
  await backend.signIn('known@example.com');
  const [known, unknown] = await Promise.all(
    ['known@example.com', 'unknown@example.com'].map(
      async (email) => (await verify(email, wrongCodes(await codeSentTo(email), 1)[0])).body,
    ),
  );
  expect(known).toEqual(unknown);
});

test('signing out ends one token, and deleting the account ends them all', async () => {
  const tokens = [];
  for (let i = 0; i < 3; i++) tokens.push((await backend.signIn('many@example.com')).token);
  await backend.post('/auth/sign-out', {}, tokens[0]);
  expect(await Promise.all(tokens.map(works))).toEqual([false, true, true]);
  await backend.call('DELETE', '/users/me', undefined, tokens[1]);
  expect(await Promise.all(tokens.map(works))).toEqual([false, false, false]);
});

test('serves the well-known files from config', async () => {
  expect((await backend.call('GET', '/.well-known/apple-app-site-association')).body).toEqual({
    webcredentials: { apps: ['TEAM.app.voiceplanner'] },
  });
  expect((await backend.call('GET', '/.well-known/assetlinks.json')).body).toMatchObject([
    { target: { sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('another origin is given no access', async () => {
  const { headers } = await backend.call('GET', '/healthz', undefined, undefined, { origin: 'https://other.example' });
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test('no transcript or token reaches a log, even when an error quotes it', async () => {
  const { token } = await backend.signIn();
  const logged = [];
  const spies = [process.stdout, process.stderr].map((stream) =>
    vi.spyOn(stream, 'write').mockImplementation((text) => !!logged.push(text)),
  );
  const { db } = backend.app.get(DbService);
  const request = { transcript: 'private words', timezone: 'UTC', now: '2027-01-06T15:00:00Z', currency: 'USD' };
  await backend.post('/parse', request, token);
  await backend.post('/parse', '{"transcript": "private words', token);
  spies.push(
    vi.spyOn(db, 'delete').mockImplementation(() => {
      throw new Error(`private words ${token}`);
    }),
  );
  const failed = await backend.post('/auth/sign-out', {}, token);
  spies.forEach((spy) => spy.mockRestore());
  expect(failed.status).toBe(500);
  expect(logged.join()).toContain('Error');
  expect(logged.join() + failed.body.message).not.toMatch(new RegExp(`private words|${token}`));
});
