import { Cursor } from './cursor';
import { readHoliday } from './dates';
import { datesMessage } from './inner-clauses';
import { clue, wordSet } from './pattern';
import { DETERMINER, MOVING, NAMING } from './place';
import type { WhenParts } from './types';

/** How firmly a phrase dates its record, from "the Friday meeting" up to "remind me on Friday". */
export const RANK = { mention: 0, purpose: 1, bare: 2, led: 3, asked: 4 };

const ASKING = clue('(remind|ping|alert|nudge|tell) (me|us)|reminder');
const REJECTING = clue('instead of|rather than');
const LIMITING = clue('before|after|until|till?|due');
const TOPIC = clue('about|of|re|regarding|since|plan');
const NEAR = clue('today|tomorrow|tonight|yesterday|this|next|in');
const THE_WEEKEND = clue('the weekend');
/** A day between one of these and a noun describes the noun: "buy Sunday roast". */
const GETTING = clue('add|put|buy|order|get|book|cook|make|prepare|prep|send|write|print');
const DATING_LEADS = wordSet('on by before until due at over');
const PURPOSE_LEADS = wordSet('for after until to');

/** Whether the phrase from `start` to `end` is part of a name, as in "watch Saturday Night Live" or "USA Today". */
function isInName(start: Cursor, end: Cursor): boolean {
  const capitalised = /^(?:To|Yes|The)/.test(start.token()?.text ?? '');
  if (start.sees(NAMING, -1)) return capitalised || (!start.sees(NEAR) && !end.atBreak());
  return capitalised && /^[A-Z]{2,}$/.test(start.token(-1)?.text ?? '');
}

/** How many words rule out the phrase at the cursor, as in "not tomorrow". "Not before Friday" rules none out. */
export function rejectionLength(start: Cursor, { day, clock }: WhenParts): number {
  // In "at 3, not at 2 tomorrow" the day still stands.
  if (day && clock) return 0;
  if (start.sees(REJECTING, -2)) return 2;
  return start.word(-1) === 'not' && start.word(-2) !== 'or' && !start.sees(LIMITING) ? 1 : 0;
}

function rankOfHoliday(start: Cursor, end: Cursor, lead: string): number {
  if (!end.atBreak()) return RANK.mention;
  if (DATING_LEADS.has(lead) || start.sees(NEAR)) return RANK.led;
  const namesDay = /^(?:day|eve|\d{4})$/.test(end.word(-1)) || start.word(-1) === 'is';
  return namesDay && !lead && !start.sees(DETERMINER, -1) ? RANK.bare : RANK.mention;
}

/** Ranks the phrase that starts at `from`, with the preposition `lead`, and ends at the cursor. */
export function rankOf(end: Cursor, from: number, lead: string, { day, endDay, clock }: WhenParts): number {
  const start = new Cursor(end.source, end.setting, from);
  if (start.sees(ASKING, -2) || start.sees(ASKING, -1)) return RANK.asked;
  if (lead === 'to' && start.saw(MOVING, 12)) return RANK.asked;
  if (rejectionLength(start, { day, clock }) || datesMessage(start)) return RANK.mention;
  const described = !lead && start.sees(DETERMINER, -1) && !(end.atBreak() && /^(?:her|that)$/.test(start.word(-1)));
  if (clock) return described && !start.sees(NEAR) ? RANK.mention : lead === 'for' ? RANK.purpose : RANK.led;
  if (!lead && (start.sees(TOPIC, -1) || start.sees(THE_WEEKEND) || isInName(start, end))) return RANK.mention;

  if (lead && lead !== 'in') start.at++;
  if (start.peek(readHoliday)) return rankOfHoliday(start, end, lead);
  const near = start.sees(NEAR);
  const looksAhead = endDay ?? (near && day && day.future > end.today);
  if (lead === 'about' || (lead === 'from' && !looksAhead)) return RANK.mention;
  if (!end.atBreak() && (start.sees(THE_WEEKEND) || lead === 'to')) return RANK.mention;
  if (lead) return PURPOSE_LEADS.has(lead) ? RANK.purpose : RANK.led;
  if (near) return RANK.led;
  return described || (start.sees(GETTING, -1) && !end.atBreak()) ? RANK.mention : RANK.bare;
}
