import { ReviewPage } from '@/components/review/review-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    Review: { captureId: string };
  }
}

export const reviewRoutes: RouteTable = {
  Review: {
    path: 'review/:captureId',
    render: ({ captureId }) => <ReviewPage key={captureId} captureId={captureId} />,
    options: { animation: 'none' },
  },
};
