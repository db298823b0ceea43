import { textOf } from '@voice-planner/language';

import { spelled, type Draft } from './clause';
import { draftsOf, plainNote } from './items/drafts';
import { addressesDiary, hasHeading } from './items/writing';
import type { Segment } from './segments';

/** A segment, read as the type that fits it best. */
export type Part = { segment: Segment; drafts: Draft[]; typeChance: number };

/** Openings that ask for a record of their own, even straight after a story. */
export const CLEAR_START =
  /^(?:(?:please |can you )?(?:remind|add|put|log|(?:my )?mood)\b|i need to|i have to|i must|need to|dont|don't|spent|paid)/i;
export const RAMBLE_WORDS = 13;
const FIRM_FROM = 0.8;
const JOINED_CHANCE = 0.8;

const typeOf = ({ drafts }: Part): Draft['type'] => drafts[0]!.type;
const isUnread = ({ drafts }: Part): boolean => Boolean(drafts[0]!.doubts?.includes('unread'));
const isTelling = (part: Part): boolean => typeOf(part) === 'journal' || typeOf(part) === 'mood';
const isDiary = ({ drafts: [draft] }: Part): boolean => draft!.type === 'journal' && draft!.fields.kind === 'diary';

/** Whether `other`, which is next to `told`, is more of the same story. */
function belongsTo(told: Part, other: Part, isRamble: boolean, isInside = false): boolean {
  if (!isTelling(told)) return false;
  if (typeOf(told) === typeOf(other)) return true;
  if (isInside && typeOf(other) !== 'task') return true;
  if (CLEAR_START.test(spelled(other.segment.words.slice(0, 4)))) return false;
  if (isRamble || (isDiary(told) && typeOf(other) === 'mood')) return true;
  const isWeak = other.typeChance * other.segment.splitChance < FIRM_FROM;
  return isWeak && (typeOf(other) === 'task' || typeOf(other) === 'goal') && !('date' in other.drafts[0]!.fields);
}

function joined(story: Part[]): Part {
  const [first, last] = [story[0]!, story.at(-1)!];
  if (first === last) return first;
  const range = { from: first.segment.range.from, to: last.segment.range.to };
  const segment = { ...first.segment, range, words: story.flatMap((part) => part.segment.words) };
  const type = story.some((part) => typeOf(part) === 'journal') ? 'journal' : 'mood';
  const drafts = isUnread(first) ? [plainNote(textOf(segment.speech, range))] : draftsOf(type, segment)!;
  return {
    segment,
    drafts,
    typeChance: story.reduce((least, part) => Math.min(least, part.typeChance), JOINED_CHANCE),
  };
}

/** A ramble stays one entry, whatever feelings, plans and numbers it holds. */
export function withStoriesJoined(parts: Part[]): Part[] {
  const wordsIn = (some: Part[]): number => some.reduce((sum, { segment }) => sum + segment.words.length, 0);
  const told = wordsIn(parts.filter(isTelling));
  const isMostlyTold = parts.some(isDiary) && told >= RAMBLE_WORDS && told * 2 > wordsIn(parts);
  const isRamble = isMostlyTold || parts.some(({ segment }) => addressesDiary(segment));
  const stories: Part[][] = [];
  const lastDiary = parts.findLastIndex(isDiary);
  for (const [index, part] of parts.entries()) {
    const isInside = isRamble && index < lastDiary;
    const story = stories.at(-1);
    const before = story?.findLast(isTelling) ?? story?.at(-1);
    const continues =
      before &&
      !hasHeading(part.segment) &&
      (isUnread(before) || isUnread(part)
        ? isUnread(before) && isUnread(part)
        : belongsTo(before, part, isRamble, isInside) ||
          (!hasHeading(before.segment) && belongsTo(part, before, isRamble)));
    if (continues) story!.push(part);
    else stories.push([part]);
  }
  return stories.map(joined);
}
