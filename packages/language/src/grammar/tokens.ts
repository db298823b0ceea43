import { foldText } from '../text';
import { withLinksBlanked } from './links';
import type { Speech, Token, TokenLine, TokenRange } from './types';

const TOKEN = new RegExp(
  [
    String.raw`([ap](?:\. ?m\b\.?| \. m\b(?: \.)?))`,
    String.raw`(\d+(?:[.,:]\d+)*)`,
    String.raw`([\p{L}\p{M}]+(?:['’]\p{L}+)*)`,
    String.raw`[^\s]|\n`,
  ].join('|'),
  'giu',
);
const PLAIN = /^[ -~]*$/;
const LETTER = /\p{L}/u;
const SAME_MARKS = new Map(Object.entries({ '–': '-', '—': '-', '“': '"', '”': '"', '\n': '\n' }));

const fold = (text: string): string => SAME_MARKS.get(text) ?? (foldText(text).replace(/ /g, '') || text);

export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let lastEnd = -1;
  const blanked = withLinksBlanked(text);
  const isPlain = blanked === text && PLAIN.test(text);
  TOKEN.lastIndex = 0;
  for (let found = TOKEN.exec(blanked); found; found = TOKEN.exec(blanked)) {
    const start = found.index;
    const end = TOKEN.lastIndex;
    const said = text.slice(start, end);
    const glued = start === lastEnd;
    lastEnd = end;
    if (said === '-' && glued && tokens.at(-1)?.kind === 'word' && LETTER.test(text.charAt(end))) continue;
    const word = found[1] ? `${said.charAt(0).toLowerCase()}m` : isPlain ? said.toLowerCase() : fold(said);
    tokens.push({
      text: said,
      word,
      start,
      end,
      kind: found[2] ? 'number' : found[1] || found[3] ? 'word' : 'mark',
      glued,
    });
  }
  return tokens;
}

export function lineUp(tokens: Token[]): TokenLine {
  let line = '';
  const offsets = [0];
  for (const { word } of tokens) {
    line += `${word} `;
    offsets.push(line.length);
  }
  return { tokens, line, offsets };
}

export const isHyphenated = (token: Token | undefined): boolean => token?.kind === 'word' && token.glued;

export const offsetsOf = ({ tokens }: TokenLine, { from, to }: TokenRange): { start: number; end: number } =>
  from < to ? { start: tokens[from]?.start ?? 0, end: tokens[to - 1]?.end ?? 0 } : { start: 0, end: 0 };

/** The words of `range`, as they were said. */
export function textOf(speech: Speech, range: TokenRange): string {
  const { start, end } = offsetsOf(speech, range);
  return speech.text.slice(start, end);
}
