import { buildEvent, buildTask, cleanTitle, spansIn, type Span } from '@voice-planner/language';

import { liesIn, spelled, type Clause, type Draft } from '../clause';
import { cutsIn, MOST_LIST_WORDS, opensWithVerb } from './cuts';
import { dayPlanIn, plannedTasksOf } from './day-plans';
import { listedTasksOf, tasksFrom } from './lists';
import { taskWithSubtasks } from './subtasks';

const BEFORE_ERRANDS =
  /^(?:(?:i|we|also|still|really|just|please|remind|me|need|have|got|gotta|must|should|want|to) ?)*$/;
/** "Add eggs to hardware" may mean a list that does not exist. */
const ADDS_TO_A_NAME = /^(?:please )?add .+ to (?!it$|that$)[a-z]+$/;

/** "On Saturday wash the car, mow the lawn and call Mum". Two doings with an "and" are as often one job. */
function errandsOf(clause: Clause, spans: Span[]): Draft[] | undefined {
  const { speech, words } = clause;
  const fewest = words.some((word) => word.gap === ',' && opensWithVerb(word)) ? 2 : 3;
  if (words.length > MOST_LIST_WORDS || words.filter(opensWithVerb).length < fewest) return undefined;
  const first = words.findIndex(opensWithVerb);
  if (!BEFORE_ERRANDS.test(spelled(words.slice(0, first).filter((word) => !liesIn(spans, word))))) return undefined;
  const cuts = cutsIn(clause, words.slice(first));
  const isEachWhole =
    cuts.firsts.every(opensWithVerb) && cuts.ranges.every((each) => cleanTitle(speech, each).includes(' '));
  const isOneJob = words.some(({ text }) => /^(?:it|them|her|him)$/.test(text));
  return cuts.ranges.length >= fewest && isEachWhole && !isOneJob ? tasksFrom(clause, cuts) : undefined;
}

function oneTask({ speech, range, words }: Clause): Draft {
  const task: Draft<'task'> = buildTask(speech, range);
  if (task.fields.list) return task;
  if (words.some(({ text }) => text === 'list')) task.doubts!.push('leftover');
  else if (words.some(({ text }) => text === 'add') && ADDS_TO_A_NAME.test(spelled(words))) {
    task.unsure = [...(task.unsure ?? []), 'list'];
  }
  return task;
}

export function tasksOf(clause: Clause): Draft[] {
  const spans = spansIn(clause.speech, clause.range);
  const parent = taskWithSubtasks(clause, spans);
  if (parent) return [parent];
  const plan = dayPlanIn(clause);
  if (plan) return plannedTasksOf(clause, plan);
  return listedTasksOf(clause, spans) ?? errandsOf(clause, spans) ?? [oneTask(clause)];
}

/** An event cannot repeat, be on a list or serve a goal, so one that does becomes a task. */
export function eventsOf(clause: Clause): Draft[] {
  const { speech, range } = clause;
  const spans = spansIn(speech, range);
  if (spans.some(({ kind }) => kind === 'list' || kind === 'goal')) return tasksOf(clause);
  return [spans.some(({ kind }) => kind === 'repeat') ? buildTask(speech, range) : buildEvent(speech, range)];
}
