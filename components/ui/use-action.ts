import { useRef, useState } from 'react';

import { errorText } from '@/lib/common/errors';

type Action = { busy: boolean; error: string | undefined; run: (work: () => Promise<unknown>) => void };

/** Runs one piece of slow work at a time, and keeps its failure to show. */
export function useAction(): Action {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });
  function finish(error?: string): void {
    running.current = false;
    setState({ busy: false, error });
  }
  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    work().then(
      () => finish(),
      (error: unknown) => finish(errorText(error)),
    );
  }
  return { busy: state.busy, error: state.error, run };
}
