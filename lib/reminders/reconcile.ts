import { showError } from '@/lib/common/errors';
import { inTurn } from '@/lib/common/in-turn';
import { onChange, read } from '@/lib/db';
import { events, tasks } from '@/lib/db/schema';
import { useClock } from '@/lib/device/clock';
import { onForeground } from '@/lib/device/foreground';
import { notifier } from '@/lib/device/notifier';
import type { Notice } from '@/lib/device/notifier-types';

import { remindersAroundNow, stillRelevant } from './implied';
import { answerReminder } from './replies';
import { askForNotifications, refreshAccess, useReminderStatus } from './status';

const LONGEST_REST_MS = 3_600_000;
const AFTER_FIRING_MS = 5000;

const wording = ({ id, at, title, body }: Omit<Notice, 'withButtons'>): string => JSON.stringify([id, at, title, body]);

let rearm = false;
let mayPrompt = false;
let topUp: ReturnType<typeof setTimeout> | undefined;

const run = inTurn(async () => {
  const prompts = mayPrompt && !notifier.inPage;
  mayPrompt = false;
  // Asking the device first also lets the screens' queries into the queue ahead of ours.
  if ((await refreshAccess()) === 'unasked' && prompts && (await read(remindersAroundNow)).coming.length)
    await askForNotifications();
  const allowed = notifier.inPage || useReminderStatus.getState().access === 'granted';
  const [pending, delivered] = await Promise.all([notifier.pending(), notifier.delivered()]);
  const { coming, justPassed, relevant } = await read(async (db) => ({
    ...(await remindersAroundNow(db)),
    relevant: await stillRelevant(db, delivered),
  }));
  const comingIds = new Set(coming.map(({ id }) => id));
  // An inexact alarm can still be on its way after its time, and cancelling it would lose the reminder.
  const late = new Set(justPassed.map(wording));
  const held = new Set(rearm ? [] : pending.map(wording));
  rearm = false;

  // Cancelling comes first, to stay under the device's limit.
  const removals = await Promise.allSettled([
    ...pending.filter((one) => !comingIds.has(one.id) && !late.has(wording(one))).map(({ id }) => notifier.cancel(id)),
    ...delivered.filter((id) => comingIds.has(id) || !relevant.includes(id)).map((id) => notifier.dismiss(id)),
  ]);
  const additions = await Promise.allSettled(
    coming
      .filter((one) => !held.has(wording(one)))
      .map(({ id, at, title, ...extras }) =>
        allowed ? notifier.schedule(id, at, title, extras) : notifier.cancel(id),
      ),
  );
  useReminderStatus.setState({ failed: [...removals, ...additions].some(({ status }) => status === 'rejected') });

  // Each one that fires makes room for another.
  clearTimeout(topUp);
  if (coming[0])
    topUp = setTimeout(reconcile, Math.min(LONGEST_REST_MS, Date.parse(coming[0].at) - Date.now() + AFTER_FIRING_MS));
});

/** Makes the device's pending notifications equal to what the database implies. */
export const reconcile = (): Promise<void> => run().catch(() => useReminderStatus.setState({ failed: true }));

export const allowNotifications = (): Promise<void> => askForNotifications().then(reconcile, showError);

/** Android still lists alarms that a forced stop has dropped, and makes one exact only when it is set again. */
function reconcileAfresh(): void {
  rearm = true;
  void reconcile();
}

/** The prompt follows a save and never a launch, where it would end a capture that the shortcut had started. */
function reconcileAfterWrite(): void {
  mayPrompt = true;
  void reconcile();
}

export function startReminders(): () => void {
  reconcileAfresh();
  const stops = [
    onChange([tasks, events], reconcileAfterWrite),
    useClock.subscribe(reconcile),
    onForeground(reconcileAfresh),
    notifier.onReply(answerReminder),
    () => clearTimeout(topUp),
  ];
  return () => stops.forEach((stop) => stop());
}
