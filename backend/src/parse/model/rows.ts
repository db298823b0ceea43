// Arithmetic on short rows of scores. These are plain loops because every word of a capture passes through them.

/** A row of numbers that the engine stores unboxed from the start, so that the loops over it see one kind of array. */
export function zeros(length: number): number[] {
  const row = new Array<number>(length);
  for (let i = 0; i < length; i++) row[i] = -0;
  return row;
}

/** The index of the greatest value; the first of them in a tie. */
export function indexOfMost(values: number[]): number {
  let most = 0;
  for (let i = 1; i < values.length; i++) if (values[i]! > values[most]!) most = i;
  return most;
}

export function sumOf(values: number[]): number {
  let sum = 0;
  for (let i = 0; i < values.length; i++) sum += values[i]!;
  return sum;
}

/** Scales `values` to add up to one, and answers what they added up to. */
export function normalise(values: number[]): number {
  const total = sumOf(values);
  for (let i = 0; i < values.length; i++) values[i]! /= total;
  return total;
}

/** The odds that `scores` stand for, against those of the score `base`. */
export function oddsOf(scores: number[], base = 0): number[] {
  const odds = zeros(scores.length);
  for (let i = 0; i < scores.length; i++) odds[i] = Math.exp(scores[i]! - base);
  return odds;
}

export function softmax(scores: number[]): number[] {
  const odds = oddsOf(scores, scores[indexOfMost(scores)]);
  normalise(odds);
  return odds;
}
