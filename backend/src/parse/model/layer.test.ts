import { expect, test } from 'vitest';

import { Layer } from './layer';
import { vectorOf } from './vectors';

const [OUTPUTS, ROWS, SLOTS] = [3, 7, 2];

test('an unpacked layer scores as it did before packing, also for words that it has met in another slot', () => {
  const learning = new Layer(OUTPUTS, ROWS, SLOTS, true);
  // Whole steps, so that packing rounds nothing.
  learning.weights.forEach((_, i) => (learning.weights[i] = (((i * 37) % 41) - 20) * 0.04));
  const unpacked = new Layer(OUTPUTS, ROWS, SLOTS, true);
  unpacked.unpack(learning.pack());
  const [milk, taxi] = [vectorOf('milk'), vectorOf('taxi')];
  const many = Array.from({ length: 1000 }, (_, i) => i * 3);
  for (const evidence of [
    { facts: [1, 12], vectors: [milk, taxi] },
    { facts: [], vectors: [taxi, milk] },
    { facts: many, vectors: [undefined, milk] },
  ]) {
    expect(unpacked.score(evidence)).toEqual(learning.score(evidence).map((score) => expect.closeTo(score, 3)));
  }
});

test('a layer that is still learning remembers no word’s scores', () => {
  const layer = new Layer(OUTPUTS, ROWS, SLOTS, true);
  const evidence = { facts: [], vectors: [vectorOf('milk')] };
  const before = layer.score(evidence);
  layer.weights.fill(1);
  expect(layer.score(evidence)).not.toEqual(before);
});
