import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const FIELD = 'What’s on your mind?';
const speech = (page, name) => page.evaluate((key) => !!window.speech[key], name);

/** Follows the link inside the running app, long enough after the last to be a new press. */
async function press(page, query = '') {
  await page.clock.fastForward(600);
  await page.evaluate((url) => location.assign(url), `/capture${query}`);
}

test('words light up as they are spoken, survive a reload, and are sent only at the 60 s stop', async ({
  page,
  user,
}) => {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/parse') && sent.push(request.postDataJSON().transcript));
  await user.openSignedIn();
  await user.button('Start voice capture').click();
  await user.button('Stop').click();
  await expect(user.text('Nothing was heard.')).toBeVisible();

  await user.button('Start voice capture').click();
  await user.say('pay $40 for the gas', true);
  await user.say('tomorrow');
  await expect(page.getByTestId('transcript')).toHaveText('pay $40 for the gas tomorrow');
  await expect(page.getByTestId('highlight-amount')).toHaveText('$40');
  await expect(page.getByTestId('highlight-when')).toHaveText('tomorrow');
  await expect(user.text('Your browser may send audio to its maker.')).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  // Today, underneath, shows what is on disk.
  await expect(user.screen('Today')).toContainText('pay $40 for the gas tomorrow');
  const reloaded = page.waitForEvent('load');
  await page.evaluate(() => [window.speech.current.hear('tomorrow at noon'), location.reload()]);
  await reloaded;
  await expect(user.text(/pay \$40 for the gas tomorrow at noon/)).toBeVisible();
  await expect(user.text('To review')).toBeVisible();
  expect(await speech(page, 'starts')).toBe(false);

  await user.button('Start voice capture').click();
  await user.say('buy milk');
  await page.clock.fastForward(51_000);
  await expect(page.getByRole('timer')).toHaveText(/^\d s left$/);
  expect(sent).toEqual([]);
  await page.clock.fastForward(9000);
  await user.button('Keep talking').click();
  await user.say('tomorrow at 9');
  await user.button('Stop').click();
  await expect(user.screen('Review')).toContainText(/9:00\sAM/);
  expect(sent).toEqual(['buy milk', 'buy milk tomorrow at 9']);
});

test('check 4: with the microphone denied, a text field and a settings link appear, and typing saves', async ({
  page,
  user,
}) => {
  await user.openSignedIn();
  await page.evaluate(() => (window.speech.refuseWith = 'not-allowed'));
  await user.button('Start voice capture').click();
  await expect(user.field(FIELD)).toBeFocused();
  await user.button('Open settings').click();
  await expect(user.text(/set Microphone to Allow/)).toBeVisible();
  await user.button('Cancel').click();
  await user.field(FIELD).pressSequentially('buy milk tomorrow at 9');
  await expect(page.getByTestId('highlight-when').first()).toContainText('tomorrow');
  await user.button('Continue').click();
  await user.button('Save').click();
  await user.tab('Tasks');
  await expect(page.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();

  await page.evaluate(() => (window.SpeechRecognition = window.webkitSpeechRecognition = undefined));
  await user.button('Start voice capture').click();
  await expect(user.text(/Speech recognition is not available/)).toBeVisible();
  await expect(user.field(FIELD)).toBeVisible();
});

test('a cold link listens before the database, fonts and backend answer, in the stored currency', async ({
  page,
  context,
  user,
}) => {
  await page.goto('/healthz');
  await page.evaluate(() =>
    localStorage.setItem('preferences', JSON.stringify({ state: { currency: 'JPY' }, version: 0 })),
  );
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const held = [];
  await context.route(/\.(wasm|ttf)$|\/worker-|\/auth\/|\/users\//, async (route) => {
    held.push(route.request().url());
    await released;
    await route.continue();
  });
  await page.goto('/capture', { waitUntil: 'commit' });
  await page.waitForFunction(() => window.speech?.current);
  await user.say('spent 500 on lunch');
  await expect(page.getByTestId('transcript')).toHaveText('spent 500 on lunch');
  await expect.poll(() => held.join()).toMatch(/worker-|\.wasm/);
  await expect.poll(() => held.join()).toMatch(/\.ttf/);
  release();

  // Signed out, and with no press of Stop.
  await page.clock.fastForward(2500);
  await user.button('Fill in now').click();
  await page.getByRole('radio', { name: 'Money' }).click();
  await expect(user.screen('Review')).toContainText('¥500');
  await user.button('Close').click();
  await expect(user.screen('Today')).toBeVisible();
});

