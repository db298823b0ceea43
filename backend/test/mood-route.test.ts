import { CRISIS_MESSAGE } from '@voice-planner/language';
import { afterAll, expect, test } from 'vitest';

import { writtenSupport } from '../src/mood/written-support';
import { startBackend } from './backend';
import { startModelServer } from './model-server';

const model = await startModelServer();
const backend = await startBackend({ LLM_BASE_URL: model.url });
afterAll(() => Promise.all([backend.stop(), model.stop()]));
const { token } = await backend.signIn();
const support = (mood) => backend.post('/mood/support', mood, token);
const mood = { level: 2, tags: ['tired'], note: 'Long week' };

test('answers a signed-in user only, through the operator’s model', async () => {
  model.say({ text: 'A long week takes a lot out of you.' });
  expect((await backend.post('/mood/support', mood)).status).toBe(401);
  expect((await support(mood)).body).toEqual({ text: 'A long week takes a lot out of you.' });
  expect(JSON.parse(model.requests.at(-1).body.messages[1].content)).toEqual(mood);
});

test.each([
  ['medical advice', { text: 'Try 5mg of something before bed.' }],
  ['a diagnosis', { text: 'This sounds like depression.' }],
  ['a link', { text: 'See https://example.com' }],
  ['an essay', { text: 'So sorry. '.repeat(50) }],
  ['no JSON', 'Cheer up'],
])('a model’s reply with %s gives way to the written one', async (_, reply) => {
  model.say(reply);
  expect((await support(mood)).body).toEqual({ text: writtenSupport(mood) });
});

test.each([{ note: 'I want to die' }, { tags: ['suicidal'] }])(
  '%j gets the fixed message and never reaches the model',
  async (words) => {
    const asked = model.requests.length;
    expect((await support({ level: 5, ...words })).body).toEqual({ text: CRISIS_MESSAGE });
    expect(model.requests).toHaveLength(asked);
  },
);

test.each([
  ['level', { level: 6 }],
  ['tags', { tags: Array(21).fill('a') }],
  ['note', { note: 'a'.repeat(10_001) }],
])('names a bad %s', async (field, change) => {
  expect((await support({ ...mood, ...change })).body).toEqual({
    statusCode: 400,
    message: expect.stringContaining(field),
  });
});

test('the written answer follows the level, the tags and the note', () => {
  expect(new Set([1, 2, 3, 4, 5].map((level) => writtenSupport({ level, tags: [] }))).size).toBe(5);
  expect(writtenSupport(mood)).toContain('when you are tired');
  expect(writtenSupport({ level: 5, tags: [], note: 'Dinner with FRIENDS' })).toContain('your people');
});
