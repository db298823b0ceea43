import { test as base, expect } from '@playwright/test';

import { scriptRecogniser } from './recogniser';
import { startServer } from './server';

/** Wednesday, 10:00 in New York. */
const START = '2027-01-06T15:00:00Z';

export function userOf(page, server) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const user = {
    button,
    /** Screens below the top one stay in the page, hidden, so look for text inside a screen. */
    screen: (name) => page.getByTestId(`screen-${name}`),
    text: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
    tab: (name) => page.getByRole('tab', { name, exact: true }).click(),
    /** Opens the app with a real session, as if signed in earlier. */
    async openSignedIn(path = '/') {
      const session = await server.signIn();
      await page.goto('/healthz');
      await page.evaluate((stored) => localStorage.setItem('session', stored), JSON.stringify(session));
      await page.goto(path);
      return session;
    },
    async signInByCode(email) {
      await user.field('Email').fill(email);
      await button('Send code').click();
      await expect(user.field('Code')).toBeVisible();
      await user.field('Code').fill(server.mailbox.codeFor(email.trim().toLowerCase()));
      await button('Sign in').click();
    },
    async say(words, isFinal = false) {
      await expect.poll(() => page.evaluate(() => !!window.speech.current)).toBe(true);
      await page.evaluate((args) => window.speech.current.hear(...args), [words, isFinal]);
    },
    /** Mic, words, Stop. */
    async speak(words) {
      await button('Start voice capture').click();
      await user.say(words);
      await button('Stop').click();
    },
    async speakAndSave(words) {
      await user.speak(words);
      await button('Save').click();
      await expect(button('Start voice capture')).toBeVisible();
    },
  };
  return user;
}

export const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  /** The page's clock starts here and runs. `null` leaves the real clock. */
  startTime: [START, { option: true }],
  user: async ({ page, context, server, startTime }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await context.addInitScript(scriptRecogniser);
    if (startTime) await context.clock.install({ time: startTime });
    await use(userOf(page, server));
    expect(crashes).toEqual([]);
  },
});

export { expect };
