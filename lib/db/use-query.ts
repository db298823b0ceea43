import { useEffect, useState } from 'react';

import type { Db } from './connection';
import { watch } from './read';
import { reusing } from './reusing';

type Argument = string | number | boolean | null;

/**
 * A query's live result: `undefined` at first, then the previous result until the next is ready.
 * `query` must be a module-level function that answers plain data. A failed read goes to the nearest error boundary.
 */
export function useQuery<Args extends Argument[], T>(
  query: (db: Db, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const key = JSON.stringify(args);
  const [state, setState] = useState<{ value?: T; error?: unknown }>({});
  useEffect(
    () =>
      watch(
        (db) => query(db, ...(JSON.parse(key) as Args)),
        (fresh) => setState((before) => reusing(before, { value: fresh })),
        (error) => setState({ error }),
      ),
    [query, key],
  );
  if (state.error) throw state.error;
  return state.value;
}
