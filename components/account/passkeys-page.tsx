import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Banner, EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useLoaded } from '@/components/ui/use-loaded';
import { addPasskey } from '@/lib/account/passkeys';
import { authClient } from '@/lib/api/auth-client';
import { confirmDanger } from '@/lib/common/ask';
import { formatWhen } from '@/lib/common/format';
import { toWallTime, useToday } from '@/lib/device/clock';
import { authenticator } from '@/lib/device/passkeys';

async function remove(id: string): Promise<void> {
  if (await confirmDanger('Remove this passkey?', 'You can still sign in with an email code.', 'Remove'))
    await authClient.removePasskey(id);
}

export function PasskeysPage(): ReactNode {
  const { value: passkeys, busy, error, reloadAfter } = useLoaded(() => authClient.passkeys());
  const today = useToday();
  return (
    <Page title="Passkeys">
      {!!error && (
        <Banner
          tone="error"
          text={error}
          action={passkeys ? undefined : { label: 'Try again', onPress: () => reloadAfter() }}
        />
      )}
      {!passkeys && !error && <Txt kind="detail">Loading…</Txt>}
      {passkeys?.length === 0 && (
        <EmptyState
          icon="fingerprint"
          title="No passkeys yet"
          text="With one, your face, finger or screen lock signs you in."
        />
      )}
      {!!passkeys?.length && (
        <RowCard>
          {passkeys.map(({ id, createdAt }) => (
            <Row
              key={id}
              icon="fingerprint"
              title="Passkey"
              detail={`Added: ${formatWhen(toWallTime(createdAt), today)}`}
              end={
                <IconButton
                  label="Remove passkey"
                  icon="delete-outline"
                  onPress={() => reloadAfter(() => remove(id))}
                />
              }
            />
          ))}
        </RowCard>
      )}
      {authenticator.isSupported() ? (
        <Button label="Add a passkey" disabled={busy} onPress={() => reloadAfter(addPasskey)} />
      ) : (
        <Banner text="This device cannot make passkeys." />
      )}
    </Page>
  );
}
