import { deflateSync, inflateSync } from 'node:zlib';

import { zeros } from './rows';
import { DIMENSIONS } from './vectors';

/** What a layer scores: hashed facts that hold, and a fixed number of word vectors. */
export type Evidence = { facts: number[]; vectors: (Float32Array | undefined)[] };

export type PackedLayer = { step: number; weights: string };

/** One hash for a kind of fact and up to three things that it is about. */
export function fact(kind: number, a = 0, b = 0, c = 0): number {
  let value = Math.imul(kind + 1, 0x9e3779b1) ^ a;
  value = Math.imul(value ^ (value >>> 15), 0x85ebca6b) ^ b;
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35) ^ c;
  value = Math.imul(value ^ (value >>> 16), 0x27d4eb2f);
  return (value ^ (value >>> 15)) >>> 2;
}

/** Working space for `score`. */
let rowStarts = new Int32Array(256);

/** A linear map from evidence to scores. It has a row of weights for each fact's hash and each vector component. */
export class Layer {
  /** Floats while the layer learns; once it is unpacked, whole counts of `step`. */
  weights: Float32Array | Int8Array;
  private step = 1;
  /** For each slot, what each word's vector adds to the scores. */
  private shares: Map<Float32Array, number[]>[] = [];

  constructor(
    readonly outputs: number,
    readonly factRows: number,
    private readonly slots: number,
    /** Whether its vectors are single words' own, which come again, and never blends. */
    private readonly takesWords = false,
  ) {
    this.weights = new Float32Array((factRows + slots * DIMENSIONS) * outputs);
  }

  score({ facts, vectors }: Evidence): number[] {
    const { weights, outputs, factRows, step } = this;
    const scores = zeros(outputs);
    const count = facts.length;
    if (count > rowStarts.length) rowStarts = new Int32Array(count);
    const starts = rowStarts;
    for (let i = 0; i < count; i++) starts[i] = (facts[i]! % factRows) * outputs;
    // With the facts innermost, the processor fetches all their rows at once.
    for (let k = 0; k < outputs; k++) {
      let sum = 0;
      for (let i = 0; i < count; i++) sum += weights[starts[i]! + k]!;
      scores[k] = sum;
    }
    for (let slot = 0; slot < vectors.length; slot++) {
      const vector = vectors[slot];
      if (!vector) continue;
      const share = this.shares[slot]?.get(vector) ?? this.shareOf(vector, slot);
      for (let k = 0; k < outputs; k++) scores[k]! += share[k]!;
    }
    for (let k = 0; k < outputs; k++) scores[k]! *= step;
    return scores;
  }

  private shareOf(vector: Float32Array, slot: number): number[] {
    const { weights, outputs } = this;
    const share = zeros(outputs);
    for (let k = 0; k < outputs; k++) {
      const first = this.vectorWeightsAt(slot, k);
      let sum = 0;
      for (let i = 0; i < DIMENSIONS; i++) sum += vector[i]! * weights[first + i]!;
      share[k] = sum;
    }
    this.shares[slot]?.set(vector, share);
    return share;
  }

  vectorWeightsAt(slot: number, output: number): number {
    return this.factRows * this.outputs + (slot * this.outputs + output) * DIMENSIONS;
  }

  /** One byte a weight, deflated. */
  pack(): PackedLayer {
    const weights = Float32Array.from(this.weights, (weight) => weight * this.step);
    const step = Math.max(0.04, weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127);
    const bytes = Int8Array.from(weights, (weight) => Math.round(weight / step));
    return { step, weights: deflateSync(bytes, { level: 9 }).toString('base64') };
  }

  unpack({ step, weights }: PackedLayer): void {
    const bytes = inflateSync(Buffer.from(weights, 'base64'));
    if (bytes.length !== this.weights.length) throw new Error('The weights do not fit the model. Run npm run train.');
    this.weights = new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
    this.step = step;
    // The weights can no longer change, so a word's share is worked out only once.
    if (this.takesWords) this.shares = Array.from({ length: this.slots }, () => new Map());
  }
}
