import { findHabits, spansIn, textOf, type Speech } from '@voice-planner/language';

import { flagged, type Draft } from './clause';
import { draftsOf, plainNote } from './items/drafts';
import { hasHeading } from './items/writing';
import { RECORD_TYPES, type Model, type RecordType } from './model/model';
import { segmentsOf, type Segment } from './segments';

/** One proposed item, with all that its confidence is worked out from. */
export type Reading = { draft: Draft; segment: Segment; typeChance: number; doubts: string[] };

type Typed = { segment: Segment; drafts: Draft[]; typeChance: number };

/** The model has never met the speaker's habits, so naming one counts for this much. */
const KNOWN_HABIT_ODDS = 4;
/** The share of a ruled-out type's chance that still counts against the type that is taken. */
const RULED_OUT_DOUBT = 0.2;
const RAMBLE_WORDS = 15;
const OTHER_SCRIPT = /[^\p{Script=Latin}\P{L}]/u;

function oddsOfTypes({ speech, range, words, typeChances }: Segment): { type: RecordType; odds: number }[] {
  const isOtherScript = words.filter(({ text }) => OTHER_SCRIPT.test(text)).length * 2 > words.length;
  if (isOtherScript) return [{ type: 'foreign', odds: 1 }];
  const namesHabit = findHabits(speech, range).some(({ exact }) => exact);
  const isDated = spansIn(speech, range).some(({ kind }) => kind === 'when' || kind === 'repeat');
  const weights: Partial<Record<RecordType, number>> = {
    habit_log: namesHabit ? KNOWN_HABIT_ODDS : 1,
    event: isDated ? 1 : 0.1,
  };
  return RECORD_TYPES.map((type, i) => ({ type, odds: typeChances[i]! * (weights[type] ?? 1) })).sort(
    (a, b) => b.odds - a.odds,
  );
}

/** Takes the likeliest type that the words can be built into. */
function typed(segment: Segment): Typed {
  const ranked = oddsOfTypes(segment);
  let total = ranked.reduce((sum, { odds }) => sum + odds, 0);
  for (const [rank, { type, odds }] of ranked.entries()) {
    if (type === 'foreign') break;
    const drafts = draftsOf(type, segment);
    if (drafts) return { segment, drafts, typeChance: odds / total };
    total -= odds * (1 - RULED_OUT_DOUBT);
    // Something done that is no habit of the speaker's, or cost nothing, is still worth an entry.
    if (!rank && type === 'habit_log') return { segment, drafts: draftsOf('journal', segment)!, typeChance: 0.5 };
  }
  return { segment, drafts: [plainNote(textOf(segment.speech, segment.range))], typeChance: 0 };
}

function continues(story: Typed, next: Typed): boolean {
  const [before, after] = [story.drafts[0]!, next.drafts[0]!];
  if (hasHeading(next.segment)) return false;
  if (before.doubts?.includes('unread') || after.doubts?.includes('unread')) return before.type === after.type;
  if (before.type === after.type) return after.type === 'journal' || after.type === 'mood';
  const isDiary = (draft: Draft): boolean => draft.type === 'journal' && draft.fields.kind === 'diary';
  return (isDiary(before) && after.type === 'mood') || (before.type === 'mood' && isDiary(after));
}

/** A ramble stays one entry, however many sentences and feelings it holds. */
function withStoriesJoined(parts: Typed[]): Typed[] {
  const stories: Typed[][] = [];
  for (const part of parts) {
    const story = stories.at(-1);
    if (story && continues(story.at(-1)!, part)) story.push(part);
    else stories.push([part]);
  }
  return stories.map((story) => {
    const [first, last] = [story[0]!, story.at(-1)!];
    if (first === last) return first;
    const range = { from: first.segment.range.from, to: last.segment.range.to };
    const segment = { ...first.segment, range, words: story.flatMap((part) => part.segment.words) };
    const drafts = story.some(({ typeChance }) => !typeChance)
      ? [plainNote(textOf(segment.speech, range))]
      : draftsOf(story.every((part) => part.drafts[0]!.type === 'mood') ? 'mood' : 'journal', segment)!;
    return { segment, drafts, typeChance: Math.min(...story.map(({ typeChance }) => typeChance), 0.8) };
  });
}

function readBetween(model: Model, speech: Speech, start: number, end: number): Reading[] {
  const parts = withStoriesJoined(segmentsOf(model, speech, start, end).map(typed));
  return parts.flatMap(({ segment, drafts, typeChance }) => {
    const corrected = spansIn(speech, segment.range).some(({ kind }) => kind === 'correction');
    const doubts = flagged({ corrected, several: parts.length > 1 });
    return drafts.map((draft) => ({ draft, segment, typeChance, doubts: [...doubts, ...(draft.doubts ?? [])] }));
  });
}

/** The items in `speech`, in spoken order, without those that "scratch that" took back. */
export function readingsOf(model: Model, speech: Speech): Reading[] {
  const whole = readBetween(model, speech, 0, speech.text.length);
  const rambles = whole.filter(
    ({ draft, segment }) => draft.type === 'journal' && segment.words.length >= RAMBLE_WORDS,
  );
  const retractions = speech.spans.filter(
    ({ kind, from, to }) =>
      kind === 'retraction' && !rambles.some(({ segment: { range } }) => range.from < from && to + 1 < range.to),
  );
  if (!retractions.length) return whole;
  const kept: Reading[] = [];
  let start = 0;
  for (const retraction of retractions) {
    kept.push(...readBetween(model, speech, start, retraction.start));
    kept.pop();
    start = retraction.end;
  }
  kept.push(...readBetween(model, speech, start, speech.text.length));
  return kept.map((reading) => ({ ...reading, doubts: [...reading.doubts, 'retracted'] }));
}
