import { foldText } from '@voice-planner/language';

import { vectorOf } from './vectors';
import { classOf, type WordClass } from './word-classes';

/** A word as the model sees it. Punctuation, fillers and joining words belong to the gap before a word. */
export type Word = {
  text: string;
  start: number;
  end: number;
  /** Such as `, and`. The first word's is `^`. */
  gap: string;
  wordClass: WordClass;
  vector?: Float32Array;
  /** Hashes of the word, its stem, its class and its gap. */
  id: number;
  stemId: number;
  classId: number;
  gapId: number;
};

const PIECE =
  /\b[ap]\. ?m\b\.?|\bso[ -]so\b|(?<=\p{L})-(?=\p{L})|\p{Sc}?\d+(?:[.,:]\d+)*\p{L}*|[\p{L}\p{M}]+(?:['’]\p{L}+|\.(?:com|org|net|io)\b)*|[.!?,;:\n…—。]/giu;
const PAUSE = /^[.!?,;:\n…—。-]$/;
const FILLER = /^(?:u+[mh]+|e+r+m*|a+h+|h+m+|mm+|oh+|ok|okay|yeah|yep)$/;
const JOINER = /^(?:and|then|also|plus|but|so)$/;
const ABBREVIATION = /^(?:mr|mrs|ms|dr|st|prof|mt|rs)$/;
const MAX_GAP_PIECES = 3;

/** FNV-1a. */
export function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  return value;
}

export const stemOf = (text: string): string =>
  text.length > 3 ? text.replace(/(?:'s|ation|ing|ed|es|s|e)$/, '').replace(/(.)\1$/, '$1') : text;

/** Numbers are known by their shape, so that 12.50 teaches the model about 38.20. */
const shapeOf = (piece: string): string =>
  piece
    .replace(/\d/g, '0')
    .replace(/0{4,}/g, '0000')
    .replace(/\p{Sc}.*/u, '$0')
    .replace(/(?:st|nd|rd)$/, 'th');

function spellingOf(piece: string): string {
  if (/^[A-Za-z]+$/.test(piece)) return piece.toLowerCase();
  return /\d/.test(piece) ? shapeOf(piece.toLowerCase()) : foldText(piece).replace(/['. -]/g, '');
}

/** `offset` is where `source` begins in the transcript. */
export function wordsOf(source: string, offset = 0): Word[] {
  const words: Word[] = [];
  let pieces: string[] = [];
  for (const { 0: piece, index: start } of source.matchAll(PIECE)) {
    const isPause = PAUSE.test(piece);
    const text = isPause ? (/[,:-]/.test(piece) ? piece : '.') : spellingOf(piece);
    if (isPause || JOINER.test(text) || (FILLER.test(text) && !describesSpeaker(words, pieces, text))) {
      const closesAbbreviation = piece === '.' && ABBREVIATION.test(words.at(-1)?.text ?? '');
      const name = FILLER.test(text) ? 'um' : text;
      if (!closesAbbreviation && pieces.length < MAX_GAP_PIECES && !pieces.includes(name)) pieces.push(name);
      continue;
    }
    const gap = words.length ? pieces.join(' ') : '^';
    const wordClass = classOf(text);
    words.push({
      text,
      start: offset + start,
      end: offset + start + piece.length,
      gap,
      wordClass,
      vector: vectorOf(text) ?? vectorOf(text.replace(/s$/, '')),
      id: hash(text),
      stemId: hash(stemOf(text)),
      classId: hash(wordClass),
      gapId: hash(gap),
    });
    pieces = [];
  }
  return words;
}

/** "Okay" is no filler in "I'm okay". */
const describesSpeaker = (before: Word[], gap: string[], text: string): boolean =>
  text.startsWith('ok') &&
  !gap.length &&
  /^(?:im|am|is|its|feel|feeling|doing|just|as|not|pretty|was|mood)$/.test(before.at(-1)?.text ?? '');
