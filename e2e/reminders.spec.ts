import { expect, test } from './support/fixtures';

test('check 10: a task done before its reminder stays quiet, while another reminds, snoozes and is done', async ({
  page,
  user,
}) => {
  const reminder = page.getByRole('alert', { name: 'Reminder' });
  const checkbox = (name) => page.getByRole('checkbox', { name });
  await page.goto('/tasks');
  for (const title of ['Post the letter', 'Call the bank']) {
    await user.field('Add a task').fill(`${title} today at 11am`);
    await user.button('Add').click();
    await user.screen('Tasks').getByRole('button', { name: title }).first().click();
    await user.screen('TaskEdit').getByRole('button', { name: 'Reminder' }).click();
    await page.getByRole('radio', { name: '10 min before' }).click();
    await expect(user.text(/reminders appear only while this page is open/)).toBeVisible();
    await user.button('Save').click();
    await expect(user.screen('TaskEdit')).toBeHidden();
  }
  await expect(checkbox('Call the bank')).toBeVisible();
  // Reminders are set again from the database at each start.
  await page.reload();
  await checkbox('Post the letter').click();
  await expect(checkbox('Post the letter')).toBeHidden();

  await page.clock.fastForward('51:00');
  await expect(reminder).toContainText(/Call the bank.*Today, 11:00\sAM/);
  await expect(reminder).not.toContainText('more after this');
  await user.button('Snooze').click();
  await expect(user.text('Snoozed “Call the bank” for 10 minutes')).toBeVisible();
  await expect(reminder).toBeHidden();
  // Reads take turns, so once Today has drawn the task the snooze has been scheduled too.
  await user.tab('Today');
  await expect(user.screen('Today').getByRole('checkbox', { name: 'Call the bank' })).toBeVisible();
  await user.tab('Tasks');
  await page.clock.fastForward('10:30');
  await reminder.getByRole('button', { name: 'Done' }).click();
  await expect(checkbox('Call the bank')).toBeHidden();
  await expect(reminder).toBeHidden();
});
