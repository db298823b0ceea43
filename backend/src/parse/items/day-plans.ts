import { dayOf, resolveWhen, spansIn, wordSet, type Day } from '@voice-planner/language';

import { liesIn, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import { cutsIn, MOST_LIST_WORDS, type Cuts } from './cuts';
import { tasksFrom } from './lists';

const NOUNS = wordSet('plan plans agenda priorities top things todos dos tasks jobs');
const HEADING_WORDS = wordSet('my the our heres here is are daily day for on to do list two three four five main 0');
const POSSESSIVE = /days$|^tomorrows$/;
const LINK = /^(?:(?:is|are|will be|should include|includes?)(?: to)?|(?:i|we) (?:need|have|want) to|add)(?: |$)/;

type DayPlan = Cuts & { date: Day };

/** "My plan for today is this and that", as the day and the things to do on it. */
export function dayPlanIn(clause: Clause): DayPlan | undefined {
  const { speech, range, words } = clause;
  const noun = words.slice(0, 5).findIndex(({ text }) => NOUNS.has(text));
  if (noun < 0 || words.length > MOST_LIST_WORDS) return undefined;
  const days = spansIn(speech, range).filter((span) => span.kind === 'when' && span.parts.day && !span.parts.clock);
  let day = -1;
  for (const [i, word] of words.entries()) {
    // In "plan tomorrow's meeting", the day is the meeting's.
    if (liesIn(days, word) ? i > noun && POSSESSIVE.test(word.text) : !HEADING_WORDS.has(word.text) && i !== noun)
      break;
    if (liesIn(days, word) || (word.text === 'day' && words[i - 1]?.text === 'my')) day = i;
    if (day >= 0 && i >= noun && !liesIn(days, words[i + 1] ?? word)) break;
  }
  if (day < 0 || words.slice(0, noun).some((word) => !HEADING_WORDS.has(word.text) && !liesIn(days, word)))
    return undefined;
  const headed = Math.max(day, noun) + 1;
  const link = LINK.exec(spelled(words.slice(headed, headed + 4)))?.[0].trim();
  const body = words.slice(headed + (link ? link.split(' ').length : 0));
  if (!body.length) return undefined;
  const cuts = cutsIn(clause, body);
  // "Plan Saturday dinner" is a task.
  if (!link && !body[0]!.gap && (cuts.ranges.length === 1 || liesIn(days, words[1]!))) return undefined;
  const heading = rangeBetween(speech, words[0]!.start, words[headed - 1]!.end);
  return {
    ...cuts,
    date: resolveWhen(speech, heading, 'future', { useMentions: true })?.date ?? dayOf(speech.setting.now),
  };
}

export function plannedTasksOf(clause: Clause, plan: DayPlan): Draft<'task'>[] {
  const tasks = tasksFrom(clause, plan);
  for (const { fields } of tasks) fields.date ??= plan.date;
  return tasks;
}
