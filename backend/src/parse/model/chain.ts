import { beginEvidence, endEvidence, insideEvidence } from './evidence';
import type { Evidence } from './layer';
import { RECORD_TYPES, type Model } from './model';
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
const zeros = (): number[] => new Array(TYPES).fill(0.0);

export const followEvidence = (type: number): Evidence => ({ facts: [type], vectors: [] });

export const chainEvidence = (words: Word[]): ChainEvidence => ({
  inside: words.map((_, i) => insideEvidence(words, i)),
  begin: words.map((_, i) => beginEvidence(words, i)),
  end: words.map((_, i) => endEvidence(words, i)),
});

export function scoreChain({ layers }: Model, evidence: ChainEvidence): Chain {
  return {
    inside: evidence.inside.map((each) => layers.inside.score(each)),
    begin: evidence.begin.map((each) => {
      // The last output is for beginning a record of any type.
      const scores = layers.begin.score(each);
      const any = scores.pop()!;
      return scores.map((score) => score + any);
    }),
    end: evidence.end.map((each) => layers.end.score(each)),
    follow: RECORD_TYPES.map((_, type) => layers.follow.score(followEvidence(type))),
  };
}

/** The runs of the best reading, by Viterbi's method. */
export function bestRuns({ inside, begin, end, follow }: Chain): Run[] {
  let best = inside[0]!.map((score, type) => score + begin[0]![type]!);
  const cameFrom: number[][] = [[]];
  for (let i = 1; i < inside.length; i++) {
    const sources = new Array<number>(TYPES).fill(-1);
    best = best.map((top, type, previous) => {
      for (let before = 0; before < TYPES; before++) {
        const cut = previous[before]! + end[i - 1]![before]! + follow[before]![type]! + begin[i]![type]!;
        if (cut <= top) continue;
        top = cut;
        sources[type] = before;
      }
      return top + inside[i]![type]!;
    });
    cameFrom.push(sources);
  }
  const totals = best.map((score, type) => score + end.at(-1)![type]!);
  const runs: Run[] = [];
  let type = totals.indexOf(Math.max(...totals));
  for (let i = inside.length - 1, to = inside.length; i >= 0; i--) {
    if (i && cameFrom[i]![type]! < 0) continue;
    runs.push({ from: i, to });
    to = i;
    type = cameFrom[i]![type]!;
  }
  return runs.reverse();
}

function odds(rows: number[][]): number[][] {
  return rows.map((row) => {
    const result = row.slice();
    for (let i = 0; i < row.length; i++) result[i] = Math.exp(row[i]!);
    return result;
  });
}

function normalise(values: number[]): number {
  const total = values.reduce((sum, value) => sum + value, 0);
  for (let i = 0; i < values.length; i++) values[i]! /= total;
  return total;
}

/** The chance of each thing that `chain` scores, over all readings, by the forward-backward method. */
export function chancesIn(chain: Chain): Chain {
  const [inside, begin, end, follow] = [odds(chain.inside), odds(chain.begin), odds(chain.end), odds(chain.follow)];
  const last = inside.length - 1;
  const forward: number[][] = [];
  const scales: number[] = [];
  for (let i = 0; i <= last; i++) {
    const row = zeros();
    for (let type = 0; type < TYPES; type++) {
      let cut = i ? 0 : 1;
      for (let was = 0; i && was < TYPES; was++) cut += forward[i - 1]![was]! * end[i - 1]![was]! * follow[was]![type]!;
      row[type] = ((i ? forward[i - 1]![type]! : 0) + cut * begin[i]![type]!) * inside[i]![type]!;
    }
    scales.push(normalise(row));
    forward.push(row);
  }
  const chances: Chain = { inside: [], begin: inside.map(zeros), end: inside.map(zeros), follow: follow.map(zeros) };
  const total = forward[last]!.reduce((sum, value, type) => sum + value * end[last]![type]!, 0);
  let backward = end[last]!.map((value) => value / total);
  for (let i = last; i >= 0; i--) {
    chances.inside[i] = backward.map((value, type) => value * forward[i]![type]!);
    if (!i) break;
    const onward = backward.map((value, type) => (value * inside[i]![type]!) / scales[i]!);
    backward = onward.map((sum, was) => {
      for (let type = 0; type < TYPES; type++) {
        const cut = end[i - 1]![was]! * follow[was]![type]! * begin[i]![type]! * onward[type]!;
        const chance = cut * forward[i - 1]![was]!;
        chances.begin[i]![type]! += chance;
        chances.end[i - 1]![was]! += chance;
        chances.follow[was]![type]! += chance;
        sum += cut;
      }
      return sum;
    });
  }
  chances.begin[0] = [...chances.inside[0]!];
  chances.end[last] = [...chances.inside[last]!];
  return chances;
}

/** The score of each type, were `run` one record. */
export function typeScores({ inside, begin, end }: Chain, { from, to }: Run): number[] {
  return begin[from]!.map((score, type) => {
    for (let i = from; i < to; i++) score += inside[i]![type]!;
    return score + end[to - 1]![type]!;
  });
}
