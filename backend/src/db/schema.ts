import type { AuthenticatorTransportFuture } from '@simplewebauthn/server';
import { index, integer, bigint, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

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

export const passkeys = pgTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    transports: jsonb().$type<AuthenticatorTransportFuture[]>(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Set when the challenge is for adding a passkey to this user. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** Calls in the current window of a limit, by a keyed hash of the address, the client or the user. */
export const callCounts = pgTable(
  'sign_in_counts',
  { key: text().primaryKey(), hits: integer().notNull(), expiresAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [index('sign_in_counts_by_expiry').on(table.expiresAt)],
);
