import { DEFAULT_CATEGORIES, OTHER_CATEGORY, type Direction } from '../record-rules';
import { Cursor } from './cursor';
import { clue, firstsOf, wordSet } from './pattern';
import { closestName, indexOfNames, isSlight, stemOf } from './stems';
import type { SpanValue, Speech, TokenRange } from './types';

const ADD = clue('add|put|pop|stick|chuck|throw');
const LIST_LEAD = clue('(to|[goes|go] on|onto|on to|in|into|for|under) [my|the|our]');
/** "Three things for the work list", "both on my home list". */
const ANNOUNCING = clue(`
  [(add|i have|i've got|here are)] ([a] (couple [of]|few)|some|two|three|four|five|2|3|4|5) [more|
  new] (things|tasks|items|jobs)|
  both|all|(that|this) (one's|one is)|that's`);
/** After these, a bare name is a list or a goal: "file that under Home". */
const FILING = clue(`
  (put|file|add|stick|pop|chuck|link|attach) (it|that|this|them|those|these) [all|both]|(that|it|
  this|they|those|these) [one] [can|should|needs? to] [all|both] (goes|go|belongs?)`);
const NEW_TASK = clue('((add|create) a [new]|new) task');
const MAKING = clue('(make|create|start) (an?|my) [new]');
const ARTICLE = clue('an?|new');
const AFTER_PURPOSE = clue(',|:|(i|we) (need|have)|add');
const LIST_WORD = clue('[to do|todo|tasks?|shopping] (list|checklist)|tasks|to dos|todos');
const LIST_NAMED = clue('list [called|named|:]');
const AFTER_LIST_NAME = wordSet('list checklist task tasks dos todos : add');
const NO_GOODS = clue('at|from|for|on|in|with|and|is|are|was|were|costs?|came|needs?|have|list');
const OWNER = clue('my|the|our');
const ADDING = clue('add|put|pop|stick|chuck|throw|file|save|move');
const GOAL_LEAD = clue(`
  [(and|that's|it's|this is)] (for|towards?|under|to|as part of|part of|(link|linked|add|
  attach) [it|that|this] to|on) [my|the|our]`);
const GOAL_NAMED = clue('goal [of|to|called|:]');
const AFTER_GOAL_NAME = wordSet('goal');
const GOAL_WORD = clue('goal [tasks]');
const TOWARDS = clue('towards?|as part of');
const HEADING = clue(':|[,] add');
/** No list is named without one of these, and no goal without one of the next. */
export const LIST_SIGNS = new Set([...AFTER_LIST_NAME, ...firstsOf([ADDING]), '#', 'under', 'goes', 'groceries']);
export const GOAL_SIGNS = wordSet('goal toward towards for under part link attach task');
const SHOPPING = ['shopping', 'grocery', 'supermarket', 'food'].map(stemOf);
const LONGEST_NAME = 8;

/** The longest run of words from here that fits one of `names` and after which `ends` holds. */
function readName(cursor: Cursor, names: string[], ends: (share: number) => boolean): string | undefined {
  const from = cursor.at;
  const said: string[] = [];
  let best: [name: string, end: number] | undefined;
  for (let at = from; at < from + LONGEST_NAME; at++) {
    const token = cursor.source.tokens[at];
    if (!token || (token.kind === 'mark' && token.word !== '&')) break;
    if (isSlight(token.word) && !indexOfNames(names).has(token.word)) {
      if (at === from && token.word.length < 3 && !/^(?:do|go|be)$/.test(token.word)) break;
      if (!said.length || /^(?:list|goal)$/.test(token.word)) continue;
    } else said.push(stemOf(token.word));
    const match = closestName(names, said) ?? synonymOf(names, said);
    if (!match) break;
    cursor.at = at + 1;
    if (ends(match.share) && (!best || !isSlight(token.word) || cursor.at > at + 1)) best = [match.name, cursor.at];
  }
  cursor.at = best?.[1] ?? from;
  return best?.[0];
}

/** People say "shopping list" of the list that they called Groceries, and the other way round. */
function synonymOf(names: string[], said: string[]): { name: string; share: number } | undefined {
  if (!said.every((stem) => SHOPPING.includes(stem))) return undefined;
  const match = SHOPPING.map((stem) => closestName(names, [stem])).find(Boolean);
  return match && { name: match.name, share: 0.5 };
}

/** Takes the words that may come before the "to" or "for" of a list or a goal. Each kind implies the next. */
function readPreamble(cursor: Cursor): { addsTask: boolean; filed: boolean; announced: boolean } {
  const addsTask = cursor.take(NEW_TASK);
  const filed = addsTask || cursor.take(FILING);
  return { addsTask, filed, announced: filed || cursor.take(ANNOUNCING) };
}

