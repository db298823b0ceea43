import { history } from '../test/history';
import { expect, test } from './support/fixtures';
import { chooseFile, fillWith } from './support/restore';

async function exportFrom(page, user) {
  await page.goto('/settings');
  const download = page.waitForEvent('download');
  await user.button(/^Export/).click();
  return Buffer.concat(await (await (await download).createReadStream()).toArray()).toString();
}

test('check 12: delete all data empties every list and returns to Today; the export brings it back', async ({
  page,
  user,
}) => {
  await fillWith(page, history({ days: 10, tasks: 40 }));
  const exported = await exportFrom(page, user);
  await expect(user.text(/^Last export: Today/)).toBeVisible();
  await user.button('Delete all data').click();
  await user.button('Delete everything').click();
  await expect(user.text("Nothing yet — tap the mic and say what's on your mind.")).toBeVisible();

  const { taskLists, categories, ...rest } = JSON.parse(await exportFrom(page, user)).records;
  expect(Object.values(rest).flat()).toEqual([]);
  expect(taskLists).toMatchObject([{ name: 'Inbox' }]);
  expect(categories.filter(({ isDefault }) => !isDefault)).toEqual([]);

  await user.button('Restore from an export').click();
  await chooseFile(page, exported.slice(0, 2000));
  await expect(page.getByRole('alert')).toContainText('cut short');
  await chooseFile(page, exported);
  await expect(user.text('40 tasks')).toBeVisible();
  await user.button('Restore').click();
  await expect(user.text(/^Restored/)).toBeVisible();
  expect(JSON.parse(await exportFrom(page, user)).records).toEqual(JSON.parse(exported).records);
});

test('a second tab waits for the first, and says so', async ({ page, context, user }) => {
  await page.goto('/');
  await expect(user.text(/^Nothing yet/)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Voice Planner is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText(/^Nothing yet/)).toBeVisible();
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('amounts are typed with a comma, in any currency, and Money turns to the month of a save', async ({
    page,
    user,
  }) => {
    await page.goto('/money');
    await user.button('New transaction').click();
    await user.field('Amount').fill('1,250');
    await user.button('Save').click();
    await expect(user.text(/could be thousands or a fraction/)).toBeVisible();
    await user.button('Currency: EUR').click();
    await user.field('Find a currency').fill('kuwait');
    await page.getByRole('radio', { name: /^KWD/ }).click();
    await user.field('Date').fill('2026-12-31');
    await user.button('Save').click();
    await user.button(/^Other\s*-1,250\sKWD/).click();
    await expect(user.field('Amount')).toHaveValue('1,250');
  });

  test('the currency starts from the region, and currency, theme and accent are kept', async ({ page, user }) => {
    await page.goto('/settings');
    await user.button(/^Currency\s*EUR/).click();
    await page.getByRole('radio', { name: /Japanese yen/ }).click();
    await page.getByRole('radio', { name: 'Dark' }).click();
    await user.button(/^Supporter/).click();
    await expect(page.getByRole('radio', { name: 'Green' })).toHaveCount(0);
    await user.button(/^One-time unlock/).click();
    await page.getByRole('radio', { name: 'Green' }).click();

    await page.goto('/settings');
    await expect(user.button(/^Currency\s*JPY/)).toBeVisible();
    await expect(user.screen('Settings')).toHaveCSS('background-color', 'rgb(11, 18, 32)');
    await user.button('Back').click();
    await expect(user.button('Start voice capture')).toHaveCSS('background-color', 'rgb(15, 123, 95)');
  });
});
