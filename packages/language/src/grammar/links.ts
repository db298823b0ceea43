const ENDING = '(?:com|org|net|io|co|uk|app|gov|edu|dev|info|ai|au|nz|ca|de|eu)';
const HOST = String.raw`[\w-]+(?:\.[\w-]+)*`;
const MAY_HOLD_LINK = /:\/\/|\.[a-z]{2}| dot /i;
const UNSPACED = /[\p{L}\d]\S*[\p{L}\d/]/gu;
const LINK = new RegExp(
  String.raw`^(?:[\w:]+:\/\/|www\.|[^@]+@${HOST}\.[a-z]{2,}$|${HOST}\.(?:${ENDING}\b|[a-z]{2,}\/))`,
  'i',
);
const SPOKEN_LINK = new RegExp(String.raw`\b\w{1,40} dot ${ENDING}\b`, 'gi');

const blank = (link: string): string => 'x'.repeat(link.length);

export const isLink = (word: string): boolean => LINK.test(word);

/** `text` with each web or email address as one meaningless word of the same length: "monday.com/5pm" is no date. */
export function withLinksBlanked(text: string): string {
  if (!MAY_HOLD_LINK.test(text)) return text;
  return text.replace(UNSPACED, (word) => (isLink(word) ? blank(word) : word)).replace(SPOKEN_LINK, blank);
}
