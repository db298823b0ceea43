import { phoneNotifications as phone, resetNotifications } from '@/test/fake-notifications';

import { addDays, addMinutes, dayOf, joinDayAndTime, timeOf } from '@voice-planner/language';
import fc from 'fast-check';

import { RuleError } from '@/lib/common/errors';
import { read, undo } from '@/lib/db';
import { planEntries, taskLists, tasks as tasksTable } from '@/lib/db/schema';
import { today, toInstant, wallNow } from '@/lib/device/clock';
import { dayTallies } from '@/lib/plan/completion';
import { planTask, unplanTask } from '@/lib/plan/entries';
import { startReminders } from '@/lib/reminders/reconcile';
import { loadForm, saveForm } from '@/lib/tasks/form';
import { createList, deleteList } from '@/lib/tasks/lists';
import { skipOccurrence } from '@/lib/tasks/occurrences';
import { createTask, rescheduleTask, setTaskDone, updateTask } from '@/lib/tasks/tasks';
import { deleteTasks, emptyTrash, restoreTask } from '@/lib/tasks/trash';
import { moveTasks, placeTask, setParent } from '@/lib/tasks/tree';
import { freshPlanner, rowsIn, setClock, settle } from '@/test/planner';
import { act, sortedRows } from '@/test/tasks';

const pick = (rows, n) => rows[n % rows.length];
const due = (n) => (n % 4 ? addDays(today(), (n % 7) - 1) + pick(['', 'T08:00', 'T18:30'], n >> 3) : null);
const repeat = (n) => pick([null, { every: 'day', interval: 2 }, { every: 'week', interval: 1 }], n);

/** Each gets a live task, a second one, a list, a deleted task if there is one, and a number to choose by. */
const EDITS = {
  create: (tx, { list, n }) =>
    createTask(tx, { title: 'New', listId: list.id, dueAt: due(n), repeat: repeat(n), subtasks: n % 2 ? ['A'] : [] }),
  addSubtask: (tx, { task, n }) => createTask(tx, { title: 'Step', parentId: task.id, dueAt: due(n) }),
  tick: (tx, { task }) => setTaskDone(tx, task.id, !task.done),
  reschedule: (tx, { task, n }) => rescheduleTask(tx, task.id, due(n)),
  remind: (tx, { task, n }) => updateTask(tx, task.id, { reminderMinutesBefore: pick([null, 0, 10, 1440], n) }),
  repeat: (tx, { task, n }) => updateTask(tx, task.id, { repeat: repeat(n) }),
  skip: (tx, { task }) => skipOccurrence(tx, task.id),
  plan: async (tx, { task, n }) => task.done || planTask(tx, task.id, addDays(today(), n % 3)),
  unplan: async (tx, { task }) => task.done || unplanTask(tx, task.id),
  move: (tx, { task, other, list }) => moveTasks(tx, [task.id, other.id], list.id),
  reorder: (tx, { task, other }) => placeTask(tx, task.id, task === other ? null : other.id),
  nest: (tx, { task, other }) => setParent(tx, task.id, other.id),
  unnest: (tx, { task }) => setParent(tx, task.id, null),
  delete: (tx, { task }) => deleteTasks(tx, [task.id]),
  restore: async (tx, { deleted }) => deleted && restoreTask(tx, deleted.id),
  emptyTrash,
  createList: (tx, { n }) => createList(tx, `List ${n}`),
  deleteList: (tx, { list }) => deleteList(tx, list.id),
  async editor(tx, { task, list, n }) {
    const form = await loadForm(tx, task.id);
    const subtasks = [...form.subtasks.slice(n % 2)].reverse();
    if (!form.parent) subtasks.push({ id: 'new', title: 'Typed', done: n % 3 === 0, dueAt: due(n) });
    return saveForm(tx, task.id, form, { ...form, subtasks, listId: list.id, done: n % 5 === 0 });
  },
};

const state = async () => ({
  tasks: await sortedRows(),
  lists: await sortedRows(taskLists),
  entries: await sortedRows(planEntries),
});

