import { findHabits, spansIn, wordSet } from '@voice-planner/language';

import { indexAt, liesIn, spelled, type Clause } from '../clause';
import { isPast } from '../model/word-classes';

const QUESTION = new RegExp(
  `^(?:${[
    '(?:did|do|have|am|was) (?:i|we) ',
    '(?:whats|whens|(?:what|when) (?:is|are)) (?:on|my|our|due|left|planned|next)\\b',
    '(?:what|when|how (?:much|many|long))(?: (?!i )\\w+){0,2} (?:did|do|have|am) (?:i|we) ',
    '(?:show|read|tell) me (?:my|what)\\b',
  ].join('|')})`,
);

/** "Did I take my vitamins?" asks about a record, and makes none. */
export const isQuestion = ({ words }: Clause): boolean => QUESTION.test(spelled(words.slice(0, 8)));

const ATTENDED = /^(?:i|we) (?:met|saw|went|visited|spoke|talked|attended)$/;

/** "I met Sarah on Monday" is over, and is no event for next Monday. */
export const isAttended = ({ words }: Clause): boolean =>
  ATTENDED.test(spelled(words.slice(0, 2))) && !words.some(({ gap }) => gap.includes('and'));

const PAID =
  /\b(?:spent|(?:re)?paid|refunded|bought|got|received|charged|sent|gave|sold|settled|cleared|came|landed|went|was|were)\b/;
const PRICED = new RegExp(
  `\\b(?:${[
    'owes?|quoted?|offered|expecting|(?:balance|budget|limit)(?: \\w+){0,3} is|left in|weighs?|weighed in',
    '(?:will|ill|would|going to|gonna) (?:cost|spend|be|get|pay)|going up',
  ].join('|')})\\b`,
);
const TO_BE_PAID = /\b(?:getting|will (?:be|get)|ill (?:be|get)) paid\b/;
const BILLED = /\bsent (?:me|us) (?:an?|the|their) (?:bill|invoice|quote|estimate)\b(?!.* paid\b)/;

/** A debt, a bill, a quote, a balance or a weight has an amount, though no money has moved. */
export function isUnpaid({ words }: Clause): boolean {
  const line = spelled(words);
  return TO_BE_PAID.test(line) || BILLED.test(line) || (PRICED.test(line) && !PAID.test(line));
}

const INTENDED = /\b(?:(?:im|i am|were|we are) (?:going|off|heading)|about to|gonna|i will|later(?! than))\b|^ill\b/;

/** "I'm going to the gym later" and "read 20 pages by Thursday" are yet to be done. */
export function isIntended({ speech, range, words }: Clause): boolean {
  const hasDeadline = spansIn(speech, range).some(
    (span) =>
      span.kind === 'when' &&
      speech.tokens[span.from]!.word === 'by' &&
      (span.parts.day?.future ?? '') > speech.setting.now,
  );
  return hasDeadline || (INTENDED.test(spelled(words)) && !words.some(isPast));
}

const MISSED =
  /\b(?:(?:almost|nearly) (?:went|did|took|made it)|should have|shouldve|meant to|supposed to|bought|ordered|spilled|spilt|(?:ran|run|running|im) out of)(?: \w+){0,3}$|\b(?:almost|nearly)$/;

/** Whether the habit that is named at `offset` was only nearly done, or is a thing that was bought or ran out. */
export function isMissed({ words }: Clause, offset: number): boolean {
  const at = indexAt(words, offset);
  return MISSED.test(spelled(words.slice(Math.max(at - 6, 0), at)));
}

const OTHERS =
  wordSet(`he she they hes shes theyve wife husband partner girlfriend boyfriend son daughter kid kids children
  baby mum mom dad mother father parents brother sister grandma grandpa friend friends roommate flatmate boss dog cat`);
const SPEAKER = /^(?:i|ive|im|we|weve|me|us)$/;
const DOING = /^(?:went|did|took|read|drank|had|has|hit|meditated)$/;
const ADVERBS = wordSet('just already still even again now only actually finally');

/** Who did what the words tell of. A lone word before the verb may be a name, as in "sam went to the gym". */
export function doerOf({ speech, range, words }: Clause): 'speaker' | 'other' | 'unknown' {
  const verb = words.findIndex((word) => isPast(word) || DOING.test(word.text));
  if (verb < 1 || words[verb]!.gap) return 'speaker';
  const spans = spansIn(speech, range);
  const subject = words.slice(0, verb).filter((word) => !liesIn(spans, word) && !ADVERBS.has(word.text));
  if (subject.some(({ text, wordClass }) => SPEAKER.test(text) || wordClass === 'preposition')) return 'speaker';
  if (OTHERS.has(subject.at(-1)?.text ?? '')) return 'other';
  const [name] = subject;
  const mayBeName = subject.length === 1 && /open|plural/.test(name!.wordClass);
  const isHabit = findHabits(speech, range).some(({ from }) => speech.tokens[from]!.start === name?.start);
  return mayBeName && !isHabit && DOING.test(words[verb]!.text) ? 'unknown' : 'speaker';
}
