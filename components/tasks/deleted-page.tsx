import { FlashList } from '@shopify/flash-list';
import { dayOf, daysBetween } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page, useListPadding } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { confirmDanger } from '@/lib/common/ask';
import { commit } from '@/lib/common/commit';
import { countOf } from '@/lib/common/format';
import { toWallTime, useToday } from '@/lib/device/clock';
import { DAYS_IN_TRASH, deletedTasks, emptyTrash, restoreTask } from '@/lib/tasks/trash';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

async function askToEmpty(): Promise<void> {
  if (await confirmDanger('Delete these for good?', 'They will no longer be kept here.', 'Delete for good'))
    await commit(emptyTrash, 'Emptied Recently deleted');
}

export function DeletedPage(): ReactNode {
  const { tasks, loadMore } = useTaskPages(deletedTasks);
  const today = useToday();
  const padding = useListPadding();
  const daysLeft = (deletedAt: string): number => DAYS_IN_TRASH - daysBetween(dayOf(toWallTime(deletedAt)), today);
  return (
    <Page
      title="Deleted"
      scroll={false}
      actions={!!tasks?.length && <Button look="plain" label="Empty" onPress={askToEmpty} />}
    >
      {tasks && (
        <FlashList
          data={tasks}
          keyExtractor={({ id }) => id}
          contentContainerStyle={padding}
          onEndReached={loadMore}
          ListEmptyComponent={
            <EmptyState
              icon="delete-outline"
              title="Nothing deleted lately"
              text={`A deleted task can be restored from here for ${DAYS_IN_TRASH} days.`}
            />
          }
          renderItem={({ item: { id, title, deletedAt }, index }) => (
            <CardSlice first={index === 0} last={index === tasks.length - 1}>
              <Row
                title={title}
                lines={2}
                detail={`${countOf(Math.max(1, deletedAt ? daysLeft(deletedAt) : 0), 'day')} left`}
                end={
                  <Button
                    look="plain"
                    label="Restore"
                    aria-label={`Restore ${title}`}
                    onPress={() => commit((tx) => restoreTask(tx, id), `Restored “${title}”`)}
                  />
                }
              />
            </CardSlice>
          )}
        />
      )}
    </Page>
  );
}
