/**
 * Wraps a job that brings something up to date, so that its runs never overlap. Calls made
 * during a run share one more run after it.
 */
export function inTurn(job: () => Promise<void>): () => Promise<void> {
  let latest: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    next ??= latest.then(() => {
      next = undefined;
      return job();
    });
    latest = next.catch(() => undefined);
    return next;
  };
}
