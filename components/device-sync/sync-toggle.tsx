import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/card';
import { Banner } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { showError } from '@/lib/common/errors';
import type { SyncKind } from '@/lib/device-sync/kinds';
import { obstacleTo, useSyncStatus } from '@/lib/device-sync/status';
import { connectStore } from '@/lib/device-sync/sync';

import { settingsAction } from './settings-action';

const TITLES: Record<SyncKind, string> = { event: 'Sync to device calendar', task: 'Sync to device reminders' };

type Props = { kind: SyncKind; value: boolean; onChange: (value: boolean) => void };

/** Switching it on asks for access. Where nothing can be written it is disabled, with the reason below it. */
export function SyncToggle({ kind, value, onChange }: Props): ReactNode {
  const status = useSyncStatus((all) => all[kind]);
  const obstacle = obstacleTo(kind, status);
  const change = (on: boolean): void => (on ? void connectStore(kind).then(onChange, showError) : onChange(false));
  return (
    <Column gap="sm">
      <RowCard>
        <SwitchRow title={TITLES[kind]} value={value} disabled={!!obstacle && !value} onChange={change} />
      </RowCard>
      {status?.access === 'denied' && obstacle ? (
        <Banner tone="warning" text={obstacle} action={settingsAction} />
      ) : (
        !!obstacle && <Txt kind="detail">{obstacle}</Txt>
      )}
    </Column>
  );
}
