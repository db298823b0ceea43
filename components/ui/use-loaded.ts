import { useEffect, useEffectEvent, useState } from 'react';

import { useAction } from './use-action';

type Loaded<T> = {
  value: T | undefined;
  busy: boolean;
  error: string | undefined;
  reloadAfter: (change?: () => Promise<unknown>) => void;
};

/** Something from outside the database: loaded when the screen opens, and again after each change to it. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [value, setValue] = useState<T>();
  const { busy, error, run } = useAction();
  const reloadAfter: Loaded<T>['reloadAfter'] = (change) =>
    run(async () => {
      await change?.();
      setValue(await load());
    });
  const loadFirst = useEffectEvent(() => reloadAfter());
  useEffect(() => loadFirst(), []);
  return { value, busy, error, reloadAfter };
}
