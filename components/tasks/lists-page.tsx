import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { CardSlice, RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { countOf } from '@/lib/common/format';
import { openScreen, openTab } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { commitPlaceList } from '@/lib/tasks/actions';
import { countedLists, type CountedList } from '@/lib/tasks/lists';

import { DragHandle, DragList } from './drag-list';
import { ListSheet } from './list-sheet';

function ListRow({ list }: { list: CountedList }): ReactNode {
  return (
    <Row
      title={list.name}
      lines={2}
      end={
        list.open > 0 && (
          <Txt kind="detail" aria-label={countOf(list.open, 'open task')} style={styles.count}>
            {list.open}
          </Txt>
        )
      }
      onPress={() => openTab('Tasks', { listId: list.id })}
    />
  );
}

export function ListsPage(): ReactNode {
  const lists = useQuery(countedLists);
  const [editing, setEditing] = useState<{ list?: CountedList }>();
  const [inbox, ...own] = lists ?? [];
  return (
    <Page title="Lists" scroll={false} footer={<Button label="New list" icon="add" onPress={() => setEditing({})} />}>
      {inbox && (
        <DragList
          items={own}
          initialNumToRender={30}
          onPlace={commitPlaceList}
          ListHeaderComponent={
            <CardSlice first last={!own.length}>
              <ListRow list={inbox} />
            </CardSlice>
          }
          renderRow={(list, { last }) => (
            <CardSlice first={false} last={last}>
              <Inline gap="none">
                <Column grow>
                  <ListRow list={list} />
                </Column>
                <IconButton label={`Edit ${list.name}`} icon="more-horiz" onPress={() => setEditing({ list })} />
                <DragHandle />
              </Inline>
            </CardSlice>
          )}
          ListFooterComponent={
            <Column style={styles.views}>
              <RowCard>
                <Row title="Completed" icon="task-alt" onPress={() => openScreen('Completed')} />
                <Row title="Recently deleted" icon="delete-outline" onPress={() => openScreen('DeletedTasks')} />
              </RowCard>
            </Column>
          }
        />
      )}
      {editing && lists && <ListSheet {...editing} lists={lists} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({ views: { paddingTop: theme.space.page }, count: { flexShrink: 0 } }));
