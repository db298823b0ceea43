import { findHabits, spansIn } from '@voice-planner/language';

import { flagged, liesIn, type Clause, type Draft } from './clause';

const DATING = new Set(['day', 'month', 'coming', 'today', 'gone', 'clock', 'span', 'ordinal']);
const REFERRING = /^(?:it|them|that|those)$/;
const SECOND_THOUGHT = /^(?:no|not|sorry|wait|actually|instead|mean|meant|rather|correction)$/;
const OTHER_RECORD = /^(?:mood|moods|feeling|remind|spent|paid)$/;

/** Signs that the words hold more than the item does. The calibration learns what each one costs. */
export function doubtsAbout({ type }: Draft, { speech, range, words }: Clause, hasNeighbours: boolean): string[] {
  const spans = spansIn(speech, range);
  const read = spans.filter(({ kind }) => kind !== 'number');
  const unread = words.filter((word) => !liesIn(read, word));
  const isProse = type === 'journal' || type === 'mood';
  const numbers = spans.filter(({ kind }) => kind === 'number' || kind === 'amount').length;
  const corrected = spans.some(({ kind }) => kind === 'correction');
  return flagged({
    corrected,
    compound: !isProse && unread.some((word) => word !== words[0] && !/^(?:um|-)?$/.test(word.gap)),
    dateInWords: !isProse && unread.some(({ wordClass }) => DATING.has(wordClass)),
    secondThought: !isProse && unread.some(({ text }) => SECOND_THOUGHT.test(text)),
    spareNumber: !corrected && numbers > (type === 'task' || type === 'event' ? 0 : 1),
    refers: hasNeighbours && words.some(({ text }) => REFERRING.test(text)),
    holdsMore:
      type === 'journal' && (findHabits(speech, range).length || words.some(({ text }) => OTHER_RECORD.test(text))),
  });
}
