import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Inline } from '@/components/ui/stack';
import { commit } from '@/lib/common/commit';
import { commitPlaceList } from '@/lib/tasks/actions';
import { createList, deleteList, listNameError, renameList, type TaskList } from '@/lib/tasks/lists';

import { MoveButtons } from './drag-list';

type Props = { list?: TaskList; lists: TaskList[]; onClose: () => void };

/** Makes a list or, given one, renames, moves or deletes it. */
export function ListSheet({ list, lists, onClose }: Props): ReactNode {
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
  const remove = ({ id, name: oldName }: TaskList): Promise<void> =>
    finish((tx) => deleteList(tx, id), `Deleted “${oldName}”. Its tasks are in Inbox.`);
  return (
    <Sheet
      title={list ? 'Edit list' : 'New list'}
      onClose={onClose}
      footer={
        <Inline gap="xs">
          {list && <MoveButtons items={lists.slice(1)} id={list.id} onPlace={commitPlaceList} />}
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
