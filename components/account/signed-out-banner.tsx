import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/notice';
import { useSession } from '@/lib/api/session';
import { openScreen } from '@/lib/common/navigation';

export function SignedOutBanner(): ReactNode {
  const signedOut = useSession(({ session }) => session === null);
  return signedOut ? (
    <Banner
      text="Local-only mode. AI parsing needs sign-in."
      action={{ label: 'Sign in', onPress: () => openScreen('SignIn') }}
    />
  ) : null;
}
