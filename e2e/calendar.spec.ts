import { expect, test } from './support/fixtures';

test('an event is made by hand, spans its days, reminds, is edited, deleted and brought back', async ({
  page,
  user,
}) => {
  const day = (name) => page.getByRole('radio', { name });
  const calendar = user.screen('Calendar');
  await page.goto('/calendar');
  await expect(user.text('No events')).toBeVisible();
  await day('Friday, January 8').click();
  await user.button('New event').click();
  await expect(page.getByRole('switch', { name: 'Sync to device calendar' })).toBeDisabled();
  await expect(user.text(/A browser cannot reach your calendar/)).toBeVisible();
  await user.field('End day').fill('2027-01-07');
  await user.button('Save').click();
  await expect(user.text('Enter a title.')).toBeVisible();
  await expect(user.text('The event ends before it starts.')).toBeVisible();
  await user.field('Title').fill('Ski trip');
  await user.field('End day').fill('2027-01-10');
  await page.getByRole('radio', { name: '1 day before' }).click();
  await user.button('Save').click();
  await expect(calendar).toContainText(/Ski trip.*From 9:00\sAM · Day 1 of 3/);
  await day('Sunday, January 10, 1 event').click();
  await expect(calendar).toContainText(/Until 10:00\sAM · Day 3 of 3/);

  await user.tab('Today');
  await expect(day(/, not free$/)).toHaveText([/8$/, /9$/, /10$/]);
  await user.tab('Calendar');

  await page.clock.fastForward('23:01:00');
  const reminder = page.getByRole('alert', { name: 'Reminder' });
  await expect(reminder).toContainText(/Ski trip.*Tomorrow, 9:00\sAM/);
  await reminder.getByRole('button', { name: /Ski trip/ }).click();
  await expect(reminder).toBeHidden();
  await page.getByRole('switch', { name: 'All day' }).click();
  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Save').click();
  await expect(calendar).toContainText('All day · Day 3 of 3');

  await calendar.getByRole('button', { name: /Ski trip/ }).click();
  await user.button('Delete event').click();
  await expect(user.text('No events')).toBeVisible();
  await user.button('Undo').click();
  await expect(calendar).toContainText('Ski trip');
  await user.button('Next month').click();
  await expect(user.text('February 2027')).toBeVisible();
  await user.button('Go to today').click();
  await expect(day('Thursday, January 7, today')).toBeChecked();

  await page.goto('/event/no-such-event');
  await expect(user.text('This event is gone')).toBeVisible();
});

test('check 9: where there is no health store, the screen says that access is off', async ({ page, user }) => {
  await page.goto('/health');
  await expect(user.text('Health access is off')).toBeVisible();
  await expect(user.text(/A browser has no health store/)).toBeVisible();
  await expect(user.button('Connect health data')).toBeDisabled();
});
