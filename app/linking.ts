import type { LinkingOptions } from '@react-navigation/native';

import addresses from '@/constants/links.json';
import type { RouteParams } from '@/lib/common/navigation';
import { isCaptureLink } from '@/lib/shortcut/capture-link';

import { routes } from './routes';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [`${addresses.scheme}://`],
  // The shortcut's link starts listening before there is a navigator, so lib/shortcut follows it.
  filter: (url) => !isCaptureLink(url),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Tasks: 'tasks', Goals: 'goals', Calendar: 'calendar' } },
      ...Object.fromEntries(routes.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
    },
  },
};
