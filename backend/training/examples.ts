import { wordSet } from '@voice-planner/language';

import { wordsOf } from '../src/parse/model/words';
import { CLEAR_START } from '../src/parse/stories';
import { readLines, type Corpus, type Utterance } from './read-corpus';
import type { Random } from './random';
import { dictated, sequenceOf, utterancesOf, type Sequence } from './sequences';

export type Examples = {
  /** Single records, for the questions. */
  records: Utterance[];
  /** The bodies of spoken lists, cut into items. */
  lists: Sequence[];
  /** Whole captures. Each call joins the records afresh. */
  nextSequences(): Sequence[];
};

const COUNTS = { joined: 6500, rambles: 900, lists: 7000, phrased: 3500, planning: 1900, transfers: 700 };
/** Each has a file of the phrases that can fill it. */
const SLOTS = wordSet(
  'when past occasion amount logged aside aim routine days purpose sum deadline day job person service owned',
);

const phrases = (name: string): string[] => readLines(`phrases/${name}.txt`);
const times = <T>(count: number, make: () => T): T[] => Array.from({ length: count }, make);
const bare = (text: string): string => text.replace(/^[\s.,]+|(?:[\s.,!]|\b(?:and|also|then|oh|plus|um|uh)\b)+$/gi, '');

const SPOKEN_JOINS = [
  '',
  '',
  '',
  '',
  'and',
  'and',
  'and',
  'and',
  'and',
  'also',
  'and also',
  'oh and',
  'and then',
  'then',
  'um',
  'and um',
  'plus',
];
const WRITTEN_JOINS = [
  '.',
  '.',
  '.',
  '.',
  ',',
  ',',
  ', and',
  ', and',
  ', and',
  'and',
  '. Also,',
  '. And',
  ', then',
  '. Oh, and',
  ', plus',
];
const RAMBLE_JOINS = ['.', '.', '.', '.', '.', ', and', 'and', ', but', '. Then', ', so', '!', ','];

