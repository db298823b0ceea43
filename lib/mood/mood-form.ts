import { supportRequestSchema, type FieldsOf } from '@voice-planner/language';

import { fieldErrors } from '@/lib/common/errors';

import { tidyTags, type Mood } from './moods';

export const SUGGESTED_TAGS = ['calm', 'grateful', 'tired', 'stressed', 'anxious', 'work', 'family'];

/** `ownTags` is the text as typed, with commas between tags. */
export type MoodForm = { level?: number; tags: string[]; ownTags: string; note: string };

export const moodFormOf = ({ level, tags = [], note }: Partial<Mood> = {}): MoodForm => ({
  level,
  tags: tags.filter((tag) => SUGGESTED_TAGS.includes(tag)),
  ownTags: tags.filter((tag) => !SUGGESTED_TAGS.includes(tag)).join(', '),
  note: note ?? '',
});

/** With no level chosen, the level is one that `moodFormErrors` and every write refuse. */
export const moodFieldsOf = ({ level = NaN, tags, ownTags, note }: MoodForm): FieldsOf<'mood'> => ({
  level,
  tags: tidyTags([...tags, ...ownTags.split(/[,，、;#]/)]),
  note,
});

export const moodFormErrors = (form: MoodForm): Record<string, string | undefined> =>
  fieldErrors(supportRequestSchema, moodFieldsOf(form));
