import { capitalise, MAX_NAME_LENGTH, wordSet } from '@voice-planner/language';

import { spelled, type Clause } from '../clause';
import type { Run } from '../model/chain';
import type { Word } from '../model/words';

const ADDING = /^(?:add|put|pop|stick|chuck|throw|include)\b/;
const LEAD_IN =
  /^(?:(?:can|could|would|will) you|can we get|please|kindly|just(?! eat)|actually|right|now|lets see|remind me to|(?:i|we) (?:need|want|have)(?: to)?(?: more)?|need(?: to)?|(?:were|we are|im|i am|weve run) out of|add|put|pop|stick|chuck|throw|include|(?:jot|write) down|update|with|it|list|make sure(?: that)?|id like(?: to)?)(?: |$)/;
const TAIL =
  / (?:please|thanks|too|as well|thats (?:it|all)|(?:there )?(?:would|will|could) you|(?:(?:should|needs? to|(?:need|want) (?:it|them) to|to) be )?(?:added|put)|is|are|(?:(?:that|it|which|they) )?(?:goes|go|can go)|(?:(?:can you |please )?(?:add|put|pop|stick|chuck) )(?:them|it|that|those|these)(?: all| both)?|(?:on|to|in) (?:it|there))$/;

/** The "books to read" or "to buy" of a list's name. */
const PURPOSE =
  '(?:(?!things to do)\\w+ ){0,2}to (?:read|watch|buy|pack|see|visit|try|make|fix|cook|get|call|learn|sell|bring|order|play)';
const NAME = '(?!(?:to|do|on|in|for|my|the|our|an?|new) )(\\w+(?: (?!(?:to|on|in|my|the) )\\w+){0,2}?)';
const MAKING = '(?:(?:make|create|start|set up)(?: me)? (?:an? |my )?(?:new )?|new )';
const ONTO = '(?:to|on|onto|in|into|for)';
/** Ways to name a list that the speaker does not have. Each holds the name as its one group, if it has a name. */
const NAMINGS = [
  `${MAKING}list (?:called|named|for) (?:the |my )?(\\w+)`,
  `${MAKING}(?!.* (?:to|on) (?:my|the) )(${PURPOSE}) list`,
  `${MAKING}(?:to do |${NAME} )?list(?: of)?`,
  `${ONTO} (?:my|the|our|a new) (?!.* (?:my|the|our) .*list)(${PURPOSE}) list`,
  `${ONTO} (?:(?:my|the|our)(?: new)? |a new )?(?:(?:things )?to do|${NAME}(?: to do)?) list`,
  `(?:my |the |our )?(?:to do|todo|(shopping|grocery|groceries|packing)) list`,
  '(?:to|on) (groceries|shopping)$',
].map((source) => new RegExp(`^${source}\\b`));
const ASKS_FOR_LIST = new RegExp(`^(?:${MAKING}|${ONTO} a new )`);
const LEADS_TO_ITEMS = /^(?:with|add|put|containing|including)$/;
const MOST_NAME_WORDS = 5;
const NAMING_SIGNS = wordSet('list groceries shopping');
const NO_NAME = /^(?:todo|tasks?|reminders?)$/i;
/** "Add Bob to the guest list" is a thing to do. */
export const KEPT_ELSEWHERE =
  /\b(?:guest|wait|waiting|mailing|email|distribution|invite|contacts?|price|block|class|short)$/i;

const countWords = (text: string): number => text.trim().split(' ').length;

/** `words` less their "add" and "please". */
export function trimmed(words: Word[]): Word[] {
  let body = words;
  for (let lead; (lead = LEAD_IN.exec(spelled(body)));) {
    body = body.slice(countWords(lead[0]));
    if (ADDING.test(lead[0])) break;
  }
  for (let tail; (tail = TAIL.exec(` ${spelled(body)}`));) body = body.slice(0, -countWords(tail[0]));
  return body;
}

/** Where the items begin, if they do within a name's length of `from`. */
export function startOfItems(words: Word[], from: number): number | undefined {
  const length = words
    .slice(from, from + MOST_NAME_WORDS)
    .findIndex(({ text, gap }) => LEADS_TO_ITEMS.test(text) || /^[:,.]/.test(gap));
  return length < 0 ? undefined : from + length;
}

/** `isAsked` says that the words ask for the list to be made, and do not merely mention it. */
export type NewList = Run & { name?: string; isAsked?: boolean };

/** The words that name a list which the speaker does not have. */
export function findNewList({ speech, words }: Pick<Clause, 'speech' | 'words'>): NewList | undefined {
  if (!words.some(({ text }) => NAMING_SIGNS.has(text))) return undefined;
  const adds = words.findIndex(({ text }) => ADDING.test(text) || text === 'added');
  const textBetween = (from: number, to: number): string => speech.text.slice(words[from]!.start, words[to - 1]!.end);
  for (let from = 0; from < words.length; from++) {
    const line = spelled(words.slice(from, from + 10));
    const [said, spoken] = NAMINGS.map((naming) => naming.exec(line)).find(Boolean) ?? [];
    if (!said) continue;
    const opens = !from || !trimmed(words.slice(0, from)).length;
    if ((adds < 0 && !opens && !/^(?:on|to) my/.test(said)) || KEPT_ELSEWHERE.test(spoken ?? '')) return undefined;
    const end = from + countWords(said);
    if (!spoken || NO_NAME.test(spoken)) return { from, to: end };
    const first = from + countWords(said.slice(0, said.lastIndexOf(` ${spoken}`) + 1) + spoken) - countWords(spoken);
    const last = first + countWords(spoken);
    const isAsked = ASKS_FOR_LIST.test(said);
    // A name runs on to the items in "a list called road trip with…" and "a packing list for Lisbon with…".
    const runsOn = isAsked && (last === end || words[end]?.text === 'for');
    const to = (runsOn && startOfItems(words, end)) || end;
    const name = capitalise(textBetween(first, last) + (to > end ? ` ${textBetween(end, to)}` : ''));
    return name.length <= MAX_NAME_LENGTH ? { from, to, name, isAsked } : undefined;
  }
  return undefined;
}
