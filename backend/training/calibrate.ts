import { AUTO_SAVE_FROM } from '@voice-planner/language';

import { ALWAYS_REVIEWED, chanceFrom, needsReview, signsOf } from '../src/parse/confidence';
import type { Calibration } from '../src/parse/model/model';
import type { Reading } from '../src/parse/readings';
import type { Capture } from './read-corpus';
import { isWhollyRight, wrongKeys } from './judge';

/** A capture as read by a model that was not trained on it. */
export type Trial = { capture: Capture; readings: Reading[] };

/** Above the promised 99%, since the grammar has been mended on these same captures. */
const SAFE_SHARE = 0.996;
/** For the same reason, only the surest captures qualify, however well the rest did. */
const MOST_QUALIFYING = 0.64;
const STEPS = 400;
const RATE = 0.45;
const PULL = 1.5;

export const isRight = ({ capture, readings }: Trial): boolean =>
  isWhollyRight(
    readings.map(({ draft }) => draft),
    capture,
  );

/** Where a weight stays unless the trials say otherwise: a doubt counts against an item until shown harmless. */
const priorOf = (name: string): number => (name === 'overall' ? 0.7 : name.startsWith('doubt') ? -1 : 0);

/** Logistic regression from each item's signs to whether it was right. */
function fitWeights(trials: Trial[]): Calibration['weights'] {
  const rows = trials.flatMap(({ capture, readings }) =>
    readings.map((reading, i) => ({
      signs: signsOf(reading),
      right: readings.length === capture.expect.length && !wrongKeys(reading.draft, capture.expect[i]!, capture).length,
    })),
  );
  const names = [...new Set(rows.flatMap(({ signs }) => Object.keys(signs)))].sort();
  const weights = Object.fromEntries(names.map((name) => [name, priorOf(name)]));
  const squares = Object.fromEntries(names.map((name) => [name, 1]));
  for (let step = 0; step < STEPS; step++) {
    const slopes = Object.fromEntries(names.map((name) => [name, PULL * (weights[name]! - priorOf(name))]));
    for (const { signs, right } of rows) {
      const error = chanceFrom(signs, weights) - Number(right);
      for (const name in signs) slopes[name]! += error * signs[name]!;
    }
    for (const name of names)
      weights[name]! -= (RATE * slopes[name]!) / Math.sqrt((squares[name]! += slopes[name]! ** 2));
  }
  return Object.fromEntries(names.map((name) => [name, Number(weights[name]!.toFixed(3))]));
}

export function calibrate(trials: Trial[]): Calibration {
  const weights = fitWeights(trials);
  const candidates = trials
    .filter(({ readings }) => readings.length && !readings.some(needsReview))
    .map((trial) => ({
      right: isRight(trial),
      chance: Math.min(...trial.readings.map((reading) => chanceFrom(signsOf(reading), weights))),
    }))
    .sort((a, b) => b.chance - a.chance);
  const eligible = trials.filter(
    ({ capture }) => !capture.expect.some(({ type }) => ALWAYS_REVIEWED.has(String(type))),
  );
  let [right, safeFrom] = [0, 1];
  candidates.forEach((candidate, rank) => {
    right += Number(candidate.right);
    if (right / (rank + 1) >= SAFE_SHARE && rank < eligible.length * MOST_QUALIFYING)
      safeFrom = Math.max(candidate.chance, AUTO_SAVE_FROM);
  });
  return { weights, safeFrom };
}
