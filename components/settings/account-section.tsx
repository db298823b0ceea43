import type { ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { deleteAccount, signOut } from '@/lib/account/sign-out';
import { useSession } from '@/lib/api/session';
import { showError } from '@/lib/common/errors';
import { openScreen } from '@/lib/common/navigation';

export function AccountSection(): ReactNode {
  const email = useSession(({ session }) => session?.user.email);
  return (
    <Section title="Account">
      {email ? (
        <RowCard>
          <Row icon="person-outline" title={email} />
          <Row icon="fingerprint" title="Passkeys" onPress={() => openScreen('Passkeys')} />
          <Row icon="logout" title="Sign out" end={null} onPress={() => signOut().catch(showError)} />
          <Row
            icon="person-off"
            title="Delete account"
            danger
            end={null}
            onPress={() => deleteAccount().catch(showError)}
          />
        </RowCard>
      ) : (
        <RowCard>
          <Row icon="login" title="Sign in" detail="AI parsing needs sign-in." onPress={() => openScreen('SignIn')} />
        </RowCard>
      )}
    </Section>
  );
}
