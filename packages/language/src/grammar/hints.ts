import { Cursor } from './cursor';
import { clue, wordSet } from './pattern';
import { covers, spansIn } from './spans';
import type { PartOfDay, Speech, TokenRange } from './types';

const HINTS = [
  ['morning', clue('breakfast|wake|alarm|sunrise|morning|brunch|out of bed')],
  ['night', clue('(go|going|get|be) (to|in) (bed|sleep)|bedtime|lights out')],
  [
    'evening',
    clue(`
      dinner|supper|drinks|party|concert|gig|movies?|cinema|film|theatre|theater|pub|bar|karaoke|trivia|quiz|bed|
      evening|night|tonight|reservation|show|comedy|poker|restaurant|table|club`),
  ],
] as const;
/** One calls a restaurant, or buys movie tickets, at any hour. */
const ERRAND = clue(
  'call|ring|phone|email|text|message|buy|order|cancel|pay|clean|clear|test|check (the|my|if)|fix|return|deliver|assemble',
);
const ERRAND_REACH = 4;
/** These tell the hour even of an errand: "order dinner at 7". */
const TIMES_OF_DAY = wordSet('breakfast brunch dinner supper morning evening night tonight');

function hintAt(cursor: Cursor, reach: number): PartOfDay | undefined {
  const part = HINTS.find(([, pattern]) => cursor.sees(pattern))?.[0];
  if (!part || !cursor.saw(ERRAND, reach)) return part;
  const isTimeOfDay = TIMES_OF_DAY.has(cursor.word());
  cursor.at++;
  return isTimeOfDay && cursor.atBreak() ? part : undefined;
}

/** What the words of `range` suggest of am and pm. The morning wins, as in "breakfast club". */
export function hintIn(speech: Speech, range: TokenRange): PartOfDay | undefined {
  // "Remind me the night before" says nothing of the record's own hour.
  const reminders = spansIn(speech, range).filter(({ kind }) => kind === 'reminder');
  const cursor = new Cursor(speech, speech.setting);
  const said = new Set<PartOfDay | undefined>();
  for (let at = range.from; at < range.to; at++) {
    cursor.at = at;
    const part = hintAt(cursor, Math.min(at - range.from, ERRAND_REACH));
    if (part && !covers(reminders, at)) said.add(part);
  }
  return HINTS.find(([part]) => said.has(part))?.[0];
}
