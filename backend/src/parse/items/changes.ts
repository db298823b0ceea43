import {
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
} from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, indexAt, isDayInDoubt, spelled, type Clause, type Draft } from '../clause';
import { ACTION_CUES, NO_CHANGE, startOfCommand, statedAction, UNDOING, type Action } from './change-cues';
import { CHANGE, ONE_OF_SEVERAL } from './change-wording';
import { cutsIn, MOST_LIST_WORDS } from './cuts';
import { dayPlanIn, plannedTasksOf } from './day-plans';
import { REASON } from './lists';

const TOWARDS = /^(?:to|until|till)$/;
const REJECTING = /^(?:instead of|rather than|\S* ?not)$/;
/** The chance that a change which is asked for outright is the one that was meant. */
const STATED_CHANCE = 0.95;

const hasDay = (span: Span | undefined): boolean => span?.kind === 'when' && Boolean(span.parts.day);

const isLedByTo = ({ speech }: Clause, { from, to }: Span): boolean =>
  speech.tokens.slice(Math.max(from - 1, 0), to).some(({ word }) => TOWARDS.test(word));

const isRejected = ({ speech: { tokens } }: Clause, { from }: Span): boolean =>
  REJECTING.test(`${tokens[from - 2]?.word ?? ''} ${tokens[from - 1]?.word ?? ''}`);

type NewDate = { date?: Day; time?: Time; unsure?: boolean; spans: TokenRange[] };

/** Of "from today to Friday", "Friday instead of today" or "Friday as I'm out today", only Friday is the new day. */
function newDateIn(clause: Clause, dates: Span[]): NewDate {
  const { speech, range } = clause;
  const reason = clause.words.find(({ text }, i) => i > 2 && REASON.test(text))?.start ?? Infinity;
  const asked = dates.filter(({ start }) => start < reason);
  const wanted = (asked.length ? asked : dates).filter((span) => !isRejected(clause, span));
  const passed = hasDay(wanted.at(-1)) ? wanted.slice(0, -1).filter(hasDay) : [];
  const skip = dates.filter((span) => passed.includes(span) || !wanted.includes(span));
  const when = resolveWhen(speech, range, 'future', { skip, useMentions: true });
  // The task's own day is not known here, so "by a week" can only count from today.
  const delay = when ? undefined : findDelay(speech, range);
  if (delay) return { date: delay.date, unsure: true, spans: [delay] };
  return {
    date: when?.saidDay ? (when.endDate ?? when.date) : undefined,
    time: when?.endTime ?? when?.time,
    unsure: isDayInDoubt(when),
    spans: dates,
  };
}

/** The words that name each task. Where there are several, each has its own `heard`, from which it can become a task. */
function matchesIn(clause: Clause, action: Action, skip: TokenRange[]): { match: string; heard?: string }[] {
  const { speech, range, words } = clause;
  const command = startOfCommand(words, action);
  const from = command ? indexAt(speech.tokens, command.start) : range.from;
  const { name, start, end } = nameIn(speech, { from, to: range.to }, skip, CHANGE);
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
  const stated = plan ? 'plan' : statedAction(clause.words);
  const { answer: action, chance } = stated
    ? { answer: stated, chance: plan?.chance ?? STATED_CHANCE }
    : ask(clause, 'action');
  const dates = spans.filter(
    (span) => span.kind === 'when' && !span.parts.minutes && (action !== 'complete' || span.rank > 1),
  );
  const isMoved = action === 'reschedule' && dates.some((span) => isLedByTo(clause, span));
  const line = spelled(clause.words);
  if (NO_CHANGE.test(line)) return undefined;
  if (!plan && !isMoved && (UNDOING.test(line) || !(stated ?? ACTION_CUES[action].test(line)))) return undefined;
  const said: NewDate = action === 'complete' || plan ? { date: plan?.date, spans: dates } : newDateIn(clause, dates);
  if (action === 'reschedule' && !said.date && !said.time) return undefined;
  const date = action === 'plan' ? (said.date ?? today) : said.date;
  // A plan holds no times, so "plan the slides for tomorrow at 3" can keep its hour only as the task's own.
  const isTimed = action === 'plan' && Boolean(said.time) && clause.words[0]!.text === 'plan';
  const time = action === 'reschedule' || isTimed ? said.time : undefined;
  const skip = [...said.spans, ...spans.filter(({ kind }) => kind === 'list')];
  const matches = plan ? matchesOf(clause, plan.ranges, skip) : matchesIn(clause, action, skip);
  if (!matches.length) return undefined;
  const changes = matches.map(({ match, heard }): Draft => ({
    type: 'task_change',
    fields: { action: isTimed ? 'reschedule' : action, match, ...(date && { date }), ...(time && { time }) },
    unsure: flagged({ action: isTimed || chance < GUESS_BELOW, date: said.unsure }),
    heard: heard ? { text: textOf(speech, range), fields: { match: heard } } : undefined,
    chance,
    doubts: flagged({ listed: matches.length > 1 }),
  }));
  // A plan holds no times, so its "dentist at 3" is a new task.
  const tasks = plan?.ranges.length === changes.length ? plannedTasksOf(clause, plan) : [];
  return changes.map((change, i) => (tasks[i]?.fields.time ? tasks[i] : change));
}
