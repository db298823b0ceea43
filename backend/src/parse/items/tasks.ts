import {
  buildEvent,
  buildTask,
  cleanTitle,
  MAX_TITLE_LENGTH,
  resolveWhen,
  spansIn,
  textOf,
  type Span,
  type TokenRange,
} from '@voice-planner/language';

import { flagged, liesIn, rangeBetween, spelled, type Clause, type Draft } from '../clause';
import type { Run } from '../model/chain';
import { itemEvidence } from '../model/evidence';
import { softmax } from '../model/rows';
import type { Word } from '../model/words';

/** Each item is built from its whole clause, so a longer list would take time that grows with its square. */
const MOST_LIST_WORDS = 150;
const LEAD_IN =
  /^(?:(?:can|could|would|will) you|please|kindly|just|actually|right|now|remind me to|(?:i|we) (?:need|want|have)(?: to)?(?: more)?|need(?: to)?|(?:were|we are|im|i am|weve run) out of|add|put|pop|stick|chuck|throw|include|(?:jot|write) down|update|with|it|list|make sure(?: that)?|id like(?: to)?)(?: |$)/;
const TAIL =
  / (?:please|thanks|too|as well|(?:(?:should|needs? to|(?:need|want) (?:it|them) to|to) be )?(?:added|put)|is|are|(?:(?:that|it|which|they) )?(?:goes|go|can go)|(?:(?:can you |please )?(?:add|put|pop|stick|chuck) )(?:them|it|that|those|these)(?: all| both)?)$/;
const ANY_LIST =
  /^(?:(?:to|on|onto|in|for) )?(?:(?:my|the|our) )?(?:shopping|grocery|groceries|to do|todo|packing) list\b/;

const SUBTASK_SIGNS = new Set('sub subtask subtasks substeps steps checklist break split'.split(' '));
const REASON = /^(?:because|cause|cos|since|as)$/;

const countWords = (text: string): number => text.trim().split(' ').length;

/** Words such as "with subtasks" or "the steps are". */
export function findSubtaskCue(words: Word[]): Run | undefined {
  if (!words.some(({ text }) => SUBTASK_SIGNS.has(text))) return undefined;
  const at = (i: number): string => words[i]?.text ?? '';
  for (let i = 1; i < words.length - 1; i++) {
    const isParted = at(i) === 'sub' && /^(?:tasks?|steps)$/.test(at(i + 1));
    if (/^(?:break|split) (?:it|that|this) (?:down |up )?into /.test(spelled(words.slice(i, i + 6)))) {
      return { from: i, to: i + (at(i + 2) === 'into' ? 3 : 4) };
    }
    if (!isParted && !/^(?:subtasks?|substeps|steps|checklist)$/.test(at(i))) continue;
    let [from, to] = [i, i + (isParted ? 2 : 1)];
    while (from > 1 && /^(?:with|the|these|following|a|its|add|has|two|three|four)$/.test(at(from - 1))) from--;
    while (/^(?:are|being|is|of|include|for it|like)$/.test(at(to))) to++;
    const isSetOff = words[to]?.gap.includes(':') || words[from]!.gap !== '' || at(from) === 'with';
    const isBare = from === i && words[i - 1]!.wordClass !== 'number' && /open|verb/.test(words[to]?.wordClass ?? '');
    if (to < words.length && (at(i).startsWith('sub') || isSetOff || isBare || at(i + 1) === 'are'))
      return { from, to };
  }
  return undefined;
}

/** Cuts "milk eggs and peanut butter" into its items, with the chance that every cut is right. */
function itemsIn({ model, speech }: Clause, words: Word[]): { ranges: TokenRange[]; chance: number } {
  const firsts = [words[0]!];
  const lastJoint = words.findLastIndex(({ gap }) => gap.includes('and'));
  let chance = 1;
  for (let i = 1; i < words.length; i++) {
    const cut = words[i]!.gap === '-' ? 0 : softmax(model.layers.item.score(itemEvidence(words, i)))[1]!;
    // People say "and" before the last item, so after it, or with none, two words are seldom two items.
    const isCut = cut > (words[i]!.gap || i < lastJoint || words[i]!.wordClass === 'verb' ? 0.5 : 0.9);
    if (isCut) firsts.push(words[i]!);
    chance *= isCut ? cut : 1 - cut;
  }
  const ranges = firsts.map(({ start }, i) => rangeBetween(speech, start, firsts[i + 1]?.start ?? words.at(-1)!.end));
  return { ranges, chance };
}

