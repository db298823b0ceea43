import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Length in characters as people see them: a flag or a family emoji is one. */
export const visibleLength = (text: string): number => countGraphemes(text);

const PLAIN = /^(?!.*  )[!-~](?:[ -~]*[!-~])?$/;

/** The form in which text is compared and searched: no case, no accents, single spaces. */
export const foldText = (text: string): string =>
  PLAIN.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/[‘’]/g, "'")
        .replace(/\s+/g, ' ')
        .trim();

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
