import { resolveWhen, spansIn, type Day } from '@voice-planner/language';

import { rangeBetween, spelled, type Draft } from './clause';
import { dayPlanIn } from './items/day-plans';
import { draftsOf } from './items/drafts';
import { isPast } from './model/word-classes';
import { CLEAR_START, type Part } from './stories';

const isPlan = (draft: Draft): draft is Draft<'task' | 'event'> => draft.type === 'task' || draft.type === 'event';
const isPlanned = ({ drafts: [draft] }: Part): boolean => isPlan(draft!);
const isLog = (draft: Draft): draft is Draft<'habit_log' | 'transaction'> =>
  draft.type === 'habit_log' || draft.type === 'transaction';
const isLogged = ({ drafts: [draft] }: Part): boolean => isLog(draft!);

/** The day of "tomorrow I need to…" or "my plan for Friday is…", which is said once for all that follows. */
function openingDayOf(part: Part): Day | undefined {
  const { speech, words } = part.segment;
  const plan = part.drafts[0]!.type === 'task_change' || isPlanned(part) ? dayPlanIn(part.segment) : undefined;
  if (plan || !(isPlanned(part) || isLogged(part))) return plan?.date;
  const [opening] = spansIn(speech, rangeBetween(speech, words[0]!.start, words[0]!.end));
  const when = opening?.kind === 'when' ? resolveWhen(speech, opening, isLogged(part) ? 'past' : 'future') : undefined;
  const draft = part.drafts[0]!;
  // "Halloween candy" opens with a day that is not even its own.
  return when?.saidDay && (!isLog(draft) || draft.fields.date === when.date) ? when.date : undefined;
}

/** In "the bank tomorrow at 8, then the shop at 1", the second hour is on the day of the first. */
function dayBefore(part: Part, before: Part | undefined): Day | undefined {
  const [draft, earlier] = [part.drafts[0]!, before?.drafts.at(-1)];
  if (!earlier || !isPlan(earlier) || !isPlan(draft) || !draft.fields.time) return undefined;
  const { date } = earlier.fields;
  const isAhead = date && date > part.segment.speech.setting.now;
  return isAhead && part.segment.words[0]!.gap.includes('then') ? date : undefined;
}

function carriesOn(part: Part): boolean {
  const { speech, range, words } = part.segment;
  const hasOwn = spansIn(speech, range).some(
    (span) =>
      span.kind === 'list' || span.kind === 'repeat' || (span.kind === 'when' && span.parts.day && span.rank > 0),
  );
  return (
    !hasOwn && !/\.|also|um/.test(words[0]!.gap) && (isLogged(part) || !CLEAR_START.test(spelled(words.slice(0, 4))))
  );
}

/** Reads `part` as if it had been said at the start of `day`. */
function onDay(part: Part, day: Day): Part {
  const { speech } = part.segment;
  const setting = speech.setting.now < day ? { ...speech.setting, now: `${day}T00:00` } : speech.setting;
  const drafts = draftsOf(part.drafts[0]!.type, { ...part.segment, speech: { ...speech, setting } })!;
  for (const draft of drafts) {
    if (draft.type === 'task') draft.fields.date ??= day;
    if (isLog(draft)) draft.fields.date = day;
    draft.unsure = [...new Set([...(draft.unsure ?? []), 'date'])];
  }
  return { ...part, drafts };
}

/** In "spent 20 on lunch and 30 on gas yesterday", one verb and one day serve both prices. */
function closingDayFor(part: Part, next: Part | undefined): Day | undefined {
  const [draft, nextDraft] = [part.drafts[0]!, next?.drafts[0]];
  if (!next || draft.type !== 'transaction' || nextDraft?.type !== 'transaction') return undefined;
  const { speech, range, words } = next.segment;
  const last = spansIn(speech, range).at(-1);
  const sharesVerb = /^(?:number|money)$/.test(words[0]!.wordClass) && words[0]!.gap === 'and';
  const isUndated = !spansIn(speech, part.segment.range).some(({ kind }) => kind === 'when');
  const { date } = nextDraft.fields;
  return sharesVerb && isUndated && last?.kind === 'when' && date < draft.fields.date ? date : undefined;
}

/** In "my plan for today is the report, then the gym", the gym is yet to come, though it sounds like a habit's log. */
function asPlanned(part: Part): Part {
  const isDone = part.drafts[0]!.type !== 'habit_log' || part.segment.words.some(isPast);
  return isDone ? part : { ...part, drafts: draftsOf('task', part.segment)! };
}

/** Both things share the day of "tomorrow call the bank and buy stamps", or of "yesterday I meditated and read". */
export function withDayShared(parts: Part[]): Part[] {
  let day: Day | undefined;
  let isAlike = isPlanned;
  return parts.map((said, index) => {
    const part = day && isAlike === isPlanned && said.segment.words[0]!.gap.includes('then') ? asPlanned(said) : said;
    const followed = dayBefore(part, parts[index - 1]);
    if (followed) [day, isAlike] = [followed, isPlanned];
    if (day && isAlike(part) && carriesOn(part)) return onDay(part, day);
    day = openingDayOf(part);
    isAlike = isLogged(part) ? isLogged : isPlanned;
    const closing = closingDayFor(part, parts[index + 1]);
    return closing ? onDay(part, closing) : part;
  });
}
