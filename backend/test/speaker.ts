import type { ParsedItem, ParseRequest } from '@voice-planner/language';

import { parseTranscript } from '../src/parse/parse-transcript';
import { SPEAKER } from '../training/judge';

/** Wednesday 2027-01-06, 10:00, in New York. */
export const requestFor = (transcript: string, change: Partial<ParseRequest> = {}): ParseRequest => ({
  transcript,
  timezone: 'America/New_York',
  now: '2027-01-06T15:00:00Z',
  currency: 'USD',
  context: SPEAKER,
  ...change,
});

export const say = (transcript: string, change?: Partial<ParseRequest>): ParsedItem[] =>
  parseTranscript(requestFor(transcript, change));
