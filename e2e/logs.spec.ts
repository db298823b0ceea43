import { expect, test } from './support/fixtures';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true }).filter({ visible: true });
const figure = (page, name) => page.getByRole('group', { name, exact: true }).filter({ visible: true });

test('check 2: a spoken expense is proposed under Food and raises the month’s total by 12.50', async ({
  page,
  user,
}) => {
  await user.openSignedIn('/money');
  await expect(figure(page, 'Expense: $0.00')).toBeVisible();
  await user.button('Add a transaction').click();
  await user.field('Amount').fill('1.2.3');
  await user.button('Save').click();
  await expect(user.text('Check the separators in this amount.')).toBeVisible();
  await user.field('Amount').fill('$1,234.50');
  await user.button('New category').click();
  await user.field('Category name').fill('Pets');
  await user.button('Save category').click();
  await expect(radio(page, 'Pets')).toBeChecked();
  await user.button('Save').click();
  await expect(figure(page, 'Expense: $1,234.50')).toBeVisible();

  await user.button('Back').click();
  await user.speak('spent 12.50 on lunch');
  await expect(user.screen('Review')).toContainText('12.50');
  await expect(user.screen('Review')).toContainText('Food');
  await user.button('Save').click();
  await expect(user.button('Start voice capture')).toBeVisible();
  await page.goto('/money');
  await expect(figure(page, 'Expense: $1,247.00')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['Pets$1,234.50', 'Food$12.50']);
  await expect(user.screen('Money').locator('svg path')).toHaveCount(2);

  await user.button(/^Pets/).click();
  await radio(page, 'Income').click();
  await user.field('Amount').fill('20,50');
  await user.button('Save').click();
  await expect(figure(page, 'Net: $8.00')).toBeVisible();
  await user.button(/^Other/).click();
  await user.button('Delete transaction').click();
  await expect(figure(page, 'Net: -$12.50')).toBeVisible();
  await user.button('Undo').click();
  await expect(figure(page, 'Net: $8.00')).toBeVisible();
  await user.button('Previous month').click();
  await expect(user.text('Nothing in this month')).toBeVisible();

  await radio(page, 'Goals').click();
  await user.button('Add a goal').click();
  await user.field('Name').fill('Bike');
  await user.field('Target').fill('2000');
  await user.button('Save').click();
  await user.button('Add savings to Bike').click();
  await user.field('Amount').fill('500');
  await user.button('Save').click();
  await expect(page.getByRole('progressbar', { name: 'Bike' })).toHaveAttribute('aria-valuenow', '25');
  await user.button('Edit Bike').click();
  await user.button('Delete money goal').click();
  await expect(user.text('No money goals yet')).toBeVisible();
});

test.describe('on a Friday', () => {
  test.use({ startTime: '2027-01-08T15:00:00Z' });

  test('check 6: a Mon/Wed/Fri habit checked on Monday and Wednesday shows 67%', async ({ page, user }) => {
    await page.goto('/habits');
    await user.button('Add a habit').click();
    await user.field('Name').fill('Gym');
    for (const day of ['Tue', 'Thu', 'Sat', 'Sun']) await checkbox(page, day).click();
    await user.button('Save').click();
    await checkbox(page, 'Gym, Mon, Jan 4').click();
    await checkbox(page, 'Gym, Wed, Jan 6').click();
    await expect(checkbox(page, 'Gym')).not.toBeChecked();
    await user.button(/^Gym This\sweek\s67%$/).click();
    await expect(figure(page, 'This week: 67%')).toBeVisible();
    await expect(figure(page, 'Streak: 2 days')).toBeVisible();
    await expect(page.getByRole('img', { name: /^Weekly completion: .*Jan 4 67%$/ })).toBeVisible();

    await user.button('Archive habit').click();
    await user.button('Restore').click();
    await user.button('Delete habit').click();
    await user.button('Delete habit and logs').click();
    await expect(user.text('No habits yet')).toBeVisible();
    await user.button('Undo').click();
    await expect(user.button(/^Gym This\sweek\s67%$/)).toBeVisible();
  });
});

