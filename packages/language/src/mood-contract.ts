import { z } from 'zod';

import { MAX_TRANSCRIPT_LENGTH } from './parse-contract';
import { MAX_NAME_LENGTH, moodLevelSchema } from './record-rules';

export { CRISIS_MESSAGE, mentionsSelfHarm, moodMentionsSelfHarm } from './mood-crisis';

const MAX_MOOD_TAGS = 20;

export const supportRequestSchema = z.object({
  level: moodLevelSchema,
  tags: z
    .array(z.string().max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters in a tag.`))
    .max(MAX_MOOD_TAGS, `Use at most ${MAX_MOOD_TAGS} tags.`)
    .default([]),
  note: z.string().max(MAX_TRANSCRIPT_LENGTH, `Use at most ${MAX_TRANSCRIPT_LENGTH} characters.`).nullish(),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportAnswerSchema = z.object({ text: z.string().trim().min(1) });
export type SupportAnswer = z.infer<typeof supportAnswerSchema>;
