import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The opaque handle that passkeys know this user by. */
  authSubject: uuid().notNull().unique().defaultRandom(),
  email: text().notNull().unique(),
  currency: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** A token works for as long as its row exists. */
export const sessions = pgTable('sessions', {
  id: uuid().primaryKey().defaultRandom(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
});

export const signInCodes = pgTable('sign_in_codes', {
  /** Keyed hashes, so that a copy of the table gives away neither the address nor the code. */
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
