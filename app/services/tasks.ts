import { showError } from '@/lib/common/errors';
import { write } from '@/lib/db';
import { useClock } from '@/lib/device/clock';
import { purgeExpiredTasks } from '@/lib/tasks/trash';

/** Clears out tasks that were deleted too long ago, at launch and as each day turns. */
export function startTaskServices(): void {
  const purge = (): void => void write(purgeExpiredTasks).catch(showError);
  purge();
  useClock.subscribe(purge);
}
