import { expect, test } from './support/fixtures';

test('the theme’s colours and type reach the page, and follow the system and then the user', async ({ page, user }) => {
  const [light, dark] = ['rgb(248, 250, 255)', 'rgb(11, 18, 32)'];
  await page.goto('/');
  await expect(user.screen('Today')).toHaveCSS('background-color', light);
  await expect(page.getByRole('heading').first()).toHaveCSS('font-family', /Inter/);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(user.screen('Today')).toHaveCSS('background-color', dark);
  await user.button('Settings').click();
  await expect(user.screen('Settings')).toHaveCSS('background-color', dark);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(user.screen('Settings')).toHaveCSS('background-color', light);
});
