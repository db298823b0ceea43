import { spansIn, wordSet, type Speech } from '@voice-planner/language';

import { indexAt, rangeBetween, type Clause } from './clause';
import { withFragmentsJoined } from './fragments';
import { numberedStepsIn } from './items/cuts';
import { LEADS_INTO_DOING } from './items/doings';
import { findNewList, startOfItems } from './items/list-words';
import { findSubtaskCue } from './items/subtasks';
import { bestRuns, chainEvidence, cutChances, scoreChain, typeScores, type Chain, type Run } from './model/chain';
import { recordEvidence } from './model/evidence';
import type { Model } from './model/model';
import { softmax, sumOf } from './model/rows';
import { wordsOf, type Word } from './model/words';
import { withRivalsParted } from './rivals';
import { withCommandsWhole } from './whole-commands';

export type Segment = Clause & {
  /** The chance that a record begins and ends just here. */
  splitChance: number;
  /** For each of the record types. */
  typeChances: number[];
};

const MAKING = wordSet('make create start set new');
const NEVER = 25;
const SELDOM = 4;
const QUESTION_WORDS = 4;
/** The two judges of a type saw the same words, so their scores are averaged and not added. */
const CHAIN_SHARE = 0.4;
const RECORD_SHARE = 0.7;

/** What "ask whether" asks takes a few words, unless the speaker pauses first. */
function endOfQuestion(words: Word[], from: number): number {
  const pause = words.slice(from, from + QUESTION_WORDS).findIndex(({ gap }) => gap);
  return from + (pause < 0 ? QUESTION_WORDS : pause);
}

/** Tells the chain what the grammar knows: no record begins inside a date, or in the middle of a correction. */
function discourageCuts({ begin }: Chain, speech: Speech, words: Word[]): void {
  const discourage = (from: number, to: number, amount: number): void => {
    for (let i = Math.max(from, 1); i < Math.min(to, words.length); i++) {
      const scores = begin[i]!;
      for (let type = 0; type < scores.length; type++) scores[type]! -= amount;
    }
  };
  for (const { kind, start, end } of spansIn(speech, rangeBetween(speech, words[0]!.start, words.at(-1)!.end))) {
    const [from, to] = [indexAt(words, start), indexAt(words, end)];
    if (kind === 'correction') discourage(from, to + 1, SELDOM);
    else if (kind === 'reminder') discourage(from, to, NEVER);
    else discourage(from + 1, to, kind === 'number' || kind === 'when' ? SELDOM : NEVER);
  }
  words.forEach(({ gap }, i) => {
    if (gap === '-') discourage(i, i + 1, NEVER);
    else if (!gap && /^(?:to|the|a|my|of)$/.test(words[i - 1]!.text)) discourage(i, i + 1, SELDOM);
    else if (gap === 'and' && LEADS_INTO_DOING.test(words[i - 1]!.text)) discourage(i, i + 1, SELDOM * 3);
    else if (!gap && /^(?:whether|why)$/.test(words[i - 1]!.text)) discourage(i, endOfQuestion(words, i), SELDOM * 3);
  });
  const list = words.some(({ text }) => MAKING.has(text)) ? findNewList({ speech, words }) : undefined;
  if (list?.isAsked && startOfItems(words, list.to) === list.to && !words[list.to]!.gap.includes('.')) {
    discourage(list.from + 1, list.to + 2, NEVER);
  }
  const cue = findSubtaskCue(words);
  if (!cue) return;
  const lastStep = numberedStepsIn(words).at(-1);
  if (lastStep) discourage(cue.from, lastStep.to + 1, NEVER);
  const stop = words.findIndex(({ gap }, i) => i > (lastStep ?? cue).to && /\.|also|um and/.test(gap));
  discourage(cue.from, stop < 0 ? words.length : stop, SELDOM * 2);
}

function splitChanceOf({ from, to }: Run, cuts: number[]): number {
  let chance = cuts[from]! * (cuts[to] ?? 1);
  for (let i = from + 1; i < to; i++) chance *= 1 - cuts[i]!;
  return Math.max(chance, 0);
}

/** Cuts the speech between two offsets into records. Every word falls in one of them. */
export function segmentsOf(model: Model, speech: Speech, start: number, end: number): Segment[] {
  const words = wordsOf(speech.text.slice(start, end), start);
  if (!words.length) return [];
  const chain = scoreChain(model, chainEvidence(words));
  discourageCuts(chain, speech, words);
  const cuts = cutChances(chain);
  // A reading that is likelier than all others together needs no search.
  const isOneRecord = sumOf(cuts) < 1.5;
  const runs: Run[] = [];
  for (const run of isOneRecord ? [{ from: 0, to: words.length }] : bestRuns(chain)) {
    runs.push(...withRivalsParted(speech, words, run, cuts));
  }
  return withCommandsWhole(speech, words, withFragmentsJoined(speech, words, runs)).map((run) => {
    const own = words.slice(run.from, run.to);
    const scores = typeScores(chain, run);
    const asWhole = model.layers.type.score(recordEvidence(own));
    for (let type = 0; type < scores.length; type++) {
      scores[type] = CHAIN_SHARE * scores[type]! + RECORD_SHARE * asWhole[type]!;
    }
    const { from, to } = rangeBetween(speech, run.from ? own[0]!.start : start, words[run.to]?.start ?? end);
    return {
      model,
      speech,
      words: own,
      // The "okay" of "I'm okay" is its last word, though it looks as if it only joined.
      range: { from, to: Math.max(to, indexAt(speech.tokens, own.at(-1)!.end)) },
      splitChance: splitChanceOf(run, cuts),
      typeChances: softmax(scores),
    };
  });
}
