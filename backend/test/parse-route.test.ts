import { afterAll, expect, test } from 'vitest';

import { startBackend } from './backend';

const backend = await startBackend();
afterAll(backend.stop);
const { token } = await backend.signIn();
const request = {
  transcript: 'buy milk tomorrow at 9',
  timezone: 'America/New_York',
  now: '2027-01-06T15:00:00Z',
  currency: 'USD',
};

test('parses for a signed-in user only', async () => {
  expect((await backend.post('/parse', request)).status).toBe(401);
  expect((await backend.post('/parse', request, 'not.a.token')).status).toBe(401);
  expect((await backend.post('/parse', request, token)).body).toMatchObject([
    { type: 'task', fields: { title: 'Buy milk', date: '2027-01-07', time: '09:00' } },
  ]);
});

test.each([
  ['transcript', { transcript: 'a'.repeat(10_001) }, 400],
  ['transcript', { transcript: 'a'.repeat(300_000) }, 413],
  ['timezone', { timezone: 'Mars/Olympus' }, 400],
  ['currency', { currency: 'XYZ' }, 400],
  ['now', { now: 'today' }, 400],
  [
    'context.lists',
    { context: { lists: Array(201).fill('a'), goals: [], habits: [], categories: { expense: [], income: [] } } },
    400,
  ],
])('names a bad %s', async (field, change, status) => {
  expect((await backend.post('/parse', { ...request, ...change }, token)).body).toEqual({
    statusCode: status,
    message: expect.stringContaining(field),
  });
});

test('refuses a body that is not JSON', async () => {
  expect((await backend.post('/parse', '{"transcript":', token)).status).toBe(400);
});

test('asks for JSON when a body comes as a form, and lets a call with no body through', async () => {
  const asForm = { 'content-type': 'application/x-www-form-urlencoded' };
  expect((await backend.post('/parse', request, token, asForm)).body).toEqual({
    statusCode: 415,
    message: expect.stringContaining('application/json'),
  });
  expect((await fetch(`${backend.url}/auth/passkey/sign-in/options`, { method: 'POST' })).status).toBe(200);
});

test('gives each bad field a line', async () => {
  const { body } = await backend.post('/parse', { ...request, now: 'today', currency: 'XYZ' }, token);
  expect(body.message).toMatch(/^now: .+\ncurrency: .+$/);
});
