import { z } from 'zod';

import { isCurrency, MAX_AMOUNT_MINOR } from './currency';
import { visibleLength } from './text';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NAME_LENGTH = 50;

export const JOURNAL_KINDS = ['diary', 'work', 'study', 'diet', 'note'] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];

export const DIRECTIONS = ['expense', 'income'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const HABIT_TYPES = ['check', 'count'] as const;

export const OTHER_CATEGORY = 'Other';
export const DEFAULT_CATEGORIES: Record<Direction, string[]> = {
  expense: [
    'Food',
    'Groceries',
    'Transport',
    'Housing',
    'Bills',
    'Health',
    'Shopping',
    'Entertainment',
    'Travel',
    'Education',
    'Gifts',
    OTHER_CATEGORY,
  ],
  income: ['Salary', 'Freelance', 'Refund', OTHER_CATEGORY],
};

/** Required text, with messages that are fit to show beside the field. */
export const requiredText = (what: string, limit: number): z.ZodString =>
  z
    .string({ error: `Enter ${what}.` })
    .trim()
    .min(1, `Enter ${what}.`)
    .refine((text) => text.length <= limit || visibleLength(text) <= limit, `Use at most ${limit} characters.`);

export const titleSchema = requiredText('a title', MAX_TITLE_LENGTH);
export const nameSchema = requiredText('a name', MAX_NAME_LENGTH);
export const daySchema = z.iso.date('Choose a day.');
export const timeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });
export const currencySchema = z.string().refine(isCurrency, 'Not an ISO 4217 currency code.');
export const amountSchema = z
  .int('Enter an amount.')
  .positive('The amount must be more than zero.')
  .max(MAX_AMOUNT_MINOR);
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7);
export const reminderSchema = z.int().min(0).max(525_600);
export const moodLevelSchema = z.int('Choose a mood.').min(1).max(5);

export const repeatSchema = z.object({
  every: z.enum(['day', 'week', 'month', 'year']),
  interval: z.int().min(1).max(999),
  weekdays: weekdaysSchema.optional(),
  /** −1 is the last day of the month. */
  monthDay: z.int().min(-1).max(31).optional(),
});
export type Repeat = z.infer<typeof repeatSchema>;
