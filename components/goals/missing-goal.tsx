import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { openTab } from '@/lib/common/navigation';

/** The page of a goal that is still loading, or is gone. */
export function MissingGoal({ loading }: { loading: boolean }): ReactNode {
  return (
    <Page title="Goal">
      {!loading && (
        <EmptyState
          icon="flag"
          title="This goal no longer exists"
          action={{ label: 'See your goals', onPress: () => openTab('Goals') }}
        />
      )}
    </Page>
  );
}
