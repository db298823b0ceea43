import { connect, type Connection } from './connection';
import { isDamage } from './failures';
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

/** Damage shows only when a query reaches it. From then on nothing touches the file. */
async function unlessDamaged<T>(work: () => Promise<T>): Promise<T> {
  if (useDatabaseStatus.getState().status === 'unreadable') throw new Error('The database is damaged.');
  try {
    return await work();
  } catch (error) {
    if (isDamage(error)) useDatabaseStatus.setState({ status: 'unreadable' });
    throw error;
  }
}

/** Runs work on the one connection, in turn. Work that queued more work would wait for itself. */
export function enqueue<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
  const opened = (connection ??= open());
  const result = Promise.all([opened, tail]).then(([ready]) => unlessDamaged(() => work(ready)));
  tail = result.catch(() => undefined);
  return result;
}
