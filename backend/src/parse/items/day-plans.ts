import { dayOf, resolveWhen, spansIn, wordSet, type Day, type Span } from '@voice-planner/language';

import { liesIn, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import type { Word } from '../model/words';
import { cutsIn, MOST_LIST_WORDS, opensWithVerb, type Cuts } from './cuts';
import { tasksFrom } from './lists';

const NOUNS = wordSet('plan plans agenda priorities top things todos dos tasks jobs');
const HEADING_WORDS = wordSet('my the our heres here is are daily day for on to do list two three four five main 0');
const POSSESSIVE = /days$|^tomorrows$/;
const LINK =
  /^(?:(?:is|are|will be|should (?:include|have)|includes?|needs)(?: to)?|(?:i|we) (?:need|have|want) to|add)(?: |$)/;

type DayPlan = Cuts & { date: Day };

/** How many words "my plan for today" or "tomorrow's priorities" has, if `words` open with such a heading. */
function headingLength(words: Word[], days: Span[]): number | undefined {
  let [hasNoun, hasDay] = [false, false];
  for (const [i, word] of words.entries()) {
    const isDay = liesIn(days, word);
    // In "plan tomorrow's meeting", the day is the meeting's.
    if (isDay && hasNoun && POSSESSIVE.test(word.text)) return undefined;
    if (isDay || (word.text === 'day' && words[i - 1]?.text === 'my')) hasDay = true;
    else if (NOUNS.has(word.text)) hasNoun = true;
    else if (!HEADING_WORDS.has(word.text)) return undefined;
    if (hasNoun && hasDay && words[i + 1] && !liesIn(days, words[i + 1]!)) return i + 1;
  }
  return undefined;
}

/** "My plan for today is this and that", as the day and the things to do on it. */
export function dayPlanIn(clause: Clause): DayPlan | undefined {
  const { speech, range, words } = clause;
  if (words.length > MOST_LIST_WORDS || !words.some(({ text }) => NOUNS.has(text))) return undefined;
  const days = spansIn(speech, range).filter((span) => span.kind === 'when' && span.parts.day && !span.parts.clock);
  const headed = headingLength(words, days);
  if (!headed) return undefined;
  const link = LINK.exec(spelled(words.slice(headed, headed + 4)))?.[0].trim();
  const body = words.slice(headed + (link ? link.split(' ').length : 0));
  if (!body.length) return undefined;
  const cuts = cutsIn(clause, body);
  const isSetOff = link ?? (body[0]!.gap || (words[1]!.text === 'for' && opensWithVerb(body[0]!)));
  // "Plan Saturday dinner" is a task.
  if (!isSetOff && (cuts.ranges.length === 1 || liesIn(days, words[1]!))) return undefined;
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
