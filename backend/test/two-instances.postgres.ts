import { afterAll, expect, test } from 'vitest';

import { startBackend } from './backend';

const DATABASE_URL = process.env.DATABASE_URL;
if (!DATABASE_URL) throw new Error('Set DATABASE_URL to an empty PostgreSQL database.');

const settings = { DATABASE_URL, SECRET: 's'.repeat(32), ADDRESS_CODES_PER_HOUR: '2', USER_CALLS_PER_MINUTE: '30' };
const [one, other] = await Promise.all([startBackend(settings), startBackend(settings)]);
afterAll(() => Promise.all([one.stop(), other.stop()]));

async function codeFromOne() {
  const email = `${crypto.randomUUID()}@example.com`;
  await one.post('/auth/otp/request', { email });
  return { email, code: one.mailbox.codeFor(email) };
}

test('a code from one instance signs in on the other, and signing out holds on both', async () => {
  const { token } = (await other.post('/auth/otp/verify', await codeFromOne())).body;
  expect((await one.post('/auth/sign-out', {}, token)).status).toBe(204);
  expect((await other.post('/auth/sign-out', {}, token)).status).toBe(401);
});

test('the limit on tries holds across both', async () => {
  const proof = await codeFromOne();
  const wrong = { ...proof, code: proof.code === '000000' ? '000001' : '000000' };
  await Promise.all([one, other, one, other, one].map((backend) => backend.post('/auth/otp/verify', wrong)));
  expect((await other.post('/auth/otp/verify', proof)).status).toBe(400);
});

test('a code sent to both at once works once', async () => {
  const proof = await codeFromOne();
  const answers = await Promise.all([one, other, one, other].map((backend) => backend.post('/auth/otp/verify', proof)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test('the limit on sending holds across both', async () => {
  const { email } = await codeFromOne();
  expect((await other.post('/auth/otp/request', { email })).status).toBe(200);
  expect((await one.post('/auth/otp/request', { email })).status).toBe(429);
});

test('a user’s calls to one count on the other, and no other user’s do', async () => {
  const [busy, quiet] = [await one.signIn(), await one.signIn()];
  const call = async (backend, { token }) => (await backend.call('GET', '/auth/passkey', undefined, token)).status;
  for (let i = 0; i < 30; i++) expect(await call(one, busy)).toBe(200);
  // These are too few to reach the limit by themselves.
  await expect.poll(() => call(other, busy), { interval: 500, timeout: 10_000 }).toBe(429);
  expect(await call(other, quiet)).toBe(200);
});
