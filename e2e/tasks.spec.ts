import { history } from '../test/history';

import { expect, test } from './support/fixtures';
import { centreOf, dragMouse, slideFinger } from './support/gestures';
import { fillWith } from './support/restore';

test.use({ hasTouch: true });

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const expectOrder = (screen, titles) =>
  expect
    .poll(() =>
      screen.getByRole('checkbox').evaluateAll((all) => all.map((one) => one.ariaLabel.replace('Select ', ''))),
    )
    .toEqual(titles);

async function quickAdd(user, text) {
  await user.field('Add a task').fill(text);
  await user.field('Add a task').press('Enter');
}

test('tasks are typed, pasted, dragged, swiped, selected, found and restored', async ({ page, user }) => {
  await page.goto('/tasks');
  const screen = user.screen('Tasks');

  await user.field('Add a task').fill('cinema on Friday');
  await user.button(/^Remove Fri, Jan 8/).click();
  await user.button('Add').click();
  await user.field('Add a task').fill('dentist fri 3pm');
  await expect(user.button(/^Remove Fri, Jan 8, 3:00\sPM/)).toBeVisible();
  await user.field('Add a task').press('Enter');
  await expect(user.field('Add a task')).toBeFocused();
  await expect(screen.getByRole('img', { name: 'Has a reminder' })).toBeVisible();

  await quickAdd(user, 'x'.repeat(201));
  await expect(user.text('Use at most 200 characters.')).toBeVisible();
  await expect(user.field('Add a task')).toHaveValue('x'.repeat(201));
  await user.field('Add a task').fill('- Café 50%\n- 牛乳 🥛\n');
  await user.button('Add 2 tasks').click();
  const [cafe, milk, dentist, film] = ['Café 50%', '牛乳 🥛', 'Dentist', 'Cinema on Friday'];
  await expectOrder(screen, [cafe, milk, dentist, film]);

  await test.step('a long press picks a task up', async () => {
    const [from, to] = [await centreOf(user.text(cafe)), await centreOf(user.text(film))];
    await dragMouse(page, user.text(cafe), 0, to.y + 10 - from.y, 900);
    await expectOrder(screen, [milk, dentist, film, cafe]);
  });

  await test.step('a swipe deletes, and Undo names the task', async () => {
    await slideFinger(page, user.text(dentist), -170, 0);
    await expect(user.text('Deleted “Dentist”')).toBeVisible();
    await expectOrder(screen, [milk, film, cafe]);
    await user.button('Undo').click();
    await expectOrder(screen, [milk, dentist, film, cafe]);
  });

  await test.step('handles and buttons reorder, and the order is kept', async () => {
    await user.button('Select and reorder').click();
    await slideFinger(page, screen.getByTestId('drag-handle').nth(3), 0, -120);
    await expectOrder(screen, [milk, cafe, dentist, film]);
    await box(page, `Select ${cafe}`).click();
    await user.button('Move up').click();
    await expectOrder(screen, [cafe, milk, dentist, film]);
    await box(page, `Select ${film}`).click();
    await user.button('Plan').click();
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await expect(user.text('Planned: Tomorrow')).toHaveCount(2);
    await page.reload();
    await expectOrder(screen, [cafe, milk, dentist, film]);
  });

  await test.step('a list is made, filled, renamed and deleted', async () => {
    await user.button('All lists').click();
    await user.button('New list').click();
    await user.field('List name').fill('inbox');
    await expect(user.text('There is already a list called “Inbox”.')).toBeVisible();
    await user.field('List name').fill('Shop');
    await user.button('Save').click();
    await user.button('Shop').click();
    await user.tab('Today');
    await user.tab('Tasks');
    await expect(page.getByRole('tab', { name: 'Shop' })).toHaveAttribute('aria-selected', 'true');
    await expect(user.text('Shop is clear')).toBeVisible();
    await user.tab('Inbox');
    await user.button('Select and reorder').click();
    for (const title of [cafe, milk]) await box(page, `Select ${title}`).click();
    await user.button('Move').click();
    await user.button('Shop').click();
    await expect(user.text('Moved 2 tasks to Shop')).toBeVisible();
    await user.button('All lists').click();
    await user.button('Edit Shop').click();
    await user.field('List name').fill('Errands');
    await user.button('Save').click();
    await user.button('Edit Errands').click();
    await user.button(/^Delete list/).click();
    await user.button(/^Inbox/).click();
    await expectOrder(screen, [dentist, film, cafe, milk]);
  });

  await test.step('a list is made while moving tasks to it', async () => {
    await user.button('Select and reorder').click();
    await box(page, `Select ${film}`).click();
    await user.button('Move').click();
    await user.field('New list').fill('INBOX');
    await user.button('Create list').click();
    await expect(user.text('There is already a list called “Inbox”.')).toBeVisible();
    await user.field('New list').fill('Films');
    await user.field('New list').press('Enter');
    await expect(user.text(/^Moved .* to Films$/)).toBeVisible();
    await expectOrder(screen, [dentist, cafe, milk]);
    await user.button('Undo').click();
    await expectOrder(screen, [dentist, film, cafe, milk]);
  });

  await box(page, cafe).click();
  await expectOrder(screen, [dentist, film, milk]);
  await user.button(/^1 done today/).click();
  await expect(box(page, cafe)).toBeChecked();
  await user.button('Search tasks').click();
  for (const words of ['CAFE', '%']) {
    await user.field('Search tasks').fill('_');
    await expect(user.text('No task has those words')).toBeVisible();
    await user.field('Search tasks').fill(words);
    await expectOrder(user.screen('TaskSearch'), [cafe]);
  }
  await user.button('Back').click();
  await user.button('Upcoming').click();
  await expect(page.getByRole('heading', { name: 'Fri, Jan 8' })).toBeVisible();
  await user.button('Select').click();
  await box(page, 'Select Dentist').click();
  await user.button('Delete').click();
  await user.button('Back').click();
  await user.button('Recently deleted').click();
  await user.button('Restore Dentist').click();
  await user.button('Back').click();
  await user.button('Completed').click();
  await box(page, cafe).click();
  await expect(user.text('Nothing completed yet')).toBeVisible();
  await user.button('Back').click();
  await expectOrder(screen, [dentist, film, cafe, milk]);
});