test('check 7: logging 8 of 8 glasses completes the day, and the next morning starts afresh', async ({
  page,
  user,
}) => {
  await page.goto('/habits');
  await user.button('New habit').click();
  await user.field('Name').fill('Water');
  await radio(page, 'Count').click();
  await user.field('Daily target').fill('8');
  await user.field('Unit').fill('glasses');
  await user.button('Save').click();
  await user.button('Water, Today: 0 of 8 glasses').click();
  await user.field('Count').fill('7');
  await user.button('Save').click();
  await expect(user.button('Water, Today: 7 of 8 glasses')).toBeVisible();
  await expect(checkbox(page, 'Water')).not.toBeChecked();
  await user.button('Add 1 to Water').click();
  await expect(checkbox(page, 'Water')).toBeChecked();

  await page.clock.fastForward('21:00:00');
  await expect(checkbox(page, 'Water')).not.toBeChecked();
  await user.button('Add 1 to Water').click();
  await expect(user.button('Water, Today: 1 of 8 glasses')).toBeVisible();
  await expect(user.button('Water, Yesterday: 8 of 8 glasses')).toBeVisible();
});

test('check 8: moods 2 and 4 on one day make a trend point of 3', async ({ page, user }) => {
  await user.openSignedIn('/mood');
  await radio(page, 'Low').click();
  await checkbox(page, 'tired').click();
  await user.button('Save').click();
  await expect(user.text(/Things feel heavier when you are tired/)).toBeVisible();
  await user.button('Log another mood').click();
  await radio(page, 'Good').click();
  await user.button('Save').click();
  const trend = page.getByRole('img', { name: /^Daily mood/ });
  await expect(trend).toHaveAccessibleName(/: Today 3$/);
  // The one point lies on the middle guide of the five. Both are read at once, as the reply above moves the chart.
  const [point, guide] = await trend
    .locator('path')
    .evaluate((path) =>
      [path, path.closest('svg').querySelectorAll('line')[2]].map((shape) => shape.getBoundingClientRect().toJSON()),
    );
  expect(point.y + point.height / 2).toBeCloseTo(guide.y + guide.height / 2, 0);

  await user.button(/^Low/).click();
  await radio(page, 'Great').click();
  await user.button('Save').click();
  await expect(trend).toHaveAccessibleName(/: Today 4.5$/);
  await user.button(/^Great/).click();
  await user.button('Delete mood').click();
  await expect(trend).toHaveAccessibleName(/: Today 4$/);
});

test('offline, Mood still answers, points to help, and outlives a chart that cannot load', async ({
  page,
  context,
  user,
}) => {
  await user.openSignedIn('/mood');
  await expect(user.text('No moods yet')).toBeVisible();
  await context.setOffline(true);
  await radio(page, 'Okay').click();
  await user.button('Save').click();
  await expect(user.text(/However today feels, be kind to yourself/)).toBeVisible();
  await expect(user.text('The chart needs a connection to load.')).toBeVisible();
  await expect(user.text('Today averages 3 of 5.')).toBeVisible();

  await user.button('Log another mood').click();
  await user.field('Note').fill('I don’t want to be here anymore');
  await expect(user.text(/call your local emergency number/)).toBeVisible();

  await context.setOffline(false);
  await expect(user.screen('Mood').locator('svg path')).toHaveCount(1);
});

test('a journal entry is written, searched, edited, deleted and brought back', async ({ page, user }) => {
  await page.goto('/journal');
  await expect(user.text('No entries yet')).toBeVisible();
  for (const [kind, text] of [
    ['Work', 'Met at the café'],
    ['Diary', 'A quiet day'],
  ]) {
    await user.button('New entry').click();
    await user.screen('JournalEdit').getByRole('radio', { name: kind }).click();
    await user.field('Text').fill(text);
    await user.button('Save').click();
  }
  const rows = user.button(/ · Today, /);
  await expect(rows).toHaveText([/A quiet day/, /Met at the café/]);
  await user.field('Search the journal').fill('CAFE');
  await expect(rows).toHaveText([/Met at the café/]);
  await radio(page, 'Diary').click();
  await expect(user.text('No entries match')).toBeVisible();
  await user.field('Search the journal').clear();

  await user.button(/A quiet day/).click();
  await user.field('Text').fill('A loud day');
  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Save').click();
  await user.button(/A loud day/).click();
  await user.button('Delete entry').click();
  await expect(user.text('No entries match')).toBeVisible();
  await user.button('Undo').click();
  await expect(rows).toHaveText([/A loud day/]);
});
