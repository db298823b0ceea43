import { withLinksBlanked } from '@voice-planner/language';

import { hash, termOf, type Term } from './terms';

/** A word as the model sees it. Punctuation, fillers and joining words belong to the gap before a word. */
export type Word = Omit<Term, 'role'> & {
  start: number;
  end: number;
  /** Such as `, and`. The first word's is `^`. */
  gap: string;
  gapId: number;
};

const PIECE =
  /\b[ap]\. ?m\b\.?|\bso[ -]so\b|(?<=\p{L})-(?=\p{L})|\p{Sc}?\d+(?:[.,:]\d+)*\p{L}*|[\p{L}\p{M}]+(?:['’]\p{L}+)*|[.!?,;:\n…—。]/giu;
const ABBREVIATION = /^(?:mr|mrs|ms|dr|st|prof|mt|rs)$/;
const MAX_GAP_PIECES = 3;

/** "Okay" is no filler in "I'm okay". */
const describesSpeaker = (before: Word[], gap: string[], text: string): boolean =>
  text.startsWith('ok') &&
  !gap.length &&
  /^(?:im|am|is|its|feel|feeling|doing|just|as|not|pretty|was|mood)$/.test(before.at(-1)?.text ?? '');

/** `offset` is where `source` begins in the transcript. */
export function wordsOf(source: string, offset = 0): Word[] {
  const words: Word[] = [];
  let pieces: string[] = [];
  const blanked = withLinksBlanked(source);
  PIECE.lastIndex = 0;
  for (let found = PIECE.exec(blanked); found; found = PIECE.exec(blanked)) {
    const piece = found[0];
    const { text, role, wordClass, vector, id, stemId, classId } = termOf(piece);
    if (role === 'word' || describesSpeaker(words, pieces, text)) {
      const gap = !words.length ? '^' : pieces.length ? pieces.join(' ') : '';
      const start = offset + found.index;
      const end = start + piece.length;
      words.push({ text, wordClass, vector, id, stemId, classId, start, end, gap, gapId: hash(gap) });
      pieces = [];
      continue;
    }
    const closesAbbreviation = piece === '.' && ABBREVIATION.test(words.at(-1)?.text ?? '');
    const name = role === 'filler' ? 'um' : text;
    if (!closesAbbreviation && pieces.length < MAX_GAP_PIECES && !pieces.includes(name)) pieces.push(name);
  }
  return words;
}
