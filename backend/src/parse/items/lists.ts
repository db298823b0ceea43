import { buildTask, capitalise, cleanTitle, MAX_TITLE_LENGTH, resolveWhen, type Span } from '@voice-planner/language';

import { indexAt, liesIn, rangeBetween, type Clause, type Draft } from '../clause';
import type { Run } from '../model/chain';
import { isContent } from '../model/word-classes';
import type { Word } from '../model/words';
import { actsAsVerb, cutsIn, MOST_LIST_WORDS, othersOf, type Cuts } from './cuts';
import { doingsIn } from './doings';
import { findSwap, swapItem } from './item-swaps';
import { findNewList, startOfItems, trimmed } from './list-words';

export const REASON = /^(?:because|cause|cos|since|as)$/;
const PART_OF_THING = /^(?:an?|some|of)$/;

const opensReason = (words: Word[], i: number): boolean => REASON.test(words[i]!.text) && words[i + 1]?.text !== 'well';

/** A reason is no item, and nor is the "for Priya" of "on the work list for Priya add the rota". */
const isAside = ([first]: Word[]): boolean => REASON.test(first!.text) || first!.text === 'for';

/** The stretches of words between those that name the list, without the dates at their ends. The items are the first. */
function stretchesOf(words: Word[], spans: Span[], naming: Run | undefined): Word[][] {
  const names = spans.filter(({ kind }) => kind === 'list' || kind === 'goal');
  const dates = spans.filter(({ kind }) => /when|repeat|reminder|correction/.test(kind));
  const isOwn = (word: Word): boolean => !liesIn(dates, word);
  const undated = (some: Word[]): Word[] =>
    some.slice(Math.max(some.findIndex(isOwn), 0), some.findLastIndex(isOwn) + 1);
  const weightOf = (stretch: Word[]): number => (isAside(stretch) ? 0 : stretch.length);
  const isNaming = (i: number): boolean =>
    liesIn(names, words[i]!) || Boolean(naming && i >= naming.from && i < naming.to);
  const purpose = words.findIndex(({ text }, i) => text === 'for' && i > 0 && isNaming(i - 1) && !isNaming(i));
  const afterPurpose = purpose < 0 ? undefined : startOfItems(words, purpose + 1);
  const stretches: Word[][] = [[]];
  words.forEach((word, i) => {
    if (isNaming(i)) stretches.push([]);
    else if (i === afterPurpose || opensReason(words, i)) stretches.push([word]);
    else stretches.at(-1)!.push(word);
  });
  return stretches
    .map((stretch) => undated(trimmed(undated(stretch))))
    .filter((stretch) => stretch.length)
    .sort((one, other) => weightOf(other) - weightOf(one));
}

/** A task for each of `cuts`. They share what the rest of the clause says, such as a list and a day. */
export function tasksFrom({ speech, range }: Clause, { ranges, chance }: Cuts): Draft<'task'>[] {
  return othersOf(ranges).map((others, i) => {
    const task: Draft<'task'> = buildTask(speech, range, others);
    const title = cleanTitle(speech, ranges[i]!, resolveWhen(speech, ranges[i]!, 'future')?.spans);
    if (title && title.length <= MAX_TITLE_LENGTH) task.fields.title = title;
    task.chance = chance;
    if (ranges.length > 1) task.doubts!.push('listed');
    return task;
  });
}

function tasksOnList(clause: Clause, spans: Span[]): Draft<'task'>[] | undefined {
  const { speech, range, words } = clause;
  const hasList = spans.some(({ kind }) => kind === 'list');
  const naming = hasList ? undefined : findNewList(clause);
  if (!hasList && !naming && !spans.some(({ kind }) => kind === 'goal')) return undefined;
  const swap = findSwap(clause, spans);
  const [body, ...rest] = stretchesOf(swap ? words.filter(({ start }) => start < swap.start) : words, spans, naming);
  // "Make a packing list for the trip" lists nothing, and is itself the thing to do.
  if (!body || (naming?.isAsked && isAside(body))) return undefined;
  const listed = cutsIn(clause, body);
  const isForGoal = !hasList && !naming;
  const isCut =
    listed.ranges.length > 1 && (!isForGoal || listed.firsts.every((first) => actsAsVerb(words, words.indexOf(first))));
  const cuts = isCut ? listed : (doingsIn(speech, body) ?? listed);
  // "Buy shoes and socks for my marathon goal" is one errand.
  if (isForGoal && !isCut && cuts === listed) return undefined;
  if (cuts.ranges.length === 1 && !naming?.name)
    return [Object.assign(buildTask(speech, range), { chance: cuts.chance })];
  const tasks = tasksFrom(clause, cuts);
  if (swap) swapItem(tasks, swap);
  // Words that are no item, as in "because we are baking", are not lost.
  const notes = rest
    .filter((stretch) => stretch.some(({ wordClass }) => isContent(wordClass)))
    .map((stretch) => speech.text.slice(stretch[0]!.start, stretch.at(-1)!.end))
    .join(' ');
  for (const task of tasks) {
    task.isHeld = cuts !== listed;
    if (notes) task.fields.notes = capitalise(notes);
    if (!naming?.name) continue;
    task.fields.list = naming.name;
    if (!naming.isAsked) task.unsure = [...(task.unsure ?? []), 'list'];
  }
  return tasks;
}

/** Where the "bananas" of "put milk on the grocery list, oh, and bananas" is, as an index of `words`. */
function startOfAfterthought(words: Word[], spans: Span[]): number | undefined {
  const list = spans.findLast(({ kind }) => kind !== 'filler' && kind !== 'number');
  if (list?.kind !== 'list' || !trimmed(words.slice(0, indexAt(words, list.start))).length) return undefined;
  const at = indexAt(words, list.end);
  const things = trimmed(words.slice(at));
  const areThings = things.every(
    ({ wordClass, text }) => isContent(wordClass) || PART_OF_THING.test(text) || wordClass === 'number',
  );
  return things.length && areThings && /and|also|plus|um/.test(words[at]!.gap) ? at : undefined;
}

/** A task for each thing that is put on a list or towards a goal. */
export function listedTasksOf(clause: Clause, spans: Span[]): Draft<'task'>[] | undefined {
  const { speech, range, words } = clause;
  if (words.length > MOST_LIST_WORDS) return undefined;
  const at = startOfAfterthought(words, spans);
  if (!at) return tasksOnList(clause, spans);
  const head = { from: range.from, to: indexAt(speech.tokens, words[at - 1]!.end) };
  const tasks = tasksOnList({ ...clause, range: head, words: words.slice(0, at) }, spans);
  if (!tasks) return undefined;
  const things = trimmed(words.slice(at));
  const tail = rangeBetween(speech, things[0]!.start, things.at(-1)!.end);
  const more = tasksFrom({ ...clause, range: tail }, cutsIn(clause, things));
  for (const task of more) {
    task.fields.list = tasks[0]!.fields.list;
    // "And hurry" has the same shape.
    task.isHeld = true;
  }
  return [...tasks, ...more];
}
