import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { isReloadHeld } from './reload-hold';
import { DATABASE_NAME, useDatabaseStatus } from './status';

const RELOADS_KEY = 'database-reloads';
const MAX_RELOADS = 4;
const RELOAD_PAUSE_MS = 1000;
const OTHER_TAB_NOTICE_MS = 1000;

/** This page has the file to itself, which spares each query a check on it. A WAL would be replayed at every load. */
export const JOURNAL_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE';

const forever = <T>(): Promise<T> => new Promise(() => undefined);

/** The browser lets one page at a time hold the file, so a second tab waits for the first to close. */
async function takeTurn(): Promise<void> {
  const notice = setTimeout(() => useDatabaseStatus.setState({ status: 'other-tab' }), OTHER_TAB_NOTICE_MS);
  await new Promise<void>((granted) => {
    void navigator.locks.request(DATABASE_NAME, () => {
      granted();
      return forever();
    });
  });
  clearTimeout(notice);
  useDatabaseStatus.setState({ status: 'opening' });
}

function reloadSoon(): void {
  setTimeout(() => (isReloadHeld() ? reloadSoon() : location.reload()), RELOAD_PAUSE_MS);
}

export async function openFile(): Promise<SQLiteDatabase> {
  await takeTurn();
  void navigator.storage.persist();
  try {
    const file = await openDatabaseAsync(DATABASE_NAME);
    sessionStorage.removeItem(RELOADS_KEY);
    return file;
  } catch (error) {
    // The page before this one can hold the file for a few seconds, and SQLite's worker never tries twice.
    const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
    sessionStorage.setItem(RELOADS_KEY, String(reloads < MAX_RELOADS ? reloads + 1 : 0));
    if (reloads >= MAX_RELOADS) throw error;
    reloadSoon();
    return forever();
  }
}