/** Widens the corpus by putting its own pieces together in new ways. */
export function examplesFrom({ utterances, things, feelings, captures }: Corpus, random: Random): Examples {
  const { pick, chance } = random;
  const real = captures.map(utterancesOf).filter((pieces) => pieces.length);
  const said = [...utterances, ...real.flat().map((piece) => ({ ...piece, text: bare(piece.text) }))];
  const textsOf = (test: (utterance: Utterance) => boolean): string[] => said.filter(test).map(({ text }) => text);

  const plainTasks = textsOf(({ type, text }) => {
    const words = wordsOf(text);
    const isPlain = words.every(
      ({ gap, wordClass }, i) => (!i || !gap || gap === '-') && !/day|coming|clock|modal|speaker/.test(wordClass),
    );
    return type === 'task' && isPlain && words.length > 1 && !/list|remind|task|goal/i.test(text);
  }).map((text) => ({ text, words: wordsOf(text) }));
  const verbs = new Set(
    plainTasks.filter(({ words }) => words[1]!.wordClass === 'determiner').map(({ words }) => words[0]!.text),
  );
  const doings = plainTasks.filter(({ words }) => verbs.has(words[0]!.text)).map(({ text }) => text);
  const goods = [
    ...phrases('goods'),
    ...things.filter(({ answers }) => answers.expense === 'Groceries').map(({ text }) => text),
  ];
  const errands = [...doings, ...phrases('steps'), ...phrases('steps')];
  const otherPools = [phrases('kit'), phrases('kit'), phrases('job'), phrases('job').map((job) => `the ${job}`)];
  const listItems = (pool: string[]): string[] => {
    const items = times(pick([1, 2, 2, 3, 3, 3, 4, 5]), () => pick(pool));
    const [comma, last] = chance(0.4)
      ? [',', pick([' and', ', and', ','])]
      : pick([
          ['', ' and'],
          ['', ' and'],
          ['', ' and'],
          ['', ''],
          [' and', ' and'],
        ]);
    return items.map((item, i) => item + (i === items.length - 1 ? '' : i === items.length - 2 ? last : comma));
  };

  const bought = things.filter(({ answers }) => answers.expense);
  const fillers: Record<string, () => string> = {
    bought: () => pick(bought).text,
    doing: () => pick(errands),
    feeling: () => pick(feelings).text,
    goods: () => listItems(goods).join(' '),
    doings: () => listItems(errands).join(' '),
  };
  for (const name of SLOTS) {
    const choices = phrases(name);
    fillers[name] = () => pick(choices);
  }
  const fill = (pattern: string): string => pattern.replace(/\{(\w+)\}/g, (_, slot: string) => fillers[slot]!());
  const phrasedFrom = (file: string): (() => Utterance) => {
    const patterns = phrases(file).map((line) => line.split('\t') as [string, string]);
    return () => {
      const [label, pattern] = pick(patterns);
      const [type, action] = label.split('-');
      return { text: fill(pattern), type: type as Utterance['type'], answers: { action } };
    };
  };
  const [phrased, planning] = [phrasedFrom('patterns'), phrasedFrom('planning')];
  const payments = phrases('payments').map((line) => line.split('\t') as ['expense' | 'income', string]);
  const payment = (thing: Utterance): Utterance => {
    const [direction, pattern] = pick(payments.filter(([each]) => each in thing.answers));
    return { ...thing, text: fill(pattern.replace('{thing}', thing.text)), answers: { ...thing.answers, direction } };
  };
  // The same people and things on both sides, so that only the phrasing tells which way the money went.
  // A category of "-" is no answer, and teaches none.
  const transfers = phrases('transfers').map((line) => line.split('\t') as [string, string, string]);
  const transfer = (): Utterance => {
    const [direction, category, pattern] = pick(transfers);
    return { text: fill(pattern), type: 'transaction', answers: { direction, [direction]: category } };
  };

  const moodPatterns = phrases('moods');
  const felt = (feeling: Utterance): Utterance => ({
    ...feeling,
    text: fill(pick(moodPatterns).replace('{felt}', feeling.text)),
  });
  const errand = (): Utterance => ({
    text: fill(pick(['{doing}', '{doing}', '{doing} {when}'])),
    type: 'task',
    answers: {},
  });
  const logged = (): Utterance => ({ text: fill('{logged}'), type: 'habit_log', answers: {} });

  const diary = textsOf(({ answers }) => answers.kind === 'diary');
  const asides = textsOf(({ type, answers }) => type === 'mood' || answers.kind === 'work' || answers.kind === 'diet');
  const afterthoughts = phrases('afterthoughts');
  const ramble = (): Utterance => {
    const more = times(pick([1, 1, 2, 2, 3, 4]), () =>
      pick(pick([diary, diary, afterthoughts, afterthoughts, asides])),
    );
    const text = more.reduce((sofar, next) => `${sofar} ${pick(RAMBLE_JOINS)} ${next}`, pick(diary));
    return { text: chance(0.25) ? dictated(text) : text, type: 'journal', answers: {} };
  };

  const everyday = said.filter(({ type }) => type !== 'foreign');
  const fromMany = real
    .filter((pieces) => pieces.length > 1)
    .flat()
    .map((piece) => ({ ...piece, text: bare(piece.text) }));
  const spending = (): Utterance => payment(pick(things));
  const [anySaid, saidWithOthers] = [(): Utterance => pick(everyday), (): Utterance => pick(fromMany)];
  const sources = [
    anySaid,
    anySaid,
    anySaid,
    anySaid,
    saidWithOthers,
    saidWithOthers,
    saidWithOthers,
    phrased,
    errand,
    logged,
  ];
  const joined = (): Sequence => {
    // Records of one type are the hardest to tell apart, so they come up more often than chance would bring them.
    const alike = chance(0.29) ? pick([errand, errand, errand, spending, spending, logged, planning]) : undefined;
    const isSpoken = chance(0.55);
    const count = pick([2, 2, 2, 3]);
    const pieces: Utterance[] = [];
    while (pieces.length < count) {
      const next = (alike ?? (chance(0.04) ? planning : pick(sources)))();
      const before = pieces.at(-1);
      // A story runs on unless what follows is clearly something else.
      if (before?.type === 'journal' && !CLEAR_START.test(next.text)) continue;
      if (next.type === 'journal' && (before?.type === 'mood' || next.answers.kind === 'diary') && chance(0.8))
        continue;
      if (next.type === 'mood' && before?.type === 'mood') continue;
      if (next.type === 'task' && !alike && next.text.split(' ').length < 4) continue;
      const join = pieces.length < count - 1 ? pick(isSpoken ? SPOKEN_JOINS : WRITTEN_JOINS) : '';
      pieces.push({ ...next, text: `${isSpoken ? dictated(next.text) : next.text} ${join}` });
    }
    return sequenceOf(pieces);
  };

  const made = (): Utterance[] => [
    ...times(COUNTS.phrased, phrased),
    ...times(COUNTS.planning, planning),
    ...times(COUNTS.transfers, transfer),
    ...times(COUNTS.rambles, ramble),
    ...things.filter(() => chance(0.5)).map(payment),
    ...feelings.map(felt),
  ];
  return {
    records: [
      ...[...said, ...made()].map((each) => ({ ...each, answers: { type: each.type, ...each.answers } })),
      ...things,
      ...feelings,
      ...goods.map((text): Utterance => ({
        text,
        type: 'transaction',
        answers: { expense: ['Groceries', 'Shopping'] },
      })),
    ],
    lists: times(COUNTS.lists, () =>
      sequenceOf(
        listItems(chance(0.12) ? pick(otherPools) : chance(0.55) ? goods : errands).map((text) => ({
          text,
          type: 'task',
        })),
      ),
    ),
    nextSequences: () =>
      [
        ...[...utterances, ...made()].map((piece) => sequenceOf([piece])),
        ...real.map(sequenceOf),
        ...real.map((pieces) => sequenceOf(pieces.map((piece) => ({ ...piece, text: dictated(piece.text) })))),
        ...times(COUNTS.joined, joined),
      ].filter(({ words }) => words.length),
  };
}
