import {
  asTitle,
  buildTask,
  clue,
  MAX_TITLE_LENGTH,
  nameIn,
  partsOf,
  resolveAmount,
  resolveWhen,
  spansIn,
  type Day,
  type Speech,
  type TokenRange,
  type Wrapping,
} from '@voice-planner/language';

import { flagged, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import { findSubtaskCue, stepsIn } from './subtasks';
import { tasksOf } from './tasks';

const DEADLINE = '[with] [a|an|the|my|no] (deadline|(target|due|end|finish) date) [is|of|for|:]';
const GOAL: Wrapping = {
  aside: clue(`${DEADLINE}|[for|sometime] this (year|quarter)|for the year|right now|(one|some) day`),
  afterword: clue(`
    [and|so] [please] (make|add|set|put|save|track) (that|it|this) [down] [as|to|on|in] (an?|my|one of my)
    [new|long term] goals?|(that's|that is) (my|the|a) [new|big|next] goal`),
  tail: clue(`
    [down] [as] (an?|my|one of my) [new|long term|personal|big|next] goals?|(on|to|in|
    under) [my] [long term] goals [list]|
    by|in|for|before|is|and|with|due|target|aiming for|[and] i want (it|that) done`),
  heading: clue(
    "(want to|to) achieve is|working towards is|goal's|goals?|resolution|ambition|aim|objective|target|mission|dream",
  ),
  lead: clue(`
    please|of mine|for (me|myself|you|[the|this] _ (:|is))|(i've|i have) set my sights on|[which|
    that] (is|will be|would be)|
    long term|it's|of|for|called|named|titled|like|put|add|make|set|(i'm|i am) (determined|aiming|
    working|hoping|committing)|
    (i|we) (want|hope|aim|plan)|i'd (love|like)|towards?|to`),
};
const SAVING: Wrapping = {
  aside: clue(`${DEADLINE}|in total|altogether|(an?|per|each) (week|month)|[for] this year`),
  tail: clue(`
    ((make|add|set|track) (that|it|this) [up] [as]|set up|create|start) an? [new] (savings?|money) goal|
    [savings?|money] (target|goal) [amount]|[it|that] (costs|will cost)|it's|it'll cost|amount|[i|we] (need|want)|
    i'll need|[i'm|we're] (aim|aiming) [for|at]|saved [up]|put (by|aside|away)|with|an?|the|my|our|of|by|for|is|at|
    in|to|and|so|about|around|like|make (it|that)|(to|into) savings`),
  heading: clue('goal|target'),
  lead: clue(`
    [i'm|we're|i am|we are] (trying|aiming|hoping|planning|going|starting)|[i've|we've] started|
    i'm|we're|i'd|we'd|i|we|am|are|want|like|
    please|need|hope|plan|aim|help (me|us)|let's|set [up]|start|create|make|add|build [up]|have|new|track|me|an?|my|our|
    the|some|money|(save|saved|saving) [up]|savings? [pot|jar|fund]|
    (put|putting|set|setting|sock|squirrel|stash|tuck) [money] (aside|away|by)|stash|accumulate|
    (fund|pot|jar) (for|called)|to (buy|get|pay for)|is|of|for|to|towards?|called|named|about|around|like`),
};

function nameOf(speech: Speech, range: TokenRange, skip: TokenRange[], wrapping: Wrapping): string | undefined {
  const name = asTitle(nameIn(speech, range, skip, wrapping).name);
  return name && name.length <= MAX_TITLE_LENGTH ? name : undefined;
}

/** A goal has until the end of "May" or "this year". Its words are lifted only if it is a day: "daily" is no deadline. */
function deadlineIn(
  { speech, words }: Clause,
  range: TokenRange,
): { date?: Day; unsure: boolean; spans: TokenRange[] } {
  const line = spelled(words);
  const spans = spansIn(speech, range);
  const repeats = spans.filter(({ kind }) => kind === 'repeat');
  const when = resolveWhen(speech, range, 'future', {
    skip: repeats,
    useMentions: /\b(?:deadline|date)\b/.test(line),
  });
  if (when?.saidDay) return { date: when.lastDate ?? when.date, unsure: when.doubts.length > 0, spans: when.spans };
  const { year } = partsOf(speech.setting.now);
  for (const span of /\bgoals? for 0000\b/.test(line) ? spans : []) {
    const isYear = span.kind === 'number' && (span.value === year || span.value === year + 1);
    if (isYear) return { date: `${span.value}-12-31`, unsure: true, spans: [span] };
  }
  return /\bthis year\b/.test(line) ? { date: `${year}-12-31`, unsure: true, spans: [] } : { unsure: false, spans: [] };
}

/** A new goal, with a task for each of its steps. Words about a goal that the speaker has are a task for it. */
export function goalsOf(clause: Clause): Draft[] | undefined {
  const { speech, words } = clause;
  const cue = findSubtaskCue(words);
  const steps = cue && stepsIn(clause, words.slice(cue.to));
  const range = steps ? rangeBetween(speech, words[0]!.start, words[cue.from]!.start) : clause.range;
  const served = spansIn(speech, range).find(({ kind }) => kind === 'goal');
  if (served && served.to - served.from < range.to - range.from - 1 && !/\bgoal (?:is|of|to)\b/.test(spelled(words))) {
    return tasksOf(clause);
  }
  const { date, unsure, spans } = deadlineIn(clause, range);
  const name = nameOf(speech, range, spans, GOAL);
  if (!name) return undefined;
  const tasks = (steps?.ranges ?? []).map((step): Draft => {
    const task = buildTask(speech, step);
    const doubts = [...task.doubts, 'listed'];
    return { ...task, fields: { ...task.fields, goal: name }, chance: steps!.chance, doubts };
  });
  return [{ type: 'goal', fields: { name, ...(date && { date }) }, unsure: flagged({ date: unsure }) }, ...tasks];
}

export function moneyGoalsOf(clause: Clause): Draft[] | undefined {
  const { speech, range, words } = clause;
  const amount = resolveAmount(speech, range);
  if (!amount) return undefined;
  const { date, unsure, spans } = deadlineIn(clause, range);
  const all = spansIn(speech, range);
  const isCorrected = all.some(({ kind }) => kind === 'correction');
  const sums = all.filter(({ kind }) => kind === 'amount' || (kind === 'number' && isCorrected));
  const name = nameOf(speech, range, [amount.span, ...sums, ...spans], SAVING);
  const isInstalment = /\b(?:an?|per|each|every) (?:day|week|month)\b/.test(spelled(words));
  return [
    {
      type: 'money_goal',
      fields: {
        name: name ?? 'Savings',
        targetMinor: amount.otherMinor ?? amount.amountMinor,
        currency: amount.currency,
        ...(date && { deadline: date }),
      },
      unsure: flagged({ name: !name, targetMinor: amount.unsure || isInstalment, deadline: unsure }),
    },
  ];
}