/** "Groceries honey lemons bread", but not "groceries tomorrow" or "groceries forty dollars". */
function headsGroceries(cursor: Cursor): boolean {
  if (cursor.word() !== 'groceries') return false;
  const places = [1, 2, 3].map((ahead) => new Cursor(cursor.source, cursor.setting, cursor.at + ahead));
  return places.every((place) => place.token() && !place.mayStartValue()) && !places[0]!.sees(NO_GOODS);
}

export function readList(cursor: Cursor): SpanValue | undefined {
  const names = cursor.setting.context?.lists;
  if (!names?.length) return undefined;
  const opens = cursor.atOpening();
  const tagged = cursor.skip('#') || (opens && headsGroceries(cursor));
  const { announced, filed, addsTask } = readPreamble(cursor);
  const lead = cursor.word();
  const making = cursor.take(MAKING);
  const led = making || cursor.take(LIST_LEAD);
  if (!led) cursor.take(OWNER);
  const named = led && cursor.take(LIST_NAMED);
  // The first "list" of "add the price list to my work list" is the task's own.
  if (!led && !opens && cursor.word() === 'list') return undefined;
  if (!led && (announced || (!tagged && !cursor.nears(AFTER_LIST_NAME, 6)))) return undefined;
  const from = cursor.at;
  const name = readName(cursor, names, (share) => {
    // "Make a shopping list" alone is the thing to do.
    if (making) return cursor.take(LIST_WORD) && Boolean(cursor.token(cursor.atStop() ? 1 : 0));
    if (cursor.take(LIST_WORD))
      return (
        !cursor.sees(ARTICLE, from - cursor.at - 1) &&
        (led || opens || tagged || !cursor.sees(OWNER, from - cursor.at - 1))
      );
    if (share < 1) return false;
    if (tagged || named) return true;
    if (!led) return opens && (cursor.sees(HEADING) || cursor.skip('task'));
    if (filed && (cursor.atStop() || (addsTask && lead === 'in'))) return true;
    // "Take two things to work" names no list.
    if (announced && !filed) return cursor.word() === ':';
    if (opens && lead === 'for') return cursor.sees(AFTER_PURPOSE);
    if (opens && cursor.sees(HEADING)) return true;
    // "Add milk to groceries", but not "take the laptop to work".
    return (
      lead === 'under' ||
      (lead !== 'for' &&
        cursor.saw(lead === 'to' ? ADDING : ADD, 24) &&
        (cursor.atBreak() || cursor.sees(ADDING, from - cursor.at - 2)))
    );
  });
  return name === undefined ? undefined : { kind: 'list', name };
}

export function readGoal(cursor: Cursor): SpanValue | undefined {
  const names = cursor.setting.context?.goals;
  if (!names?.length) return undefined;
  const opens = cursor.atOpening();
  const { announced, filed, addsTask } = readPreamble(cursor);
  const towards = cursor.sees(TOWARDS);
  const led = cursor.take(GOAL_LEAD);
  if (!led && (announced || !(opens && cursor.nears(AFTER_GOAL_NAME, 6)))) return undefined;
  const named = cursor.take(GOAL_NAMED);
  if (named && !led) return undefined;
  const from = cursor.at;
  const name = readName(cursor, names, (share) => {
    if (cursor.take(GOAL_WORD)) return true;
    // "Add a task to learn Spanish" may be the whole task.
    if (filed && share === 1 && (!addsTask || cursor.word() === ':')) return true;
    return (
      named ||
      (led &&
        share === 1 &&
        (towards || (cursor.at - from > 1 && /^(?:for|under)$/.test(cursor.source.tokens[from - 1]?.word ?? ''))))
    );
  });
  return name === undefined ? undefined : { kind: 'goal', name };
}

/** The speaker's category that is named outright. The longest name wins, and then the last said. */
export function findCategory({ tokens, setting }: Speech, range: TokenRange, direction: Direction): string | undefined {
  const index = indexOfNames((setting.context?.categories ?? DEFAULT_CATEGORIES)[direction]);
  const said = new Set(tokens.slice(range.from, range.to).map(({ word }) => stemOf(word)));
  let best: { name: string; stems: string[] } | undefined;
  for (const stem of said) {
    for (const category of index.get(stem) ?? []) {
      const whole = category.name !== OTHER_CATEGORY && category.stems.every((each) => said.has(each));
      if (whole && category.stems.length >= (best?.stems.length ?? 0)) best = category;
    }
  }
  return best?.name;
}
