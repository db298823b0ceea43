import packed from './weights-vectors.json';

export const DIMENSIONS = 100;
/** Each component is kept in four bits, as a count of these steps from the middle. */
export const VECTOR_STEP = 0.034;

const vocabulary = packed.words.split(' ');
const rows = new Map(vocabulary.map((word, row) => [word, row]));
const nibbles = Buffer.from(packed.vectors, 'base64');
const unpacked: Float32Array[] = new Array(rows.size);

/** The vocabulary's own copy of `word`. A string that was cut from a transcript can keep all of it in memory. */
export const listedSpelling = (word: string): string | undefined => vocabulary[rows.get(word) ?? -1];

/** A vector of about unit length, near those of words that mean something similar. */
export function vectorOf(word: string): Float32Array | undefined {
  const row = rows.get(word);
  if (row === undefined) return undefined;
  if (unpacked[row]) return unpacked[row];
  const vector = new Float32Array(DIMENSIONS);
  for (let i = 0; i < DIMENSIONS; i++) {
    const byte = nibbles[(row * DIMENSIONS + i) >> 1]!;
    vector[i] = ((i & 1 ? byte >> 4 : byte & 15) - 7.5) * VECTOR_STEP;
  }
  return (unpacked[row] = vector);
}

export function similarity(a?: Float32Array, b?: Float32Array): number {
  let sum = 0;
  if (a && b) for (let i = 0; i < DIMENSIONS; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** The direction that `vectors` share, at unit length. */
export function blend(vectors: (Float32Array | undefined)[]): Float32Array {
  const sum = new Float32Array(DIMENSIONS);
  for (const vector of vectors) if (vector) for (let i = 0; i < DIMENSIONS; i++) sum[i]! += vector[i]!;
  const length = Math.sqrt(similarity(sum, sum)) || 1;
  for (let i = 0; i < DIMENSIONS; i++) sum[i]! /= length;
  return sum;
}
