import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { answerParse, itemCard, parsed, TODAY } from './support/parse-answers';

test('check 2: a spoken expense is proposed as Food, and a double press of Save adds it once', async ({
  page,
  user,
}) => {
  await user.openSignedIn();
  await user.speak('spent 12.50 on lunch');
  for (const field of ['Amount: $12.50', 'Direction: Expense', 'Category: Food'])
    await expect(user.button(field)).toBeVisible();
  await user.button('Save').evaluate((save) => [save.click(), save.click()]);
  await expect(user.text('Saved expense: $12.50, Food')).toBeVisible();
  await page.goto('/money');
  await expect(user.screen('Money')).toContainText(/Expenses?\s*\$12\.50/);
});

test('a card is corrected, closed, found again with its edits, saved and undone', async ({ page, user }) => {
  await answerParse(page, [
    parsed(
      'task',
      { title: 'Delete mails', date: '2027-01-30' },
      { heard: { text: 'delete mails up to January 30th', fields: { date: 'up to January 30th' } } },
    ),
    parsed('task', { title: 'Call Bo', date: TODAY, time: '11:00', list: 'Friends' }, { unsure: ['time'] }),
    parsed(
      'journal',
      { kind: 'note', text: 'dentist friday at 3pm' },
      { confidence: 0.4, heard: { text: 'dentist friday at 3pm' } },
    ),
    parsed('mood', { level: 3, tags: [] }),
  ]);
  await user.openSignedIn();
  await user.speak('four things');
  await expect(user.text('Check this one. What is it?')).toHaveCount(1);
  expect((await new AxeBuilder({ page }).include('[data-testid="screen-Review"]').analyze()).violations).toEqual([]);

  await user.button('Date: Sat, Jan 30').click();
  await page.getByRole('radio', { name: 'No date' }).click();
  await expect(user.button('Title: Delete mails up to January 30th')).toBeVisible();
  await expect(user.button(/^Time: 11:00\sAM, guessed$/)).toBeVisible();
  await user.button(/^Change to 11:00\sPM$/).click();
  await user.button('Create list').click();
  await page.getByRole('radio', { name: 'Event' }).click();
  await itemCard(page, 'Mood').getByRole('button', { name: 'Drop this item' }).click();

  await user.button('Add an item').click();
  await page.getByRole('radio', { name: 'Money', exact: true }).click();
  await user.button('Done').click();
  await user.button('Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Enter an amount.');
  await page.getByRole('textbox', { name: 'Amount' }).fill('4,20');
  await user.button('Done').click();

  await user.button('Close').click();
  await expect(user.text(/^Kept under/)).toBeVisible();
  await expect(user.button(/^four things Ready to review/)).toBeVisible();
  await page.reload();
  await user.button(/^four things/).click();
  for (const field of [
    /^Time: 11:00\sPM$/,
    'List: Friends',
    'Title: Dentist',
    'Date: Fri, Jan 8',
    'Amount: $4.20',
    'Put back',
  ])
    await expect(user.button(field)).toBeVisible();
  await user.button('Save').click();
  await expect(user.text(/^Saved 4 items/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Call Bo' })).toBeVisible();

  await user.button('Undo').click();
  await expect(page.getByRole('checkbox', { name: 'Call Bo' })).toHaveCount(0);
  await user.button(/^four things/).click();
  await user.button('Discard').click();
  await expect(user.text('To review')).toHaveCount(0);
  await user.button('Undo').click();
  await expect(user.text('To review')).toBeVisible();
});

test('every type has an editor for every field, and saves', async ({ page, user }) => {
  await answerParse(page, [
    parsed('task', {
      title: 'Pack',
      date: TODAY,
      time: '18:00',
      subtasks: ['Tent'],
      repeat: { every: 'week', interval: 1 },
    }),
    parsed('event', { title: 'Lunch', date: TODAY, time: '12:00', allDay: false }),
    parsed('journal', { kind: 'diary', text: 'A good day' }),
    parsed('transaction', {
      amountMinor: 500000,
      currency: 'KRW',
      direction: 'expense',
      category: 'Yachts',
      date: TODAY,
    }),
    parsed('habit', { name: 'Read', type: 'count', target: 20, unit: 'pages', weekdays: [1, 2, 3, 4, 5] }),
    parsed('habit_log', { habit: 'Read', value: 5, date: TODAY }),
    parsed('mood', { level: 4, tags: ['calm'] }),
    parsed('goal', { name: 'Run a marathon' }),
    parsed('money_goal', { name: 'Bike', targetMinor: 200000, currency: 'USD', deadline: '2027-06-30' }),
  ]);
  await user.openSignedIn();
  await user.speak('a busy day');
  await expect(user.button('Amount: ₩500,000')).toBeVisible();
  await expect(user.button('Category: Other')).toBeVisible();
  for (const type of ['Task', 'Event']) await itemCard(page, type).getByRole('button', { name: 'More fields' }).click();
  for (const field of await page
    .getByRole('group', { name: / item$/ })
    .locator('[aria-label*=": "], [aria-label^="Add "]')
    .all()) {
    await field.dispatchEvent('click');
    await expect(
      page.getByRole('dialog').locator('input, textarea, [role=radio], [role=checkbox]').first(),
    ).toBeVisible();
    await page.getByRole('dialog').getByLabel('Close').dispatchEvent('click');
  }
  await user.button('Save').click();
  await expect(user.text(/^Saved 9 items[^]*\n./)).toBeVisible();
});

test('a spoken change asks which task, shows before and after, or offers a new task', async ({ page, user }) => {
  await answerParse(page, [
    parsed('task', { title: 'Sales report', date: TODAY, time: '15:00' }),
    parsed('task', { title: 'Expense report' }),
  ]);
  await user.openSignedIn();
  await user.speakAndSave('two reports');

  await answerParse(page, [
    parsed('task_change', { action: 'reschedule', match: 'the report', date: '2027-01-07' }),
    parsed('task_change', { action: 'complete', match: 'feed the cat' }),
    parsed('task', { title: 'expense report' }),
  ]);
  await user.speak('some changes');
  await expect(user.text('You already have an open task “Expense report”.')).toBeVisible();
  await page.getByRole('radio', { name: /^Sales report/ }).click();
  await expect(page.getByRole('group', { name: /^From Today, 3:00\sPM to Tomorrow, 3:00\sPM$/ })).toBeVisible();
  await user.button('Add as a new task').click();
  await user.button('Save').click();
  await user.tab('Tasks');
  await expect(page.getByRole('checkbox', { name: 'Feed the cat' })).not.toBeChecked();
  await expect(user.text(/Tomorrow, 3:00\sPM/)).toBeVisible();
});

test('the words are fixed and read again, and "Monday" gives a card that saves', async ({ page, user }) => {
  await user.openSignedIn();
  await user.speak('by milk');
  await user.button(/^Type: /).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Goal', exact: true }).click();
  await user.button('Fix the words: by milk').click();
  await user.field('What you said').fill('buy milk tomorrow at 9');
  await user.button('Read again').click();
  await expect(user.button('Title: Buy milk')).toBeVisible();
  await user.button(/^Time: /).click();
  await page.getByRole('radio', { name: /^4\sPM$/ }).click();
  await expect(user.button(/^Time: 4:00\sPM$/)).toBeVisible();
  await user.button('Discard').click();

  await user.speak('Monday');
  await expect(user.button(/^(Title|Text): Monday/)).toBeVisible();
  await user.button('Save').click();
  await expect(user.text(/^Saved .*“Monday”/)).toBeVisible();
});

test('Keep talking adds to the card, and keeps the edits made so far', async ({ page, user }) => {
  const [milk, eggs] = ['Milk', 'Eggs'].map((title) => parsed('task', { title }, { heard: { text: title } }));
  await answerParse(page, [milk]);
  await user.openSignedIn();
  await user.speak('milk');
  await user.button('Title: Milk').click();
  await page.keyboard.type(', oat');
  await page.keyboard.press('Enter');
  await answerParse(page, [milk, eggs]);
  await user.button('Keep talking').click();
  await user.say('and eggs');
  await user.button('Stop').click();
  for (const name of ['Fix the words: milk and eggs', 'Title: Milk, oat', 'Title: Eggs'])
    await expect(user.button(name)).toBeVisible();
});

test('a list that several items name is asked about once, and made for them all', async ({ page, user }) => {
  const goods = ['Milk', 'Eggs', 'Coffee'];
  await answerParse(
    page,
    goods.map((title) => parsed('task', { title, list: 'Shopping' })),
  );
  await user.openSignedIn();
  await user.speak('some shopping');
  await expect(user.button('Create list')).toHaveCount(1);
  await itemCard(page, 'Task').first().getByRole('button', { name: 'Drop this item' }).click();
  await user.button('Create list').click();
  await user.button('Save').click();
  await user.tab('Tasks');
  await user.tab('Shopping');
  await expect(user.screen('Tasks').getByRole('checkbox')).toHaveCount(2);
});

test.describe('on a 24-hour clock', () => {
  test.use({ locale: 'de-DE' });

  test('the flip shows the other time, and is not offered for a time that cannot be misread', async ({ user }) => {
    await user.openSignedIn();
    await user.speak('call the bank tomorrow at 9');
    await expect(user.button(/^Change to /)).toContainText('21:00');
    await user.button('Discard').click();
    await user.speak('call the bank tomorrow at 15:30');
    await expect(user.button('Time: 15:30')).toBeVisible();
    await expect(user.button(/^Change to /)).toHaveCount(0);
  });
});
