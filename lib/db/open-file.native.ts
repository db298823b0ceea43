import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DATABASE_NAME } from './status';

export const openFile = (): Promise<SQLiteDatabase> => openDatabaseAsync(DATABASE_NAME);
