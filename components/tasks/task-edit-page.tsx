import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { useQuery } from '@/lib/db';
import { blankForm, loadForm } from '@/lib/tasks/form';

import { TaskEditor } from './task-editor';

function StoredTask({ id }: { id: string }): ReactNode {
  const latest = useQuery(loadForm, id);
  // An editor that has opened outlives its task, so that no typed text vanishes with it.
  const [lastSeen, setLastSeen] = useState(latest);
  if (latest && latest !== lastSeen) setLastSeen(latest);
  return lastSeen ? (
    <TaskEditor id={id} stored={lastSeen} />
  ) : (
    <Page title="Task">
      {latest === null && (
        <EmptyState icon="search-off" title="This task is gone" text="Look for it in Recently deleted, under Tasks." />
      )}
    </Page>
  );
}

export function TaskEditPage({ id, listId }: { id?: string; listId?: string }): ReactNode {
  return id ? <StoredTask id={id} /> : <TaskEditor stored={blankForm(listId)} />;
}
