import { afterAll, expect, test } from 'vitest';

import { makeAuthenticator } from './authenticator';
import { startBackend } from './backend';

const PUBLIC_URL = 'https://planner.example.com';
const backend = await startBackend({ PUBLIC_URL });
afterAll(backend.stop);

const post = (path, body?, token?) => backend.post(`/auth/passkey/${path}`, body, token);
const proofBy = async (key, origin?) => key.get((await post('sign-in/options')).body, origin);

async function withPasskey(transports = ['internal']) {
  const { token, user } = await backend.signIn();
  const key = makeAuthenticator(PUBLIC_URL);
  const made = key.create((await post('register/options', {}, token)).body, transports);
  expect((await post('register/verify', made, token)).status).toBe(204);
  return { token, user, key };
}

test('a passkey signs its user in, but not twice with one proof or from another site', async () => {
  const { user, key } = await withPasskey();
  const proof = await proofBy(key);
  expect((await post('sign-in/verify', proof)).body.user).toEqual(user);
  expect((await post('sign-in/verify', proof)).status).toBe(400);
  expect((await post('sign-in/verify', await proofBy(key, 'https://other.example'))).status).toBe(400);
});

test('only its user can remove a passkey, and then it stops working', async () => {
  const { token, key } = await withPasskey();
  await backend.call('DELETE', `/auth/passkey/${key.id}`, undefined, (await backend.signIn()).token);
  expect((await post('sign-in/verify', await proofBy(key))).status).toBe(200);
  await backend.call('DELETE', `/auth/passkey/${key.id}`, undefined, token);
  expect((await post('sign-in/verify', await proofBy(key))).status).toBe(400);
});

test.each([
  [['internal'], ['internal']],
  [['anything \0 at all'], []],
])('of the transports %j, %j are kept', async (given, transports) => {
  const { token, key } = await withPasskey(given);
  const { excludeCredentials } = (await post('register/options', {}, token)).body;
  expect(excludeCredentials).toMatchObject([{ id: key.id, transports }]);
});

test('a malformed passkey gets a 400', async () => {
  const { token } = await backend.signIn();
  expect((await post('sign-in/verify', { id: 'AAAA' })).status).toBe(400);
  expect((await post('register/verify', { id: 'AAAA', response: 5 }, token)).status).toBe(400);
});
