import { findHabits, spansIn, textOf, type Speech } from '@voice-planner/language';

import { spelled, type Draft } from './clause';
import { doubtsAbout } from './doubts';
import { statedAction } from './items/change-cues';
import { draftsOf, plainNote } from './items/drafts';
import { isAttended, isIntended, isUnpaid } from './items/look-alikes';
import { addressesDiary, hasHeading, offersIdea } from './items/writing';
import { RECORD_TYPES, type Model, type RecordType } from './model/model';
import { indexOfMost, sumOf } from './model/rows';
import { segmentsOf, type Segment } from './segments';
import { withDayShared } from './shared-day';
import { withHeadingShared } from './shared-heading';
import { RAMBLE_WORDS, withStoriesJoined, type Part } from './stories';

/** One proposed item, with all that its confidence is worked out from. */
export type Reading = { draft: Draft; segment: Segment; typeChance: number; doubts: string[] };

/** The share of a ruled-out type's chance that still counts against the type that is taken. */
const RULED_OUT_DOUBT = 0.2;
const OBLIGATION = /^(?:i |we )?(?:(?:have|need|got) to|must|gotta|remind me to) (?!meet|be|attend|go|see)/;
const MESSAGE = /^(?:tell|ask|let \w+ know) /;
const UNPAID = /^(?:i |we )?(?:nearly|almost) (?:paid|spent|bought)\b/;
const ASCII = /^[ -~]*$/;
const OTHER_SCRIPT = /[^\p{Script=Latin}\P{L}]/u;

const isInOtherScript = ({ speech, words }: Segment): boolean =>
  !ASCII.test(speech.text.slice(words[0]!.start, words.at(-1)!.end)) &&
  words.filter(({ text }) => OTHER_SCRIPT.test(text)).length * 2 > words.length;

/** The model's odds of each record type, weighted by what only the grammar knows, such as the speaker's own habits. */
function oddsOfTypes(segment: Segment): number[] {
  const { speech, range, words, typeChances } = segment;
  const habits = findHabits(speech, range);
  const namesHabit = habits.some(({ exact }) => exact);
  const spans = spansIn(speech, range);
  const [opening] = spans;
  const isDated = spans.some(({ kind }) => kind === 'when' || kind === 'repeat');
  const line = spelled(words);
  const odds = typeChances.slice();
  const weigh = (type: RecordType, weight: number): number => (odds[RECORD_TYPES.indexOf(type)]! *= weight);
  weigh('habit_log', namesHabit ? 6 : habits.length ? 2 : 1);
  weigh('task_change', namesHabit && !words.some(({ text }) => text === 'task') ? 0.05 : 1);
  weigh('task_change', !namesHabit && statedAction(words) ? 1000 : 1);
  weigh('task', opening && /list|goal/.test(opening.kind) && opening.start === words[0]!.start ? 30 : 1);
  weigh('event', isDated && !OBLIGATION.test(line) && !MESSAGE.test(line) ? 1 : 0.03);
  weigh(
    'journal',
    addressesDiary(segment) || UNPAID.test(line) ? 1e6 : hasHeading(segment) || offersIdea(segment) ? 30 : 1,
  );
  return odds;
}

/** What is left of words that look like `type` but are not, such as a doing that is no habit, or a quoted price. */
function nearestTo(type: RecordType, segment: Segment): Draft[] | undefined {
  if (type === 'habit_log') return draftsOf(isIntended(segment) ? 'task' : 'journal', segment);
  if (type === 'event' && isAttended(segment)) return draftsOf('journal', segment);
  return type === 'transaction' && isUnpaid(segment)
    ? draftsOf('journal', { ...segment, given: { kind: 'note' } })
    : undefined;
}

/** Takes the likeliest type that the words can be built into. */
function likeliestPart(segment: Segment): Part | undefined {
  const odds = oddsOfTypes(segment);
  let total = sumOf(odds);
  for (let rank = 0; ; rank++) {
    const best = indexOfMost(odds);
    const type = RECORD_TYPES[best]!;
    if (type === 'foreign') return undefined;
    const drafts = draftsOf(type, segment);
    if (drafts) return { segment, drafts, typeChance: odds[best]! / total };
    const nearest = rank ? undefined : nearestTo(type, segment);
    if (nearest) return { segment, drafts: nearest, typeChance: 0.5 };
    total -= odds[best]! * (1 - RULED_OUT_DOUBT);
    odds[best] = -1;
  }
}

function partOf(segment: Segment): Part {
  const part = isInOtherScript(segment) ? undefined : likeliestPart(segment);
  return part ?? { segment, drafts: [plainNote(textOf(segment.speech, segment.range))], typeChance: 0 };
}

function readBetween(model: Model, speech: Speech, start: number, end: number): Reading[] {
  const alone = segmentsOf(model, speech, start, end).map(partOf);
  const parts = alone.length > 1 ? withHeadingShared(withDayShared(withStoriesJoined(alone))) : alone;
  const readings: Reading[] = [];
  for (const { segment, drafts, typeChance } of parts) {
    const shared = doubtsAbout(drafts[0]!, segment, parts.length > 1);
    if (parts.length > 1) shared.push('several');
    for (const draft of drafts)
      readings.push({ draft, segment, typeChance, doubts: shared.concat(draft.doubts ?? []) });
  }
  return readings;
}

/** What is left of the speech between two offsets once its last item is taken back. */
function readRetracted(model: Model, speech: Speech, start: number, end: number): Reading[] {
  const readings = readBetween(model, speech, start, end);
  const last = readings.pop();
  const isWhole = last?.draft.type === 'task' && (last.draft.isHeld || !last.doubts.includes('listed'));
  // Dropping too little can be seen on the card, and dropping too much cannot.
  const joint = isWhole && last.segment.words.findLast(({ gap }, i) => i > 1 && gap.includes('and'));
  return joint ? readBetween(model, speech, start, joint.start) : readings;
}

export const hasRetraction = ({ spans }: Speech): boolean => spans.some(({ kind }) => kind === 'retraction');

/** The items in `speech`, in spoken order, without those that "scratch that" took back. */
export function readingsOf(model: Model, speech: Speech): Reading[] {
  const whole = readBetween(model, speech, 0, speech.text.length);
  if (!hasRetraction(speech)) return whole;
  const rambles = whole.filter(
    ({ draft, segment }) => draft.type === 'journal' && segment.words.length >= RAMBLE_WORDS,
  );
  const retractions = speech.spans.filter(
    ({ kind, from, to }) =>
      kind === 'retraction' && !rambles.some(({ segment: { range } }) => range.from < from && to + 1 < range.to),
  );
  if (!retractions.length) return whole;
  const kept = [
    ...retractions.flatMap(({ start }, i) => readRetracted(model, speech, retractions[i - 1]?.end ?? 0, start)),
    ...readBetween(model, speech, retractions.at(-1)!.end, speech.text.length),
  ];
  return kept.map((reading) => ({ ...reading, doubts: [...reading.doubts, 'retracted'] }));
}
