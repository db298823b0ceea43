import { history } from '../test/history';
import { expect, test } from './support/fixtures';
import { dragMouse, holdFingerUntil, slideFinger } from './support/gestures';
import { fillWith } from './support/restore';

const boxesOn = (user) => user.screen('Today').getByRole('checkbox');
const orderOn = (user) => boxesOn(user).evaluateAll((boxes) => boxes.map((box) => box.getAttribute('aria-label')));

async function enter(user, label, ...titles) {
  for (const title of titles) {
    await user.field(label).fill(title);
    await user.field(label).press('Enter');
    await expect(user.text(title).first()).toBeVisible();
  }
}

/** Comes back to the app, which was left open, at a time in New York. */
async function resumeAt(page, wall) {
  await page.clock.setSystemTime(`${wall}:00-05:00`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test.describe('from Monday morning', () => {
  test.use({ startTime: '2027-01-04T13:00:00Z' });

  test('a full week is planned, worked, carried over and counted', async ({ page, user }) => {
    const today = user.screen('Today');
    const tick = (name) => today.getByRole('checkbox', { name }).click();
    const look = (name) => page.getByRole('radio', { name }).click();
    const add = (...titles) => enter(user, 'Add or find a task', ...titles);
    const done = () => user.button('Done').click();

    await test.step('Monday: a goal, a plan in the user’s order, and tomorrow planned tonight', async () => {
      await page.goto('/goals');
      await user.button('Set a goal').click();
      await user.button('Save').click();
      await expect(user.text('Enter a name.')).toBeVisible();
      await user.field('Name').fill('Run a marathon');
      await user.field('Why it matters').fill('To feel strong');
      await user.field('Target day').fill('2027-10-01');
      await user.button('Save').click();
      await expect(user.text('8 months left')).toBeVisible();
      await user.button(/^Run a marathon/).click();
      await enter(user, 'Add or find a step', 'Buy shoes', 'Run 5k');
      await user.button('Plan Buy shoes for today').click();
      await user.button('Back').click();

      await user.tab('Today');
      await user.button('Plan my day').click();
      await add('Write the report', 'Call the bank');
      await user.button('Options for Call the bank').click();
      await user.button('Move up').click();
      await expect(user.text('2 of 3')).toBeVisible();
      await user.button('Close').click();
      await done();
      await expect.poll(() => orderOn(user)).toEqual(['Buy shoes', 'Call the bank', 'Write the report']);
      await tick('Buy shoes');
      await tick('Call the bank');
      await expect(today).toContainText('2 of 3 done');

      await look('Tomorrow');
      await user.button(/^Plan tomorrow/).click();
      await expect(user.screen('Plan')).toContainText(/Next steps.*Run 5k.*Run a marathon/);
      await user.button('Plan Run 5k').click();
      await done();
      await expect(today).toContainText(/Tomorrow.*0 of 1 done/);
    });

    await test.step('Tuesday: yesterday’s leftover is offered, and is not overdue', async () => {
      await resumeAt(page, '2027-01-05T07:00');
      await expect(today).toContainText('TodayTuesday, January 5');
      await expect(today).toContainText(/1 left unfinishedWrite the report/);
      await expect(today).not.toContainText('Overdue');
      await user.button('Plan the unfinished for today').click();
      await expect(today).toContainText('0 of 2 done');
      await tick('Run 5k');
      await user.button('Plan my day').click();
      await user.button('Move rest to tomorrow').click();
      await expect(today).toContainText(/1 of 2 done.*1 put off/);
    });

    await test.step('Wednesday to Sunday', async () => {
      await resumeAt(page, '2027-01-06T07:00');
      await look('Yesterday');
      await expect(today).toContainText(/Write the reportNot done that day/);
      await look('Today');
      await tick('Write the report');
      await look('Fri, Jan 8');
      await user.button(/^Plan Friday/).click();
      await add('Clean the bike', 'Send invoices');
      const handles = user.screen('Plan').getByTestId('drag-handle');
      await expect(handles).toHaveCount(2);
      await dragMouse(page, handles.last(), 0, -70);
      await expect(user.screen('Plan')).toContainText(/Send invoices.*Clean the bike/);
      await done();
      await expect.poll(() => orderOn(user)).toEqual(['Send invoices', 'Clean the bike']);

      await resumeAt(page, '2027-01-08T07:00');
      await expect(today).toContainText('TodayFriday, January 8');
      await tick('Send invoices');
      await expect(today).toContainText('1 of 2 done');
      await resumeAt(page, '2027-01-10T07:00');
      await user.button(/^Plan my day/).click();
      await user.button('Plan Clean the bike').click();
      await done();
      await tick('Clean the bike');
    });

    await test.step('the week’s figures stay as they were lived', async () => {
      await user.button('Progress').click();
      await expect(user.text('6 of 9 planned tasks done on the day')).toBeVisible();
      const byDay = 'Plan completion by day: Mon 67%, Tue 50%, Wed 100%, Thu none, Fri 50%, Sat none, Sun 100%';
      await expect(page.getByRole('img', { name: byDay })).toBeVisible();
      await resumeAt(page, '2027-01-11T07:00');
      await expect(page.getByRole('img', { name: /by week.*Jan 4 67%, Jan 11 none/ })).toBeVisible();
    });

    await test.step('the goal is achieved, reopened and deleted, and its tasks stay', async () => {
      await page.goto('/goals');
      await expect(user.screen('Goals')).toContainText(/2 of 2 steps.*No next step/);
      await user.button(/^Run a marathon/).click();
      await user.button('Mark as achieved').click();
      await user.button('Reopen goal').click();
      await user.button('Delete goal').click();
      await expect(user.text('No goals yet')).toBeVisible();
      await page.goto('/tasks/completed');
      await expect(page.getByRole('checkbox', { name: 'Run 5k' })).toBeChecked();
    });
  });
});

test('Today holds the whole day, and turns at midnight and on resume', async ({ page, user }) => {
  const file = history({ days: 2, tasks: 10 });
  const [template] = file.records.tasks;
  const task = (id, title, rest = {}) => ({ ...template, id, title, done: false, doneAt: null, dueAt: null, ...rest });
  Object.assign(file.records, {
    planEntries: [],
    tasks: [
      task('trip', 'Trip to Rome'),
      task('pack', 'Pack', { parentId: 'trip', dueAt: '2027-01-06' }),
      ...[1, 2, 3, 4].map((date) => task(`late${date}`, `Late ${date}`, { dueAt: `2027-01-0${date}` })),
    ],
    transactions: file.records.transactions.map((spent) => ({ ...spent, amountMinor: 250 })),
    moodLogs: file.records.moodLogs.map((mood) => ({ ...mood, level: 4 })),
  });
  await fillWith(page, file);
  const today = user.screen('Today');
  await expect(today).toContainText(
    /Due.*Pack.*Trip to Rome.*Overdue.*Events.*Habits.*Latest moodGood.*Spent today\$7\.50/,
  );
  await user.button('See all overdue').click();
  await expect(user.screen('DayList').getByRole('checkbox')).toHaveCount(4);
  await user.button('Back').click();

  const meditate = today.getByRole('checkbox', { name: 'Meditate' });
  await resumeAt(page, '2027-01-06T23:50');
  await expect(meditate).toBeChecked();
  await resumeAt(page, '2027-01-07T07:00');
  await expect(today).toContainText('Thursday, January 7');
  await expect(meditate).not.toBeChecked();
  await meditate.click();
  await expect(meditate).toBeChecked();
  await user.button('Habits').click();
  await expect(page.getByRole('checkbox', { name: 'Meditate, Today' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Meditate, Yesterday' })).toBeChecked();
  await user.button('Back').click();

  await resumeAt(page, '2027-01-07T23:59');
  await page.clock.fastForward('01:00');
  await expect(today).toContainText('Friday, January 8');
  await expect(meditate).not.toBeChecked();
});

test('a plan and a goal read typed dates as quick add does, and let them be taken back', async ({ page, user }) => {
  await page.goto('/');
  await user.button(/^Plan my day/).click();
  const field = user.field('Add or find a task');
  await field.fill('dentist fri 3pm');
  await expect(user.button(/^Remove .*3:00/)).toBeVisible();
  await field.press('Enter');
  await field.fill('watch Friday Night Lights on saturday');
  await user.button(/^Remove /).click();
  await field.press('Enter');
  await expect(user.button('Options for Watch Friday Night Lights on saturday')).toBeVisible();
  await field.fill('half a thought');
  await user.button('Done').click();
  await user.button('Keep editing').click();
  await field.clear();
  await user.button('Done').click();
  await expect(user.screen('Today')).toContainText(/0 of 2 done.*Dentist.*3:00/);
  await user.button('Settings').first().click();
  await expect(user.screen('Settings')).toBeVisible();

  await page.goto('/goals');
  await user.button('Set a goal').click();
  await user.field('Name').fill('Run a marathon');
  await user.button('Save').dblclick();
  await user.field('Add or find a step').fill('buy shoes tomorrow');
  await user.button('Add as new').click();
  await expect(user.screen('Goals')).toContainText(/Buy shoes.*Tomorrow/);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a task is added on Today, put off by a swipe, and brought back by a long press', async ({ page, user }) => {
    await page.goto('/');
    const today = user.screen('Today');
    await enter(user, 'Add a task for today', 'Iron');
    await expect(today).toContainText('0 of 1 done');
    await expect(user.field('Add a task for today')).toBeFocused();
    await slideFinger(page, user.text('Iron'), 150, 0);
    await expect(user.text('Planned “Iron” for tomorrow')).toBeVisible();
    await page.getByRole('radio', { name: /^Tomorrow/ }).click();
    await holdFingerUntil(page, user.text('Iron'), page.getByRole('dialog'));
    await page.getByRole('radiogroup', { name: 'Plan for' }).getByRole('radio', { name: 'Today' }).click();
    await user.tab('Today');
    await expect(today).toContainText(/January 6.*0 of 1 done.*Iron/);
  });
});

test.describe('travelling', () => {
  // A zone that Playwright has set cannot be changed.
  test.use({ timezoneId: '' });

  test('a repeat keeps its hour through a clock change and a flight, offline', async ({ page, context, user }) => {
    const browser = await context.newCDPSession(page);
    const flyTo = (timezoneId) => browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await flyTo('America/New_York');
    await page.goto('/tasks');
    await resumeAt(page, '2027-03-13T07:00');
    await user.field('Add a task').fill('take pills every day at 9am');
    await user.field('Add a task').press('Enter');
    await expect(user.screen('Tasks').getByRole('checkbox', { name: 'Take pills' })).toBeVisible();
    await user.tab('Today');
    await context.setOffline(true);
    const today = user.screen('Today');
    const open = today.getByRole('checkbox', { name: 'Take pills', checked: false });
    await open.click();
    await expect(open).toHaveCount(0);

    await resumeAt(page, '2027-03-14T06:00');
    await expect(today).toContainText(/Sunday, March 14.*Due.*Take pills.*9:00/);
    // A week is missed, and only one is waiting.
    await resumeAt(page, '2027-03-21T06:00');
    await expect(today).toContainText(/Sunday, March 21.*Overdue.*Take pills/);
    await open.click();
    await expect(today).not.toContainText('Overdue');
    await expect(today).toContainText(/Due.*Take pills.*Today, 9:00/);
    await open.click();
    await expect(open).toHaveCount(0);
    await expect(today).toContainText(/Done.*Take pills/);
    await expect(today).not.toContainText(/Nothing (yet|for today)/);

    await flyTo('Asia/Tokyo');
    await resumeAt(page, '2027-03-21T17:00');
    await expect(today).toContainText(/Monday, March 22.*Take pills.*9:00/);
    await expect(open).toHaveCount(1);
  });
});

test('a goal with many steps shows a screenful, and the rest on request', async ({ page, user }) => {
  await page.goto('/goals');
  await user.button('Set a goal').click();
  await user.field('Name').fill('Read more');
  await user.button('Save').click();
  await user
    .field('Add or find a step')
    .fill(Array.from({ length: 32 }, (_, i) => `Book ${'i'.repeat(i + 1)}`).join('\n'));
  await user.button('Add 32 tasks').click();
  await user.button(/^Read more/).click();
  const steps = user.screen('Goal').getByRole('checkbox');
  for (const shown of [10, 30]) {
    await expect(steps).toHaveCount(shown);
    await user.button('Show more').click();
  }
  await expect(steps).toHaveCount(32);
  await expect(user.button('Show more')).toBeHidden();
});
