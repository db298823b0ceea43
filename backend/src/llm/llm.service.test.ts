import { Logger } from '@nestjs/common';
import { afterAll, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { startModelServer } from '../../test/model-server';
import { readConfig } from '../config/config';
import { LlmService } from './llm.service';

const server = await startModelServer();
afterAll(server.stop);
const warn = vi.spyOn(Logger, 'warn').mockImplementation(() => {});

const serviceWith = (settings = {}) => new LlmService(readConfig({ SECRET: 's'.repeat(32), ...settings }));
const llm = serviceWith({ LLM_BASE_URL: server.url, LLM_MODEL: 'small', LLM_API_KEY: 'key' });
const question = { system: 'Be brief.', user: 'private', schema: z.object({ text: z.string() }), timeoutMs: 20_000 };

test('is off without an address', async () => {
  expect(await serviceWith().ask(question)).toBeUndefined();
});

test('constrains the reply to the schema and answers its value', async () => {
  server.say({ text: 'hello' });
  expect(await llm.ask(question)).toEqual({ text: 'hello' });
  expect(server.requests.at(-1)).toMatchObject({
    path: '/v1/chat/completions',
    authorization: 'Bearer key',
    body: { model: 'small', response_format: { json_schema: { schema: { required: ['text'] } } } },
  });
});

test.each([['private, and not JSON'], [{ text: 3 }]])('answers nothing to %j, and logs no words', async (reply) => {
  server.say(reply);
  expect(await llm.ask(question)).toBeUndefined();
  expect(JSON.stringify(warn.mock.calls)).not.toContain('private');
});

test('does not retry a failure', async () => {
  server.respondWith((response) => response.writeHead(503).end());
  const before = server.requests.length;
  expect(await llm.ask(question)).toBeUndefined();
  expect(server.requests).toHaveLength(before + 1);
});

test('gives up on a server that is silent, or that stalls after its headers', async () => {
  server.respondWith(() => {});
  expect(await llm.ask({ ...question, timeoutMs: 100 })).toBeUndefined();
  server.respondWith((response) => response.writeHead(200, { 'content-type': 'application/json' }).write('{'));
  expect(await llm.ask({ ...question, timeoutMs: 100 })).toBeUndefined();
});
