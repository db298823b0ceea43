import { SignInPage } from '@/components/account/sign-in-page';
import { SettingsPage } from '@/components/settings/settings-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    SignIn: undefined;
    Settings: undefined;
  }
}

export const accountRoutes: RouteTable = {
  SignIn: { path: 'sign-in', render: () => <SignInPage /> },
  Settings: { path: 'settings', render: () => <SettingsPage /> },
};