function brokenRules({ tasks, lists, entries }) {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  const rules = (task, parent = byId.get(task.parentId)) => {
    const planned = entries.filter(({ taskId, day }) => taskId === task.id && day >= today());
    const waiting = planned.filter(({ outcome }) => !outcome);
    return {
      'is in a list': lists.some(({ id }) => id === task.listId),
      'has its parent': !task.parentId || parent,
      'is at most one level down': !parent?.parentId,
      'is in its parent’s list': !parent || parent.listId === task.listId,
      'is deleted if its parent is': !parent?.deletedAt || task.deletedAt,
      'is done if its parent is': !parent?.done || task.done || task.deletedAt,
      'has a time of completion only when done': task.done === !!task.doneAt,
      'has a successor only when done': task.done || !task.successorId,
      'repeats only from a date, and not as a subtask': !task.repeat || (task.dueAt && !parent),
      'has a reminder only with a date': task.reminderMinutesBefore === null || task.dueAt,
      'waits on at most one day’s plan': waiting.length <= 1,
      'waits on no plan once done': !waiting.length || !task.done,
      'is done on a plan only when done': task.done || planned.every(({ outcome }) => outcome !== 'done'),
    };
  };
  return tasks.flatMap((task) => Object.entries(rules(task)).flatMap(([rule, holds]) => (holds ? [] : [rule])));
}

/** Walks the days from a repeat's own to the first that is past its due day and still ahead. */
function laterOccurrence({ dueAt, seriesDay, repeat: { every, interval } }) {
  let next = seriesDay ?? dayOf(dueAt);
  do next = addDays(next, every === 'week' ? 7 : interval);
  while (next <= dayOf(dueAt) || joinDayAndTime(next, timeOf(dueAt)) <= wallNow());
  return next;
}

function noticesOf(task) {
  const own = { ...task, id: `task:${task.id}` };
  if (!task.repeat || task.dueAt >= addDays(today(), 2)) return [own];
  const day = laterOccurrence(task);
  return [own, { ...task, id: `task@${day}:${task.id}`, dueAt: joinDayAndTime(day, timeOf(task.dueAt)) }];
}

/** Worked out from the rows alone, without the reconciler's queries. */
const expectedReminders = ({ tasks }) =>
  tasks
    .filter((task) => !task.done && !task.deletedAt && task.reminderMinutesBefore !== null)
    .flatMap(noticesOf)
    .map(({ id, dueAt, reminderMinutesBefore }) => ({
      id,
      at: addMinutes(timeOf(dueAt) ? dueAt : `${dueAt}T09:00`, -reminderMinutesBefore),
    }))
    .filter(({ at }) => at > wallNow())
    .map(({ id, at }) => `${id} ${toInstant(at)}`)
    .sort();

const pendingReminders = () =>
  [...phone.pending].map(([id, { trigger }]) => `${id} ${new Date(trigger.date).toISOString()}`).sort();

const pastDays = async () =>
  (await read((db) => dayTallies(db, addDays(today(), -60), 60))).map(({ done, planned }) => `${done}/${planned}`);

async function play(steps, applied) {
  const listId = await act((tx) => createList(tx, 'Work'));
  await act((tx) => createTask(tx, { title: 'First', listId, subtasks: ['A', 'B'] }));
  for (const [edit, a, b, n, after] of steps) {
    const before = await state();
    const daysBefore = await pastDays();
    // In the order made, since ids are random and the run must not be.
    const inOrder = await rowsIn(tasksTable);
    const live = inOrder.filter(({ deletedAt }) => !deletedAt);
    const choices = {
      task: pick(live, a),
      other: pick(live, b),
      deleted: pick(
        inOrder.filter(({ deletedAt }) => deletedAt),
        a,
      ),
      list: pick(await rowsIn(taskLists), b),
      n,
    };
    try {
      await act((tx) => EDITS[live.length ? edit : 'create'](tx, choices));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      expect(await state()).toEqual(before);
    }
    const changed = JSON.stringify(await state()) !== JSON.stringify(before);
    if (changed) applied.add(edit);
    if (changed && after === 'undo') {
      await undo();
      expect(await state()).toEqual(before);
    }
    // What a day that is over achieved never changes.
    expect(await pastDays()).toEqual(daysBefore);
    if (after === 'sleep') {
      await settle();
      jest.advanceTimersByTime(86_400_000);
      setClock(wallNow());
    }
    await settle();
    const now = await state();
    expect(brokenRules(now)).toEqual([]);
    expect(pendingReminders()).toEqual(expectedReminders(now));
  }
}

test('random edits and undos keep the tree, the plans and the pending reminders consistent', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(EDITS), 'tick', 'tick', 'create', 'plan'),
    fc.nat(99),
    fc.nat(99),
    fc.nat(999),
    fc.constantFrom('go on', 'go on', 'go on', 'go on', 'go on', 'undo', 'undo', 'sleep'),
  );
  const applied = new Set();
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 50, size: 'max' }), async (steps) => {
    await freshPlanner();
    resetNotifications();
    const stop = startReminders();
    await play(steps, applied).finally(stop);
  });
  await fc.assert(property, { seed: 6, numRuns: 20 });
  expect([...applied].sort()).toEqual(Object.keys(EDITS).sort());
}, 120_000);
