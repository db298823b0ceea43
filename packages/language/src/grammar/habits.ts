import type { ParseContext } from '../parse-contract';
import { Cursor } from './cursor';
import { readQuantity } from './numbers';
import { clue, wordMap, wordSet } from './pattern';
import { spansIn } from './spans';
import { stemOf, stemsOfName } from './stems';
import type { Span, Speech, TokenRange } from './types';

type HabitMention = TokenRange & {
  name: string;
  value: number;
  /** The value was said. */
  counted: boolean;
  /** The habit's own name was said, not just its unit or a word like it. */
  exact: boolean;
};

type Habit = ParseContext['habits'][number];
type Cue = { habit: Habit; strength: number };

const STRENGTH = { unit: 1, alike: 2, part: 3, name: 4 };
const ALIKE = [
  'gym workout workedout workingout exercise lifted weights',
  'meditate mindfulness',
  'vitamin multivitamin supplement',
  'pushup pressup',
  'situp crunches',
  'run jog',
  'walk stroll',
  'cycle bike',
  'medication meds medicine pill tablet',
  'water hydrate',
].map((words) => words.split(' ').map(stemOf));
const GROUP_OF = new Map(ALIKE.flatMap((group) => group.map((stem) => [stem, group])));
/** Units that say nothing of which habit is meant. */
const COMMON_UNIT = /^(?:min|minut|hour|tim|rep|set|day|km|mil)$/;
/** After one of these, a habit's name only describes a thing: "water bill", "gym bag". */
const THINGS = wordSet(
  'bill bills meter filter heater tank softener company bag membership kit shoes clothes list lamp',
);
const PARTICLES = wordSet('up ups out outs');
const TIMES = wordMap([
  ['once', 1],
  ['twice', 2],
]);
const WHOLE_TARGET = clue('all (my|the|of)|(hit|met|reached|finished|completed) my');
const SERVING = clue('[more|big|large|full|small|tall] (glass|glasses|cups?|bottles?|pints?|pages?|chapters?)');
const SETS_OF = clue('(sets?|rounds?|lots) of|x');
const OTHER_MEASURE = clue('minutes?|mins?|hours?|days?|weeks?|am|pm|out of');

const VESSELS = 'glass cup mug bottle pint';
/** A count in one of these is no count in another: 500 ml is not 500 glasses. */
const MEASURE_OF = new Map(
  [VESSELS, 'ml millilitre milliliter', 'litre liter', 'oz ounce', 'gallon', 'page', 'chapter', 'book']
    .concat('km kilometre kilometer', 'mile', 'step', 'minute min')
    .flatMap((words) => words.split(' ').map((word) => [stemOf(word), words])),
);

const cueIndexes = new WeakMap<Habit[], Map<string, Cue>>();

function cuesOf(habits: Habit[]): Map<string, Cue> {
  const cues = cueIndexes.get(habits) ?? new Map<string, Cue>();
  if (cueIndexes.has(habits)) return cues;
  // Digits sort before "a", and a number is no cue.
  const add = (stem: string, habit: Habit, strength: number): void => {
    if (stem >= 'a' && strength > (cues.get(stem)?.strength ?? 0)) cues.set(stem, { habit, strength });
  };
  for (const habit of habits) {
    const stems = stemsOfName(habit.name);
    if (/[\s-]/.test(habit.name)) add(stemOf(habit.name.toLowerCase().replace(/[\s-]/g, '')), habit, STRENGTH.name);
    for (const stem of stems) {
      if (!COMMON_UNIT.test(stem)) add(stem, habit, stems.length === 1 ? STRENGTH.name : STRENGTH.part);
      for (const other of GROUP_OF.get(stem) ?? []) add(other, habit, STRENGTH.alike);
    }
    for (const stem of habit.unit ? stemsOfName(habit.unit) : [])
      if (!COMMON_UNIT.test(stem)) add(stem, habit, STRENGTH.unit);
  }
  cueIndexes.set(habits, cues);
  return cues;
}

const seesUnit = (cursor: Cursor, { unit = '' }: Habit): boolean => stemsOfName(unit).includes(stemOf(cursor.word()));

function seesOtherMeasure(cursor: Cursor, { unit = '' }: Habit): boolean {
  const [said, own] = [stemOf(cursor.word()), stemsOfName(unit)[0] ?? ''].map((stem) => MEASURE_OF.get(stem));
  return Boolean(said && own && said !== own);
}

