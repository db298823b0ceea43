import type { Access } from './access';
import { now } from './clock';
import { useNoticesInPage, type Notice, type Notifier, type Reply } from './notifier-types';

/** Timers stand still while a computer sleeps, and overflow after 24 days, so the clock is read again this often. */
const LONGEST_WAIT_MS = 30_000;
const ACCESS: Record<NotificationPermission, Access> = { granted: 'granted', denied: 'denied', default: 'unasked' };

const waiting = new Map<string, Notice>();
const systemAlerts = new Map<string, Notification>();
const listeners = new Set<(reply: Reply) => void>();
let timer: ReturnType<typeof setTimeout>;

const access = (): Access => (typeof Notification === 'undefined' ? 'unsupported' : ACCESS[Notification.permission]);

function dismiss(id: string): void {
  systemAlerts.get(id)?.close();
  systemAlerts.delete(id);
  useNoticesInPage.setState(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) }));
}

function alertOutsidePage({ id, title, body }: Notice): void {
  try {
    const alert = new Notification(title, { body, tag: id });
    alert.onclick = () => {
      window.focus();
      for (const listener of listeners) listener({ id, action: 'open' });
    };
    systemAlerts.set(id, alert);
  } catch {
    // A phone's browser allows these only from a service worker. The page still shows the reminder.
  }
}

function fireDue(): void {
  clearTimeout(timer);
  for (const notice of waiting.values()) {
    if (notice.at > now()) continue;
    waiting.delete(notice.id);
    dismiss(notice.id);
    useNoticesInPage.setState(({ notices }) => ({ notices: [...notices, notice] }));
    if (access() === 'granted' && !document.hasFocus()) alertOutsidePage(notice);
  }
  const waits = [...waiting.values()].map(({ at }) => Date.parse(at) - Date.now());
  if (waits.length) timer = setTimeout(fireDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const notifier: Notifier = {
  inPage: true,
  access: async () => access(),
  async requestAccess() {
    if (access() === 'unasked') await Notification.requestPermission();
    return access();
  },
  async schedule(id, at, title, extras) {
    waiting.set(id, { id, at, title, ...extras });
    fireDue();
  },
  cancel: async (id) => void waiting.delete(id),
  pending: async () => [...waiting.values()],
  delivered: async () => useNoticesInPage.getState().notices.map(({ id }) => id),
  dismiss: async (id) => dismiss(id),
  onReply(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
