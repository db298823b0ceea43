import { CapturePage } from '@/components/capture/capture-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    Capture: { listen?: boolean } | undefined;
  }
}

export const captureRoutes: RouteTable = {
  Capture: {
    path: 'capture',
    render: (params) => <CapturePage listenFirst={params?.listen === true} />,
    options: { animation: 'slide_from_bottom' },
  },
};
