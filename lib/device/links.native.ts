import { addEventListener, clearInitialURL, getLinkingURL, openURL } from 'expo-linking';

import addresses from '@/constants/links.json';

import { onForeground } from './foreground';
import type { Links } from './links';

export const links: Links = {
  captureUrl: () => addresses.capture,
  open: openURL,
  watch({ wants, onLink, onOpened }) {
    function take(url: string | null): void {
      if (!url) return;
      // The library would hand out the same link for ever.
      clearInitialURL();
      // Android's activity marks a launch from the icon, since JavaScript cannot tell it from Recents.
      if (url === addresses.opened) onOpened();
      else if (wants(url)) onLink(url);
    }
    addEventListener('url', ({ url }) => take(url));
    // Android can make a new activity for a running app, and its link then comes with no event.
    onForeground(() => take(getLinkingURL()));
    take(getLinkingURL());
  },
};
