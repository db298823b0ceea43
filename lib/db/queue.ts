import { connect, type Connection } from './connection';
import { NewerDatabaseError } from './migrate';
import { useDatabaseStatus } from './status';

let connection: Promise<Connection> | undefined;
let tail: Promise<unknown> = Promise.resolve();

async function open(): Promise<Connection> {
  try {
    const opened = await connect();
    useDatabaseStatus.setState({ status: 'open' });
    return opened;
  } catch (error) {
    useDatabaseStatus.setState({ status: error instanceof NewerDatabaseError ? 'too-new' : 'unreadable' });
    throw error;
  }
}

/** Runs work on the one connection, in turn. Work that queued more work would wait for itself. */
export function enqueue<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
  const opened = (connection ??= open());
  const result = Promise.all([opened, tail]).then(([ready]) => work(ready));
  tail = result.catch(() => undefined);
  return result;
}
