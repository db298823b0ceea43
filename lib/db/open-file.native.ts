import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_NAME } from './status';

/** A commit that the user was told of must outlast a flat battery too. */
export const JOURNAL_PRAGMAS = 'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL';

export const openFile = (): Promise<SQLiteDatabase> => openDatabaseAsync(DATABASE_NAME);
