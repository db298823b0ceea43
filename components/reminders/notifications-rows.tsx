import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { openSystemSettings } from '@/lib/device/system-settings';
import { allowNotifications } from '@/lib/reminders/reconcile';
import { openExactAlarmSettings, remindsInPage, useReminderStatus } from '@/lib/reminders/status';

export const IN_PAGE_ONLY = 'In a browser, reminders appear only while this page is open.';
export const MAY_BE_LATE = 'Android may remind you late unless you allow “Alarms & reminders”.';

export function NotificationsRows(): ReactNode {
  const access = useReminderStatus((status) => status.access);
  const state = access === 'granted' ? 'On' : 'Off, so reminders cannot reach you';
  return (
    <>
      <Row
        icon="notifications-none"
        title="Notifications"
        detail={remindsInPage ? IN_PAGE_ONLY : state}
        onPress={access === 'unasked' ? allowNotifications : openSystemSettings}
      />
      {openExactAlarmSettings && (
        <>
          <Divider />
          <Row icon="alarm" title="Remind on the minute" detail={MAY_BE_LATE} onPress={openExactAlarmSettings} />
        </>
      )}
    </>
  );
}
