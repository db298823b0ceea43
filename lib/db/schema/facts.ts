import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Facts about this database that must travel with it, such as the email that owns it. */
export const facts = sqliteTable('facts', {
  id: text().primaryKey(),
  value: text().notNull(),
});
