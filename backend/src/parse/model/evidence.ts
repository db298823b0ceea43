import { fact, type Evidence } from './layer';
import { hash } from './terms';
import { blend } from './vectors';
import { isContent } from './word-classes';
import type { Word } from './words';

const EDGE = { id: 1, stemId: 1, classId: 1, gapId: 1, gap: '^', vector: undefined };
// Reading before an array's start would make the engine look the index up as a name.
const wordAt = (words: Word[], i: number): Word | typeof EDGE => (i >= 0 && i < words.length ? words[i]! : EDGE);
const bucket = (count: number): number => Math.round(Math.log2(count + 1) * 1.5);
const LOOK_AHEAD = 5;

/** For the type of the record that word `i` lies in. */
export function insideEvidence(words: Word[], i: number): Evidence {
  const word = words[i]!;
  const before = wordAt(words, i - 1);
  return {
    facts: [
      fact(0),
      fact(1, word.id),
      fact(2, word.stemId),
      fact(3, word.classId, word.vector ? 1 : 0),
      fact(4, before.id, word.id, word.gapId),
      fact(5, before.classId, word.classId, word.gapId),
      fact(6, word.gapId),
      fact(7, before.classId, word.id),
      fact(8, before.id, word.classId),
      fact(9, bucket(words.length)),
      fact(10, words[0]!.id, words[1]?.id),
    ],
    vectors: [word.vector],
  };
}

/** For a record beginning at word `i`. */
export function beginEvidence(words: Word[], i: number): Evidence {
  const word = words[i]!;
  const before = wordAt(words, i - 1);
  const next = wordAt(words, i + 1);
  const third = wordAt(words, i + 2);
  const paused = word.gap ? 1 : 0;
  const facts = [
    fact(0),
    fact(1, word.id),
    fact(2, word.id, next.id, next.gapId),
    fact(3, word.id, next.id, third.id),
    fact(4, word.gapId),
    fact(5, word.gapId, word.classId),
    fact(6, word.gapId, word.id),
    fact(7, word.classId, next.classId, next.gapId),
    fact(8, word.classId, next.classId, third.classId),
    fact(9, word.id, next.classId),
    fact(10, next.id, next.gapId),
    fact(11, before.classId, word.classId, paused),
    fact(12, before.id, paused),
    fact(13, before.id, word.id, paused),
    fact(14, word.gapId, word.classId, next.classId),
    fact(15, Math.min(words.length - i, 4)),
    fact(16, word.classId, next.id),
    fact(18, fact(word.gapId, before.classId), word.classId, next.classId),
    fact(19, fact(word.gapId, words[0]!.classId), word.classId, next.classId),
  ];
  for (let ahead = i + 1; ahead <= i + LOOK_AHEAD && words[ahead]?.gap === ''; ahead++) {
    facts.push(fact(17, word.classId, words[ahead]!.classId));
  }
  return { facts, vectors: [word.vector, paused ? word.vector : undefined] };
}

/** For a record ending at word `i`. */
export function endEvidence(words: Word[], i: number): Evidence {
  const word = words[i]!;
  const before = wordAt(words, i - 1);
  const next = wordAt(words, i + 1);
  return {
    facts: [
      fact(0, Math.min(i, 3)),
      fact(1, word.id),
      fact(2, before.id, word.id),
      fact(3, before.classId, word.classId, word.gapId),
      fact(4, next.gapId),
      fact(5, next.gapId, next.classId),
      fact(6, word.classId, next.gapId, next.classId),
      fact(7, next.id),
      fact(8, next.id, words[i + 2]?.id),
      fact(9, before.id, word.classId),
    ],
    vectors: [word.vector],
  };
}

/** For what a whole record is. */
export function recordEvidence(words: Word[]): Evidence {
  const [first = EDGE, second = EDGE, third = EDGE] = words;
  const facts = new Set([
    fact(0),
    fact(1, first.id),
    fact(2, first.id, second.id),
    fact(3, first.classId, second.classId, third.classId),
    fact(4, words.at(-1)?.id),
    fact(5, bucket(words.length)),
    fact(6, first.classId, bucket(words.length)),
  ]);
  const classes = [...new Set(words.map((word) => word.classId))];
  for (const classId of classes) facts.add(fact(7, first.classId, classId)).add(fact(8, first.id, classId));
  let negatedUntil = -1;
  words.forEach((word, i) => {
    const before = wordAt(words, i - 1);
    facts.add(fact(i <= negatedUntil ? 9 : 10, word.stemId)).add(fact(11, before.id, word.id));
    facts.add(fact(12, before.classId, word.classId)).add(fact(13, word.id));
    if (word.wordClass === 'negation') negatedUntil = i + 3;
  });
  const meant = words.filter(({ wordClass }) => isContent(wordClass) || wordClass === 'past');
  return { facts: [...facts], vectors: [blend(meant.map((word) => word.vector)), first.vector] };
}

