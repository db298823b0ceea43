import { expect, test } from './support/fixtures';

async function signOut(user) {
  await user.button('Settings').first().click();
  await user.button('Sign out').click();
  await user.button('Sign out and keep records').click();
  await user.button(/^Sign in/).click();
}

test('a passkey is offered after the first sign-in, signs in with one tap, and can be removed', async ({
  page,
  context,
  user,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await page.goto('/sign-in');
  await user.signInByCode(' Passkey@Example.com');
  await user.button('Add a passkey').click();
  await expect(user.text('Passkey added.')).toBeVisible();

  await signOut(user);
  const proof = page.waitForRequest('**/sign-in/verify');
  await user.button('Use a passkey').click();
  await user.button('Settings').first().click();
  await expect(user.text('passkey@example.com')).toBeVisible();
  const replay = await page.request.post('/auth/passkey/sign-in/verify', { data: (await proof).postDataJSON() });
  expect(replay.status()).toBe(400);

  await user.button('Passkeys').click();
  await user.button('Remove passkey').click();
  await user.button('Remove').click();
  await expect(user.text('No passkeys yet')).toBeVisible();
  await page.goto('/');
  await signOut(user);
  await user.button('Use a passkey').click();
  await expect(user.text(/passkey was not accepted/)).toBeVisible();
});

test('records pass to a second account, or are erased, only by the user’s choice', async ({ page, user }) => {
  const milk = page.getByRole('checkbox', { name: 'Buy milk' });
  await page.goto('/sign-in');
  await user.signInByCode('owner@example.com');
  await user.speakAndSave('buy milk today');
  await signOut(user);
  await expect(user.field('Email')).toHaveValue('owner@example.com');

  await user.signInByCode('second@example.com');
  await expect(user.text(/made as owner@example.com/)).toBeVisible();
  await user.button('Cancel').click();
  await expect(user.field('Email')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session'))).toBeNull();

  await user.signInByCode('second@example.com');
  await user.button('Take these records over').click();
  await expect(milk).toBeVisible();

  await signOut(user);
  await user.signInByCode('third@example.com');
  const download = page.waitForEvent('download');
  await user.button('Export and erase them').click();
  expect((await (await (await download).createReadStream()).toArray()).join('')).toContain('Buy milk');
  await user.button('Erase records').click();
  await expect(user.text(/^Nothing yet/)).toBeVisible();
});

test('signing out offline ends the token on reconnecting; deleting the account keeps the records', async ({
  page,
  context,
  server,
  user,
}) => {
  const statusOf = async ({ token }) => (await server.call('GET', '/auth/passkey', undefined, token)).status;
  const first = await user.openSignedIn();
  await user.speakAndSave('buy milk today');
  await context.setOffline(true);
  await signOut(user);
  expect(await statusOf(first)).toBe(200);
  await context.setOffline(false);
  await expect.poll(() => statusOf(first)).toBe(401);

  const second = await user.openSignedIn('/settings');
  await user.button('Delete account').click();
  await user.button('Delete my account').click();
  await expect.poll(() => statusOf(second)).toBe(401);
  await user.button('Back').click();
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
});

test('a bad address or code is explained at its field', async ({ page, user }) => {
  await page.goto('/sign-in');
  await user.field('Email').fill('not an address');
  await user.button('Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await user.field('Email').fill('typo@example.com');
  await user.button('Send code').click();
  await user.field('Code').fill('12');
  await user.button('Sign in').click();
  await expect(page.getByRole('alert')).toContainText('six digits');
});
