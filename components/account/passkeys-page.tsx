import { dayOf, type Passkey } from '@voice-planner/language';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Banner, EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { useAction } from '@/components/ui/use-action';
import { addPasskey } from '@/lib/account/passkeys';
import { authClient } from '@/lib/api/auth-client';
import { confirmDanger } from '@/lib/common/ask';
import { formatCalendar } from '@/lib/common/format';
import { toWallTime } from '@/lib/device/clock';
import { authenticator } from '@/lib/device/passkeys';

async function remove(id: string): Promise<void> {
  if (await confirmDanger('Remove this passkey?', 'You can still sign in with an email code.', 'Remove'))
    await authClient.removePasskey(id);
}

export function PasskeysPage(): ReactNode {
  const [passkeys, setPasskeys] = useState<Passkey[]>();
  const { busy, error, run } = useAction();
  const reloadAfter = (change?: () => Promise<void>): void =>
    run(async () => {
      await change?.();
      setPasskeys(await authClient.passkeys());
    });
  const load = useEffectEvent(() => reloadAfter());
  useEffect(() => load(), []);

  return (
    <Page title="Passkeys">
      {!!error && (
        <Banner
          tone="error"
          text={error}
          action={passkeys ? undefined : { label: 'Try again', onPress: () => reloadAfter() }}
        />
      )}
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
              title={`Added ${formatCalendar(dayOf(toWallTime(createdAt)), { year: 'numeric', month: 'short', day: 'numeric' })}`}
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
