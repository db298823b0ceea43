import { wordSet } from './pattern';
import { tokenize } from './tokens';

const IRREGULAR = new Map(
  `ran:run swam:swim drank:drink drunk:drink slept:sleep wrote:write written:write ate:eat eaten:eat rode:ride drew:draw
   sang:sing woke:wake made:make took:take taken:take bought:buy paid:pay sent:send got:get did:do rang:ring fed:feed
   met:meet gave:give practise:practice practised:practice practising:practice`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);
const SLIGHT_WORDS = wordSet(
  'a an the my our to of for and in on at with some up do go get be take more no & list goal',
);
const ENDINGS = ['ing', 'ion', 'ed', 'e'];
const ONE_PLAIN_WORD = /^[A-Za-z]+$/;
const MOST_NAME_WORDS = 12;

/**
 * Enough of a folded word for its forms to match: "meditated", "meditation" and "meditate" have one stem.
 * Regular forms begin with their stem, but for its last "y", as in "groceries".
 */
export function stemOf(word: string): string {
  let stem = IRREGULAR.get(word) ?? word;
  if (stem.length <= 3) return stem;
  if (stem.endsWith("'s")) stem = stem.slice(0, -2);
  if (stem.endsWith('ies') || stem.endsWith('ied')) return `${stem.slice(0, -3)}y`;
  if (stem.endsWith('s') && !stem.endsWith('ss')) stem = stem.slice(0, -1);
  for (const ending of ENDINGS) {
    if (!stem.endsWith(ending) || stem.length < ending.length + 3) continue;
    stem = stem.slice(0, -ending.length);
    break;
  }
  const last = stem.charAt(stem.length - 1);
  return last === stem.charAt(stem.length - 2) && !'aeiou'.includes(last) ? stem.slice(0, -1) : stem;
}

export const isSlight = (word: string): boolean => SLIGHT_WORDS.has(word);

/** The stems of the words that tell a name from others. */
export function stemsOfName(name: string): string[] {
  if (ONE_PLAIN_WORD.test(name)) return [stemOf(name.toLowerCase())];
  const words = tokenize(name)
    .filter(({ kind }) => kind !== 'mark')
    .slice(0, MOST_NAME_WORDS)
    .map(({ word }) => word);
  const telling = words.filter((word) => !isSlight(word));
  return (telling.length ? telling : words).map(stemOf);
}

type NameIndex = Map<string, { name: string; stems: string[] }[]>;

const indexes = new WeakMap<string[], NameIndex>();

/** The names that hold each stem. */
export function indexOfNames(names: string[]): NameIndex {
  let index = indexes.get(names);
  if (!index) {
    index = new Map();
    for (const name of names) {
      const stems = stemsOfName(name);
      for (const stem of new Set(stems)) {
        if (!index.has(stem)) index.set(stem, []);
        index.get(stem)!.push({ name, stems });
      }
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
