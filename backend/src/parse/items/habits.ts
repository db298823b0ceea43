import {
  asTitle,
  clue,
  dayOf,
  findHabits,
  MAX_NAME_LENGTH,
  MINUTES_PER_DAY,
  nameIn,
  resolveWhen,
  spansIn,
  weekdayOf,
  type Span,
  type Speech,
  type TokenRange,
  type Wrapping,
} from '@voice-planner/language';

import { flagged, isDayInDoubt, spelled, type Clause, type Draft } from '../clause';
import { countIn } from './counts';
import { furtherDaysIn } from './further-days';
import { doerOf, isIntended, isMissed } from './look-alikes';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const DAYS_OF_KIND = new Map(Object.entries({ weekday: [1, 2, 3, 4, 5], weekend: [0, 6] }));
const HABIT: Wrapping = {
  aside: clue(`
    (an?|per|each) (day|night)|daily|from now on|as (the|my|a) [daily] (target|goal)|
    [with|and] [a|the|my] [daily] (target|goal) [of|is|:]|aiming for|at least|at most|max|
    [just] a simple (check|tick)|yes or no|[and] (count|counted|measure|measured|track) [it] in _`),
  afterword: clue(`
    [and|so] [please|can you|i want to|want to] (make|add|set|put|track) (that|it|this) [up|as (an?|one of my)
    habits?]|[and] (i want|i'd like) to track (it|that)`),
  tail: clue(`
    [as] an? [new|regular] habit [for]|[(to|in|on) my] (habits?|streak) [tracker|list]|for|of|and|on|with|only|but|
    please|just`),
  heading: clue('habits? [tracker]|routine of|streak|tracker'),
  lead: clue(`
    i|i'm|i'd|want|like|going|trying|plan|to|start|starting|begin|take up|track|tracking|keep track of|make|add|put|
    create|set [up]|build|help me|let me|commit to|get me started on|my|an?|new|of|for [me]|called|named|do|doing|
    please|(tick|check) off|where i|[which|that] is|it's|on|how (many|much)|can i have`),
  verb: clue('(whether|if) i'),
};
const CUE = /\b(?:habit|track|streak|routine|start|begin|daily|from now on|(?:a|per) (?:day|night))/;
const COUNTED_IN = /\b(?:count|measure|track)\w* (?:it )?in (\w+)/;
/** "Forgot to log it" denies only the logging. */
const UNLOGGED = /^\w+ (?:to )?(?:log|logged|record|track|tick|mark)\b/;
const LOG: Wrapping = {
  lead: clue("i|i've|have|just|already|did|do|had|went|for|to|log|record|(tick|check) off|the|my|an?|of"),
  tail: clue('done|for|of'),
};

/** The days of "Monday, Wednesday and Friday" or "Monday to Friday", said with no "every". */
function weekdaysIn(spans: Span[]): number[] | undefined {
  const days = new Set<number>();
  for (const span of spans) {
    if (span.kind === 'correction') days.clear();
    if (span.kind !== 'when' || span.parts.day?.weekday === undefined) continue;
    const { day, endDay } = span.parts;
    let weekday = day.weekday!;
    for (days.add(weekday); endDay && weekday !== weekdayOf(endDay.future);) days.add((weekday = (weekday + 1) % 7));
  }
  return days.size > 1 ? [...days].sort() : undefined;
}

function habitName(
  speech: Speech,
  range: TokenRange,
  skip: TokenRange[],
  wrapping: Wrapping,
  unit = '',
): string | undefined {
  const name = asTitle(nameIn(speech, range, skip, wrapping).name || unit);
  return name && name.length <= MAX_NAME_LENGTH ? name : undefined;
}

export function habitLogsOf(clause: Clause): Draft[] | undefined {
  const { speech, words } = clause;
  const { first: range, again } = furtherDaysIn(clause);
  const when = resolveWhen(speech, range, 'past');
  const today = dayOf(speech.setting.now);
  const date = when?.date ?? today;
  const doer = doerOf(clause);
  if (date > today || doer === 'other' || isIntended(clause)) return undefined;
  const { context } = speech.setting;
  const mentions = findHabits(speech, range).filter(({ from }) => !isMissed(clause, speech.tokens[from]!.start));
  const denial = words.find(
    ({ wordClass, text }, i) =>
      wordClass === 'negation' && text !== 'no' && !UNLOGGED.test(spelled(words.slice(i, i + 3))),
  );
  // What was not done is never logged, unless not doing it is the habit.
  if (denial && !mentions.some(({ name }) => /^(?:no|don't|quit|stop)\b/i.test(name))) return undefined;
  if (context) {
    const days = [{ date, number: undefined }, ...again.filter((each) => each.date <= today)];
    const isVague = isDayInDoubt(when);
    const logs = mentions.flatMap(({ name, value, counted, exact }) => {
      const isCount = context.habits.some((habit) => habit.name === name && habit.type === 'count');
      return days.map(({ date: day, number }): Draft => {
        const own = isCount && number?.kind === 'number' ? Math.ceil(number.value) : 0;
        return {
          type: 'habit_log',
          fields: { habit: name, value: own || value, date: day },
          unsure: flagged({ value: isCount && !counted, date: isVague }),
          isHeld: doer === 'unknown',
          doubts: flagged({ loose: !exact, listed: mentions.length * days.length > 1 }),
        };
      });
    });
    return logs.length && mentions.every(({ name }) => name.length <= MAX_NAME_LENGTH) ? logs : undefined;
  }
  const count = countIn(speech, range);
  const habit = habitName(speech, range, [...(when?.spans ?? []), ...(count?.skip ?? [])], LOG, count?.unit);
  return habit
    ? [{ type: 'habit_log', fields: { habit, value: count?.value ?? 1, date }, unsure: ['habit'] }]
    : undefined;
}

const isEnd = (span: Span): boolean =>
  span.kind === 'when' && (span.parts.until ?? (span.parts.minutes ?? 0) > MINUTES_PER_DAY);

export function habitsOf({ speech, range, words }: Clause): Draft[] | undefined {
  const spans = spansIn(speech, range);
  // What is done "every day for a week" is a task, unless it is called a habit.
  const line = spelled(words);
  if (!(spans.some(isEnd) ? /\bhabit/.test(line) : CUE.test(line) || spans.some(({ kind }) => kind === 'repeat')))
    return undefined;
  const count = countIn(speech, range);
  // A habit has no time of day, so "at six" stays in its name.
  const days = spans.filter(
    (span) =>
      span.kind === 'repeat' || (span.kind === 'when' && !span.parts.clock && !span.parts.minutes && !isEnd(span)),
  );
  const name = habitName(speech, range, [...days, ...(count?.skip ?? [])], HABIT, count?.unit);
  if (!name) return undefined;
  const repeat = resolveWhen(speech, range, 'future')?.repeat;
  const weekdays =
    repeat?.weekdays && repeat.weekdays.length > 1
      ? repeat.weekdays
      : (weekdaysIn(spans) ?? repeat?.weekdays ?? DAYS_OF_KIND.get(/(\w+) habit/.exec(line)?.[1] ?? ''));
  const unit = COUNTED_IN.exec(line)?.[1] ?? count?.unit;
  const isExact = !repeat || (repeat.interval === 1 && (weekdays ?? repeat.every === 'day'));
  return [
    {
      type: 'habit',
      fields: {
        name,
        type: count ? 'count' : 'check',
        target: count?.value ?? 1,
        ...(count && unit && { unit }),
        weekdays: weekdays ?? EVERY_DAY,
      },
      unsure: flagged({ weekdays: !isExact }),
    },
  ];
}
