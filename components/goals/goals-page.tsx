import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { useQuery } from '@/lib/db';
import { openGoals } from '@/lib/goals/goals';

export function GoalsPage(): ReactNode {
  const goals = useQuery(openGoals);
  return (
    <Page title="Goals">
      {goals?.length ? (
        goals.map(({ id, name }) => <Row key={id} title={name} />)
      ) : (
        <EmptyState icon="flag" title="No goals yet" />
      )}
    </Page>
  );
}
