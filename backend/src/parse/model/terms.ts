import { foldText } from '@voice-planner/language';

import { listedSpelling, vectorOf } from './vectors';
import { classOf, type WordClass } from './word-classes';

/** What is known about a word or a mark wherever it stands. */
export type Term = {
  text: string;
  /** All but a `word` belong to the gap between two words. */
  role: 'word' | 'pause' | 'joiner' | 'filler';
  wordClass: WordClass;
  vector: Float32Array | undefined;
  /** Hashes of the word, its stem and its class. */
  id: number;
  stemId: number;
  classId: number;
};

const PAUSE = /^[.!?,;:\n…—。-]$/;
const FILLER = /^(?:u+[mh]+|e+r+m*|ehm+|a+h+|h+m+|mm+|oh+|ok|okay|yeah|yep)$/;
const JOINER = /^(?:and|then|also|plus|but|so)$/;
const TINY = /^[!-~]{1,2}$/;

/** FNV-1a. */
export function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  return value;
}

const stemOf = (text: string): string =>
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
  if (PAUSE.test(piece)) return /[,:-]/.test(piece) ? piece : '.';
  return /\d/.test(piece) ? shapeOf(piece.toLowerCase()) : foldText(piece).replace(/['. -]/g, '');
}

function describe(text: string): Term {
  const wordClass = classOf(text);
  return {
    text,
    role: PAUSE.test(text) ? 'pause' : JOINER.test(text) ? 'joiner' : FILLER.test(text) ? 'filler' : 'word',
    wordClass,
    vector: vectorOf(text) ?? vectorOf(text.replace(/s$/, '')),
    id: hash(text),
    stemId: hash(stemOf(text)),
    classId: hash(wordClass),
  };
}

/** Only the model's own vocabulary and marks are kept, so this is bounded and holds nothing of a transcript. */
const described = new Map<string, Term>();

export function termOf(piece: string): Term {
  const plain = described.get(piece);
  if (plain) return plain;
  const text = spellingOf(piece);
  const known = described.get(text);
  if (known) return known;
  const listed = listedSpelling(text) ?? (TINY.test(text) ? text : undefined);
  const term = describe(listed ?? text);
  if (listed) described.set(listed, term);
  return term;
}
