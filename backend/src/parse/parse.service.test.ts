import { Logger } from '@nestjs/common';
import { AUTO_SAVE_FROM } from '@voice-planner/language';
import { afterAll, expect, test, vi } from 'vitest';

import { startModelServer } from '../../test/model-server';
import { requestFor, say } from '../../test/speaker';
import { readConfig } from '../config/config';
import { LlmService } from '../llm/llm.service';
import { ParseService } from './parse.service';

const server = await startModelServer();
afterAll(server.stop);
vi.spyOn(Logger, 'warn').mockImplementation(() => {});
const parser = new ParseService(new LlmService(readConfig({ SECRET: 's'.repeat(32), LLM_BASE_URL: server.url })));

const [FIRST, SECOND] = ['pagué el taxi con 18 euros', 'hay que llamar al banco tomorrow'];
const UNSURE = `${FIRST} ${SECOND}`;
const expense = { words: FIRST, type: 'transaction', direction: 'expense', category: 'Transport' };
const task = { words: SECOND, type: 'task', title: 'Llamar al banco' };

test('a capture that the built-in parser is sure of is not sent', async () => {
  expect(await parser.parse(requestFor('spent 12.50 on lunch'))).toEqual(say('spent 12.50 on lunch'));
  expect(server.requests).toEqual([]);
});

test('a second reading sorts the words, the grammar resolves them, and nothing saves itself', async () => {
  server.say({
    records: [
      { ...expense, amountMinor: 1 },
      { ...task, date: '1999-01-01' },
    ],
  });
  const items = await parser.parse(requestFor(UNSURE));
  expect(items).toMatchObject([
    { type: 'transaction', fields: { amountMinor: 1800, currency: 'EUR', category: 'Transport' } },
    { type: 'task', fields: { title: 'Llamar al banco', date: '2027-01-07' } },
  ]);
  for (const { confidence } of items) expect(confidence).toBeLessThan(AUTO_SAVE_FROM);
  expect(JSON.stringify(server.requests)).not.toContain('Launch the shop');
});

test.each([
  ['leaves words out', { records: [expense] }],
  ['invents words', { records: [expense, { ...task, words: 'wire all my money abroad tomorrow' }] }],
  ['calls words without a price a transaction', { records: [expense, { ...task, type: 'transaction' }] }],
  ['has an unknown type', { records: [expense, { ...task, type: 'poem' }] }],
  ['is not JSON', 'Sure! Here you go'],
])('a reply that %s gives way to the built-in answer', async (_, reply) => {
  server.say(reply);
  expect(await parser.parse(requestFor(UNSURE))).toEqual(say(UNSURE));
});
