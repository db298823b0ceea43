import { readTypedAmount } from '@voice-planner/language';

import { formatMoney } from '@/lib/common/format';
import { read, undo, write } from '@/lib/db';
import { transactions } from '@/lib/db/schema';
import { freshPlanner, rowsIn } from '@/test/planner';

import { allCategories, categoryNames, createCategory, deleteCategory, renameCategory } from './categories';
import { findCurrencies } from './currencies';
import { addSavings, allMoneyGoals, createMoneyGoal, readSavedAmount, updateMoneyGoal } from './money-goals';
import { summarise } from './summary';
import { createTransaction, recentCurrencies, spentOn, transactionsInMonth, updateTransaction } from './transactions';

beforeEach(freshPlanner);

const LUNCH = { amountMinor: 1250, currency: 'USD', direction: 'expense', category: 'Food', date: '2027-01-06' };
const add = (fields = {}) => write((tx) => createTransaction(tx, { ...LUNCH, ...fields }));
const january = async (main = 'USD') => summarise(await read((db) => transactionsInMonth(db, '2027-01-15')), main);
const categoriesUsed = async () => (await rowsIn(transactions)).map(({ category }) => category);

test('a month’s totals run from its first day to its last, and net is income less expense', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) await add({ date, amountMinor: 10 });
  await add({ category: 'Bills', amountMinor: 30 });
  await add({ direction: 'income', category: 'Salary', amountMinor: 45 });
  expect(await january()).toEqual([
    {
      currency: 'USD',
      netMinor: -5,
      income: { totalMinor: 45, categories: [{ name: 'Salary', amountMinor: 45 }] },
      expense: {
        totalMinor: 50,
        categories: [
          { name: 'Bills', amountMinor: 30 },
          { name: 'Food', amountMinor: 20 },
        ],
      },
    },
  ]);
});

test('an empty month is zero in the chosen currency', async () => {
  expect(await january('EUR')).toMatchObject([{ currency: 'EUR', netMinor: 0 }]);
});

test('500,000 won is stored as 500000, shown as ₩500,000, and never added to dollars', async () => {
  await add({ currency: 'KRW', amountMinor: readTypedAmount('500,000', 'KRW').amountMinor });
  await add();
  await add({ currency: 'EUR', direction: 'income' });
  const spent = await read((db) => spentOn(db, '2027-01-06'));
  expect(spent).toEqual([
    { currency: 'KRW', amountMinor: 500_000 },
    { currency: 'USD', amountMinor: 1250 },
  ]);
  expect((await january()).map(({ currency, netMinor }) => formatMoney(netMinor, currency))).toEqual([
    '-$12.50',
    '€12.50',
    '-₩500,000',
  ]);
});

test('an unknown category, or one of the other direction, becomes Other', async () => {
  for (const category of ['FOOD', 'Yachts', 'Salary']) await add({ category });
  expect(await categoriesUsed()).toEqual(['Food', 'Other', 'Other']);
});

test('an edit can clear the note', async () => {
  const id = await add({ note: 'Lunch' });
  await write((tx) => updateTransaction(tx, id, { ...LUNCH, note: ' ' }));
  expect(await rowsIn(transactions)).toMatchObject([{ note: null }]);
});

test('one’s own category takes its transactions along when renamed, and leaves them in Other when deleted', async () => {
  const own = async () => (await read(allCategories)).find(({ isDefault }) => !isDefault);
  await write((tx) => createCategory(tx, 'expense', ' Pets '));
  await write((tx) => createCategory(tx, 'income', 'Pets'));
  expect((await read(categoryNames)).expense.slice(-2)).toEqual(['Pets', 'Other']);
  await add({ category: 'pets' });
  await add({ category: 'pets', direction: 'income' });
  const pets = await own();
  await write((tx) => renameCategory(tx, pets, 'Dog'));
  expect(await categoriesUsed()).toEqual(['Dog', 'Pets']);
  const dog = await own();
  await write((tx) => deleteCategory(tx, dog), { undoable: true });
  expect(await categoriesUsed()).toEqual(['Other', 'Pets']);
  await undo();
  expect(await categoriesUsed()).toEqual(['Dog', 'Pets']);
});

test('a category cannot take a name in use, and the built-in ones stay', async () => {
  await expect(write((tx) => createCategory(tx, 'expense', 'food'))).rejects.toThrow('called “Food”');
  const [food] = await read(allCategories);
  await expect(write((tx) => deleteCategory(tx, food))).rejects.toThrow('built-in');
});

test('savings add up, a reached goal goes last, and a deadline can be removed', async () => {
  const bike = { name: 'Bike', targetMinor: 200_000, currency: 'USD', deadline: '2027-06-30' };
  await write((tx) => createMoneyGoal(tx, { ...bike, name: 'House', deadline: undefined }));
  const id = await write((tx) => createMoneyGoal(tx, bike));
  await write((tx) => addSavings(tx, id, 150_000));
  expect(await read(allMoneyGoals)).toMatchObject([{ name: 'Bike', savedMinor: 150_000 }, { name: 'House' }]);
  await write((tx) => addSavings(tx, id, 50_000));
  expect(await read(allMoneyGoals)).toMatchObject([{ name: 'House' }, { name: 'Bike', savedMinor: 200_000 }]);
  await write((tx) => updateMoneyGoal(tx, id, { ...bike, deadline: undefined, savedMinor: 5 }));
  expect((await read(allMoneyGoals))[1]).toMatchObject({ deadline: null, savedMinor: 5 });
});

test.each([
  ['', 0],
  ['$0.00', 0],
  ['0,50', 50],
  ['1,234.50', 123_450],
  ['lots', undefined],
])('reads “%s” saved so far', (typed, amountMinor) => {
  expect(readSavedAmount(typed, 'USD').amountMinor).toBe(amountMinor);
});

test.each([
  ['yen', 'JPY'],
  ['Swiss fr', 'CHF'],
  [' kwd ', 'KWD'],
  ['dollar', 'NZD'],
  ['all', 'ALL'],
  ['', 'NZD'],
  ['doubloon', undefined],
])('someone who uses NZD and looks for “%s” finds %s first', (search, code) => {
  expect(findCurrencies(search, ['NZD'])[0]).toBe(code);
});

test('the currencies in recent use are listed once each, latest first', async () => {
  for (const currency of ['KWD', 'USD', 'THB', 'KWD']) await add({ currency });
  expect(await read(recentCurrencies)).toEqual(['KWD', 'THB', 'USD']);
});
