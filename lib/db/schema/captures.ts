import type { Day, FieldsOf, ItemType, ParsedItem } from '@voice-planner/language';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What a shortcut link asked for: the list that tasks go to, or the kind of record to make. */
export type CapturePreset = {
  list?: string;
  type?: 'task' | 'event' | 'journal' | 'habit_log' | 'transaction' | 'mood';
};

type EveryField = FieldsOf<'task'> &
  FieldsOf<'event'> &
  FieldsOf<'journal'> &
  FieldsOf<'habit_log'> &
  FieldsOf<'transaction'> &
  FieldsOf<'mood'> &
  FieldsOf<'goal'> &
  FieldsOf<'task_change'> &
  FieldsOf<'habit'> &
  FieldsOf<'money_goal'>;

/** An item keeps the fields of every type that it has been, so changing back loses nothing. */
export type CardFields = Partial<Omit<EveryField, 'reminderMinutesBefore'>> & {
  /** `null` once the user has turned the reminder off. */
  reminderMinutesBefore?: number | null;
  /** The day on whose plan a new task goes. */
  plannedFor?: Day;
  /** The task that the user chose for a change. */
  taskId?: string;
};

/** A proposed record on the Review card. It may be incomplete until it is saved. */
export type CardItem = Pick<ParsedItem, 'confidence' | 'unsure' | 'heard'> & {
  key: string;
  type: ItemType;
  fields: CardFields;
  /** What it was before the user's edits. */
  proposed?: { type: ItemType; fields: CardFields };
  /** The unknown names that the user agreed to create. */
  create?: ('list' | 'goal' | 'habit')[];
  /** Set on a task that was heard as a change to one that does not exist. */
  unmatched?: string;
  edited?: boolean;
  dropped?: boolean;
};

/** Words that have not become records yet. Saving or discarding a capture deletes its row. */
export const pendingCaptures = sqliteTable('pending_captures', {
  id: text().primaryKey(),
  transcript: text().notNull(),
  /** When, where and in what currency it was spoken, so that "tomorrow" does not drift. */
  createdAt: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  origin: text({ enum: ['mic', 'typed', 'link', 'link-text', 'app-open'] }).notNull(),
  preset: text({ mode: 'json' }).$type<CapturePreset>(),
  /** A draft is still being spoken or typed, and is never sent. */
  status: text({ enum: ['draft', 'pending', 'parsed', 'failed'] }).notNull(),
  error: text(),
  attempts: integer().notNull().default(0),
  retryAt: text(),
  /** The card, with the user's edits. It is current only while the status is `parsed`. */
  proposal: text({ mode: 'json' }).$type<CardItem[]>(),
});
