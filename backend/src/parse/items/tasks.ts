import {
  buildEvent,
  buildTask,
  capitalise,
  cleanTitle,
  MAX_NAME_LENGTH,
  spansIn,
  type Span,
} from '@voice-planner/language';

import { indexAt, liesIn, spelled, type Clause, type Draft } from '../clause';
import type { Word } from '../model/words';
import { cutsIn, MOST_LIST_WORDS, opensWithVerb, type Cuts } from './cuts';
import { dayPlanIn, plannedTasksOf } from './day-plans';
import { doingsIn, mayHoldTwoDoings, opensDoing } from './doings';
import { listedTasksOf, tasksFrom } from './lists';
import { isAttended } from './look-alikes';
import { taskWithSubtasks } from './subtasks';

const BEFORE_ERRANDS =
  /^(?:(?:i|we|also|still|really|just|please|remind|me|need|have|got|gotta|must|should|want|to|dont|forget|remember|id|like|im|going|gonna|ive|can|you) ?)*$/;
const GOAL_HEADING = /^(?:for|towards?) (?:my|our) (?:\w+ ){1,4}goal(?= (?!of |to ))/;
/** "Add eggs to hardware" may mean a list that does not exist. */
const ADDS_TO_A_NAME = /^(?:please )?add .+ to (?!it$|that$)[a-z]+$/;
/** "Delete the dry cleaning" may be about a task, though "delete the old photos" is one. */
const MAY_DELETE_A_TASK = /^(?:please )?(?:delete|remove)\b/;
const CALLED_OFF = /\b(?:cancell?ed|called off|is off)\b/;

/** "On Saturday wash the car, mow the lawn and call Mum", as the model cuts it. */
function listedErrandsIn(clause: Clause, words: Word[]): Cuts | undefined {
  const fewest = words.some((word) => word.gap === ',' && opensWithVerb(word)) ? 2 : 3;
  if (words.filter(opensWithVerb).length < fewest) return undefined;
  const cuts = cutsIn(clause, words);
  const isEachWhole =
    cuts.firsts.every(opensWithVerb) && cuts.ranges.every((each) => cleanTitle(clause.speech, each).includes(' '));
  const isOneJob = words.some(({ text }) => /^(?:it|them|her|him)$/.test(text));
  return cuts.ranges.length >= fewest && isEachWhole && !isOneJob ? cuts : undefined;
}

/** In "call Ann and email Bob tomorrow", the only day that was said may be meant for both. */
function shareLastDay(tasks: Draft<'task'>[]): void {
  const { date, reminderMinutesBefore } = tasks.at(-1)!.fields;
  const earlier = tasks.slice(0, -1);
  if (!date || earlier.some(({ fields }) => fields.date)) return;
  for (const task of earlier) {
    Object.assign(task.fields, { date }, reminderMinutesBefore === 0 && { reminderMinutesBefore });
    task.unsure = [...(task.unsure ?? []), 'date'];
  }
}

/** A task for each of several things to do. */
function errandsOf(clause: Clause, spans: Span[]): Draft<'task'>[] | undefined {
  const { speech, words } = clause;
  const first = words.findIndex((word) => opensDoing(word) && !liesIn(spans, word));
  if (words.length > MOST_LIST_WORDS || first < 0 || !words.some((word, i) => i > first && opensDoing(word)))
    return undefined;
  if (!BEFORE_ERRANDS.test(spelled(words.slice(0, first).filter((word) => !liesIn(spans, word))))) return undefined;
  const listed = listedErrandsIn(clause, words.slice(first));
  if (listed) return tasksFrom(clause, listed);
  const doings = doingsIn(speech, words.slice(first));
  if (!doings) return undefined;
  const tasks = tasksFrom(clause, doings).map((task) => ({ ...task, isHeld: true }));
  shareLastDay(tasks);
  return tasks;
}

function oneTask({ speech, range, words }: Clause): Draft<'task'> {
  const task: Draft<'task'> = buildTask(speech, range);
  task.isHeld = mayHoldTwoDoings(words) || MAY_DELETE_A_TASK.test(spelled(words.slice(0, 2)));
  if (task.fields.list) return task;
  if (words.some(({ text }) => text === 'list')) task.doubts!.push('leftover');
  else if (words.some(({ text }) => text === 'add') && ADDS_TO_A_NAME.test(spelled(words))) {
    task.unsure = [...(task.unsure ?? []), 'list'];
  }
  return task;
}

/** "For my half marathon goal buy shoes", where the speaker has no such goal. */
function tasksForNewGoal(clause: Clause): Draft<'task'>[] | undefined {
  const { speech, range, words } = clause;
  const heading = GOAL_HEADING.exec(spelled(words.slice(0, 8)))?.[0].split(' ');
  if (!heading || spansIn(speech, range).some(({ kind }) => kind === 'goal')) return undefined;
  const goal = capitalise(speech.text.slice(words[2]!.start, words[heading.length - 2]!.end));
  if (goal.length > MAX_NAME_LENGTH) return undefined;
  const rest = words.slice(heading.length);
  const tasks = tasksWithoutHeading({
    ...clause,
    words: rest,
    range: { from: indexAt(speech.tokens, rest[0]!.start), to: range.to },
  });
  for (const task of tasks) {
    task.fields.goal = goal;
    task.unsure = [...(task.unsure ?? []), 'goal'];
  }
  return tasks;
}

function tasksWithoutHeading(clause: Clause): Draft<'task'>[] {
  const spans = spansIn(clause.speech, clause.range);
  const parent = taskWithSubtasks(clause, spans);
  if (parent) return [parent];
  const plan = dayPlanIn(clause);
  if (plan) return plannedTasksOf(clause, plan);
  return listedTasksOf(clause, spans) ?? errandsOf(clause, spans) ?? [oneTask(clause)];
}

export const tasksOf = (clause: Clause): Draft<'task'>[] => tasksForNewGoal(clause) ?? tasksWithoutHeading(clause);

/** An event cannot repeat, be on a list or serve a goal, so one that does becomes a task. */
export function eventsOf(clause: Clause): Draft[] | undefined {
  const { speech, range, words } = clause;
  if (isAttended(clause)) return undefined;
  const spans = spansIn(speech, range);
  if (spans.some(({ kind }) => kind === 'list' || kind === 'goal')) return tasksOf(clause);
  const build = spans.some(({ kind }) => kind === 'repeat') ? buildTask : buildEvent;
  return [{ ...build(speech, range), isHeld: CALLED_OFF.test(spelled(words)) }];
}
