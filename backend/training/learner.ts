import type { Evidence, Layer } from '../src/parse/model/layer';
import { DIMENSIONS } from '../src/parse/model/vectors';
import type { Random } from './random';

export type Pace = { facts: number; vectors: number; dropout: number };

const NEGLIGIBLE = 0.002;

/** Gradient descent on one layer: AdaGrad for the facts, and a falling rate for the vectors. */
export class Learner {
  private readonly squares: Float32Array;
  /** How much of the training is done, from 0 to 1. */
  progress = 0;

  constructor(
    private readonly layer: Layer,
    private readonly pace: Pace,
    private readonly random: Random,
  ) {
    this.squares = new Float32Array(layer.factRows).fill(1);
  }

  /** Hides some facts, so that the model also learns to manage with words that it has not met. */
  thin({ facts, vectors }: Evidence): Evidence {
    return { facts: facts.filter(() => !this.random.chance(this.pace.dropout)), vectors };
  }

  /** `errors` is, for each output, the chance that the model gave it less the chance that it should have. */
  learn({ facts, vectors }: Evidence, errors: number[]): void {
    const { weights, outputs, factRows } = this.layer;
    const square = errors.reduce((sum, error) => sum + error * error, 0);
    if (square < NEGLIGIBLE ** 2) return;
    const slowing = 1 - 0.9 * this.progress;
    for (const id of facts) {
      const row = id % factRows;
      const rate = (slowing * this.pace.facts) / Math.sqrt((this.squares[row]! += square));
      for (let k = 0; k < outputs; k++) weights[row * outputs + k]! -= rate * errors[k]!;
    }
    vectors.forEach((vector, slot) => {
      for (let k = 0; vector && k < outputs; k++) {
        if (Math.abs(errors[k]!) < NEGLIGIBLE) continue;
        const step = slowing * this.pace.vectors * errors[k]!;
        const first = this.layer.vectorWeightsAt(slot, k);
        for (let i = 0; i < DIMENSIONS; i++) weights[first + i]! -= step * vector[i]!;
      }
    });
  }
}
