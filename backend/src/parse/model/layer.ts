import { deflateSync, inflateSync } from 'node:zlib';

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

/** A linear map from evidence to scores. It has a row of weights for each fact's hash and each vector component. */
export class Layer {
  readonly weights: Float32Array;

  constructor(
    readonly outputs: number,
    readonly factRows: number,
    vectorCount: number,
  ) {
    this.weights = new Float32Array((factRows + vectorCount * DIMENSIONS) * outputs);
  }

  score({ facts, vectors }: Evidence): number[] {
    const { weights, outputs, factRows } = this;
    const scores: number[] = new Array(outputs).fill(0.0);
    for (const id of facts) {
      const row = (id % factRows) * outputs;
      for (let k = 0; k < outputs; k++) scores[k]! += weights[row + k]!;
    }
    for (let slot = 0; slot < vectors.length; slot++) {
      const vector = vectors[slot];
      if (!vector) continue;
      for (let k = 0; k < outputs; k++) {
        const first = this.vectorWeightsAt(slot, k);
        let sum = 0;
        for (let i = 0; i < DIMENSIONS; i++) sum += vector[i]! * weights[first + i]!;
        scores[k]! += sum;
      }
    }
    return scores;
  }

  vectorWeightsAt(slot: number, output: number): number {
    return this.factRows * this.outputs + (slot * this.outputs + output) * DIMENSIONS;
  }

  /** One byte a weight, deflated. */
  pack(): PackedLayer {
    const step = Math.max(0.04, this.weights.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127);
    const bytes = Int8Array.from(this.weights, (weight) => Math.round(weight / step));
    return { step, weights: deflateSync(bytes, { level: 9 }).toString('base64') };
  }

  unpack({ step, weights }: PackedLayer): void {
    const bytes = new Int8Array(inflateSync(Buffer.from(weights, 'base64')));
    if (bytes.length !== this.weights.length) throw new Error('The weights do not fit the model. Run npm run train.');
    for (let i = 0; i < bytes.length; i++) this.weights[i] = bytes[i]! * step;
  }
}

export function softmax(scores: number[]): number[] {
  const most = Math.max(...scores);
  const odds = scores.map((score) => Math.exp(score - most));
  const total = odds.reduce((sum, value) => sum + value, 0);
  return odds.map((value) => value / total);
}
