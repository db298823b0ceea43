import { PasskeysPage } from '@/components/account/passkeys-page';
import { SignInPage } from '@/components/account/sign-in-page';
import { CurrencyPage } from '@/components/settings/currency-page';
import { RestorePage } from '@/components/settings/restore-page';
import { SettingsPage } from '@/components/settings/settings-page';
import { SupporterPage } from '@/components/settings/supporter-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    SignIn: undefined;
    Settings: undefined;
    Passkeys: undefined;
    Currency: undefined;
    Supporter: undefined;
    Restore: undefined;
  }
}

export const accountRoutes: RouteTable = {
  SignIn: { path: 'sign-in', render: () => <SignInPage /> },
  Settings: { path: 'settings', render: () => <SettingsPage /> },
  Passkeys: { path: 'settings/passkeys', render: () => <PasskeysPage /> },
  Currency: { path: 'settings/currency', render: () => <CurrencyPage /> },
  Supporter: { path: 'settings/supporter', render: () => <SupporterPage /> },
  Restore: { path: 'settings/restore', render: () => <RestorePage /> },
};
