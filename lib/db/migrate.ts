import type { SQLiteDatabase } from 'expo-sqlite';

import migrations from './migrations/bundle.json';

export class NewerDatabaseError extends Error {}

/** Applies every missing migration, or none. `user_version` counts the ones applied. */
export async function migrate(file: SQLiteDatabase, steps: string[] = migrations): Promise<void> {
  const row = await file.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > steps.length) throw new NewerDatabaseError();
  if (applied === steps.length) return;
  // Rebuilding a table drops the old one, which must not cascade.
  await file.execAsync('PRAGMA foreign_keys = OFF');
  await file.withTransactionAsync(() =>
    file.execAsync(`${steps.slice(applied).join(';\n')};\nPRAGMA user_version = ${steps.length}`),
  );
}
