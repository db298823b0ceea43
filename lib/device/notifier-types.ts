import type { Instant } from '@voice-planner/language';
import { create } from 'zustand';

import type { Access } from './access';

export const SNOOZE_MINUTES = 10;

export type Notice = { id: string; at: Instant; title: string; body: string; withButtons: boolean };
export type Reply = { id: string; action: 'open' | 'done' | 'snooze' };

/** Local notifications. Nothing is sent to or from a server. */
export interface Notifier {
  /** True in a browser, where the page itself shows reminders, with or without permission, while it is open. */
  inPage: boolean;
  access(): Promise<Access>;
  requestAccess(): Promise<Access>;
  /** Replaces a pending notification of the same id. The buttons are Done and Snooze. */
  schedule(id: string, at: Instant, title: string, extras: Pick<Notice, 'body' | 'withButtons'>): Promise<void>;
  cancel(id: string): Promise<void>;
  pending(): Promise<Omit<Notice, 'withButtons'>[]>;
  /** The ids of those that have fired and are still on show. */
  delivered(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  /** Reports each tap or button once, also the one that started the app. */
  onReply(listener: (reply: Reply) => void): () => void;
  /** Only where the user must allow exact alarms by hand: Android 12 and later. */
  openExactAlarmSettings?: () => Promise<void>;
}

/** The reminders that the page is showing. A phone's own notification centre leaves this empty. */
export const useNoticesInPage = create<{ notices: Notice[] }>(() => ({ notices: [] }));
