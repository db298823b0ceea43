import { spansIn, wordSet, type Speech } from '@voice-planner/language';

import { liesIn, rangeBetween } from '../clause';
import type { Word } from '../model/words';
import { actsAsVerb, opensWithVerb, type Cuts } from './cuts';

/** Verbs that the model does not class as such, since they are as often nouns. */
const ALSO_VERBS = wordSet('work water plan study practice practise meet wax dry sand sync log stop head run see');
/** After "and" these are verbs whatever follows, which the "brush" of "buy paint and brush cleaner" is not. */
const PLAIN_VERBS = wordSet(`buy do pay send fix get make take renew cancel finish write read clean submit return bring
  collect prepare organise organize tidy update replace study practice practise feed mow sell cook bake visit meet go`);
const VERBS_AFTER_AND = wordSet('book order call email text wash pack print check review schedule fold vacuum hoover');
const CONTACTING = wordSet('call ring phone email text message contact ping');
/** What one gets in touch in order to do. */
const PURPOSES = wordSet(`book schedule cancel order confirm check make get request arrange set sort find thank invite
  change renew chase reserve update give move add leave`);
/** These carry on from the doing before, unless they name someone. */
const SPEAKING = wordSet('ask tell let see');
/** These only lead up to the doing that follows: "go to the shop and buy milk". */
const LEADING_UP = wordSet('go drive head stop run open log visit look find let');
/** "Come and fix the shelf" is one doing. */
export const LEADS_INTO_DOING = /^(?:come|try)$/;
const POINTING = wordSet('it them her him there one ones they its their his reminder');
const KIN = wordSet('mum mom dad mother father grandma grandpa gran nan');
const OBJECT_LEADS = /^(?:determiner|particle)$/;
const NAMING = /^(?:open|plural|ing|verb|number)$/;

export const opensDoing = (word: Word): boolean => opensWithVerb(word) || ALSO_VERBS.has(word.text);

const isPerson = ({ text }: Speech, word: Word): boolean =>
  KIN.has(word.text) || (NAMING.test(word.wordClass) && /\p{Lu}/u.test(text.charAt(word.start)));

/** Whether the word at `i` is a verb with an object of its own. With no pause before it, that takes more. */
function takesObject(speech: Speech, words: Word[], i: number): boolean {
  const [verb, next] = [words[i]!, words[i + 1]];
  if (!next || next.gap || !opensDoing(verb)) return false;
  if (OBJECT_LEADS.test(next.wordClass) || (CONTACTING.has(verb.text) && isPerson(speech, next))) return true;
  if (NAMING.test(next.wordClass)) {
    return (
      PLAIN_VERBS.has(verb.text) || (verb.gap !== '' && (VERBS_AFTER_AND.has(verb.text) || isPerson(speech, next)))
    );
  }
  return (
    verb.gap !== '' &&
    /^(?:(?:go|reply|write) to|work on|(?:apply|study|pack|register) for)$/.test(`${verb.text} ${next.text}`)
  );
}

/** Whether `doing` is part of the same job as the one `before` it. */
function carriesOn(speech: Speech, before: Word[], doing: Word[]): boolean {
  const [verb, earlier] = [doing[0]!.text, before[0]!.text];
  if (before.length < 2 || before.at(-1)!.wordClass === 'particle') return true;
  if (LEADS_INTO_DOING.test(before.at(-1)!.text)) return true;
  if (doing.some(({ text }) => POINTING.has(text))) return true;
  if (SPEAKING.has(verb) && !isPerson(speech, doing[1]!)) return true;
  if (LEADING_UP.has(earlier) && !CONTACTING.has(verb)) return true;
  // In "ask Bob to call Ann and email Tom", both are Bob's to do.
  if (before.some((word, i) => word.wordClass === 'link' || (before[i - 1]?.text === 'to' && opensWithVerb(word))))
    return true;
  return CONTACTING.has(earlier) && PURPOSES.has(verb);
}

/** Cuts "call Ann and email Bob" before each verb that has its own object, unless it may all be one job. */
export function doingsIn(speech: Speech, words: Word[]): Cuts | undefined {
  const lastJoint = words.findLastIndex(
    (word, i) => i > 0 && /and|then/.test(word.gap) && takesObject(speech, words, i),
  );
  if (lastJoint < 0 || !(opensDoing(words[0]!) || actsAsVerb(words, 0))) return undefined;
  const end = words.at(-1)!.end;
  const spans = spansIn(speech, rangeBetween(speech, words[0]!.start, end));
  if (spans.some(({ kind }) => kind === 'correction')) return undefined;
  const starts = [0];
  for (let i = 2; i <= lastJoint; i++) {
    const isSetOff = words[i]!.gap ? words[i]!.gap !== '-' : /^(?:open|plural|ing)$/.test(words[i - 1]!.wordClass);
    if (isSetOff && !liesIn(spans, words[i]!) && takesObject(speech, words, i)) starts.push(i);
  }
  const doings = starts.map((from, i) => words.slice(from, starts[i + 1]));
  const firsts = doings.filter((doing, i) => !i || !carriesOn(speech, doings[i - 1]!, doing)).map(([first]) => first!);
  if (firsts.length === 1) return undefined;
  const ranges = firsts.map(({ start }, i) => rangeBetween(speech, start, firsts[i + 1]?.start ?? end));
  return { ranges, firsts, chance: 1 };
}

/** Whether words that stayed one task have a second verb after an "and". */
export const mayHoldTwoDoings = (words: Word[]): boolean =>
  words.some((word, i) => i > 0 && i < words.length - 1 && word.gap.includes('and') && opensDoing(word));
