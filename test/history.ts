import { addDays, DEFAULT_CATEGORIES, JOURNAL_KINDS } from '@voice-planner/language';

const INBOX = '00000000-0000-4000-8000-000000000001';
const VERBS = 'Call Email Book Fix Buy Return Review Renew Clean Send Plan Check Order Print Update'.split(' ');
const THINGS =
  'the bank,the boiler,flights,the report,a birthday card,the lease,the bike,café receipts,the slides,insurance,the garden,invoices'.split(
    ',',
  );

/** A seeded export of `days` of daily records that end on `today`, with `tasks` tasks of which a tenth are open. */
export function history({ days, tasks, today = '2027-01-06', seed = 1 }) {
  const random = (below) => (seed = (seed * 48271) % 2147483647) % below;
  const pick = (from) => from[random(from.length)];
  const phrase = () => `${pick(VERBS)} ${pick(THINGS)}`;
  let made = 0;
  const id = () =>
    `${random(2 ** 31)
      .toString(16)
      .padStart(8, '0')}-0000-4000-8000-${String(++made).padStart(12, '0')}`;
  const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
  const daily = (perDay, make) =>
    times(days * perDay, (i) => ({ id: id(), ...make(addDays(today, Math.floor(i / perDay) - days + 1), i % perDay) }));
  const at = (day, hour = 14) => `${day}T${hour}:00:00.000Z`;
  const firstDay = addDays(today, 1 - days);

  const taskLists = ['Work', 'Home', 'Groceries'].map((name, i) => ({ id: id(), name, sortOrder: i + 1 }));
  const goals = ['Run a marathon', 'Learn Spanish'].map((name) => ({
    id: id(),
    name,
    targetDay: addDays(today, 200),
    createdAt: at(firstDay),
  }));
  const habits = [
    { name: 'Water', type: 'count', target: 8, unit: 'glasses', weekdays: [0, 1, 2, 3, 4, 5, 6] },
    { name: 'Meditate', type: 'check', target: 1, weekdays: [0, 1, 2, 3, 4, 5, 6] },
    { name: 'Gym', type: 'check', target: 1, weekdays: [1, 3, 5] },
  ].map((habit) => ({ id: id(), ...habit, archived: false, createdOn: firstDay }));

  const taskRows = [];
  const planEntries = [];
  for (let i = 0; i < tasks; i++) {
    const day = addDays(firstDay, Math.floor((i * days) / tasks));
    const done = i < tasks * 0.9;
    const parent = i % 10 === 9 ? taskRows[i - 1] : undefined;
    const dueAt = random(2)
      ? addDays(done ? day : today, done ? 0 : random(120) - 10) + pick(['', 'T09:00', 'T17:30'])
      : undefined;
    taskRows.push({
      id: id(),
      listId: parent?.listId ?? pick([INBOX, ...taskLists.map((list) => list.id)]),
      title: `${phrase()} ${i}`,
      notes: random(5) ? undefined : phrase(),
      dueAt,
      reminderMinutesBefore: dueAt?.includes('T') ? 10 : undefined,
      done,
      doneAt: done ? at(day, 20) : undefined,
      parentId: parent?.id,
      goalId: i % 20 ? undefined : goals[(i / 20) % goals.length].id,
      sortOrder: i,
      createdAt: at(day),
      updatedAt: at(day),
    });
    if (done && !parent && day < today && !random(3))
      planEntries.push({ id: id(), day, taskId: taskRows[i].id, position: i, outcome: 'done' });
  }
  planEntries.push(
    ...taskRows
      .filter((task) => !task.done && !task.parentId)
      .slice(-5)
      .map((task, position) => ({ id: id(), day: today, taskId: task.id, position })),
  );

  const records = {
    taskLists,
    goals,
    tasks: taskRows,
    planEntries,
    events: daily(2, (day, n) => ({
      title: phrase(),
      startAt: at(day, 16 + n * 3),
      endAt: at(day, 17 + n * 3),
      allDay: false,
      updatedAt: at(day),
    })),
    journalEntries: daily(1, (day) => ({
      kind: pick(JOURNAL_KINDS),
      text: times(12, phrase).join('. '),
      createdAt: at(day),
    })),
    habits,
    habitLogs: daily(3, (date, n) => ({ habitId: habits[n].id, date, value: habits[n].target })),
    categories: [{ id: id(), name: 'Pets', direction: 'expense', isDefault: false }],
    transactions: daily(3, (date) => ({
      amountMinor: 100 + random(9000),
      currency: 'USD',
      direction: 'expense',
      category: pick(DEFAULT_CATEGORIES.expense),
      date,
    })),
    moneyGoals: [{ id: id(), name: 'New bike', targetMinor: 200000, savedMinor: 45000, currency: 'USD' }],
    moodLogs: daily(1, (day) => ({ level: 1 + random(5), tags: ['work'], loggedAt: at(day) })),
    pendingCaptures: [],
  };
  return JSON.parse(JSON.stringify({ app: 'voice-planner', format: 1, exportedAt: at(today), records }));
}
