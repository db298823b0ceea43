import type { ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { signOut } from '@/lib/account/sign-in';
import { useSession } from '@/lib/api/session';
import { showError } from '@/lib/common/errors';
import { openScreen } from '@/lib/common/navigation';

export function SettingsPage(): ReactNode {
  const email = useSession(({ session }) => session?.user.email);
  return (
    <Page title="Settings">
      <Section title="Account">
        <RowCard>
          {email ? (
            <Row title="Sign out" detail={email} onPress={() => signOut().catch(showError)} />
          ) : (
            <Row title="Sign in" onPress={() => openScreen('SignIn')} />
          )}
        </RowCard>
      </Section>
    </Page>
  );
}
