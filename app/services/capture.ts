import { watchKnownNames } from '@/lib/capture/known-names';
import { interruptListening } from '@/lib/capture/listening';
import { useDatabaseStatus } from '@/lib/db';
import { watchShortcut } from '@/lib/shortcut/press';

export function startCaptureServices(): void {
  watchShortcut();
  watchKnownNames();
  // The notice about a database that cannot be used covers the screen, and nothing listens out of sight.
  useDatabaseStatus.subscribe(({ status }) => status !== 'open' && status !== 'opening' && interruptListening());
}