/** "Two glasses of wine" and "watered the lawn" are not about drinking water. */
function isAboutOther({ tokens }: Speech, at: number, { strength }: Cue): boolean {
  const [word = '', next = '', drink] = tokens.slice(at, at + 3).map((token) => token.word);
  if (THINGS.has(next) || (word === 'watered' && strength !== STRENGTH.part)) return true;
  return strength === STRENGTH.unit && MEASURE_OF.get(stemOf(word)) === VESSELS && next === 'of' && drink !== 'water';
}

/** A count at the cursor: "30", "a glass", "three sets of ten", "twice". */
function readCount(cursor: Cursor, habit: Habit): number | undefined {
  const times = cursor.pick(TIMES);
  if (times) return times;
  const article = /^(?:an?|another)$/.test(cursor.word());
  const from = cursor.at;
  const count = readQuantity(cursor);
  if (count === undefined) return undefined;
  const inUnit = seesUnit(cursor, habit);
  const counted = cuesOf(cursor.setting.context?.habits ?? []).get(stemOf(cursor.word()));
  if (!inUnit && counted && counted.habit !== habit) return undefined;
  if (/^min/.test(habit.unit ?? '') && /^(?:hours?|hrs?)$/.test(cursor.word())) return count * 60;
  if (!inUnit && cursor.sees(OTHER_MEASURE) && !/^min/.test(habit.unit ?? '')) return undefined;
  if (!inUnit && seesOtherMeasure(cursor, habit)) return undefined;
  if (article && cursor.at === from + 1 && !inUnit && !cursor.sees(SERVING)) return undefined;
  return count * (cursor.readAfter(SETS_OF, readQuantity) ?? 1);
}

/** The count nearest to the mention, unless a correction gives another. */
function countFor(speech: Speech, within: TokenRange, mention: TokenRange, habit: Habit): number | undefined {
  const spans = spansIn(speech, within);
  const cursor = new Cursor(speech, speech.setting, within.from);
  const dated = (span: Span): boolean => span.kind === 'amount' || (span.kind === 'when' && span.rank > 0);
  let best: { count: number; distance: number } | undefined;
  let next = 0;
  let corrected = false;
  while (cursor.at < within.to) {
    for (; (spans[next]?.to ?? Infinity) <= cursor.at; next++) {
      if (best && spans[next]?.kind === 'correction') corrected = true;
    }
    const span = spans[next];
    const from = cursor.at;
    const count = span && span.from <= from && dated(span) ? undefined : cursor.read(readCount, habit);
    if (count === undefined || count < 0.5 || count > 1e6) {
      cursor.at = from + 1;
      continue;
    }
    const gap = seesUnit(cursor, habit) ? 0 : Math.max(mention.from - cursor.at, from - mention.to + 0.5, 0);
    const distance = corrected ? -from : gap;
    if (distance < (best?.distance ?? Infinity)) best = { count: Math.round(count), distance };
    corrected = false;
  }
  return best?.count ?? (cursor.saw(WHOLE_TARGET, within.to - within.from) ? habit.target : undefined);
}

/** The speaker's habits that `range` mentions, in spoken order. It does not say whether they were done. */
export function findHabits(speech: Speech, range: TokenRange): HabitMention[] {
  const habits = speech.setting.context?.habits;
  if (!habits?.length) return [];
  const cues = cuesOf(habits);
  const found = new Map<Habit, TokenRange & { strength: number }>();
  for (let at = range.from; at < range.to; at++) {
    const word = speech.tokens[at]?.word ?? '';
    const following = at + 1 < range.to ? (speech.tokens[at + 1]?.word ?? '') : '';
    const joined = PARTICLES.has(following) ? cues.get(stemOf(word + following)) : undefined;
    const cue = joined ?? cues.get(stemOf(word));
    if (cue && !isAboutOther(speech, at, cue) && cue.strength > (found.get(cue.habit)?.strength ?? 0)) {
      found.set(cue.habit, { from: at, to: at + (joined ? 2 : 1), strength: cue.strength });
    }
  }
  if (!found.size) return [];
  const mentions = [...found].sort(([, one], [, other]) => one.from - other.from);
  return mentions.map(([habit, { from, to, strength }], index) => {
    const within = { from: mentions[index - 1]?.[1].to ?? range.from, to: mentions[index + 1]?.[1].from ?? range.to };
    const count = habit.type === 'count' ? countFor(speech, within, { from, to }, habit) : undefined;
    return {
      name: habit.name,
      value: count ?? 1,
      counted: count !== undefined,
      exact: strength >= STRENGTH.part,
      from,
      to,
    };
  });
}
