import { joinDayAndTime, type Day } from '@voice-planner/language';

import { countOf, formatDay, formatMoney, formatWhen } from '@/lib/common/format';
import { MOOD_NAMES } from '@/lib/mood/moods';

import type { Capture } from './drafts';
import { keptItems, TYPE_NAMES, wordsOf, type CardItem } from './items';

const MOST_CHARACTERS = 40;
const CHANGE_VERBS = { complete: 'Completed', reschedule: 'Moved', plan: 'Planned' };

function nameOf(item: CardItem): string {
  const { amountMinor = 0, currency = '', category, level = 1, value = 1 } = item.fields;
  if (item.type === 'transaction') return `${formatMoney(amountMinor, currency)}, ${category}`;
  if (item.type === 'mood') return MOOD_NAMES[level - 1] ?? '';
  const characters = [...wordsOf(item)];
  const words = `“${characters.slice(0, MOST_CHARACTERS).join('')}${characters.length > MOST_CHARACTERS ? '…' : ''}”`;
  return item.type === 'habit_log' && value > 1 ? `${words} +${value}` : words;
}

const kindOf = ({ type, fields }: CardItem): string =>
  (type === 'transaction' && fields.direction) ||
  (type === 'journal' ? 'journal entry' : TYPE_NAMES[type].toLowerCase());

function whenOf({ type, fields: { date, time, plannedFor } }: CardItem, today: Day): string | undefined {
  if (!date) return type === 'task' && plannedFor ? `Planned: ${formatDay(plannedFor, today)}` : undefined;
  if (type === 'task' || type === 'event' || type === 'task_change')
    return formatWhen(joinDayAndTime(date, time), today);
  // A log is for today unless it says otherwise.
  return (type === 'transaction' || type === 'habit_log') && date !== today ? formatDay(date, today) : undefined;
}

/** Says what was saved, fully enough to catch a mistake when no card was seen. */
export function savedMessage(items: CardItem[], today: Day): string {
  const kept = keptItems(items);
  const [item] = kept;
  if (!item || kept.length > 1) return `Saved ${countOf(kept.length, 'item')}: ${kept.map(nameOf).join(' · ')}`;
  const { action = 'complete' } = item.fields;
  const when = whenOf(item, today);
  const what = item.type === 'task_change' ? CHANGE_VERBS[action] : `Saved ${kindOf(item)}:`;
  return `${what} ${nameOf(item)}${when ? ` · ${when}` : ''}`;
}

export type Stage = 'unfinished' | 'signed-out' | 'offline' | 'reading' | 'retrying' | 'failed' | 'ready';

/** Where a capture has got to, and what it is waiting for. */
export function stageOf({ status, retryAt }: Capture, signedOut: boolean, online: boolean): Stage {
  if (status !== 'pending') return ({ draft: 'unfinished', parsed: 'ready', failed: 'failed' } as const)[status];
  if (signedOut) return 'signed-out';
  if (!online) return 'offline';
  return retryAt ? 'retrying' : 'reading';
}
