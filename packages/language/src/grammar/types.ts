import type { Day, WallTime } from '../day';
import type { ParseContext } from '../parse-contract';
import type { Repeat } from '../record-rules';

/** What the grammar knows besides the words. */
export type Setting = {
  now: WallTime;
  /** The zone of `now`. Without it, "3pm EST" stays in the title. */
  zone?: string;
  currency: string;
  context?: ParseContext;
};

/** A stretch of text that the grammar understood, as offsets into that text. */
export type Highlight = {
  kind: 'when' | 'repeat' | 'reminder' | 'amount' | 'list' | 'goal' | 'habit';
  start: number;
  end: number;
};

export type Token = {
  text: string;
  /** Lower case, without accents. */
  word: string;
  start: number;
  end: number;
  kind: 'word' | 'number' | 'mark';
  /** No space parts it from the token before, as with the "pm" of "3pm". */
  glued: boolean;
};

/** Indexes of tokens; `to` is the first that is left out. */
export type TokenRange = { from: number; to: number };

/** Why a reading is a guess. */
export type Doubt =
  | 'meridiem' // am or pm was not said
  | 'week' // "next Friday" is either of two
  | 'order' // 3/4 is in March or in April
  | 'vague' // "next week" names no one day
  | 'rival' // two dates were said, and neither as a correction
  | 'pattern' // the repeat is only the nearest that a task can hold
  | 'zone' // the time was said in another zone
  | 'reworded' // a correction replaced words of the title
  | 'leftover' // the title still holds a date
  | 'untitled'; // no words were left for a title

/** "Friday" is one day in a plan and another in a log. */
export type DayReading = {
  future: Day;
  past: Day;
  /** Set when a weekday was all that was said. */
  weekday?: number;
  /** Set when a day of the month was all that was said. */
  monthDay?: number;
  /** The last day of a stretch such as "October", which is the one that a deadline means. */
  last?: Day;
  doubt?: Doubt;
};

export type Clock = {
  hour: number;
  minute: number;
  /** The hour is on the 24-hour clock, so am or pm is settled. Midnight at the end of a day is 24. */
  settled: boolean;
  /** Minutes to add once the hour is settled: −15 for "quarter to". */
  shift?: number;
  /** Where its number starts, if nothing but its place marks it as a time. It may be a price instead. */
  looseAt?: number;
};

export type PartOfDay = 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

export type WhenParts = {
  day?: DayReading;
  endDay?: DayReading;
  clock?: Clock;
  endClock?: Clock;
  partOfDay?: PartOfDay;
  /** How long it lasts. */
  minutes?: number;
  allDay?: boolean;
  /** The zone that the time was said in. */
  zone?: string;
  /** The phrase says when something stops, as "until Friday" does. */
  until?: boolean;
};

export type Money = {
  amountMinor: number;
  currency: string;
  /** The other reading of "twelve fifty". */
  otherMinor?: number;
};

export type SpanValue =
  /** `rank` says how firmly the words date the record: 0 is a mention, as in "tomorrow's meeting". */
  | { kind: 'when'; parts: WhenParts; rank: number }
  /** `times` is the 2 of "twice a day". */
  | { kind: 'repeat'; repeat: Repeat; parts: WhenParts; times?: number; doubt?: Doubt }
  | { kind: 'reminder'; minutes: number }
  | { kind: 'amount'; money: Money }
  | { kind: 'number'; value: number; money?: Money }
  | { kind: 'list' | 'goal'; name: string }
  | { kind: 'correction' | 'retraction' | 'filler' };

export type Span = SpanValue & TokenRange & { start: number; end: number };

/** Tokens, and the same as one string for patterns to run on: each word and a space, from its place in `offsets`. */
export type TokenLine = { tokens: Token[]; line: string; offsets: number[] };

/** A transcript that has been read once, ready for any number of questions. */
export type Speech = TokenLine & { text: string; setting: Setting; spans: Span[] };
