import { capitalise, foldText } from '@voice-planner/language';

import type { CardFields, CardItem } from '@/lib/db/schema';

/** The fields whose words may just as well be part of a title: "Friday prayers", "Every Day Counts". */
const RETURNED = ['date', 'time', 'repeat', 'deadline'];

const split = (text: string): string[] => text.split(/\s+/).filter(Boolean);
const bare = (word = ''): string => foldText(word).replace(/[.,!?;:]+$/, '');

/** Puts `phrase` into `title` at the place where it stood in `spoken`, or else at the end. */
function reinsert(title: string, phrase: string, spoken: string): string {
  const words = split(title);
  const at = spoken.toLowerCase().lastIndexOf(phrase.toLowerCase());
  const spokenAfter = at < 0 ? [] : split(spoken.slice(at + phrase.length));
  let place = words.length;
  for (const word of [...spokenAfter].reverse()) {
    if (place > 0 && bare(word) === bare(words[place - 1])) words[--place] = word.replace(/\.$/, '');
  }
  words.splice(place, 0, phrase);
  return capitalise(words.join(' '));
}

/** The title with the words behind the `removed` fields back in it. */
export function returnWords({ fields, heard }: CardItem, titleField: keyof CardFields, removed: string[]): CardFields {
  if (!heard?.fields || (titleField !== 'title' && titleField !== 'name')) return {};
  const phrases = Object.entries(heard.fields).filter(([name]) => RETURNED.includes(name));
  // "Tomorrow at 9" may stand behind both the day and the time; it returns only when both go.
  const staying = phrases.filter(([name]) => !removed.includes(name)).map(([, phrase]) => phrase);
  const returning = phrases
    .filter(([name, phrase]) => removed.includes(name) && !staying.some((other) => other.includes(phrase)))
    .map(([, phrase]) => phrase)
    .sort((a, b) => b.length - a.length);
  let title = fields[titleField] ?? '';
  for (const phrase of returning) {
    const alreadyThere = ` ${foldText(title)} `.includes(` ${foldText(phrase)} `);
    if (!alreadyThere) title = reinsert(title, phrase, heard.text);
  }
  return { [titleField]: title };
}
