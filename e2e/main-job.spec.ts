import { expect, test } from './support/fixtures';

test('check 1: a spoken task is reviewed, saved, and found in Inbox and on tomorrow’s Today', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.button('Sign in').click();
  await user.signInByCode('first@example.com');
  await user.speak('buy milk tomorrow at 9');
  await expect(user.screen('Review')).toContainText(/Tomorrow.*9:00\sAM/);
  await user.button('Save').click();
  await expect(user.button('Undo')).toBeVisible();

  await page.goto('/tasks');
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
  await page.clock.setSystemTime('2027-01-07T12:00:00Z');
  await page.goto('/');
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
});

test('check 11: an empty app shows the prompt and no sample records', async ({ page, user }) => {
  await page.goto('/');
  await expect(user.text("Nothing yet — tap the mic and say what's on your mind.")).toBeVisible();
  await expect(user.text(/AI parsing needs sign-in/)).toBeVisible();
  await user.tab('Tasks');
  await expect(user.text('Inbox is clear')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
