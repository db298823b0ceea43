import { wordMap, wordSet } from './cursor';
import { tokenize } from './tokens';

const IRREGULAR = wordMap([
  ['ran', 'run'],
  ['swam', 'swim'],
  ['drank drunk', 'drink'],
  ['slept', 'sleep'],
  ['wrote written', 'write'],
  ['ate eaten', 'eat'],
  ['rode', 'ride'],
  ['drew', 'draw'],
  ['sang', 'sing'],
  ['woke', 'wake'],
  ['made', 'make'],
  ['took taken', 'take'],
  ['practise practised practising', 'practice'],
]);
const SLIGHT_WORDS = wordSet(
  'a an the my our to of for and in on at with some up do go get be take more no & list goal',
);
const INFLECTED = /(?:s|e|ed|ing|ion|(.)\1)$/;
const MOST_NAME_WORDS = 12;

/** Enough of a word for its forms to match: "meditated", "meditation" and "meditate" have one stem. */
export function stemOf(word: string): string {
  const base = IRREGULAR.get(word) ?? word;
  if (base.length <= 3 || !INFLECTED.test(base)) return base;
  const singular = base
    .replace(/'s$/, '')
    .replace(/ies$/, 'y')
    .replace(/([^s])s$/, '$1');
  const root = singular.replace(/ied$/, 'y').replace(/^(.{3,}?)(?:ing|ion|ed|e)$/, '$1');
  return root.replace(/([^aeiou])\1$/, '$1');
}

export const isSlight = (word: string): boolean => SLIGHT_WORDS.has(word);

/** The stems of the words that tell a name from others. */
export function stemsOfName(name: string): string[] {
  const words = tokenize(name)
    .filter(({ kind }) => kind !== 'mark')
    .slice(0, MOST_NAME_WORDS)
    .map(({ word }) => word);
  const telling = words.filter((word) => !isSlight(word));
  return (telling.length ? telling : words).map(stemOf);
}

export type NameIndex = Map<string, { name: string; stems: string[] }[]>;

const indexes = new WeakMap<string[], NameIndex>();

/** The names that hold each stem. */
export function indexOfNames(names: string[]): NameIndex {
  let index = indexes.get(names);
  if (!index) {
    index = new Map();
    for (const name of names) {
      const stems = stemsOfName(name);
      for (const stem of new Set(stems)) index.set(stem, [...(index.get(stem) ?? []), { name, stems }]);
    }
    indexes.set(names, index);
  }
  return index;
}

/** The name that holds all of `said` and the least besides, with the share of it that was said. */
export function closestName(names: string[], said: string[]): { name: string; share: number } | undefined {
  let best: { name: string; share: number } | undefined;
  for (const { name, stems } of indexOfNames(names).get(said[0] ?? '') ?? []) {
    const share = new Set(said).size / new Set(stems).size;
    if (share > (best?.share ?? 0) && said.every((stem) => stems.includes(stem))) best = { name, share };
  }
  return best;
}
