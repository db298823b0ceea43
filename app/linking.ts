import type { LinkingOptions } from '@react-navigation/native';

import type { RouteParams } from '@/lib/common/navigation';

import { routes } from './routes';

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['voiceplanner://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Tasks: 'tasks', Goals: 'goals', Calendar: 'calendar' } },
      ...Object.fromEntries(routes.flatMap(([name, { path }]) => (path ? [[name, path]] : []))),
    },
  },
};
