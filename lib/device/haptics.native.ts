import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Feel } from './haptics';

const FEELS: Record<Feel, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  listening: () => impactAsync(ImpactFeedbackStyle.Heavy),
  stopped: () => impactAsync(ImpactFeedbackStyle.Soft),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  waiting: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function feel(kind: Feel): void {
  // A phone with no motor refuses, and nothing depends on it.
  FEELS[kind]().catch(() => undefined);
}
