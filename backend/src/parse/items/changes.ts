import {
  clue,
  dayOf,
  findDelay,
  nameIn,
  resolveWhen,
  spansIn,
  textOf,
  type Day,
  type Span,
  type Time,
  type TokenRange,
  type Wrapping,
} from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, spelled, type Clause, type Draft } from '../clause';
import type { AnswerTo } from '../model/model';
import { cutsIn, MOST_LIST_WORDS } from './cuts';
import { dayPlanIn, plannedTasksOf } from './day-plans';

type Action = AnswerTo<'action'>;

const CHANGING = `
  mark|tick|check|cross|strike|flag|close|complete|set|update|move|push|bump|shift|slide|shove|kick|roll|carry|bring|switch|
  postpone|prepone|delay|defer|snooze|reschedule|redate|extend|change|plan|add|put|pop|stick|slot|pin|pull|throw|chuck|drop|
  include|make|take|remove|knock|get|grab|schedule|give`;
const DONE = '(done [and dusted]|completed?|finished|sorted|taken care of|handled|over)';
const CHANGE: Wrapping = {
  aside: clue(`
    [at|to] the top of|down the road|a new (due date|deadline|date) [of]|from (my|the) _ list|from [my|the] inbox|
    (that|which) i (already have|made|added) [earlier]|original|existing`),
  afterword: clue(`
    off (my|the|our) [_] [_] list|[and|so] [(you can|can you|could you|please|just|go ahead and|let's)] [please]
    (${CHANGING}|do) (it|that|them|those|this one)|
    [yeah] (it's|that's|it is|that is|they're) [all|now] (${DONE}|off)|
    [so] (it|that) (can|should|will|needs to|has to)`),
  tail: clue(`
    [as|to] ${DONE}|is [sent|paid|booked]|are|was|has been|on it|go|'s|all|now|already|off|out|list|to do|tasks?|
    one|thing|item|reminder|so|and|to|for|from|of|until|till|on|onto|in|into|my|the|our|daily|plan|day|over|back|
    forward|up|instead|due|by|part of|please|after all|(needs|has) to (move|be moved|wait)|(can|will have to) wait|
    (should|needs to) (be|go)|what i'm doing`),
  lead: clue(`
    (i|we) (won't|can't|cannot|didn't|will not) (get [round|around] to|do|make|manage [to]|finish|have time
    (for|to))|(i'm|i am) not going to get to|
    i [already] have a task (for|about|called|to)|[i] need more time (on|for|with)|(don't|do not) do|make room|
    instead of|needs|tackle|can|no time (for|to)|not|i've|we've|i'm|i'd like|i|we|have|already|just|finally|can we|
    let's|for|to|on|in|[my|the] [daily|day] plan [to do]|my day|should|want|you can|go ahead and|yes|right|
    managed to|that's|[all] (done [and dusted]|finished|completed) [with]|wrapped up|took care of|work on|
    working on|focus on|tackling|task (done|completed?)|as ${DONE}`),
  verb: clue(`
    [(${CHANGING}|line|queue|consider|give me) [a tick next to|off|back|forward|up|out|:] [as ${DONE}]|finish off]
    [[the] [due] (date|time|deadline|status) (of|on|for)] [the|my|our|that] [(one (about|called)|task [,|:]
    [called|named|about|for|to]|reminder (to|about|for)) [the|my]]`),
};
const ONE_OF_SEVERAL: Wrapping = { lead: clue('the|my|our'), tail: clue('tasks?') };

/** No item can untick a task or take it off a plan, and none must do the opposite of what was asked. */
const UNDOING =
  /\b(?:not (?:yet )?(?:done|complete|finished)|undone|incomplete|un(?:tick|check)|(?:off|from|out of) (?:my |the |\w+s )(?:plan|day))\b/;
const NEW_TASK = /\b(?:(?:add|create|make) a|new) task\b|\bsub ?tasks?\b/;
const TOWARDS = /^(?:to|until|till)$/;
/** Without one of these or the word "task", "move the sofa on Friday" is a new task. */
const ACTION_CUES: Record<Action, RegExp> = {
  complete: /\b(?:done|completed?|finished|off|tick|sorted|wrapped up|took care|taken care|task|from my \w+ list)\b/,
  reschedule:
    /\b(?:reschedule|postpone|prepone|defer|delay|snooze|redate|instead|due|deadline|make it|push(?! .+ out \w+$)|task|wait)\b/,
  // "Plan Saturday dinner" is a new task, and "plan dinner for Saturday" may be an old one.
  plan: /. plan\b|\b(?:my day|task|into today)\b|^plan (?:.+ (?:for|on)|to do) (?!\w+s )/,
};

