import { currentSession, useSession } from '@/lib/api/session';
import { navigation, openScreen } from '@/lib/common/navigation';
import { useNetwork } from '@/lib/device/network';

import { revokeTokens } from './revoke';

/** A sign-out made offline reaches the backend later. If this try fails too, the next one carries on. */
const finishSignOuts = (): void => void revokeTokens().catch(() => undefined);

/** Loads the session, and goes to Sign-in whenever the backend turns its token down. */
export function followSession(): void {
  void currentSession();
  finishSignOuts();
  useNetwork.subscribe(({ online }) => online && finishSignOuts());
  useSession.subscribe((state, before) => {
    if (!state.rejected || before.rejected || !navigation.isReady()) return;
    // A retry in the background must not cut off someone who is speaking. Their card will ask instead.
    if (navigation.getCurrentRoute()?.name !== 'Capture') openScreen('SignIn');
  });
}
