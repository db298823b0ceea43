import { expect, test } from './support/fixtures';

/** While the disk is full, SQLite's worker is not let to commit. */
const setDiskFull = (page, full) =>
  page.evaluate((refuse) => {
    const post = (window.realPost ??= Worker.prototype.postMessage);
    Worker.prototype.postMessage = function (message, ...rest) {
      if (refuse && /\bCOMMIT\b/.test(message.data?.source)) throw new Error('database or disk is full');
      post.call(this, message, ...rest);
    };
  }, full);

test('a failed write is shown, and what was typed or spoken is kept for another try', async ({ page, user }) => {
  await user.openSignedIn();
  await user.button('Journal').click();
  await user.button('New entry').click();
  const entry = user.screen('JournalEdit').getByRole('textbox');
  await entry.fill('Words worth keeping');
  await setDiskFull(page, true);
  await user.button('Save').click();
  await expect(user.text(/out of space/)).toBeVisible();
  await expect(entry).toHaveValue('Words worth keeping');
  await setDiskFull(page, false);
  await user.button('Save').click();
  await expect(user.button(/^Words worth keeping/)).toHaveCount(1);
  await user.button('Back').click();

  await setDiskFull(page, true);
  await user.speak('buy milk tomorrow');
  await expect(user.screen('Review').getByRole('alert')).toContainText('out of space');
  await page.goBack();
  await user.button(/^buy milk tomorrow Not stored yet/).click();
  await setDiskFull(page, false);
  await user.button('Try again').click();
  await expect(user.button('Title: Buy milk')).toBeVisible();
});

test('a crash in a screen shows a way back', async ({ page, user }) => {
  await user.openSignedIn();
  await user.speakAndSave('spent 12.50 on lunch');
  await expect(user.text('$12.50')).toBeVisible();
  // Money is the only screen here that shows a zero amount.
  await page.evaluate(() => {
    const { get } = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        return (amount) => {
          if (amount === 0) throw new Error('Broken on purpose');
          return get.call(this)(amount);
        };
      },
    });
  });
  await user.button('Money').click();
  await expect(user.text('This screen ran into a problem')).toBeVisible();
  await user.button('Go back').click();
  await expect(user.text('$12.50')).toBeVisible();
});

test('a new capture starts clear of the last one’s toast', async ({ user }) => {
  await user.openSignedIn();
  await user.speakAndSave('buy milk tomorrow');
  await expect(user.button('Undo')).toBeVisible();
  await user.button('Start voice capture').click();
  await user.say('pay the rent');
  expect(await user.button('Undo').count()).toBe(0);
});

test('a write that fails under a sheet is told inside the sheet', async ({ page, user }) => {
  await page.goto('/tasks/lists');
  await user.button('New list').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill('Garden');
  await setDiskFull(page, true);
  await page.keyboard.press('Enter');
  await expect(sheet.getByRole('alert')).toContainText('out of space');
  await expect(sheet.getByRole('textbox')).toHaveValue('Garden');
});
