import type { SQLiteDatabase } from 'expo-sqlite';

import type { SyncKind } from './schema';

/** The columns that decide what the phone's store should hold. */
const MIRRORED: Record<SyncKind, { table: string; columns: string[] }> = {
  event: { table: 'events', columns: ['sync_to_device', 'title', 'start_at', 'end_at', 'all_day'] },
  task: { table: 'tasks', columns: ['sync_to_device', 'title', 'notes', 'due_at', 'done', 'deleted_at'] },
};

/** Triggers fill the outbox in the write's own transaction, so Undo, cascades and every feature are covered. */
export function installDeviceOutbox(file: SQLiteDatabase): Promise<void> {
  const triggers = Object.entries(MIRRORED).flatMap(([kind, { table, columns }]) => {
    const differs = columns.map((name) => `old.${name} IS NOT new.${name}`).join(' OR ');
    return [
      ['INSERT', 'new', 'new.sync_to_device'],
      ['UPDATE', 'new', `(old.sync_to_device OR new.sync_to_device) AND (${differs})`],
      ['DELETE', 'old', 'old.sync_to_device'],
    ].map(
      ([change, row, when]) => `CREATE TEMP TRIGGER outbox_${table}_${change} AFTER ${change} ON main.${table}
        WHEN ${when} BEGIN INSERT INTO device_outbox (kind, record_id) VALUES ('${kind}', ${row}.id); END;`,
    );
  });
  return file.execAsync(triggers.join('\n'));
}
