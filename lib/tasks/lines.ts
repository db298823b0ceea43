import { titleError } from './form';

export const MAX_LINES = 500;
/** A bullet, a number or an empty box, as other apps put before each item. */
const ITEM_MARK = /^(?:[-*+–]\s+|[•◦▪☐]\s*|\d{1,3}[.)]\s+)?(?:\[ ?\]\s*)?/;

/** The lines of typed or pasted text, without blank ones. A pasted list loses its bullets. */
export function linesOf(text: string): string[] {
  const lines = text
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.length > 1 ? lines.map((line) => line.replace(ITEM_MARK, '')).filter(Boolean) : lines;
}

/** Why these cannot all be titles, if they cannot. */
export function linesError(titles: string[]): string | undefined {
  if (titles.length > MAX_LINES) return `Add at most ${MAX_LINES} lines at a time.`;
  const index = titles.findIndex(titleError);
  if (index < 0) return undefined;
  return `${titles.length > 1 ? `Line ${index + 1}: ` : ''}${titleError(titles[index] ?? '')}`;
}
