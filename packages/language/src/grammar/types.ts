import type { WallTime } from '../day';
import type { ParseContext } from '../parse-contract';

/** What the grammar knows besides the words. */
export type Setting = { now: WallTime; currency: string; context?: ParseContext };

/** A stretch of text that the grammar understood, as offsets into that text. */
export type Highlight = {
  kind: 'when' | 'repeat' | 'reminder' | 'amount' | 'list' | 'goal' | 'habit';
  start: number;
  end: number;
};
