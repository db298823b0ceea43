import {
  buildTask,
  capitalise,
  cleanTitle,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  resolveWhen,
  wordSet,
  type Span,
} from '@voice-planner/language';

import { liesIn, spelled, type Clause, type Draft } from '../clause';
import type { Run } from '../model/chain';
import { isContent } from '../model/word-classes';
import type { Word } from '../model/words';
import { cutsIn, MOST_LIST_WORDS, opensWithVerb, othersOf, type Cuts } from './cuts';

const ADDING = /^(?:add|put|pop|stick|chuck|throw|include)\b/;
const LEAD_IN =
  /^(?:(?:can|could|would|will) you|please|kindly|just(?! eat)|actually|right|now|remind me to|(?:i|we) (?:need|want|have)(?: to)?(?: more)?|need(?: to)?|(?:were|we are|im|i am|weve run) out of|add|put|pop|stick|chuck|throw|include|(?:jot|write) down|update|with|it|list|make sure(?: that)?|id like(?: to)?)(?: |$)/;
const TAIL =
  / (?:please|thanks|too|as well|(?:(?:should|needs? to|(?:need|want) (?:it|them) to|to) be )?(?:added|put)|is|are|(?:(?:that|it|which|they) )?(?:goes|go|can go)|(?:(?:can you |please )?(?:add|put|pop|stick|chuck) )(?:them|it|that|those|these)(?: all| both)?|(?:on|to|in) (?:it|there))$/;
const REASON = /^(?:because|cause|cos|since|as)$/;

const NAME = '(?!(?:to|do|on|in|for|my|the|our|an?|new) )(\\w+(?: (?!(?:to|on|in|my|the) )\\w+)??)';
const MAKING = '(?:(?:make|create|start|set up)(?: me)? (?:an? |my )?(?:new )?|new )';
/** Ways to name a list that the speaker does not have. Each holds the name as its one group, if it has a name. */
const NAMINGS = [
  `${MAKING}list (?:called|named|for) (?:the |my )?(\\w+(?: \\w+(?= (?:with|add|put) ))?)`,
  `${MAKING}(?:to do |${NAME} )?list(?: of)?`,
  `(?:to|on|onto|in|into|for) (?:my |the |our |a new )?(?:to do|${NAME}) list`,
  `(?:my |the |our )?(?:to do|todo|(shopping|grocery|groceries|packing)) list`,
  '(?:to|on) (groceries|shopping)$',
].map((source) => new RegExp(`^${source}\\b`));
const NAMING_SIGNS = wordSet('list groceries shopping');
const NO_NAME = /^(?:todo|tasks?|reminders?)$/i;
/** "Add Bob to the guest list" is a thing to do. */
const KEPT_ELSEWHERE = /(?:guest|wait|waiting|mailing|email|distribution|invite|contacts?|price|block|class|short)$/i;

const countWords = (text: string): number => text.trim().split(' ').length;

/** The words that name a list which the speaker does not have. */
function findNewList({ speech, words }: Clause): (Run & { name?: string }) | undefined {
  if (!words.some(({ text }) => NAMING_SIGNS.has(text))) return undefined;
  const adds = words.findIndex(({ text }) => ADDING.test(text) || text === 'added');
  for (let from = 0; from < words.length; from++) {
    const line = spelled(words.slice(from, from + 10));
    const [said, spoken] = NAMINGS.map((naming) => naming.exec(line)).find(Boolean) ?? [];
    if (!said) continue;
    const opens = !from || !trimmed(words.slice(0, from)).length;
    if ((adds < 0 && !opens && !/^(?:on|to) my/.test(said)) || KEPT_ELSEWHERE.test(spoken ?? '')) return undefined;
    const to = from + countWords(said);
    if (!spoken || NO_NAME.test(spoken)) return { from, to };
    const first = from + countWords(said.slice(0, said.lastIndexOf(` ${spoken}`) + 1) + spoken) - countWords(spoken);
    const name = capitalise(speech.text.slice(words[first]!.start, words[first + countWords(spoken) - 1]!.end));
    return name.length <= MAX_NAME_LENGTH ? { from, to, name } : undefined;
  }
  return undefined;
}

/** `words` less their "add" and "please". */
function trimmed(words: Word[]): Word[] {
  let body = words;
  for (let lead; (lead = LEAD_IN.exec(spelled(body)));) {
    body = body.slice(countWords(lead[0]));
    if (ADDING.test(lead[0])) break;
  }
  for (let tail; (tail = TAIL.exec(` ${spelled(body)}`));) body = body.slice(0, -countWords(tail[0]));
  return body;
}

/** A reason is no item, and nor is the "for Priya" of "on the work list for Priya add the rota". */
const opensStretch = (words: Word[], i: number): boolean =>
  REASON.test(words[i]!.text)
    ? words[i + 1]?.text !== 'well'
    : words[i]!.text === 'add' && words[i - 2]?.text === 'for';

/** The stretches of words between those that name the list, without the dates at their ends. The items are the first. */
function stretchesOf(words: Word[], spans: Span[], naming: Run | undefined): Word[][] {
  const names = spans.filter(({ kind }) => kind === 'list' || kind === 'goal');
  const dates = spans.filter(({ kind }) => /when|repeat|reminder|correction/.test(kind));
  const isOwn = (word: Word): boolean => !liesIn(dates, word);
  const undated = (some: Word[]): Word[] =>
    some.slice(Math.max(some.findIndex(isOwn), 0), some.findLastIndex(isOwn) + 1);
  const weightOf = (stretch: Word[]): number => (REASON.test(stretch[0]!.text) ? 0 : stretch.length);
  const stretches: Word[][] = [[]];
  words.forEach((word, i) => {
    if (liesIn(names, word) || (naming && i >= naming.from && i < naming.to)) stretches.push([]);
    else if (opensStretch(words, i)) stretches.push([word]);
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

/** A task for each thing that is put on a list or towards a goal. */
export function listedTasksOf(clause: Clause, spans: Span[]): Draft[] | undefined {
  const { speech, range, words } = clause;
  if (words.length > MOST_LIST_WORDS) return undefined;
  const hasList = spans.some(({ kind }) => kind === 'list');
  const naming = hasList ? undefined : findNewList(clause);
  if (!hasList && !naming && !spans.some(({ kind }) => kind === 'goal')) return undefined;
  const [body, ...rest] = stretchesOf(words, spans, naming);
  if (!body) return undefined;
  const cuts = cutsIn(clause, body);
  // "Buy shoes and socks for my marathon goal" is one errand.
  if (!hasList && !naming && (cuts.firsts.length === 1 || !cuts.firsts.every(opensWithVerb))) return undefined;
  if (cuts.ranges.length === 1 && !naming?.name)
    return [Object.assign(buildTask(speech, range), { chance: cuts.chance })];
  const tasks = tasksFrom(clause, cuts);
  // Words that are no item, as in "because we are baking", are not lost.
  const notes = rest
    .filter((stretch) => stretch.some(({ wordClass }) => isContent(wordClass)))
    .map((stretch) => speech.text.slice(stretch[0]!.start, stretch.at(-1)!.end))
    .join(' ');
  for (const task of tasks) {
    if (notes) task.fields.notes = capitalise(notes);
    if (!naming?.name) continue;
    task.fields.list = naming.name;
    task.unsure = [...(task.unsure ?? []), 'list'];
  }
  return tasks;
}
