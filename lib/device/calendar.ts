import { absentStore, type DeviceCalendar, type DeviceStore, type ReminderItem } from './calendar-types';

// A page can reach neither the device's calendar nor its reminders.
export const deviceCalendar: DeviceCalendar = absentStore;
export const deviceReminders: DeviceStore<ReminderItem> = absentStore;
