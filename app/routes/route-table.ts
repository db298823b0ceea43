import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { Routes } from '@/lib/common/navigation';

export type Route<Params> = {
  /** The web address and link path. A screen without one cannot be opened by a link. */
  path?: string;
  /** Modules load on first use, so a screen costs nothing until this is called. */
  render: (params: Params) => ReactNode;
  options?: NativeStackNavigationOptions;
};

export type RouteTable = { [Name in keyof Routes]?: Route<Routes[Name]> };
