import AxeBuilder from '@axe-core/playwright';

import { history } from '../test/history';
import { expect, test } from './support/fixtures';
import { fillWith } from './support/restore';

const LONG = 'Ask the Donaudampfschifffahrtsgesellschaftskapitän about everything that is still missing';
const data = history({ days: 10, tasks: 60 });
const { tasks, goals, events, journalEntries, habits, transactions, moneyGoals, moodLogs } = data.records;
tasks.at(-2).title = events.at(-1).title = journalEntries.at(-1).text = LONG;
transactions.at(-1).note = moodLogs.at(-1).note = LONG;
goals[0].name = habits[0].name = moneyGoals[0].name = transactions.at(-2).category = LONG.slice(0, 50);

const PATHS = {
  planner: [
    ...['/plan', '/', '/health', '/tasks', '/event', '/goals', '/task', '/calendar', '/progress'],
    ...['lists', 'search', 'upcoming', 'completed', 'deleted'].map((view) => `/tasks/${view}`),
    ...[`/task/${tasks.at(-2).id}`, `/goal/${goals[0].id}`, `/edit-goal/${goals[0].id}`, `/event/${events.at(-1).id}`],
  ],
  'log and settings': [
    ...['/journal', '/habits', '/money', '/money/categories', '/mood', '/sign-in', '/settings'],
    ...['shortcut', 'passkeys', 'currency', 'supporter', 'restore'].map((view) => `/settings/${view}`),
    ...[`/journal/entry/${journalEntries.at(-1).id}`, `/habit/${habits[0].id}`, `/habits/edit/${habits[0].id}`],
    ...[`/money/transaction/${transactions[0].id}`, `/money/goal/${moneyGoals[0].id}`, `/mood/${moodLogs.at(-1).id}`],
  ],
};

/** Runs in the page: targets under 44 points, and whatever sticks out sideways from a part that does not scroll. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], svg'),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);
  const inCarousel = (element) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || inCarousel(element.parentElement));
  const small = shown(
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=button]',
  )
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map((element) => `${element.offsetWidth}×${element.offsetHeight}: ${nameOf(element)}`);
  const wide = shown('body *')
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !inCarousel(element))
    .map((element) => `too wide: ${nameOf(element)}`);
  return [...small, ...wide];
}

/** Runs in the page: counts the questions that SQLite's worker has yet to answer. */
function countQueries() {
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => window.unanswered--);
    }
    postMessage(...args) {
      window.unanswered = (window.unanswered ?? 0) + 1;
      super.postMessage(...args);
    }
  };
}

/** The page is ready once it has its records and has stopped changing. */
async function settled(page) {
  await page.getByRole('heading').first().waitFor();
  let last;
  async function isStill() {
    const before = last;
    last = await page.evaluate(() => window.unanswered === 0 && document.body.innerHTML);
    return !!last && last === before;
  }
  await expect.poll(isStill, { intervals: [80] }).toBe(true);
}

/** As the browser's own buttons do, which spares opening the database for each screen. */
async function openInApp(page, path) {
  const screen = page
    .getByTestId(/^screen-/)
    .filter({ visible: true })
    .last();
  const before = await screen.getAttribute('data-testid');
  await page.evaluate((to) => {
    window.history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(screen).not.toHaveAttribute('data-testid', before);
}

async function audit(page, name) {
  const faults = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).setLegacyMode();
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    for (const { id, impact, nodes } of violations)
      if (['serious', 'critical'].includes(impact))
        faults.push(...nodes.map((node) => `${colorScheme} ${id}: ${node.html.replace(/ class=".*?"/g, '')}`));
  }
  expect.soft([...faults, ...(await page.evaluate(layoutFaults))], name).toEqual([]);
}

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => page.addInitScript(countQueries));

for (const [area, paths] of Object.entries(PATHS))
  test(`every ${area} screen is accessible on a small phone, light and dark`, async ({ page, user }) => {
    test.slow();
    await user.openSignedIn();
    await fillWith(page, data);
    for (const path of paths) {
      await openInApp(page, path);
      await audit(page, path);
    }
  });

test('Capture and Review are accessible, and the mic holds still for reduced motion', async ({ page, user }) => {
  await user.openSignedIn('/capture?mode=type');
  await audit(page, 'typing');
  await user.button('Close').click();
  await user.button('Start voice capture').click();
  await user.say('buy milk tomorrow at 9 and I spent 12.50 on lunch and I feel great');
  await audit(page, 'listening');
  const rings = () =>
    user
      .screen('Capture')
      .locator('[style*=scale]')
      .evaluateAll((all) => all.map((ring) => ring.style.transform));
  const atFirst = await rings();
  await page.waitForTimeout(300);
  expect([atFirst.length, await rings()]).toEqual([2, atFirst]);
  await user.button('Stop').click();
  await user.button(/^Amount: /).waitFor();
  await audit(page, 'card');
  await user.button(/^Date: Tomorrow/).click();
  await audit(page, 'sheet');
});

test('Space works a checkbox, a chip and a switch, and is typed in a field', async ({ page, user }) => {
  await user.openSignedIn();
  await fillWith(page, data);
  for (const [path, role, name] of [
    ['/habits', 'checkbox', 'Meditate'],
    ['/settings', 'switch', 'Auto-save'],
    ['/journal/entry', 'radio', 'Study'],
  ]) {
    await page.goto(path);
    const control = page.getByRole(role, { name }).first();
    const checked = await control.isChecked();
    await control.press('Space');
    await expect(control).toBeChecked({ checked: !checked });
  }
  await page.getByRole('textbox').pressSequentially('a b');
  await expect(page.getByRole('textbox')).toHaveValue('a b');
});