test('a database that is still locked is reloaded only after Stop, and no word is lost', async ({
  page,
  context,
  user,
}) => {
  await user.openSignedIn('/healthz');
  // The first worker finds the file held, as after a reload during a long query.
  await context.route(
    /\/worker-/,
    (route) =>
      route.fulfill({
        contentType: 'text/javascript',
        body: `onmessage = ({ data }) => postMessage({ id: data.id, error: 'Access Handles cannot be created' })`,
      }),
    { times: 1 },
  );
  await page.goto('/capture');
  await user.say('buy milk');
  await page.waitForFunction(() => sessionStorage.getItem('database-reloads'));
  await page.clock.fastForward(1500);
  await user.say('buy milk tomorrow at 9');
  await user.button('Stop').click();
  await expect(user.button('Title: Buy milk')).toBeVisible();
  await expect(user.button('Date: Tomorrow')).toBeVisible();
  expect(await speech(page, 'starts')).toBe(false);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('milk');
});

test('the link in a running app: over a sheet, a second press, at the card, and with parameters', async ({
  page,
  user,
}) => {
  await page.addInitScript(() =>
    localStorage.setItem(
      'preferences',
      JSON.stringify({ state: { autoSave: true, stopAfterPause: false }, version: 0 }),
    ),
  );
  // A parser that is always sure, so that only the link's own rule can hold text at the card.
  await page.route('**/parse', (route) =>
    route.fulfill({
      json: [{ type: 'task', fields: { title: route.request().postDataJSON().transcript }, confidence: 1 }],
    }),
  );
  await user.openSignedIn('/tasks');
  await user.speak('Buy milk');
  await expect(user.button('Undo')).toBeVisible();
  await user.button(/^Buy milk/).click();
  await user.field('Title').fill('Buy oat milk');
  await user.button('Back').or(user.button('Close')).click();
  await expect(user.text('Leave without saving?')).toBeVisible();

  await press(page, '?type=journal&save=1');
  await expect(user.text('As a journal entry')).toBeVisible();
  await user.say('the sea was calm');
  await press(page, '?text=call%20the%20bank%20tomorrow%20at%209');
  await expect(user.button('Save')).toBeVisible();
  await expect(user.screen('Review')).toContainText(/call the bank/i);

  await press(page);
  await user.say('Post the letter');
  await press(page);
  await expect(user.text(/^Saved.*Post the letter/)).toBeVisible();
  await expect(user.field('Title')).toHaveValue('Buy oat milk');

  await press(page, '?mode=type');
  await expect(user.field(FIELD)).toBeFocused();
  await user.button('Close').click();
  await expect(user.field('Title')).toHaveValue('Buy oat milk');

  await page.goto('/capture?text=water%20the%20plants');
  await expect(user.screen('Review')).toContainText(/water the plants/i);
  await page.reload();
  await user.button('Close').click();
  for (const words of [/the sea was calm/i, /call the bank/i, /water the plants/i])
    await expect(user.text(words)).toHaveCount(1);
  expect(await speech(page, 'starts')).toBe(false);
});

test('the guide tests the link, shows when it arrived, and can make opening the app listen', async ({ page, user }) => {
  await page.goto('/settings');
  await user.button(/^Shortcut button/).click();
  await expect(user.text('The link has not arrived yet.')).toBeVisible();
  await user.button('Test it').click();
  await expect(user.text('Listening…')).toBeVisible();
  await page.goBack();
  await expect(user.text(/^Link last arrived: Today, 10:0\d\sAM$/)).toBeVisible();
  await expect.poll(() => speech(page, 'current')).toBe(false);

  await page.getByRole('switch', { name: 'Listen when the app opens' }).click();
  await page.goto('/');
  await expect(user.text('Listening…')).toBeVisible();
  await page.reload();
  await expect(user.button('Start voice capture')).toBeVisible();
  expect(await speech(page, 'starts')).toBe(false);
});
