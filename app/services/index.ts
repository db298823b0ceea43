import { followAppearance } from '@/components/shell/appearance';
import { loadFonts } from '@/components/ui/fonts';
import { pressWithSpace } from '@/components/ui/space-key';
import { followSession } from '@/lib/account/follow-session';
import { startClock } from '@/lib/device/clock';
import { files } from '@/lib/device/files';
import { startNetworkWatch } from '@/lib/device/network';

import { startCaptureServices } from './capture';
import { startDeviceServices } from './device';
import { startReviewServices } from './review';
import { startTaskServices } from './tasks';

/** Starts everything that runs beside the screens for as long as the app does. */
export function startServices(): void {
  // First, so that a shortcut's microphone waits for nothing else.
  startCaptureServices();
  followAppearance();
  loadFonts();
  pressWithSpace();
  startClock();
  startNetworkWatch();
  followSession();
  files.clearShared();
  startReviewServices();
  startDeviceServices();
  startTaskServices();
}
