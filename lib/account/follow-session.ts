import { currentSession, useSession } from '@/lib/api/session';
import { navigation, openScreen } from '@/lib/common/navigation';

/** Loads the session, and goes to Sign-in whenever the backend turns its token down. */
export function followSession(): () => void {
  void currentSession();
  return useSession.subscribe((state, before) => {
    if (state.rejections > before.rejections && navigation.isReady()) openScreen('SignIn');
  });
}
