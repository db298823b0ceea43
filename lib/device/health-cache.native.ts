import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SymptomCache, SymptomSample } from './health-types';

/**
 * Health data must stay out of backups, and no backup takes the cache directory. The system may
 * empty that directory at any time, so the file is opened anew for each use.
 */
async function withCache<T>(work: (file: SQLiteDatabase) => Promise<T>): Promise<T> {
  const file = await openDatabaseAsync('symptoms.db', { useNewConnection: true }, Paths.cache.uri);
  try {
    await file.execAsync(`PRAGMA secure_delete = ON; CREATE TABLE IF NOT EXISTS symptom_samples
      (id TEXT PRIMARY KEY, type TEXT NOT NULL, severity TEXT NOT NULL, start TEXT NOT NULL, "end" TEXT NOT NULL)`);
    return await work(file);
  } finally {
    await file.closeAsync();
  }
}

export const symptomCache: SymptomCache = {
  load: () => withCache((file) => file.getAllAsync<SymptomSample>('SELECT * FROM symptom_samples')),
  replace: (samples) =>
    withCache((file) =>
      file.withTransactionAsync(async () => {
        await file.execAsync('DELETE FROM symptom_samples');
        await file.runAsync(
          `INSERT OR REPLACE INTO symptom_samples SELECT value ->> 'id', value ->> 'type', value ->> 'severity',
            value ->> 'start', value ->> 'end' FROM json_each(?)`,
          JSON.stringify(samples),
        );
      }),
    ),
};
