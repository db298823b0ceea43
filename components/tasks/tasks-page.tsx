import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page, useListPadding } from '@/components/ui/page';
import { useQuery } from '@/lib/db';
import { INBOX_ID } from '@/lib/db/schema';
import { listedTasks } from '@/lib/tasks/queries';

import { TaskRow } from './task-row';

export function TasksPage(): ReactNode {
  const tasks = useQuery(listedTasks, 100, INBOX_ID);
  const padding = useListPadding();
  return (
    <Page title="Inbox" scroll={false}>
      {tasks && (
        <FlashList
          data={tasks}
          contentContainerStyle={padding}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <EmptyState icon="inbox" title="Inbox is clear" text="Tap the mic and say what needs doing." />
          }
          renderItem={({ item, index }) => (
            <CardSlice first={index === 0} last={index === tasks.length - 1}>
              <TaskRow task={item} />
            </CardSlice>
          )}
        />
      )}
    </Page>
  );
}
