import { capitalise, MAX_TITLE_LENGTH } from '@voice-planner/language';

const MOST_TRIMS = 12;

/** `text` without the run of `lead` phrases that opens it and of `tail` phrases that closes it. */
export function trimmed(text: string, lead: RegExp, tail: RegExp): string {
  let rest = text.replaceAll('’', "'");
  for (let i = 0; i < MOST_TRIMS; i++) {
    const shorter = rest
      .replace(tail, '')
      .replace(lead, '')
      .replace(/[ ,.:]$/, '');
    if (shorter === rest) break;
    rest = shorter;
  }
  return rest;
}

/** The same as a record's name, unless nothing or too much is left. */
export function nameFrom(text: string, lead: RegExp, tail: RegExp, limit = MAX_TITLE_LENGTH): string | undefined {
  const name = capitalise(trimmed(text, lead, tail).trim());
  return name && name.length <= limit ? name : undefined;
}
