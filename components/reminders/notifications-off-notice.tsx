import type { ReactNode } from 'react';

import { settingsAction } from '@/components/device-sync/settings-action';
import { Banner } from '@/components/ui/notice';
import { allowNotifications, reconcile } from '@/lib/reminders/reconcile';
import { openExactAlarmSettings, remindsInPage, useExactAlarmOffer, useReminderStatus } from '@/lib/reminders/status';

import { IN_PAGE_ONLY, MAY_BE_LATE } from './notifications-rows';

/** Goes beside a reminder that is set, and says what would keep it from arriving. Nothing, when all is well. */
export function NotificationsOffNotice(): ReactNode {
  const { access, failed } = useReminderStatus();
  const exactAlarmsSeen = useExactAlarmOffer((offer) => offer.seen);
  if (remindsInPage) {
    const allow = { label: 'Allow alerts', onPress: allowNotifications };
    return <Banner text={IN_PAGE_ONLY} action={access === 'unasked' ? allow : undefined} />;
  }
  if (access === 'denied')
    return <Banner tone="warning" text="Notifications are off, so you will not be reminded." action={settingsAction} />;
  if (failed) {
    const retry = { label: 'Try again', onPress: reconcile };
    return <Banner tone="warning" text="Some reminders could not be scheduled." action={retry} />;
  }
  if (!openExactAlarmSettings || exactAlarmsSeen) return null;
  function showSetting(): void {
    useExactAlarmOffer.setState({ seen: true });
    void openExactAlarmSettings?.();
  }
  return <Banner text={MAY_BE_LATE} action={{ label: 'Allow', onPress: showSetting }} />;
}
