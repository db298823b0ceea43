import fc from 'fast-check';
import { expect, test } from 'vitest';

import { bestRuns, chancesIn, typeScores, type Chain } from './chain';
import { RECORD_TYPES } from './model';

const exactly = <T>(each: fc.Arbitrary<T>, length: number) => fc.array(each, { minLength: length, maxLength: length });
const row = exactly(
  fc.noBias(fc.integer({ min: -30_000, max: 30_000 })).map((score) => score / 10_000),
  RECORD_TYPES.length,
);
const chains = fc.record({
  inside: exactly(row, 3),
  begin: exactly(row, 3),
  end: exactly(row, 3),
  follow: exactly(row, RECORD_TYPES.length),
});

/** Every way to cut and type the words from `from` on, with its score. */
function everyReading(chain: Chain, from = 0, before?: number): { starts: number[]; score: number }[] {
  const { length } = chain.inside;
  if (from === length) return [{ starts: [], score: 0 }];
  return Array.from({ length: length - from }, (_, extra) => from + extra + 1).flatMap((to) =>
    typeScores(chain, { from, to }).flatMap((own, type) =>
      everyReading(chain, to, type).map(({ starts, score }) => ({
        starts: [from, ...starts],
        score: score + own + (before === undefined ? 0 : chain.follow[before][type]),
      })),
    ),
  );
}

test('the best cuts and their chances agree with trying every reading', () => {
  fc.assert(
    fc.property(chains, (chain) => {
      const readings = everyReading(chain).sort((a, b) => b.score - a.score);
      expect(bestRuns(chain).map(({ from }) => from)).toEqual(readings[0].starts);
      const odds = (some: typeof readings) => some.reduce((sum, { score }) => sum + Math.exp(score), 0);
      chancesIn(chain).begin.forEach((chances, at) => {
        const cutHere = odds(readings.filter(({ starts }) => starts.includes(at))) / odds(readings);
        expect(chances.reduce((sum, chance) => sum + chance)).toBeCloseTo(cutHere, 9);
      });
    }),
    { seed: 3, numRuns: 15 },
  );
});

// Training follows these chances, which are the slopes of the log of all readings' odds.
test('the chance of each thing that is scored agrees with nudging its score', () => {
  const [chain] = fc.sample(chains, { seed: 4, numRuns: 1 });
  const logOdds = () => Math.log(everyReading(chain).reduce((sum, { score }) => sum + Math.exp(score), 0));
  const [chances, before, nudge] = [chancesIn(chain), logOdds(), 1e-6];
  for (const part of ['inside', 'begin', 'end', 'follow'] as const) {
    chain[part].forEach((scores, i) =>
      scores.forEach((score, type) => {
        scores[type] += nudge;
        expect(chances[part][i][type]).toBeCloseTo((logOdds() - before) / nudge, 5);
        scores[type] = score;
      }),
    );
  }
});
