import type { ParsedItem } from '@voice-planner/language';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What a shortcut link asked for: the list that tasks go to, or the kind of record to make. */
export type CapturePreset = {
  list?: string;
  type?: 'task' | 'event' | 'journal' | 'habit_log' | 'transaction' | 'mood';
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
  proposal: text({ mode: 'json' }).$type<ParsedItem[]>(),
});
