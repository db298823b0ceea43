import { useState, type ReactNode } from 'react';

import { NotificationsRows } from '@/components/reminders/notifications-rows';
import { RowCard, Section } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { showError } from '@/lib/common/errors';
import { useQuery } from '@/lib/db';
import type { SyncKind } from '@/lib/device-sync/kinds';
import { obstacleTo, useSyncStatus } from '@/lib/device-sync/status';
import { connectStore } from '@/lib/device-sync/sync';
import { chooseTarget, chosenTarget } from '@/lib/device-sync/targets';
import { openSystemSettings } from '@/lib/device/system-settings';

import { WaitingNotice } from './waiting-notice';

const PHONE_DEFAULT = { id: null, name: 'The phone’s default', account: '' };

function TargetRow({ kind, title, icon }: { kind: SyncKind; title: string; icon: IconName }): ReactNode {
  const status = useSyncStatus((all) => all[kind]);
  const chosenId = useQuery(chosenTarget, kind);
  const [choosing, setChoosing] = useState(false);
  const obstacle = obstacleTo(kind, status);
  if (obstacle) {
    const mend = status?.access === 'denied' ? openSystemSettings : undefined;
    return <Row icon={icon} title={title} detail={obstacle} onPress={mend} />;
  }
  const targets = [PHONE_DEFAULT, ...(status?.targets ?? [])];
  const chosen = targets.find(({ id }) => id === chosenId) ?? PHONE_DEFAULT;
  return (
    <>
      <Row
        icon={icon}
        title={title}
        detail={status?.access === 'granted' ? chosen.name : 'Not connected'}
        onPress={() => connectStore(kind).then(setChoosing, showError)}
      />
      {choosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <RowCard>
            {targets.map(({ id, name, account }) => (
              <Row
                key={id ?? ''}
                title={name}
                detail={[account, id === chosen.id && 'Chosen'].filter(Boolean).join(' · ')}
                end={id === chosen.id && <Icon name="check" color="accentText" />}
                onPress={async () => (await commit((tx) => chooseTarget(tx, kind, id))) && setChoosing(false)}
              />
            ))}
          </RowCard>
          <Txt kind="detail">What is already synced stays where it is.</Txt>
        </Sheet>
      )}
    </>
  );
}

/** A section of Settings: notifications, and where synced events and tasks go. */
export function SyncSettings(): ReactNode {
  return (
    <Section title="Reminders and sync">
      <WaitingNotice />
      <RowCard>
        <NotificationsRows />
        <TargetRow kind="event" title="Calendar for synced events" icon="event" />
        <TargetRow kind="task" title="List for synced tasks" icon="checklist" />
      </RowCard>
    </Section>
  );
}
