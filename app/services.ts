import { followAppearance } from '@/components/shell/appearance';
import { loadFonts } from '@/components/ui/fonts';
import { followSession } from '@/lib/account/follow-session';
import { startClock } from '@/lib/device/clock';
import { startNetworkWatch } from '@/lib/device/network';

/** Starts everything that runs beside the screens for as long as the app does. */
export function startServices(): void {
  followAppearance();
  loadFonts();
  startClock();
  startNetworkWatch();
  followSession();
}