const FEELING = /^(?:feel|feels|feeling|felt|mood|really|very|pretty|quite|just|kind|right)$/;
const isSum = ({ wordClass }: Word): boolean => wordClass === 'number' || wordClass === 'money';

/** For how someone feels, or which way money went, where one telling word outweighs all the phrasing. */
export function senseEvidence(words: Word[]): Evidence {
  const facts = [fact(0)];
  const [meant, denied]: [Word[], Word[]] = [[], []];
  let negatedUntil = -1;
  let verb: Word | undefined;
  words.forEach((word, i) => {
    if (word.wordClass === 'past') verb = word;
    // "Got 40 for a lesson" and "got a lesson for 40" differ only in which side of "for" the sum is on.
    else if (verb && word.wordClass === 'preposition')
      facts.push(fact(5, verb.id, word.id, isSum(words[i - 1]!) ? 1 : 0));
    if (word.wordClass === 'negation' && word.text !== 'cant' && word.text !== 'couldnt') negatedUntil = i + 3;
    else if (word.gap) negatedUntil = -1;
    const sense = i <= negatedUntil ? 1 : 0;
    const isTelling = /open|verb|plural|ing|past|adverb|particle/.test(word.wordClass) && !FEELING.test(word.text);
    if (isTelling) {
      facts.push(fact(1, word.id, sense), fact(2, word.stemId, sense), fact(3, hash(word.text.slice(0, 5)), sense));
      (sense ? denied : meant).push(word);
    }
    if (
      i &&
      (isTelling || word.wordClass === 'pronoun' || word.wordClass === 'negation' || words[i - 1]!.wordClass === 'past')
    ) {
      facts.push(fact(4, words[i - 1]!.id, word.id));
    }
  });
  return { facts, vectors: [meant, denied].map((some) => blend(some.map((word) => word.vector))) };
}

const PAYING = /^(?:cost|costs|just|add|log|record|expense|new|total|worth|spend|pay|put|like)$/;
const isThing = ({ wordClass, text }: Word): boolean => isContent(wordClass) && !PAYING.test(text);

/** For what money went on, where the things that are named matter and the phrasing hardly does. */
export function thingEvidence(words: Word[]): Evidence {
  const things = words.filter(isThing);
  const facts = [fact(0), fact(1, things[0]?.stemId), fact(2, things.at(-1)?.stemId)];
  words.forEach((word, i) => {
    if (isSum(word)) return;
    facts.push(fact(3, word.stemId));
    if (i && isThing(word)) facts.push(fact(4, words[i - 1]!.stemId, word.stemId));
  });
  for (const { id, text } of things) facts.push(fact(5, id), fact(6, hash(text.slice(0, 5))));
  return { facts, vectors: [blend(things.map((word) => word.vector))] };
}

/** For a new item of a spoken list beginning at word `i`. */
export function itemEvidence(words: Word[], i: number): Evidence {
  const [before, word, next] = [words[i - 1]!, words[i]!, wordAt(words, i + 1)];
  const hasCommas = words.slice(Math.max(1, i - 8), i + 8).some(({ gap }) => gap.startsWith(','));
  const isJoint = ({ gap }: Word): boolean => gap.includes('and');
  const place = words.slice(i + 1, i + 16).some(isJoint) ? 1 : words.slice(Math.max(1, i - 8), i).some(isJoint) ? 2 : 0;
  const style = fact(word.gapId, hasCommas ? 1 : 0, place);
  return {
    facts: [
      fact(0, style),
      fact(1, style, word.id),
      fact(2, style, before.id),
      fact(3, word.gapId, before.stemId, word.stemId),
      fact(4, style, before.classId, word.classId),
      fact(5, style, word.classId, next.classId),
      fact(6, word.stemId, next.stemId),
      fact(7, words[i - 2]?.stemId, before.stemId),
      fact(8, style, words[i - 2]?.classId, before.classId),
      fact(9, style, next.gapId),
      fact(10, style, before.gapId),
      fact(11, fact(word.gapId, before.classId), word.classId, next.classId),
      fact(12, words[0]!.classId, word.gapId, word.classId),
    ],
    vectors: word.gap ? [] : [before.vector, word.vector],
  };
}
