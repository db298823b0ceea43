import { beginEvidence, endEvidence, insideEvidence } from './evidence';
import type { Evidence } from './layer';
import { RECORD_TYPES, type Model } from './model';
import { indexOfMost, normalise, oddsOf, sumOf, zeros } from './rows';
import type { Word } from './words';

/**
 * A conditional random field over the ways to cut words into typed records. A reading's score is the sum, for each
 * record, of its words' `inside`, its first word's `begin`, its last word's `end`, and `follow` from the type before.
 */
export type Chain = { inside: number[][]; begin: number[][]; end: number[][]; follow: number[][] };
export type ChainEvidence = { inside: Evidence[]; begin: Evidence[]; end: Evidence[] };

/** Words `from` up to, but not including, `to`. */
export type Run = { from: number; to: number };

const TYPES = RECORD_TYPES.length;

export const followEvidence = (type: number): Evidence => ({ facts: [type], vectors: [] });

export function chainEvidence(words: Word[]): ChainEvidence {
  const evidence: ChainEvidence = { inside: [], begin: [], end: [] };
  for (let i = 0; i < words.length; i++) {
    evidence.inside.push(insideEvidence(words, i));
    evidence.begin.push(beginEvidence(words, i));
    evidence.end.push(endEvidence(words, i));
  }
  return evidence;
}

export function scoreChain({ layers }: Model, evidence: ChainEvidence): Chain {
  const chain: Chain = { inside: [], begin: [], end: [], follow: [] };
  for (let i = 0; i < evidence.inside.length; i++) {
    const begin = layers.begin.score(evidence.begin[i]!);
    // The last output is for beginning a record of any type.
    const any = begin.pop()!;
    for (let type = 0; type < TYPES; type++) begin[type]! += any;
    chain.inside.push(layers.inside.score(evidence.inside[i]!));
    chain.begin.push(begin);
    chain.end.push(layers.end.score(evidence.end[i]!));
  }
  for (let type = 0; type < TYPES; type++) chain.follow.push(layers.follow.score(followEvidence(type)));
  return chain;
}

/** The runs of the best reading, by Viterbi's method. */
export function bestRuns({ inside, begin, end, follow }: Chain): Run[] {
  const last = inside.length - 1;
  const best = typeScores({ inside, begin, end, follow }, { from: 0, to: 1 });
  /** For each word and type: the type before, or -1 where the record goes on. */
  const cameFrom = new Int8Array(inside.length * TYPES).fill(-1);
  for (let i = 1; i <= last; i++) {
    const ended = best.slice();
    for (let type = 0; type < TYPES; type++) {
      let top = ended[type]! - end[i - 1]![type]!;
      for (let was = 0; was < TYPES; was++) {
        const cut = ended[was]! + follow[was]![type]! + begin[i]![type]!;
        if (cut <= top) continue;
        top = cut;
        cameFrom[i * TYPES + type] = was;
      }
      best[type] = top + inside[i]![type]! + end[i]![type]!;
    }
  }
  const runs: Run[] = [];
  for (let i = last, to = last + 1, type = indexOfMost(best); i >= 0; i--) {
    const was = cameFrom[i * TYPES + type]!;
    if (i && was < 0) continue;
    runs.push({ from: i, to });
    [to, type] = [i, was];
  }
  return runs.reverse();
}

/** One word's odds, and the odds of all readings up to it, by the type that it lies in. */
type Step = { inside: number[]; begin: number[]; end: number[]; forward: number[]; scale: number };

function stepsOf(chain: Chain, follow: number[][]): Step[] {
  const steps: Step[] = [];
  for (let i = 0; i < chain.inside.length; i++) {
    const inside = oddsOf(chain.inside[i]!);
    const begin = oddsOf(chain.begin[i]!);
    const forward = zeros(TYPES);
    const before = steps.at(-1);
    for (let was = 0; before && was < TYPES; was++) {
      const ended = before.forward[was]! * before.end[was]!;
      const next = follow[was]!;
      for (let type = 0; type < TYPES; type++) forward[type]! += ended * next[type]!;
    }
    for (let type = 0; type < TYPES; type++) {
      forward[type] = (before ? before.forward[type]! + forward[type]! * begin[type]! : begin[type]!) * inside[type]!;
    }
    steps.push({ inside, begin, end: oddsOf(chain.end[i]!), forward, scale: normalise(forward) });
  }
  return steps;
}

/** The chance of each thing that `chain` scores, over all readings, by the forward-backward method. */
export function chancesIn(chain: Chain): Chain {
  const chances: Chain = { inside: [], begin: [], end: [], follow: [] };
  const follow: number[][] = [];
  for (let was = 0; was < TYPES; was++) {
    follow.push(oddsOf(chain.follow[was]!));
    chances.follow.push(zeros(TYPES));
  }
  const steps = stepsOf(chain, follow);
  const backward = steps.at(-1)!.end.slice();
  const opened = zeros(TYPES);
  for (let i = steps.length - 1; i >= 0; i--) {
    const { inside, begin, forward } = steps[i]!;
    const here = zeros(TYPES);
    for (let type = 0; type < TYPES; type++) here[type] = backward[type]! * forward[type]!;
    const scale = normalise(here) * steps[i]!.scale;
    chances.inside.push(here);
    if (i === steps.length - 1) chances.end.push(here.slice());
    if (!i) {
      chances.begin.push(here.slice());
      break;
    }
    for (let type = 0; type < TYPES; type++) {
      backward[type]! *= inside[type]! / scale;
      opened[type] = backward[type]! * begin[type]!;
    }
    const before = steps[i - 1]!;
    const begins = zeros(TYPES);
    const ends = zeros(TYPES);
    for (let was = 0; was < TYPES; was++) {
      const ended = before.forward[was]! * before.end[was]!;
      const next = follow[was]!;
      const follows = chances.follow[was]!;
      let onward = 0;
      for (let type = 0; type < TYPES; type++) {
        const cut = next[type]! * opened[type]!;
        begins[type]! += ended * cut;
        follows[type]! += ended * cut;
        onward += cut;
      }
      ends[was] = ended * onward;
      backward[was]! += before.end[was]! * onward;
    }
    chances.begin.push(begins);
    chances.end.push(ends);
  }
  for (const rows of [chances.inside, chances.begin, chances.end]) rows.reverse();
  return chances;
}

/** The chance that a record begins at each word. */
export const cutChances = (chain: Chain): number[] => chancesIn(chain).begin.map(sumOf);

/** The score of each type, were `run` one record. */
export function typeScores({ inside, begin, end }: Chain, { from, to }: Run): number[] {
  const scores = begin[from]!.slice();
  for (let type = 0; type < TYPES; type++) {
    for (let i = from; i < to; i++) scores[type]! += inside[i]![type]!;
    scores[type]! += end[to - 1]![type]!;
  }
  return scores;
}
