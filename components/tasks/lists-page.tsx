import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/fields/text-field';
import { Button, IconButton } from '@/components/ui/button';
import { CardSlice, RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { countOf } from '@/lib/common/format';
import { openScreen, openTab } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { INBOX_ID } from '@/lib/db/schema';
import {
  countedLists,
  createList,
  deleteList,
  listNameError,
  placeList,
  renameList,
  type CountedList,
} from '@/lib/tasks/lists';

import { DragHandle, DragList, MoveButtons } from './drag-list';

const place = (id: string, afterId: string | null): Promise<boolean> => commit((tx) => placeList(tx, id, afterId));

/** Makes a list or, given one, renames, moves or deletes it. */
function ListSheet({
  list,
  lists,
  onClose,
}: {
  list?: CountedList;
  lists: CountedList[];
  onClose: () => void;
}): ReactNode {
  const [name, setName] = useState(list?.name ?? '');
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const error = busy ? undefined : listNameError(name, lists, list?.id);
  async function finish(...write: Parameters<typeof commit>): Promise<void> {
    setBusy(true);
    if (await commit(...write)) onClose();
    else setBusy(false);
  }
  function save(): void {
    setTried(true);
    if (error || busy) return;
    if (list) void finish((tx) => renameList(tx, list.id, name));
    else void finish((tx) => createList(tx, name), `Made the list “${name.trim()}”`);
  }
  const remove = ({ id, name: oldName }: CountedList): Promise<void> =>
    finish((tx) => deleteList(tx, id), `Deleted “${oldName}”. Its tasks are in Inbox.`);
  return (
    <Sheet
      title={list ? 'Edit list' : 'New list'}
      onClose={onClose}
      footer={
        <Inline gap="xs">
          {list && <MoveButtons items={lists.slice(1)} id={list.id} onPlace={place} />}
          <Button label="Save" grow disabled={busy} onPress={save} />
        </Inline>
      }
    >
      <TextField
        label="List name"
        autoFocus={!list}
        value={name}
        error={tried || name.trim() ? error : undefined}
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {list && (
        <RowCard>
          <Row
            title="Delete list"
            detail="Its tasks move to Inbox."
            icon="delete-outline"
            danger
            end={null}
            onPress={() => remove(list)}
          />
        </RowCard>
      )}
    </Sheet>
  );
}

function ListRow({ list }: { list: CountedList }): ReactNode {
  return (
    <Row
      title={list.name}
      icon={list.id === INBOX_ID ? 'inbox' : 'list'}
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
          onPlace={place}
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
