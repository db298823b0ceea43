import { followAppearance } from '@/components/shell/appearance';
import { loadFonts } from '@/components/ui/fonts';
import { pressWithSpace } from '@/components/ui/space-key';
import { followSession } from '@/lib/account/follow-session';
import { watchKnownNames } from '@/lib/capture/known-names';
import { interruptListening } from '@/lib/capture/listening';
import { startRetries } from '@/lib/capture/retries';
import { showError } from '@/lib/common/errors';
import { useDatabaseStatus, write } from '@/lib/db';
import { startDeviceSync } from '@/lib/device-sync/sync';
import { startClock, useClock } from '@/lib/device/clock';
import { files } from '@/lib/device/files';
import { startNetworkWatch } from '@/lib/device/network';
import { startReminders } from '@/lib/reminders/reconcile';
import { watchShortcut } from '@/lib/shortcut/press';
import { purgeExpiredTasks } from '@/lib/tasks/trash';

function purgeDaily(): void {
  const purge = (): void => void write(purgeExpiredTasks).catch(showError);
  purge();
  useClock.subscribe(purge);
}

/** Starts everything that runs beside the screens for as long as the app does. */
export function startServices(): void {
  // First, so that a shortcut's microphone waits for nothing else.
  watchShortcut();
  watchKnownNames();
  // The notice about a database that cannot be used covers the screen, and nothing listens out of sight.
  useDatabaseStatus.subscribe(({ status }) => status !== 'open' && status !== 'opening' && interruptListening());
  followAppearance();
  loadFonts();
  pressWithSpace();
  startClock();
  startNetworkWatch();
  followSession();
  files.clearShared();
  startRetries();
  startReminders();
  startDeviceSync();
  purgeDaily();
}
