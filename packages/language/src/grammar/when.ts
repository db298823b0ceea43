import { WEEKDAYS } from './calendar';
import { Cursor } from './cursor';
import { readDay } from './days';
import { minutesIn, readLength } from './lengths';
import { clue, phrase, wordSet } from './pattern';
import { endsName } from './numbers';
import type { Place } from './place';
import { isHyphenated, lineUp } from './tokens';
import type { SpanValue, WhenParts } from './types';
import { readClocks, readCountedTime, readEnd } from './when-clocks';
import { readDays, readPartOfDay } from './when-days';
import { RANK, rankOf } from './when-rank';
import { readZone } from './zones';

const NOT_LASTING = clue('from (now|today|tomorrow)|time');
const LEAD = phrase(`
  [due|starting|starts|beginning|sometime|some time|anytime|scheduled|later|earlier]
  [on or before|(no|not) later than|up (to|until)|on|by|at|@|for|from|before|until|till?|between|
  over|around|about|to|after]`);
const ROUGHLY = phrase('around|about|approximately|approx|roughly|like|exactly');
const EDGE_OF_DAY = phrase('[the] end of');
const ONE_DAY = clue('today|tomorrow');
const NEAR_DAY = clue('today|tomorrow|tonight|next|this');
const SWITCHING = clue('turn|switch|put|try|log|sign');
const ALL_DAY = phrase("[for] [it's] [an|the] (all|whole|full|entire) day [long|event|thing]");
const LASTING = phrase('(for|lasting) [about|around|the next]');
const JOINER = phrase(',|-');
const POSSESSIVE = /^(?:(today|tonight|tomorrow|yesterday)'?s|(\w+day|night|morning)'s)$/;
const ENDING_LEADS = wordSet('until til till');
const OWNED_TODAY = wordSet('tonight morning');

type Piece = { parts: WhenParts; lead: string };

const seesOneDay = (cursor: Cursor): true | undefined =>
  cursor.sees(ONE_DAY) || WEEKDAYS.has(cursor.word()) || undefined;

/** Takes the prepositions before a day or a time, and answers the one that matters. */
function readLead(cursor: Cursor): string {
  const from = cursor.at;
  // The "up" of "move the follow-up to Friday" leads nothing.
  if (isHyphenated(cursor.token()) && cursor.token(-1)?.kind === 'word') return '';
  // In "turn the heating on tomorrow", "on" belongs to the verb.
  if (cursor.word() === 'on' && cursor.sees(NEAR_DAY, 1) && cursor.saw(SWITCHING, 5)) return '';
  cursor.take(LEAD);
  const lead = cursor.at === from ? '' : cursor.word(-2) === 'up' && cursor.at - from > 1 ? 'until' : cursor.word(-1);
  if (lead) cursor.take(ROUGHLY);
  return cursor.readAfter(EDGE_OF_DAY, seesOneDay) ? 'by' : lead;
}

function readPiece(cursor: Cursor, before: WhenParts, first: boolean, corrects?: WhenParts): Piece | undefined {
  if (cursor.take(ALL_DAY)) return { parts: { allDay: true }, lead: '' };
  const place: Place = { lead: '', before, first, corrects };
  const end = before.clock && cursor.read(readEnd, place);
  if (end) return { parts: end, lead: '' };
  const counted = cursor.read(readCountedTime);
  if (counted) return { parts: counted, lead: 'in' };
  const day = cursor.word() === 'after' ? cursor.read(readDay) : undefined;
  if (day) return { parts: { day }, lead: 'in' };
  place.lead = readLead(cursor);
  if (!cursor.mayStartValue()) return undefined;
  const parts =
    cursor.read(readPartOfDay, place) ??
    cursor.read(readDays, place) ??
    cursor.read(readClocks, place) ??
    (place.lead ? cursor.read(readCountedTime) : undefined);
  return parts && { parts, lead: place.lead };
}

/** A further piece of a phrase, which may not say again what `parts` holds. */
function readMore(cursor: Cursor, parts: WhenParts, corrects?: WhenParts): WhenParts | undefined {
  const zone = parts.clock && cursor.read(readZone);
  if (zone) return { zone };
  cursor.take(JOINER);
  const more = cursor.mayStartValue() ? readPiece(cursor, parts, false, corrects)?.parts : undefined;
  return more && Object.keys(more).every((key) => !(key in parts)) ? more : undefined;
}

/** "for two hours". It is a phrase of its own, since an event takes its end from it and a task keeps the words. */
function readLasting(cursor: Cursor): WhenParts | undefined {
  const length = cursor.readAfter(LASTING, readLength);
  return length && !cursor.sees(NOT_LASTING) ? { minutes: minutesIn(length) } : undefined;
}

/** "Tomorrow's meeting" mentions a day without being dated by it. */
function readPossessive(cursor: Cursor): WhenParts | undefined {
  const token = cursor.token();
  const found = token?.word.endsWith('s') && POSSESSIVE.exec(token.word);
  if (!token || !found) return undefined;
  const owner = found[1] ?? found[2] ?? '';
  const word = OWNED_TODAY.has(owner) ? 'today' : owner === 'night' && cursor.word(-1) === 'last' ? 'yesterday' : owner;
  const day = readDay(new Cursor(lineUp([{ ...token, word }]), cursor.setting));
  cursor.at++;
  return day && { day };
}

/** A whole phrase of days and times. `said` is what a repeat just before it has given. */
export function readWhen(cursor: Cursor, corrects?: WhenParts, said?: WhenParts): SpanValue | undefined {
  if (endsName(cursor)) return undefined;
  const mention = cursor.read(readPossessive) ?? cursor.read(readLasting);
  if (mention) return { kind: 'when', parts: mention, rank: RANK.mention };
  const from = cursor.at;
  const opening = readPiece(cursor, said ?? {}, true, corrects);
  if (!opening) return undefined;
  const { parts } = opening;
  if (ENDING_LEADS.has(opening.lead)) parts.until = true;
  for (let more; (more = cursor.read(() => readMore(cursor, parts, corrects)));) Object.assign(parts, more);
  // Indian English stresses a day so: "today itself".
  cursor.skip('itself');
  return { kind: 'when', parts, rank: corrects ? RANK.led : rankOf(cursor, from, opening.lead, parts) };
}
