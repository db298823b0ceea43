import { resolveWhen, spansIn, type Day } from '@voice-planner/language';

import { rangeBetween, spelled } from './clause';
import { dayPlanIn } from './items/day-plans';
import { draftsOf } from './items/drafts';
import { CLEAR_START, type Part } from './stories';

const isPlanned = ({ drafts: [draft] }: Part): boolean => draft!.type === 'task' || draft!.type === 'event';

/** The day of "tomorrow I need to…" or "my plan for Friday is…", which is said once for all that follows. */
function openingDayOf(part: Part): Day | undefined {
  const { speech, words } = part.segment;
  const plan = part.drafts[0]!.type === 'task_change' || isPlanned(part) ? dayPlanIn(part.segment) : undefined;
  if (plan || !isPlanned(part)) return plan?.date;
  const [opening] = spansIn(speech, rangeBetween(speech, words[0]!.start, words[0]!.end));
  const when = opening?.kind === 'when' ? resolveWhen(speech, opening, 'future') : undefined;
  return when?.saidDay ? when.date : undefined;
}

function carriesOn(part: Part): boolean {
  const { speech, range, words } = part.segment;
  const hasOwn = spansIn(speech, range).some(
    (span) =>
      span.kind === 'list' || span.kind === 'repeat' || (span.kind === 'when' && span.parts.day && span.rank > 0),
  );
  return (
    isPlanned(part) && !hasOwn && !/\.|also|um/.test(words[0]!.gap) && !CLEAR_START.test(spelled(words.slice(0, 4)))
  );
}

/** Reads `part` as if it had been said at the start of `day`. */
function onDay(part: Part, day: Day): Part {
  const { speech } = part.segment;
  const setting = speech.setting.now < day ? { ...speech.setting, now: `${day}T00:00` } : speech.setting;
  const drafts = draftsOf(part.drafts[0]!.type, { ...part.segment, speech: { ...speech, setting } })!;
  for (const draft of drafts) {
    if (draft.type === 'task') draft.fields.date ??= day;
    draft.unsure = [...new Set([...(draft.unsure ?? []), 'date'])];
  }
  return { ...part, drafts };
}

/** In "tomorrow I need to call the bank and go to the post office", both are tomorrow. */
export function withDayShared(parts: Part[]): Part[] {
  let day: Day | undefined;
  return parts.map((part) => {
    if (day && carriesOn(part)) return onDay(part, day);
    day = openingDayOf(part);
    return part;
  });
}
