import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { openScreen, type TabRoutes } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { INBOX_ID } from '@/lib/db/schema';
import { allLists } from '@/lib/tasks/lists';
import { listedTasks } from '@/lib/tasks/queries';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

import { ListEnd } from './list-end';
import { ListSwitcher } from './list-switcher';
import { QuickAdd } from './quick-add';
import { TaskBrowser } from './task-browser';

export function TasksPage(): ReactNode {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Tasks'>>();
  const asked = useRoute<RouteProp<TabRoutes, 'Tasks'>>().params?.listId;
  // The tab bar asks for no list, and a look at Today must not lose a shopper's place.
  const [wanted, setWanted] = useState(asked ?? INBOX_ID);
  if (asked && asked !== wanted) setWanted(asked);
  const lists = useQuery(allLists);
  const list = lists?.find(({ id }) => id === wanted);
  const listId = lists && !list ? INBOX_ID : wanted;
  const pages = useTaskPages(listedTasks, listId);
  return (
    <TaskBrowser
      title="Tasks"
      listId={listId}
      pages={pages}
      extras={['plan', 'goal']}
      actions={
        <>
          <IconButton label="Search tasks" icon="search" onPress={() => openScreen('TaskSearch')} />
          <IconButton label="Upcoming" icon="date-range" onPress={() => openScreen('Upcoming')} />
        </>
      }
      top={
        <>
          <ListSwitcher
            lists={lists ?? []}
            currentId={listId}
            onChoose={(id) => navigation.setParams({ listId: id })}
          />
          <QuickAdd listId={listId} />
        </>
      }
      empty={
        <EmptyState
          icon={listId === INBOX_ID ? 'inbox' : 'task-alt'}
          title={`${list?.name ?? 'Inbox'} is clear`}
          text="Type “dentist fri 3pm” above, or tap the mic and say what needs doing."
        />
      }
      end={<ListEnd listId={listId} />}
    />
  );
}