const hasDay = (span: Span | undefined): boolean => span?.kind === 'when' && Boolean(span.parts.day);

const isLedByTo = ({ speech }: Clause, { from, to }: Span): boolean =>
  speech.tokens.slice(Math.max(from - 1, 0), to).some(({ word }) => TOWARDS.test(word));

type NewDate = { date?: Day; time?: Time; unsure?: boolean; spans: TokenRange[] };

/** Of "from today to Friday", only the last day is the new one. */
function newDateIn(clause: Clause, dates: Span[]): NewDate {
  const { speech, range } = clause;
  const skip = hasDay(dates.at(-1)) ? dates.slice(0, -1).filter(hasDay) : [];
  const when = resolveWhen(speech, range, 'future', { skip, useMentions: true });
  // The task's own day is not known here, so "by a week" can only count from today.
  const delay = when ? undefined : findDelay(speech, range);
  if (delay) return { date: delay.date, unsure: true, spans: [delay] };
  return {
    date: when?.saidDay ? (when.endDate ?? when.date) : undefined,
    time: when?.endTime ?? when?.time,
    unsure: when?.doubts.some((doubt) => doubt !== 'meridiem'),
    spans: dates,
  };
}

/** The words that name each task. Where there are several, each has its own `heard`, from which it can become a task. */
function matchesIn(clause: Clause, skip: TokenRange[]): { match: string; heard?: string }[] {
  const { speech, range, words } = clause;
  const { name, start, end } = nameIn(speech, range, skip, CHANGE);
  const named = words.filter((word) => word.start >= start && word.end <= end);
  const isListed = named.length <= MOST_LIST_WORDS && named.some(({ gap }, i) => i > 0 && gap.includes('and'));
  const ranges = isListed ? cutsIn(clause, named).ranges : [];
  if (ranges.length > 1) return matchesOf(clause, ranges, skip);
  return name ? [{ match: name }] : [];
}

const matchesOf = ({ speech }: Clause, ranges: TokenRange[], skip: TokenRange[]): { match: string; heard: string }[] =>
  ranges
    .map((each) => ({ match: nameIn(speech, each, skip, ONE_OF_SEVERAL).name, heard: textOf(speech, each) }))
    .filter(({ match }) => match);

export function taskChangesOf(clause: Clause): Draft[] | undefined {
  const { speech, range } = clause;
  const today = dayOf(speech.setting.now);
  const spans = spansIn(speech, range);
  const plan = dayPlanIn(clause);
  const { answer: action, chance } = plan ? { answer: 'plan' as const, chance: plan.chance } : ask(clause, 'action');
  const dates = spans.filter(
    (span) => span.kind === 'when' && !span.parts.minutes && (action !== 'complete' || span.rank > 1),
  );
  const isMoved = action === 'reschedule' && dates.some((span) => isLedByTo(clause, span));
  const line = spelled(clause.words);
  if (NEW_TASK.test(line)) return undefined;
  if (!plan && !isMoved && (UNDOING.test(line) || !ACTION_CUES[action].test(line))) return undefined;
  const said: NewDate = action === 'complete' || plan ? { date: plan?.date, spans: dates } : newDateIn(clause, dates);
  if (action === 'reschedule' && !said.date && !said.time) return undefined;
  const date = action === 'plan' ? (said.date ?? today) : said.date;
  const time = action === 'reschedule' ? said.time : undefined;
  const skip = [...said.spans, ...spans.filter(({ kind }) => kind === 'list')];
  const matches = plan ? matchesOf(clause, plan.ranges, skip) : matchesIn(clause, skip);
  if (!matches.length) return undefined;
  const changes = matches.map(({ match, heard }): Draft => ({
    type: 'task_change',
    fields: { action, match, ...(date && { date }), ...(time && { time }) },
    unsure: flagged({ action: chance < GUESS_BELOW, date: said.unsure }),
    heard: heard ? { text: textOf(speech, range), fields: { match: heard } } : undefined,
    chance,
    doubts: flagged({ listed: matches.length > 1 }),
  }));
  // A plan holds no times, so its "dentist at 3" is a new task.
  const tasks = plan?.ranges.length === changes.length ? plannedTasksOf(clause, plan) : [];
  return changes.map((change, i) => (tasks[i]?.fields.time ? tasks[i] : change));
}
