import {
  buildTask,
  cleanTitle,
  MAX_TITLE_LENGTH,
  spansIn,
  wordSet,
  type Span,
  type Speech,
  type TokenRange,
} from '@voice-planner/language';

import { flagged, liesIn, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import type { Run } from '../model/chain';
import type { Word } from '../model/words';
import { actsAsVerb, cutsIn, numberedStepsIn, opensWithVerb } from './cuts';
import { opensDoing } from './doings';
import { findNewList } from './list-words';

const SIGNS = wordSet(
  'sub subtask subtasks substeps step steps checklist break split first next start starting including which that under',
);
const POINTING = wordSet('that there');
const LEADS_UP = /^(?:with|the|these|following|a|its|add|has|two|three|four|five|0)$/;
const LEADS_ON = /^(?:are|being|is|of|include|like)$/;
const PHRASE =
  /^(?:(?:break|split) (?:it|that|this) (?:down |up )?into|(?:which|that) (?:involves|includes|consists of)|under (?:it|that) (?:add|put))(?= )/;
/** "Make a checklist for the move: book the van…", and "break down the move into…". */
const BREAKDOWN =
  /^(?:please )?(?:(?:make|create|start|new) (?:an? )?checklist (?:for|called|named)|break (?:down|up))(?= )/;

const FIRST_STEP = /^(?:(?:first|next) step|step one)(?: (?:is|being|(?:will|would|should) be)(?: to)?)?(?= )/;
const STARTING = /^start(?:ing)? (?:by|with)(?= )/;
const EXPLAINING =
  /^(?:(?:that|which) means(?: (?:i|we) (?:need|have) to)?|(?:for that|to do that|to get there) (?:i|we|ill|well) (?:need|have) to|including|under (?:it|that))(?= )/;

const lengthOf = (phrase: RegExp, words: Word[], at: number): number =>
  phrase.exec(spelled(words.slice(at, at + 7)))?.[0].split(' ').length ?? 0;

/** "With subtasks" or "the steps are", if its noun is at `i`. */
function namedCueAt(words: Word[], i: number): Run | undefined {
  const at = (index: number): string => words[index]?.text ?? '';
  const isParted = at(i) === 'sub' && /^(?:tasks?|steps)$/.test(at(i + 1));
  if (!isParted && !/^(?:subtasks?|substeps|steps|checklist)$/.test(at(i))) return undefined;
  let [from, to] = [i, i + (isParted ? 2 : 1)];
  while (from > 1 && LEADS_UP.test(at(from - 1))) from--;
  if (from > 2 && at(from - 1) === 'it' && at(from) === 'has') from--;
  while (LEADS_ON.test(at(to))) to++;
  const isSetOff = words[to]?.gap.includes(':') || words[from]!.gap !== '' || at(from) === 'with';
  const isBare = from === i && words[i - 1]!.wordClass !== 'number' && /open|verb/.test(words[to]?.wordClass ?? '');
  return to < words.length && (at(i).startsWith('sub') || isSetOff || isBare || at(i + 1) === 'are')
    ? { from, to }
    : undefined;
}

/** "The first step is to", if its "first" is at `i`. Steps that are all numbered are cut by their numbers. */
function firstStepAt(words: Word[], i: number): Run | undefined {
  const length = lengthOf(FIRST_STEP, words, i);
  const from = /^(?:the|my|our)$/.test(words[i - 1]!.text) ? i - 1 : i;
  if (!length || from < 2 || i + length >= words.length || numberedStepsIn(words).length) return undefined;
  // "Take the first step" and "ask what the next step is" name none.
  if (!words[from]!.gap && /link|preposition/.test(words[from - 1]!.wordClass)) return undefined;
  const next = words[i + length]!;
  const isLinked = length > 2 || next.gap !== '' || (from === i && opensDoing(next));
  return isLinked ? { from, to: i + length } : undefined;
}

/** How many words lead to the steps in "clear the garage, that means sort the tools and sweep". */
function explainsAt(words: Word[], i: number): number {
  const length = lengthOf(EXPLAINING, words, i);
  const starting = length ? 0 : lengthOf(STARTING, words, i);
  if (!length && !starting) return 0;
  // A goal may have one step. A task with one is only a longer title.
  const isGoal = words.slice(0, i - 1).some(({ text }) => text === 'goal');
  if (starting) return isGoal && words[i - 1]!.text !== 'to' ? starting : 0;
  const [first, ...rest] = words.slice(i + length);
  const areSeveral = rest[0]?.gap === '' && rest.some(({ gap }) => gap);
  return opensDoing(first!) && (isGoal || (opensDoing(words[0]!) && areSeveral)) ? length : 0;
}

/** "Plan the party, first book the hall, then send invites". */
const opensSteps = (words: Word[], i: number): boolean =>
  words[i]!.text === 'first' &&
  i > 1 &&
  words[i - 1]!.wordClass !== 'determiner' &&
  !words[i + 1]!.gap.includes('then') &&
  actsAsVerb(words, i + 1) &&
  words[i - 1]!.wordClass !== 'modal' &&
  words.slice(i + 2, i + 16).some(({ gap }) => gap.includes('then'));

/** The words that lead from a task to its steps. */
export function findSubtaskCue(words: Word[]): Run | undefined {
  for (let i = 1; i < words.length - 1; i++) {
    // "For" and "to" are too common to be signs, so "for that" and "to get there" are known by their last word.
    const isLed =
      (words[i]!.text === 'for' && words[i + 1]!.text === 'that') ||
      (words[i]!.text === 'to' && POINTING.has(words[i + 2]?.text ?? ''));
    if (!isLed && !SIGNS.has(words[i]!.text)) continue;
    const length = opensSteps(words, i) ? 1 : lengthOf(PHRASE, words, i) || explainsAt(words, i);
    const cue = firstStepAt(words, i) ?? (length ? { from: i, to: i + length } : namedCueAt(words, i));
    if (cue) return cue;
  }
  const from = numberedStepsIn(words)[0]?.from;
  return from ? { from, to: from } : undefined;
}

/** "Clean the flat: kitchen, bathroom, stairs". */
function findColon(words: Word[]): Run | undefined {
  const at = words.findIndex(({ gap }) => gap.startsWith(':'));
  const lists = at > 1 && opensWithVerb(words[0]!) && words.slice(at + 1).some(({ gap }) => gap.startsWith(','));
  return lists ? { from: at, to: at } : undefined;
}

/** A list, a goal, a reminder or the only date that comes after the last step is the whole task's. */
function withoutLastAsides(steps: Word[], spans: Span[]): Word[] {
  const hasOneDate = spans.filter(({ kind }) => kind === 'when' || kind === 'repeat').length === 1;
  const asides = spans.filter((span) =>
    span.kind === 'when' ? hasOneDate && span.rank > 1 : /list|goal|reminder|repeat/.test(span.kind),
  );
  return steps.slice(0, steps.findLastIndex((word) => !liesIn(asides, word)) + 1);
}

function isOnlyDate(speech: Speech, range: TokenRange): boolean {
  const dates = spansIn(speech, range).filter(({ kind }) => kind === 'when' || kind === 'repeat');
  return !cleanTitle(speech, range, dates);
}

type Steps = { titles: string[]; ranges: TokenRange[]; chance: number };

/** The steps that `words` list, unless one is too long to be a title. A date alone is part of the step before it. */
export function stepsIn(clause: Clause, words: Word[]): Steps | undefined {
  if (!words.length) return undefined;
  const { speech } = clause;
  const cuts = cutsIn(clause, words);
  const ranges: TokenRange[] = [];
  for (const range of cuts.ranges.filter((each) => cleanTitle(speech, each))) {
    const before = ranges.at(-1);
    if (before && isOnlyDate(speech, range) && !isOnlyDate(speech, before)) before.to = range.to;
    else ranges.push(range);
  }
  const titles = ranges.map((each) => cleanTitle(speech, each));
  return titles.every(({ length }) => length <= MAX_TITLE_LENGTH) ? { titles, ranges, chance: cuts.chance } : undefined;
}

/** A sentence that opens by asking for steps names the task, and then lists them. */
function taskBrokenDown(clause: Clause): Draft<'task'> | undefined {
  const { speech, words } = clause;
  const from = lengthOf(BREAKDOWN, words, 0);
  if (!from) return undefined;
  const at = words.findIndex(({ text, gap }, i) => i > from && (/^[,:.]/.test(gap) || /^(?:into|with)$/.test(text)));
  if (at < 0 || !words.slice(at + 1).some(({ gap }) => gap)) return undefined;
  const steps = stepsIn(clause, words.slice(words[at]!.gap ? at : at + 1));
  if (!steps) return undefined;
  const { fields } = buildTask(speech, rangeBetween(speech, words[from]!.start, words[at - 1]!.end));
  return { type: 'task', fields: { ...fields, subtasks: steps.titles }, chance: steps.chance };
}

export function taskWithSubtasks(clause: Clause, spans: Span[]): Draft<'task'> | undefined {
  const { speech, range, words } = clause;
  const brokenDown = words.some(({ text }) => SIGNS.has(text)) && taskBrokenDown(clause);
  if (brokenDown) return brokenDown;
  const colon = findColon(words);
  const isList =
    colon &&
    (spans.some(({ kind, to }) => kind === 'list' || (kind === 'goal' && speech.tokens[to]?.word === ':')) ||
      findNewList(clause)?.isAsked);
  const cue = findSubtaskCue(words) ?? (isList ? undefined : colon);
  const listed = cue ? withoutLastAsides(words.slice(cue.to), spans) : [];
  const steps = stepsIn(clause, listed);
  if (!cue || !steps) return undefined;
  const skip = rangeBetween(speech, words[cue.from]!.start, listed.at(-1)!.end);
  const task = buildTask(speech, range, [skip]);
  const isTangled = spans.some(({ kind, from }) => from >= skip.from && (kind === 'when' || kind === 'correction'));
  const doubts = [...task.doubts, ...flagged({ listed: true, leftover: isTangled })];
  return { ...task, fields: { ...task.fields, subtasks: steps.titles }, chance: steps.chance, doubts };
}
