import { read } from '@/lib/db';
import { INBOX_ID } from '@/lib/db/schema';
import { enqueue } from '@/lib/db/queue';
import { freshPlanner } from '@/test/planner';
import { act, add, tick, titlesOf } from '@/test/tasks';

import { findOpenTasks } from './match';
import { completedInList, completedTasks, listedTasks, prepareSearch, searchTasks, upcomingTasks } from './queries';
import { deletedTasks, deleteTasks } from './trash';

beforeEach(freshPlanner);

test.each([
  ['CAFE', ['Café run', 'Old cafe']],
  ['%', ['Raise by 5%']],
  ['_', ['rename my_file']],
  ['beans  cafe', ['Café run']],
  ['МОЛОКО', ['Купить молоко']],
  ['🎂', ['Bake 🎂']],
  ['  ', []],
])('a search for "%s" finds %j', async (text, expected) => {
  await tick(await add('Old cafe'));
  const gone = await add('Deleted cafe');
  await act((tx) => deleteTasks(tx, [gone]));
  await add({ title: 'Café run', notes: 'Beans' });
  for (const title of ['Raise by 5%', 'rename my_file', 'Купить молоко', 'Bake 🎂']) await add(title);
  await read(prepareSearch);
  expect(titlesOf(await read((db) => searchTasks(db, 10, text)))).toEqual(expected);
});

test.each([
  ['call the bank', ['Call the bank']],
  ['called the bank', ['Call the bank']],
  ['bank', ['Call the bank', 'Call the bank about the loan']],
  ['the report', ['Expense report', 'Write the quarterly reports']],
  ['bought milk', ['Buy milk']],
  ['write the annual report', ['Write the quarterly reports']],
  ['slide', ['Prepare slides']],
  ['ordered the battery', ['Order batteries']],
  ['the sofa', []],
  ['call the dentist', []],
  ['pay rent', []],
])('the words "%s" name %j', async (words, expected) => {
  await tick(await add('Pay rent'));
  const titles =
    'Call the bank|Call the bank about the loan|Call mum|Expense report|Write the quarterly reports|Buy milk|Prepare slides|Order batteries';
  for (const title of titles.split('|')) await add(title);
  expect(titlesOf(await read((db) => findOpenTasks(db, words)))).toEqual(expected);
});

test.each([
  ['a list', 'tasks_by_list', (db) => listedTasks(db, 30, INBOX_ID)],
  ['Upcoming', 'tasks_by_due', (db) => upcomingTasks(db, 30, '2027-01-06')],
  ['Completed', 'tasks_by_done', (db) => completedTasks(db, 30)],
  ['a list’s day of ticks', 'tasks_by_done', (db) => completedInList(db, 30, INBOX_ID, '2027-01-06')],
  ['a search', 'tasks_by_done', (db) => searchTasks(db, 30, 'milk')],
  ['Recently deleted', 'tasks_in_trash', (db) => deletedTasks(db, 30)],
])('%s is read in order from %s, with no sort', async (_, index, query) => {
  const plans = await enqueue(async (connection) => {
    const statements = [];
    connection.onStatement = (sql) => statements.push(sql);
    await query(connection.db);
    connection.onStatement = undefined;
    const explain = (sql) =>
      connection.file.getAllAsync(
        `EXPLAIN QUERY PLAN ${sql}`,
        (sql.match(/\?/g) ?? []).map(() => 1),
      );
    return (await Promise.all(statements.map(explain))).map((steps) => steps.map(({ detail }) => detail).join('; '));
  });
  expect(plans).not.toEqual([]);
  for (const plan of plans) {
    expect(plan).toContain(`SEARCH tasks USING INDEX ${index}`);
    expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
  }
});
