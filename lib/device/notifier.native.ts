import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Access } from './access';
import { SNOOZE_MINUTES, type Notifier, type Reply } from './notifier-types';
import { openAndroidSettings } from './system-settings.native';

const CHANNEL = 'reminders';
const WITH_BUTTONS = 'task';
/** Android drops a date that has passed by the time it arrives, and iOS rejects it. */
const SHORTEST_NOTICE_MS = 3000;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

let prepared = false;

async function prepare(): Promise<void> {
  if (prepared) return;
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  // A button that leaves the app closed would be lost if the app is not running.
  const options = { opensAppToForeground: true };
  await Notifications.setNotificationCategoryAsync(WITH_BUTTONS, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: `Snooze ${SNOOZE_MINUTES} min`, options },
  ]);
  prepared = true;
}

// Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells that from a refusal.
const accessOf = ({ status, canAskAgain }: Notifications.NotificationPermissionsStatus): Access =>
  status === 'granted' ? 'granted' : canAskAgain ? 'unasked' : 'denied';

function onReply(listener: (reply: Reply) => void): () => void {
  // The response that starts the app can come both ways.
  let previous: string | undefined;
  function report({ notification, actionIdentifier: button }: Notifications.NotificationResponse): void {
    const id = notification.request.identifier;
    const key = `${id} ${notification.date} ${button}`;
    Notifications.clearLastNotificationResponse();
    if (key === previous) return;
    previous = key;
    listener({ id, action: button === 'done' || button === 'snooze' ? button : 'open' });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const atStart = Notifications.getLastNotificationResponse();
  if (atStart) report(atStart);
  return () => subscription.remove();
}

export const notifier: Notifier = {
  inPage: false,
  async access() {
    const access = accessOf(await Notifications.getPermissionsAsync());
    if (access !== 'granted' || Platform.OS !== 'android') return access;
    // The user can switch off the channel and leave the app's permission on.
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : access;
  },
  async requestAccess() {
    // Android shows no prompt until a channel exists.
    await prepare();
    return accessOf(await Notifications.requestPermissionsAsync());
  },
  async schedule(id, at, title, { body, withButtons }) {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // iOS reports a pending date as an interval, so the instant travels in `data`.
      content: { title, body, data: { at }, sound: true, ...(withButtons && { categoryIdentifier: WITH_BUTTONS }) },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(at), Date.now() + SHORTEST_NOTICE_MS),
        channelId: CHANNEL,
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
      id: identifier,
      at: String(content.data?.at),
      title: content.title ?? '',
      body: content.body ?? '',
    })),
  delivered: async () =>
    (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onReply,
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= 31
      ? () => openAndroidSettings('REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
