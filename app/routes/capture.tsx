import { CapturePage } from '@/components/capture/capture-page';
import { ShortcutPage } from '@/components/shortcut/shortcut-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    /** Open it with `startCapture`. */
    Capture: undefined;
    Shortcut: undefined;
  }
}

export const captureRoutes: RouteTable = {
  Capture: { path: 'capture', render: () => <CapturePage />, options: { animation: 'slide_from_bottom' } },
  Shortcut: { path: 'settings/shortcut', render: () => <ShortcutPage /> },
};
