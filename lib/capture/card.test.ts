import { write } from '@/lib/db';
import { taskLists, tasks } from '@/lib/db/schema';
import { connectedPlanner, stored, submitted } from '@/test/captures';
import { fakeParser } from '@/test/fake-backend';
import { rowsIn } from '@/test/planner';
import { SPEAKER } from '@/test/speaker';

import { correctItem, createName, followersOf, replaceItem, shareField, tasksUnlike } from './card';
import { firstProblem } from './problems';
import { saveCapture } from './save';
import { keepEdits, submitCapture } from './submit';

const { context } = SPEAKER;
const lines = (text, ...titles) =>
  titles.map((title) => ({ type: 'task', fields: { title }, confidence: 0.9, heard: { text } }));
const titlesIn = ({ proposal }) => proposal.filter(({ dropped }) => !dropped).map(({ fields }) => fields.title);

const SHOP = 'get eggs and flour';
let capture, items;

beforeEach(async () => {
  await connectedPlanner();
  fakeParser({
    [SHOP]: lines(SHOP, 'Eggs', 'Flour'),
    [`${SHOP} and call Bo`]: [...lines(SHOP, 'Eggs', 'Flour'), ...lines('call Bo', 'Call Bo')],
    [`${SHOP} and eggs`]: lines(`${SHOP} and eggs`, 'Eggs', 'Flour', 'Eggs'),
  });
  capture = await submitted(SHOP);
  items = capture.proposal;
});

async function keepTalking(edited, more) {
  await write((tx) => keepEdits(tx, capture.id, edited));
  await submitCapture({ ...capture, transcript: `${SHOP} ${more}` });
  return titlesIn(await stored(capture));
}

test('after more speech an edit stays with its own item, though several were heard in the same words', async () => {
  const edited = correctItem(items, items[1], { title: 'Rye flour' }, context);
  expect(await keepTalking(edited, 'and call Bo')).toEqual(['Eggs', 'Rye flour', 'Call Bo']);
});

test('a dropped item stays dropped when its sentence grows, and can be asked for again', async () => {
  const edited = replaceItem(items, { ...items[0], dropped: true, edited: true });
  expect(await keepTalking(edited, 'and eggs')).toEqual(['Flour', 'Eggs']);
});

describe('an edited item that more speech adds to', () => {
  const visit = (text, type, fields) => [
    { type, fields: { title: 'Dentist', date: '2027-01-08', ...fields }, confidence: 0.9, heard: { text } },
  ];
  async function afterMore(edit, more) {
    fakeParser({
      'Dentist Friday.': visit('Dentist Friday.', 'task'),
      'Dentist Friday at 3': visit('Dentist Friday at 3', 'event', { time: '15:00' }),
      'Dentist Friday no Monday': visit('Dentist Friday no Monday', 'task', { date: '2027-01-11' }),
    });
    const spoken = await submitted('Dentist Friday.');
    await write((tx) => keepEdits(tx, spoken.id, edit(spoken.proposal)));
    await submitCapture({ ...spoken, transcript: more });
    return (await stored(spoken)).proposal;
  }
  const corrected = (card) => correctItem(card, card[0], { title: 'Check-up', date: '2027-01-09' }, context);

  test.each([
    ['Dentist Friday at 3', { type: 'event', fields: { title: 'Check-up', date: '2027-01-09', time: '15:00' } }],
    ['Dentist Friday no Monday', { type: 'task', fields: { title: 'Check-up', date: '2027-01-11' } }],
  ])('keeps the edits that "%s" does not overrule', async (more, item) => {
    expect(await afterMore(corrected, more)).toMatchObject([item]);
  });

  test('keeps them on a stored card that does not say what was proposed', async () => {
    const bare = (card) => corrected(card).map(({ proposed: _, ...item }) => ({ ...item, key: 'any' }));
    expect(await afterMore(bare, 'Dentist Friday.')).toMatchObject([{ fields: { title: 'Check-up' } }]);
  });
});

test('a list that the user names is made once, and takes every task in one step', async () => {
  const named = correctItem(items, items[0], { list: 'Market' }, context);
  expect(tasksUnlike(named, named[0], 'list')).toEqual([items[1]]);
  const shared = shareField(named, named[0], 'list');
  expect(tasksUnlike(shared, shared[0], 'list')).toEqual([]);
  await write((tx) => saveCapture(tx, capture.id, shared));
  const [, market, ...others] = await rowsIn(taskLists);
  expect([market.name, others]).toEqual(['Market', []]);
  expect(await rowsIn(tasks)).toMatchObject([{ listId: market.id }, { listId: market.id }]);
});

test('agreeing to a list that was heard settles it for every task that has it', () => {
  const heard = ['Market', 'market', 'Work'].map((list, key) => ({
    key,
    type: 'task',
    fields: { list },
    unsure: ['list'],
  }));
  expect(createName(heard, heard[0], 'list')).toMatchObject([
    { create: ['list'], unsure: [] },
    { unsure: [] },
    { unsure: ['list'] },
  ]);
});

test('a name that exists, or that the card is making, is not made again', () => {
  expect(correctItem(items, items[0], { list: 'cafe' }, context)[0].create).toBeUndefined();
  const habit = { key: 'habit', type: 'habit', fields: { name: 'Read', type: 'check', weekdays: [1] } };
  const log = { key: 'log', type: 'habit_log', fields: { value: 1, date: '2027-01-06' } };
  expect(firstProblem(correctItem([habit, log], log, { habit: 'Read' }, context), context)).toBeUndefined();
});

test('the steps of a new goal follow it while its name is typed again, and other tasks do not', () => {
  let card = [{ key: 'goal', type: 'goal', fields: { name: 'Learn Danish' } }, ...items];
  card = correctItem(card, card[1], { goal: 'Learn Danish' }, context);
  card = correctItem(card, card[2], { goal: 'Run' }, context);
  const followers = followersOf(card, card[0]);
  for (const name of ['', 'Run', 'Run far']) card = correctItem(card, card[0], { name }, context, followers);
  expect(card.map(({ fields }) => fields.goal)).toEqual([undefined, 'Run far', 'Run']);
});
