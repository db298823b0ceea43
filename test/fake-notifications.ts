import { Platform } from 'react-native';

// Stands in for expo-notifications, with each platform's limits. Notifications fire on jest's clock.
// Import it before anything that reaches the notifier.

const ios = Platform.OS === 'ios';
const IOS_LIMIT = 64;

const initial = () => ({
  permission: 'granted',
  /** What the user answers when asked. */
  answer: 'granted',
  prompts: 0,
  /** How late an inexact Android alarm comes. */
  delayMs: 0,
  pending: new Map(),
  delivered: new Map(),
  fired: [],
  listeners: new Set(),
  lastResponse: null,
});

// Channels and categories belong to the install, so they outlast a reset.
export const phoneNotifications = { ...initial(), channels: new Map(), categories: new Map() };
const phone = phoneNotifications;

function cancel(id) {
  clearTimeout(phone.pending.get(id)?.timer);
  phone.pending.delete(id);
}

export function resetNotifications() {
  [...phone.pending.keys()].forEach(cancel);
  Object.assign(phone, initial());
}

/** The user taps a delivered notification, or one of its buttons. */
export function respondTo(id, button) {
  const notification = phone.delivered.get(id);
  const buttons = phone.categories.get(notification.request.content.categoryIdentifier) ?? [];
  const action = button && buttons.find(({ buttonTitle }) => buttonTitle.startsWith(button));
  if (ios || !button) phone.delivered.delete(id);
  if (action && !action.options.opensAppToForeground && !phone.listeners.size) return undefined;
  const response = {
    notification,
    actionIdentifier: button ? action.identifier : 'expo.modules.notifications.actions.DEFAULT',
  };
  phone.lastResponse = response;
  phone.listeners.forEach((listener) => listener(response));
  return response;
}

function fire(request) {
  phone.pending.delete(request.identifier);
  if (phone.permission !== 'granted') return;
  const notification = { request, date: Date.now() };
  phone.delivered.set(request.identifier, notification);
  phone.fired.push({ ...request.content, at: new Date().toISOString() });
}

const getPermissionsAsync = async () => ({
  // Android 13 says "denied" before it has asked.
  status: !ios && phone.permission === 'undetermined' ? 'denied' : phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});

const mockLibrary = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (phone.handler = handler),
  setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  getNotificationChannelAsync: async (id) => phone.channels.get(id) ?? null,
  setNotificationCategoryAsync: async (id, buttons) => void phone.categories.set(id, buttons),
  getPermissionsAsync,
  async requestPermissionsAsync() {
    phone.prompts += 1;
    if (phone.permission === 'undetermined' && (ios || phone.channels.size)) phone.permission = phone.answer;
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    const wait = request.trigger.date - Date.now();
    if (wait <= 0 && ios) throw new Error('time interval must be greater than 0');
    if (!ios && !phone.channels.has(request.trigger.channelId)) throw new Error('no such channel');
    cancel(request.identifier);
    if (wait <= 0 || (ios && phone.pending.size >= IOS_LIMIT)) return;
    // A timer of more than 24 days would fire at once.
    const timer = wait < 2 ** 31 ? setTimeout(fire, wait + phone.delayMs, request) : undefined;
    phone.pending.set(request.identifier, { ...request, timer });
  },
  cancelScheduledNotificationAsync: async (id) => cancel(id),
  getAllScheduledNotificationsAsync: async () =>
    [...phone.pending.values()].map(({ identifier, content }) => ({ identifier, content })),
  getPresentedNotificationsAsync: async () => [...phone.delivered.values()],
  dismissNotificationAsync: async (id) => void phone.delivered.delete(id),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
jest.mock('expo-notifications', () => mockLibrary);
