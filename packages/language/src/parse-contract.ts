import { z } from 'zod';

import {
  amountSchema,
  currencySchema,
  daySchema,
  DIRECTIONS,
  HABIT_TYPES,
  JOURNAL_KINDS,
  moodLevelSchema,
  nameSchema,
  reminderSchema,
  repeatSchema,
  timeSchema,
  titleSchema,
  weekdaysSchema,
} from './record-rules';
import { isTimeZone } from './zone';

export const MAX_TRANSCRIPT_LENGTH = 10_000;
export const MAX_CONTEXT_NAMES = 200;
/** Items under this confidence are flagged on the Review card. */
export const REVIEW_BELOW = 0.6;
/** A capture may save itself only when every item reaches this confidence. */
export const AUTO_SAVE_FROM = 0.85;

const contextName = z.string().max(1000);
const contextNames = z.array(contextName).max(MAX_CONTEXT_NAMES);

const parseContextSchema = z.object({
  lists: contextNames,
  goals: contextNames,
  habits: z
    .array(
      z.object({ name: contextName, type: z.enum(HABIT_TYPES), target: z.int().min(1), unit: contextName.optional() }),
    )
    .max(MAX_CONTEXT_NAMES),
  categories: z.object({ expense: contextNames, income: contextNames }),
  locale: z.string().max(35).optional(),
});
/** The names that the speaker has given to things. They are sent with a request and never stored. */
export type ParseContext = z.infer<typeof parseContextSchema>;

export const parseRequestSchema = z.object({
  transcript: z.string().max(MAX_TRANSCRIPT_LENGTH, `Longer than ${MAX_TRANSCRIPT_LENGTH} characters.`),
  timezone: z.string().max(64).refine(isTimeZone, 'Not a known time zone.'),
  now: z.iso
    .datetime({ offset: true, abort: true })
    .refine((now) => now >= '1970' && now < '3000', 'Not between 1970 and 2999.'),
  currency: currencySchema,
  context: parseContextSchema.optional(),
});
export type ParseRequest = z.infer<typeof parseRequestSchema>;

/** What each kind of item must hold, both on the wire and when the Review card saves it. */
export const fieldSchemas = {
  task: z.object({
    title: titleSchema,
    notes: z.string().optional(),
    date: daySchema.optional(),
    time: timeSchema.optional(),
    list: z.string().optional(),
    goal: z.string().optional(),
    subtasks: z.array(titleSchema).optional(),
    reminderMinutesBefore: reminderSchema.optional(),
    repeat: repeatSchema.optional(),
  }),
  event: z.object({
    title: titleSchema,
    date: daySchema,
    allDay: z.boolean(),
    time: timeSchema.optional(),
    endDate: daySchema.optional(),
    endTime: timeSchema.optional(),
    reminderMinutesBefore: reminderSchema.optional(),
  }),
  journal: z.object({ kind: z.enum(JOURNAL_KINDS), text: z.string().trim().min(1, 'Write something.') }),
  habit_log: z.object({ habit: nameSchema, value: z.int('Enter a number.').min(1), date: daySchema }),
  transaction: z.object({
    amountMinor: amountSchema,
    currency: currencySchema,
    direction: z.enum(DIRECTIONS),
    category: z.string(),
    date: daySchema,
    note: z.string().optional(),
  }),
  mood: z.object({ level: moodLevelSchema, tags: z.array(z.string()), note: z.string().optional() }),
  goal: z.object({ name: titleSchema, date: daySchema.optional() }),
  task_change: z.object({
    action: z.enum(['complete', 'reschedule', 'plan']),
    match: z.string(),
    date: daySchema.optional(),
    time: timeSchema.optional(),
  }),
  habit: z.object({
    name: nameSchema,
    type: z.enum(HABIT_TYPES),
    target: z.int('Enter a number.').min(1),
    unit: z.string().optional(),
    weekdays: weekdaysSchema,
  }),
  money_goal: z.object({
    name: titleSchema,
    targetMinor: amountSchema,
    currency: currencySchema,
    deadline: daySchema.optional(),
  }),
};

export type ItemType = keyof typeof fieldSchemas;
export type FieldsOf<T extends ItemType> = z.infer<(typeof fieldSchemas)[T]>;

const heardSchema = z.object({
  /** The words behind the whole item. */
  text: z.string(),
  /** The words behind each field that was lifted out of the title, such as `{date: "on Friday"}`. */
  fields: z.record(z.string(), z.string()).optional(),
});

export type ItemOf<T extends ItemType> = {
  type: T;
  fields: FieldsOf<T>;
  confidence: number;
  /** Names of the fields that were guessed. */
  unsure?: string[];
  heard?: z.infer<typeof heardSchema>;
};
export type ParsedItem = { [T in ItemType]: ItemOf<T> }[ItemType];

export const parsedItemsSchema = z.array(
  z.union(
    Object.entries(fieldSchemas).map(([type, fields]) =>
      z.object({
        type: z.literal(type),
        fields,
        confidence: z.number().min(0).max(1),
        unsure: z.array(z.string()).optional(),
        heard: heardSchema.optional(),
      }),
    ),
  ),
) as z.ZodType<ParsedItem[]>;
