import { startDeviceSync } from '@/lib/device-sync/sync';
import { startReminders } from '@/lib/reminders/reconcile';

export function startDeviceServices(): void {
  startReminders();
  startDeviceSync();
}
