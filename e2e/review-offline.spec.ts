import { expect, test } from './support/fixtures';
import { answerParse } from './support/parse-answers';

test('check 3: a note spoken offline is kept, and its card is offered on reconnecting', async ({
  page,
  context,
  user,
}) => {
  await user.openSignedIn();
  await user.speakAndSave('buy milk tomorrow at 9');
  await context.setOffline(true);
  await user.speak('note that the spare key is under the pot');
  await expect(user.screen('Review')).toContainText('Waiting for a connection');
  await user.button('Close').click();

  await user.speak('I want to kill myself');
  await expect(user.screen('Review')).toContainText('emergency');
  await user.button('Save as note').click();
  await expect(user.button(/spare key.*Waiting for a connection/)).toBeVisible();

  await context.setOffline(false);
  await user.button(/spare key.*Ready to review/).click();
  await user.button('Save').click();
  await expect(user.text('To review')).toHaveCount(0);
  await page.goto('/journal');
  await expect(user.text('I want to kill myself')).toBeVisible();
});

test('a backend that is slow, down or refusing loses no words', async ({ page, user }) => {
  const { email } = (await user.openSignedIn()).user;
  const review = user.screen('Review');
  await page.route('**/parse', () => undefined);
  await user.speak('buy milk tomorrow at 9');
  await expect(user.button('Fill in now')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(review).toContainText(/took too long to answer. The next try is at 10:01/);

  await page.route('**/parse', (route) => route.abort());
  await page.clock.fastForward('01:00');
  await expect(review).toContainText(/could not be reached.*10:06/);
  await answerParse(page, {}, 503);
  await page.reload();
  await expect(review).toContainText('10:06');
  await page.clock.fastForward('05:00');
  await expect(review).toContainText(/had a problem.*10:21/);
  await page.clock.fastForward('15:00');
  await expect(review).toContainText('Could not be read');

  await answerParse(page, { message: 'That is more than I can read.' }, 400);
  await user.button('Retry').click();
  await expect(review).toContainText('That is more than I can read.');

  await answerParse(page, {}, 401);
  await user.button('Retry').click();
  await expect(user.text(/^You have been signed out/)).toBeVisible();
  await page.unroute('**/parse');
  await user.signInByCode(email);
  await user.button(/^buy milk.*Ready to review/).click();
  await expect(user.button('Title: Buy milk')).toBeVisible();
});

test('signed out, "Fill in now" drafts a card on the phone, and signing in there brings the parser’s', async ({
  page,
  user,
}) => {
  const sent = [];
  page.on('request', (request) => request.url().endsWith('/parse') && sent.push(request));
  await page.goto('/');
  await user.speak('dentist today at 3pm');
  await expect(user.screen('Review')).toContainText('Waiting for sign-in');
  await user.button('Fill in now').click();
  await page.getByRole('radio', { name: 'Event' }).click();
  await user.button('Save').click();
  await expect(user.text(/^Saved event: “Dentist” · Today, 3:00\sPM$/)).toBeVisible();
  expect(sent).toEqual([]);

  await user.speak('buy milk tomorrow at 9');
  await user.button('Sign in').click();
  await expect(user.field('Email')).toBeFocused();
  await user.signInByCode('card@example.com');
  await expect(user.button('Title: Buy milk')).toBeVisible();
});
