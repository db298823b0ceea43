export type Random = {
  chance(probability: number): boolean;
  pick<T>(choices: readonly T[]): T;
  shuffled<T>(items: readonly T[]): T[];
};

/** The same seed gives the same choices on any machine. */
export function seeded(seed: number): Random {
  let state = seed;
  const next = (): number => (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff;
  return {
    chance: (probability) => next() < probability,
    pick: (choices) => choices[Math.floor(next() * choices.length)]!,
    shuffled: (items) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
