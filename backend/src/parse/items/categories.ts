import {
  DEFAULT_CATEGORIES,
  findCategory,
  foldText,
  OTHER_CATEGORY,
  spansIn,
  type Direction,
} from '@voice-planner/language';

import { ask, type Clause } from '../clause';
import { blend, similarity } from '../model/vectors';
import { isContent } from '../model/word-classes';
import { wordsOf, type Word } from '../model/words';

const ALIKE_FROM = 0.6;
const MOST_WORDS = 30;

type Likeness = { name?: string; nearness: number };

/** What is worked out from the speaker's categories. One request may hold hundreds of them, and of payments. */
type Known = {
  /** The meaning of each name that is not a default one. */
  own: Map<string, Float32Array>;
  byFoldedName: Map<string, string>;
  nearestTo: Map<string, Likeness>;
};

const known = new WeakMap<string[], Known>();

function knownOf(names: string[], direction: Direction): Known {
  if (!known.has(names)) {
    const own = names.filter((name) => !DEFAULT_CATEGORIES[direction].includes(name));
    known.set(names, {
      own: new Map(own.map((name) => [name, blend(wordsOf(name.slice(0, 50)).map(({ vector }) => vector))])),
      byFoldedName: new Map(own.map((name) => [foldText(name), name])),
      nearestTo: new Map(),
    });
  }
  return known.get(names)!;
}

function nearestTo({ text, vector }: Word, { own, nearestTo: found }: Known): Likeness {
  let best = found.get(text);
  if (best) return best;
  best = { nearness: ALIKE_FROM };
  for (const [name, meaning] of own) {
    const nearness = similarity(meaning, vector);
    if (nearness > best.nearness) best = { name, nearness };
  }
  found.set(text, best);
  return best;
}

/** The speaker's own category whose name is nearest in meaning to a thing that was said. */
const alikeCategory = ({ words }: Clause, categories: Known): string | undefined =>
  words
    .slice(0, MOST_WORDS)
    .filter(({ wordClass }) => isContent(wordClass))
    .map((word) => nearestTo(word, categories))
    .sort((one, other) => other.nearness - one.nearness)[0]?.name;

/** In "on groceries, sorry, not groceries, on clothes", only the clothes count. */
function afterCorrection(clause: Clause): Clause {
  const correction = spansIn(clause.speech, clause.range).findLast(({ kind }) => kind === 'correction');
  const after = correction ? clause.words.filter(({ start }) => start >= correction.end) : [];
  const words = after[0]?.text === 'not' ? after.slice(2) : after;
  const isNewPrice = words[0]?.wordClass === 'number' || words[0]?.wordClass === 'money';
  return !isNewPrice && words.some(({ wordClass }) => isContent(wordClass)) ? { ...clause, words } : clause;
}

/** `usual` is the default category that the words suggest, and `name` the speaker's that stands for it. */
export function categoryOf(clause: Clause, direction: Direction): { usual: string; name: string; chance: number } {
  const { speech, range } = clause;
  const { answer: usual, chance } = ask(afterCorrection(clause), direction);
  const names = (speech.setting.context?.categories ?? DEFAULT_CATEGORIES)[direction];
  const categories = knownOf(names, direction);
  if (categories.own.size) {
    const named = findCategory(speech, range, direction);
    if (named && categories.own.has(named)) return { usual, name: named, chance: 0.98 };
    const alike = alikeCategory(clause, categories);
    if (alike) return { usual, name: alike, chance: 0.5 };
  }
  const name = names.includes(usual) ? usual : categories.byFoldedName.get(foldText(usual));
  return name ? { usual, name, chance } : { usual, name: OTHER_CATEGORY, chance: 0.5 };
}