/** The longest stretch of words that are not about which list or when, less its "add" and "please". */
function listBody(words: Word[], spans: Span[]): Word[] | undefined {
  let isList = spans.some(({ kind }) => kind === 'list');
  if (!isList && !words.some(({ text }) => text === 'list')) return undefined;
  const asides = spans.filter(({ kind }) => /list|when|repeat|reminder|goal/.test(kind));
  const isAside = words.map((word) => liesIn(asides, word));
  for (let i = 0; i < words.length && !isList; i++) {
    const named = ANY_LIST.exec(spelled(words.slice(i, i + 5)));
    if (!named) continue;
    isAside.fill(true, i, i + countWords(named[0]));
    isList = true;
  }
  if (!isList) return undefined;
  let longest: Word[] = [];
  for (let from = 0, to = 0; to <= words.length; to++) {
    if (to < words.length && !isAside[to]) continue;
    let body = words.slice(from, to);
    const reason = body.findIndex(({ text }) => REASON.test(text));
    if (reason >= 0) body = body.slice(0, reason);
    for (let lead; (lead = LEAD_IN.exec(spelled(body)));) {
      body = body.slice(countWords(lead[0]));
      if (/^(?:add|put|pop|stick|chuck|throw|include)/.test(lead[0])) break;
    }
    for (let tail; (tail = TAIL.exec(` ${spelled(body)}`));) body = body.slice(0, -countWords(tail[0]));
    if (body.length > longest.length) longest = body;
    from = to + 1;
  }
  return longest.length ? longest : undefined;
}

function listItems(clause: Clause, spans: Span[]): Draft[] | undefined {
  const { speech, range, words } = clause;
  const body = words.length <= MOST_LIST_WORDS ? listBody(words, spans) : undefined;
  if (!body) return undefined;
  const { ranges: cut, chance } = itemsIn(clause, body);
  // "Milk, no wait, oat milk" is one item, whose title the grammar mends.
  const isMended = ({ from }: TokenRange): boolean =>
    spans.some((span) => span.kind === 'correction' && span.from <= from && from <= span.to + 1);
  const starts = cut.filter((item, i) => !i || !isMended(item)).map(({ from }) => from);
  const [first, last] = [starts[0]!, cut.at(-1)!.to];
  return starts.map((from, i) => {
    const own = { from, to: starts[i + 1] ?? last };
    const task = buildTask(speech, range, [
      { from: first, to: from },
      { from: own.to, to: last },
    ]);
    if (starts.length === 1) return { ...task, chance };
    const title = cleanTitle(speech, own);
    const fits = title && title.length <= MAX_TITLE_LENGTH;
    return { ...task, fields: { ...task.fields, ...(fits && { title }) }, chance, doubts: [...task.doubts, 'listed'] };
  });
}

function taskWithSubtasks(clause: Clause, cue: Run, spans: Span[]): Draft | undefined {
  const { speech, range, words } = clause;
  const { ranges, chance } = itemsIn(clause, words.slice(cue.to));
  const steps = rangeBetween(speech, words[cue.from]!.start, words.at(-1)!.end);
  const subtasks = ranges.map((each) => cleanTitle(speech, each)).filter(Boolean);
  if (subtasks.some((title) => title.length > MAX_TITLE_LENGTH)) return undefined;
  const task = buildTask(speech, range, [steps]);
  const isTangled = spans.some(({ kind, from }) => from >= steps.from && (kind === 'when' || kind === 'correction'));
  const doubts = [...task.doubts, ...flagged({ listed: true, leftover: isTangled })];
  return { ...task, fields: { ...task.fields, subtasks }, chance, doubts };
}

export function tasksOf(clause: Clause): Draft[] {
  const { speech, range, words } = clause;
  const spans = spansIn(speech, range);
  const cue = findSubtaskCue(words);
  const parent = cue && taskWithSubtasks(clause, cue, spans);
  if (parent) return [parent];
  const items = listItems(clause, spans);
  if (items) return items;
  const task = buildTask(speech, range);
  const namesList = /\blist\b/i.test(textOf(speech, range)) && !task.fields.list;
  if (namesList) task.doubts.push('leftover');
  return [task];
}

/** An appointment that repeats becomes a repeating task. */
export function eventsOf({ speech, range }: Clause): Draft[] {
  const repeats = resolveWhen(speech, range, 'future')?.repeat;
  return [repeats ? buildTask(speech, range) : buildEvent(speech, range)];
}
