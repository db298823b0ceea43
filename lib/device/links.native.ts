import { addEventListener, clearInitialURL, getLinkingURL, openURL } from 'expo-linking';

import addresses from '@/constants/links.json';

import { onForeground } from './foreground';
import type { Links } from './links';

export const links: Links = {
  captureUrl: () => addresses.capture,
  open: openURL,
  watch({ wants, onLink, onOpened }) {
    // The library holds each link before its event is sent. Taking it from there means that a press counts once,
    // however late the event comes while the app is starting.
    function take(): void {
      const url = getLinkingURL();
      if (!url) return;
      clearInitialURL();
      // Android's activity marks a launch from the icon, since JavaScript cannot tell it from Recents.
      if (url === addresses.opened) onOpened();
      else if (wants(url)) onLink(url);
    }
    addEventListener('url', take);
    // Android can make a new activity for a running app, and its link then comes with no event.
    onForeground(take);
    take();
  },
};