test('a repeating task with subtasks is edited, completed, undone and skipped', async ({ page, user }) => {
  await page.goto('/tasks');
  const [screen, editor] = [user.screen('Tasks'), user.screen('TaskEdit')];
  await user.button('New task with details').click();
  await user.button('Save').click();
  await expect(user.text('Enter a title.')).toBeVisible();
  await user.button('Dismiss').click();
  await user.field('Title').fill('Clean');
  await user.field('Add a subtask').click();
  await page.keyboard.type('Dust\nMop\nbins tomorrow\n');
  await slideFinger(page, editor.getByTestId('drag-handle').nth(2), 0, -110);
  await expectOrder(editor, ['Completed', 'Bins', 'Dust', 'Mop']);
  await user.button('Bins Tomorrow').click();
  await page.getByRole('radio', { name: 'Today' }).click();
  await user.button('Done').click();
  await user.button(/^Due/).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await user.button(/^Due.*Tomorrow/).click();
  await page.getByRole('radio', { name: 'Sun, Jan 10' }).click();
  await user.button(/^Due.*Jan 10/).click();
  await user.field('Due date').fill('2027-01-08');
  await user.field('Time').fill('09:30');
  await user.button('Done').click();
  await expect(user.button(/^Reminder/)).toContainText('On time');
  await user.button(/^Repeat/).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await user.button('Done').click();
  await user.button('Back').click();
  await user.button('Keep editing').click();
  await user.button('Save').click();

  await user.tab('Today');
  await expect(user.screen('Today').getByRole('button', { name: /^Bins/ })).toContainText('Clean');
  await user.tab('Tasks');
  await user.button('Subtasks of Clean, 0 of 3 done').click();
  await dragMouse(page, screen.getByText('Mop'), -150, 0);
  await expect(user.text('Deleted “Mop”')).toBeVisible();
  await expectOrder(screen, ['Clean', 'Bins', 'Dust']);
  await user.button('Undo').click();
  await box(screen, 'Dust').click();
  await expect(user.text('1/3')).toBeVisible();
  await box(screen, 'Clean').click();
  await expect(user.text(/^Completed “Clean”. Next: Fri, Jan 15/)).toBeVisible();
  await expectOrder(screen, ['Clean']);
  await expect(screen).toContainText('0/3');
  await user.button('Undo').click();
  await expect(screen).toContainText(/Fri, Jan 8.*1\/3/);

  await screen.getByRole('button', { name: /^Clean/ }).click();
  await user.button('Skip this one').click();
  await expect(screen).toContainText(/Fri, Jan 15.*0\/3/);

  await user.button(/^Subtasks of Clean/).click();
  await user.button('Mop').click();
  await user.button(/^Subtask of/).click();
  await user.button('Make it a task of its own').click();
  await user.button('Dismiss').click();
  await user.button('Save').click();
  await expect(screen).toContainText('0/2');
  await user.button('Mop').click();
  await user.button(/^Subtask of/).click();
  await user.button('Clean').click();
  await user.button('Save').click();
  await expect(screen).toContainText('0/3');

  await page.goto('/task/no-such-task');
  await expect(user.text('This task is gone')).toBeVisible();
});

test('a long list scrolls under a finger and is read a page at a time', async ({ page, user }) => {
  const backup = history({ days: 1, tasks: 1 });
  const [{ listId, createdAt }] = backup.records.tasks;
  const task = (n) => ({
    id: `task-${n}`,
    title: `Task ${n}`,
    listId,
    done: false,
    sortOrder: n,
    createdAt,
    updatedAt: createdAt,
  });
  backup.records.tasks = Array.from({ length: 100 }, (_, n) => task(n));
  await fillWith(page, backup);
  await page.goto(`/tasks?listId=${listId}`);
  await slideFinger(page, user.text('Task 7'), 0, -300);
  await expect(user.field('Add a task')).toBeInViewport({ ratio: 1 });
  await expect(box(page, 'Task 0')).not.toBeInViewport();
  await expect(box(page, 'Task 99')).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(box(page, 'Task 99')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(box(page, 'Task 50')).toHaveCount(0);
  await page.reload();
  await user.button('Select and reorder').click();
  await user.button('Select all').click();
  await expect(user.text('100 selected')).toBeVisible();
});
