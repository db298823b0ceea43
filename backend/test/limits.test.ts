import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { startBackend } from './backend';

const backend = await startBackend({
  USER_CALLS_PER_MINUTE: '2',
  ADDRESS_CODES_PER_HOUR: '2',
  CLIENT_CODES_PER_HOUR: '6',
});
afterAll(backend.stop);
afterEach(() => vi.useRealTimers());
const sessions = [await backend.signIn(), await backend.signIn()];

test('a user over the limit gets 429 with Retry-After for a minute, and others carry on', async () => {
  const call = ({ token }) => backend.call('GET', '/auth/passkey', undefined, token);
  const answers = [await call(sessions[0]), await call(sessions[0]), await call(sessions[0]), await call(sessions[1])];
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 429, 200]);
  expect(Number(answers[2].headers.get('retry-after'))).toBeGreaterThan(0);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61_000 });
  expect((await call(sessions[0])).status).toBe(200);
});

test('codes are limited by address, then by client whatever it forwards, for an hour', async () => {
  const send = async (email, headers) =>
    (await backend.post('/auth/otp/request', { email }, undefined, headers)).status;
  expect([await send('a@example.com'), await send('A@example.com'), await send(' a@example.com')]).toEqual([
    200, 200, 429,
  ]);
  expect([await send('b@example.com'), await send('c@example.com', { 'x-forwarded-for': '127.0.0.9' })]).toEqual([
    200, 429,
  ]);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3_601_000 });
  expect(await send('a@example.com')).toBe(200);
});
