import {
  capitalise,
  cleanTitle,
  dayOf,
  findHabits,
  MAX_NAME_LENGTH,
  resolveWhen,
  spansIn,
  type Speech,
  type TokenRange,
} from '@voice-planner/language';

import { flagged, type Clause, type Draft } from '../clause';
import { nameFrom } from './names';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const HABIT_LEAD =
  /^(?:(?:[\w']+ ){0,7}?(?:habit|routine|streak)(?: (?:of|to|for|called))?(?= *[,:]| \w)|i|i'm|i'd|want|wanna|like|going|to|start|starting|begin|take up|track|tracking|make|add|my|of)\b[ ,:]*/i;
const HABIT_TAIL = /[ ,]\b(?:(?:as )?a (?:new |daily )?habit|to my habits|a day|per day|daily|for|of|and)$/i;
const LOG_LEAD =
  /^(?:i|i've|have|just|already|did|do|had|went|for|to|log|record|tick off|check off|the|my|an?|of)\b[ ,:]*/i;
const LOG_TAIL = /[ ,]\b(?:done|for|of)$/i;
const NO_UNIT = /^(?:an?|per|each|every|on|in|at|and|times|daily)$/;

/** The first number, and the word after it if that can be what it counts. */
function countIn(speech: Speech, range: TokenRange): (TokenRange & { value: number; unit?: string }) | undefined {
  for (const span of spansIn(speech, range)) {
    if (span.kind === 'when' && span.parts.minutes) return { ...span, value: span.parts.minutes, unit: 'minutes' };
    if (span.kind !== 'number' || span.value < 1 || span.value > 1e6) continue;
    const next = span.to < range.to ? speech.tokens[span.to] : undefined;
    const unit = next?.kind === 'word' && !NO_UNIT.test(next.word) ? next.word : undefined;
    const isOf = unit && speech.tokens[span.to + 1]?.word === 'of';
    return { from: span.from, to: span.to + (isOf ? 2 : unit ? 1 : 0), value: Math.round(span.value), unit };
  }
  return undefined;
}

export function habitLogsOf({ speech, range, words }: Clause): Draft[] | undefined {
  const when = resolveWhen(speech, range, 'past');
  const today = dayOf(speech.setting.now);
  const date = when?.date ?? today;
  if (date > today) return undefined;
  const { context } = speech.setting;
  const mentions = findHabits(speech, range);
  const denial = words.find(({ wordClass, text }) => wordClass === 'negation' && text !== 'no');
  // What was not done is never logged, unless not doing it is the habit.
  if (denial && !mentions.some(({ name }) => /^(?:no|don't|quit|stop)\b/i.test(name))) return undefined;
  if (context) {
    const logs = mentions.map(({ name, value, counted, exact }): Draft => {
      const isCount = context.habits.some((habit) => habit.name === name && habit.type === 'count');
      return {
        type: 'habit_log',
        fields: { habit: name, value, date },
        unsure: flagged({ value: isCount && !counted }),
        doubts: flagged({ loose: !exact, listed: mentions.length > 1 }),
      };
    });
    return logs.length && mentions.every(({ name }) => name.length <= MAX_NAME_LENGTH) ? logs : undefined;
  }
  const count = countIn(speech, range);
  const said = cleanTitle(speech, range, [...(when?.spans ?? []), ...(count ? [count] : [])]);
  const habit =
    nameFrom(said, LOG_LEAD, LOG_TAIL, MAX_NAME_LENGTH) ??
    nameFrom(count?.unit ?? '', LOG_LEAD, LOG_TAIL, MAX_NAME_LENGTH);
  return habit
    ? [{ type: 'habit_log', fields: { habit, value: count?.value ?? 1, date }, unsure: ['habit'] }]
    : undefined;
}

export function habitsOf({ speech, range }: Clause): Draft[] | undefined {
  const when = resolveWhen(speech, range, 'future');
  const count = countIn(speech, range);
  // A habit has no time of day, so "at six" stays in its name.
  const days = when?.spans.filter((span) => span.kind !== 'when' || !span.parts.clock) ?? [];
  const said = cleanTitle(speech, range, [...days, ...(count ? [count] : [])]);
  const rest = nameFrom(said, HABIT_LEAD, HABIT_TAIL, MAX_NAME_LENGTH);
  const name = !rest || /^(?:do|doing|(?:new |daily )?habit)$/i.test(rest) ? capitalise(count?.unit ?? '') : rest;
  if (!name || name.length > MAX_NAME_LENGTH) return undefined;
  const { repeat } = when ?? {};
  const isExact = !when || (repeat?.interval === 1 && (repeat.weekdays ?? repeat.every === 'day'));
  return [
    {
      type: 'habit',
      fields: {
        name,
        type: count ? 'count' : 'check',
        target: count?.value ?? 1,
        ...(count?.unit && { unit: count.unit }),
        weekdays: repeat?.weekdays ?? EVERY_DAY,
      },
      unsure: flagged({ weekdays: !isExact }),
    },
  ];
}
