import { buildTask, cleanTitle, MAX_TITLE_LENGTH, wordSet, type Span } from '@voice-planner/language';

import { flagged, liesIn, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import type { Run } from '../model/chain';
import type { Word } from '../model/words';
import { cutsIn, opensWithVerb } from './cuts';

const SIGNS = wordSet('sub subtask subtasks substeps steps checklist break split first which');
const LEADS_UP = /^(?:with|the|these|following|a|its|add|has|two|three|four|five|0)$/;
const LEADS_ON = /^(?:are|being|is|of|include|like)$/;
const PHRASE = /^(?:(?:break|split) (?:it|that|this) (?:down |up )?into|which (?:involves|includes|consists of))(?= )/;
/** "Add a subtask to the party: buy candles", and "add buy candles as a subtask of the party". */
const PARENT_FIRST = /^(?:please )?(?:add|create|new) (?:an? )?sub ?tasks? (?:to|for|under)(?= )/;
/** "Make a checklist for the move: book the van…", and "break down the move into…". */
const BREAKDOWN =
  /^(?:please )?(?:(?:make|create|start|new) (?:an? )?checklist (?:for|called|named)|break (?:down|up))(?= )/;
const PARENT_LAST = /^as (?:an? )?sub ?tasks? (?:to|of|for|under)(?= )/;

const lengthOf = (phrase: RegExp, words: Word[], at: number): number =>
  phrase.exec(spelled(words.slice(at, at + 7)))?.[0].split(' ').length ?? 0;

/** "With subtasks" or "the steps are", if its noun is at `i`. */
function namedCueAt(words: Word[], i: number): Run | undefined {
  const at = (index: number): string => words[index]?.text ?? '';
  const isParted = at(i) === 'sub' && /^(?:tasks?|steps)$/.test(at(i + 1));
  if (!isParted && !/^(?:subtasks?|substeps|steps|checklist)$/.test(at(i))) return undefined;
  let [from, to] = [i, i + (isParted ? 2 : 1)];
  while (from > 1 && LEADS_UP.test(at(from - 1))) from--;
  while (LEADS_ON.test(at(to))) to++;
  const isSetOff = words[to]?.gap.includes(':') || words[from]!.gap !== '' || at(from) === 'with';
  const isBare = from === i && words[i - 1]!.wordClass !== 'number' && /open|verb/.test(words[to]?.wordClass ?? '');
  return to < words.length && (at(i).startsWith('sub') || isSetOff || isBare || at(i + 1) === 'are')
    ? { from, to }
    : undefined;
}

/** "Plan the party, first book the hall, then send invites". */
const opensSteps = (words: Word[], i: number): boolean =>
  words[i]!.text === 'first' &&
  i > 1 &&
  words[i - 1]!.wordClass !== 'determiner' &&
  !words[i + 1]!.gap.includes('then') &&
  opensWithVerb(words[i + 1]!) &&
  words[i - 1]!.wordClass !== 'modal' &&
  words.slice(i + 2, i + 16).some(({ gap }) => gap.includes('then'));

/** The words that lead from a task to its steps. */
export function findSubtaskCue(words: Word[]): Run | undefined {
  for (let i = 1; i < words.length - 1; i++) {
    if (!SIGNS.has(words[i]!.text)) continue;
    const length = opensSteps(words, i) ? 1 : lengthOf(PHRASE, words, i);
    const cue = length ? { from: i, to: i + length } : namedCueAt(words, i);
    if (cue) return cue;
  }
  return undefined;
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

/** The titles of the steps that `words` list, unless one is too long to be a title. */
export function stepsIn(clause: Clause, words: Word[]): { titles: string[]; chance: number } | undefined {
  if (!words.length) return undefined;
  const { ranges, chance } = cutsIn(clause, words);
  const titles = ranges.map((each) => cleanTitle(clause.speech, each)).filter(Boolean);
  return titles.every((title) => title.length <= MAX_TITLE_LENGTH) ? { titles, chance } : undefined;
}

/** The words that name the parent and those that list its steps, in a sentence that opens by asking for steps. */
function findAddedSteps(words: Word[]): { parent: Word[]; steps: Word[]; isNew?: true } | undefined {
  const breakdown = lengthOf(BREAKDOWN, words, 0);
  if (breakdown) {
    const at = words.findIndex(
      ({ text, gap }, i) => i > breakdown && (/^[,:.]/.test(gap) || /^(?:into|with)$/.test(text)),
    );
    if (at < 0 || !words.slice(at + 1).some(({ gap }) => gap)) return undefined;
    return { parent: words.slice(breakdown, at), steps: words.slice(words[at]!.gap ? at : at + 1), isNew: true };
  }
  const opening = lengthOf(PARENT_FIRST, words, 0);
  if (opening) {
    const at = words.findIndex((word, i) => i > opening && (word.gap || opensWithVerb(word)));
    return at < 0 ? undefined : { parent: words.slice(opening, at), steps: words.slice(at) };
  }
  const at = words.findIndex(({ text }, i) => i > 0 && text === 'as' && lengthOf(PARENT_LAST, words, i));
  if (at < 0) return undefined;
  const steps = words.slice(/^(?:add|put)$/.test(words[0]!.text) ? 1 : 0, at);
  return { parent: words.slice(at + lengthOf(PARENT_LAST, words, at)), steps };
}

/** No item can add to a task that exists, so for that this proposes a task of its name, for the speaker to check. */
function taskWithAddedSteps(clause: Clause): Draft | undefined {
  const { speech, words } = clause;
  const added = findAddedSteps(words);
  const steps = added && stepsIn(clause, added.steps);
  if (!steps) return undefined;
  const { fields } = buildTask(speech, rangeBetween(speech, added.parent[0]!.start, added.parent.at(-1)!.end));
  return {
    type: 'task',
    fields: { ...fields, subtasks: steps.titles },
    unsure: flagged({ title: !added.isNew }),
    chance: steps.chance,
  };
}

export function taskWithSubtasks(clause: Clause, spans: Span[]): Draft | undefined {
  const { speech, range, words } = clause;
  const added = words.some(({ text }) => SIGNS.has(text)) && taskWithAddedSteps(clause);
  if (added) return added;
  const cue = findSubtaskCue(words) ?? (spans.some(({ kind }) => kind === 'list') ? undefined : findColon(words));
  const listed = cue ? withoutLastAsides(words.slice(cue.to), spans) : [];
  const steps = stepsIn(clause, listed);
  if (!cue || !steps) return undefined;
  const skip = rangeBetween(speech, words[cue.from]!.start, listed.at(-1)!.end);
  const task = buildTask(speech, range, [skip]);
  const isTangled = spans.some(({ kind, from }) => from >= skip.from && (kind === 'when' || kind === 'correction'));
  const doubts = [...task.doubts, ...flagged({ listed: true, leftover: isTangled })];
  return { ...task, fields: { ...task.fields, subtasks: steps.titles }, chance: steps.chance, doubts };
}
