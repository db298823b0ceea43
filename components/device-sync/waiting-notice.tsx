import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/notice';
import { countOf } from '@/lib/common/format';
import { useSyncStatus } from '@/lib/device-sync/status';
import { syncDevice } from '@/lib/device-sync/sync';

import { settingsAction } from './settings-action';

export function WaitingNotice(): ReactNode {
  const waiting = useSyncStatus((status) => status.waiting);
  const denied = useSyncStatus(({ event, task }) => event?.access === 'denied' || task?.access === 'denied');
  if (!waiting) return null;
  return (
    <Banner
      tone="warning"
      text={`${countOf(waiting, 'change is', 'changes are')} saved here, but not yet synced to the device.`}
      action={denied ? settingsAction : { label: 'Try again', onPress: syncDevice }}
    />
  );
}
