import { capitalise, textOf } from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, spelled, type Clause, type Draft } from '../clause';
import { QUESTIONS } from '../model/model';

/** Words that ask for an entry and are no part of it. */
const HEADING =
  /^(?:(?:(?:just |make |take )?(?:a )?(?:quick )?note(?: to self| that)?(?![ ,:]+(?:to|for|down) )|(?:journal|diary) entry|(?:work|study|food|diet|meal) (?:log|journal|diary))\b[ ,:.]+|(?:journal|diary) ?[,:] *)(?=\S)/i;
const IDEA = /^(?:(?:heres|(?:i |ive )?(?:just )?(?:had|have|got)) an idea|idea|for reference)\b/;
const FEELINGS = new Set(
  `angry annoyed anxious ashamed bored calm cheerful confident confused content depressed disappointed drained
   embarrassed energetic excited exhausted frustrated grateful guilty happy hopeful hurt irritable jealous lonely
   motivated nervous overwhelmed peaceful proud relaxed relieved rested restless sad scared sick stressed tense
   thankful tired upset worried`.split(/\s+/),
);
const SCORE =
  /\b(?:mood\b[a-z ,:']{0,20}?\b([1-5]|one|two|three|four|five)\b(?! out of (?:10|ten))|([1-5]|one|two|three|four|five) ?(?:out of|\/) ?(?:5|five)\b)/gi;
const RESCORE = /\b(?:actually|no|sorry|make (?:that|it)|more like)[ ,]+(?:an? )?([1-5]|one|two|three|four|five)\b/i;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const OUT_OF_TEN = new RegExp(`\\b(10|[1-9]|${NUMBER_WORDS.join('|')}) ?(?:out of|/) ?(?:10|ten)\\b`, 'i');

const numberFrom = (said: string): number => Number(said) || NUMBER_WORDS.indexOf(said.toLowerCase()) + 1;

export const hasHeading = ({ speech, range }: Clause): boolean => HEADING.test(textOf(speech, range));

export const addressesDiary = ({ words }: Clause): boolean => words[0]!.text === 'dear' && words[1]?.text === 'diary';

export const offersIdea = ({ words }: Clause): boolean => IDEA.test(spelled(words.slice(0, 6)));

export function entriesOf(clause: Clause): Draft[] {
  const { answer: kind, chance } = ask(offersIdea(clause) ? { given: { kind: 'note' }, ...clause } : clause, 'kind');
  const said = textOf(clause.speech, clause.range);
  const text = HEADING.test(said) ? capitalise(said.replace(HEADING, '')) : said;
  return [{ type: 'journal', fields: { kind, text }, unsure: flagged({ kind: chance < GUESS_BELOW }), chance }];
}

/** "Mood is three out of five" needs no model. */
function scoreIn(text: string): number | undefined {
  const tenths = OUT_OF_TEN.exec(text)?.[1];
  if (tenths) return Math.ceil(numberFrom(tenths) / 2);
  const [, first, second] = [...text.matchAll(SCORE)].at(-1) ?? [];
  const said = (first ?? second) && (RESCORE.exec(text)?.[1] ?? first ?? second);
  return said ? numberFrom(said) : undefined;
}

export function moodsOf(clause: Clause): Draft[] {
  const { speech, range, words } = clause;
  const note = textOf(speech, range);
  const score = scoreIn(note);
  const { answer, chance, chances } = ask(clause, 'level');
  const level = score ?? answer;
  // People themselves differ over 4 and 5, or 1 and 2, so the neighbour on the same side counts for half.
  const neighbour = QUESTIONS.level.answers.findIndex((other) => other !== level && (other - 3) * (level - 3) > 0);
  const levelChance = score ? 0.995 : chance + (chances[neighbour] ?? 0) / 2;
  const isDenied = (at: number): boolean =>
    words.slice(Math.max(at - 3, 0), at).some(({ wordClass }) => wordClass === 'negation');
  const tags = [
    ...new Set(words.filter(({ text }, at) => FEELINGS.has(text) && !isDenied(at)).map(({ text }) => text)),
  ];
  const unsure = flagged({ level: levelChance < GUESS_BELOW });
  return [{ type: 'mood', fields: { level, tags, note }, unsure, chance: levelChance }];
}
