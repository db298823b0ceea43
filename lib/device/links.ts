import { getLinkingURL, openURL } from 'expo-linking';

export type Links = {
  captureUrl(): string;
  open(url: string): Promise<unknown>;
  /**
   * Reports the link that launched the app and each later one, for as long as the app runs. `onOpened` is
   * for a launch by the app's icon. A reload or a return from Recents is neither.
   */
  watch(listener: { wants(url: string): boolean; onLink(url: string): void; onOpened(): void }): void;
};

type NavigateEvent = Event & { navigationType: string; destination: { url: string; sameDocument: boolean } };

export const links: Links = {
  captureUrl: () => `${location.origin}/capture`,
  open: openURL,
  watch({ wants, onLink, onOpened }) {
    // The navigator marks each history entry that it has shown, and a reload or Back brings the mark along.
    const fresh = history.state === null;
    const url = getLinkingURL() ?? '';
    if (wants(url)) {
      // The navigator starts on Today, and the link's words leave the address bar.
      history.replaceState({}, '', '/');
      if (fresh) onLink(url);
    } else if (fresh && location.pathname === '/') onOpened();

    // Where the browser has the Navigation API, a link followed inside the page needs no new load.
    (window as { navigation?: EventTarget }).navigation?.addEventListener('navigate', (event) => {
      const { navigationType, destination } = event as NavigateEvent;
      const followed = navigationType === 'push' || navigationType === 'replace';
      if (!followed || destination.sameDocument || !event.cancelable) return;
      if (new URL(destination.url).origin !== location.origin || !wants(destination.url)) return;
      event.preventDefault();
      // The navigator writes history too, which must not happen inside this event.
      queueMicrotask(() => onLink(destination.url));
    });
  },
};
