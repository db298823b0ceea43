import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { Button, IconButton } from '@/components/ui/button';
import { CardSlice, RowCard } from '@/components/ui/card';
import { Check } from '@/components/ui/check';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Column, Inline } from '@/components/ui/stack';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { commit } from '@/lib/common/commit';
import { showToast } from '@/lib/common/toast';
import { feel } from '@/lib/device/haptics';
import { newId } from '@/lib/device/ids';
import { commitDelete, commitSkip } from '@/lib/tasks/actions';
import { editsBetween, isSavable, saveForm, titleError, type SubtaskDraft, type TaskForm } from '@/lib/tasks/form';
import type { TypedTask } from '@/lib/tasks/quick-add';

import { DragList, MoveButtons } from './drag-list';
import { LineInput } from './line-input';
import { SubtaskDraftRow, SubtaskSheet } from './subtask-draft-row';
import { SubtaskEntry, useSubtaskEntry } from './subtask-entry';
import { TaskSettings } from './task-settings';

const draftsOf = (typed: TypedTask[]): SubtaskDraft[] =>
  typed.map(({ title, dueAt }) => ({ id: newId(), title, done: false, dueAt: dueAt ?? null }));

/** `stored` is live: a field that the user has not edited follows changes made elsewhere. */
export function TaskEditor({ id, stored }: { id?: string; stored: TaskForm }): ReactNode {
  const [edits, setEdits] = useState<Partial<TaskForm>>({});
  const [openSubtaskId, setOpenSubtaskId] = useState<string>();
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  // Edited subtasks are compared with those that the edit started from, not with later changes to them.
  const [startingSubtasks, setStartingSubtasks] = useState(stored.subtasks);
  if (!edits.subtasks && startingSubtasks !== stored.subtasks) setStartingSubtasks(stored.subtasks);
  const before = { ...stored, subtasks: startingSubtasks };
  const form = { ...before, ...edits };
  const { subtasks } = form;
  const change = (next: Partial<TaskForm>): void => setEdits((last) => ({ ...last, ...next }));
  const entry = useSubtaskEntry(async (typed) => {
    change({ subtasks: [...subtasks, ...draftsOf(typed)] });
    return true;
  });
  const edited = Object.keys(editsBetween(before, form)).length > 0 || entry.tasks.length > 0;
  const close = useLeaveGuard(edited);

  const changeSubtask = (subtaskId: string, next: Partial<SubtaskDraft>): void =>
    change({ subtasks: subtasks.map((subtask) => (subtask.id === subtaskId ? { ...subtask, ...next } : subtask)) });
  function placeSubtask(subtaskId: string, afterId: string | null): void {
    const order = subtasks.filter((subtask) => subtask.id !== subtaskId);
    const moved = subtasks.filter((subtask) => subtask.id === subtaskId);
    order.splice(order.findIndex((subtask) => subtask.id === afterId) + 1, 0, ...moved);
    change({ subtasks: order });
  }

  async function finish(write: () => Promise<boolean>): Promise<void> {
    setBusy(true);
    if (!(await write())) return setBusy(false);
    feel('saved');
    close();
  }
  function save(): void {
    if (busy) return;
    if (id && !edited) return close();
    // A subtask that is still being typed counts too.
    const whole = { ...form, subtasks: [...subtasks, ...draftsOf(form.parent ? [] : entry.tasks)] };
    setTried(true);
    if (!isSavable(whole)) return showToast({ message: 'Not saved: a field needs correcting.', tone: 'error' });
    void finish(() => commit((tx) => saveForm(tx, id, before, whole), `Saved “${form.title.trim()}”`));
  }

  const header = (
    <Column style={styles.header}>
      <Field label="Title" hideLabel error={tried || form.title.trim() ? titleError(form.title) : undefined}>
        <RowCard>
          <Inline gap="xs" style={styles.line}>
            <Check label="Completed" checked={form.done} onChange={(done) => change({ done })} />
            <LineInput
              label="Title"
              placeholder="What needs doing?"
              large
              autoFocus={!id}
              value={form.title}
              onChangeText={(title) => change({ title })}
              onSubmit={Keyboard.dismiss}
            />
          </Inline>
          <Inline gap="xs" style={styles.line}>
            <Column style={styles.icon}>
              <Icon name="notes" />
            </Column>
            <LineInput
              label="Notes"
              placeholder="Notes"
              value={form.notes}
              onChangeText={(notes) => change({ notes })}
            />
          </Inline>
        </RowCard>
      </Field>
    </Column>
  );
  const footer = (
    <Column gap="lg">
      {!form.parent && (
        <CardSlice first={!subtasks.length} last>
          <SubtaskEntry entry={entry} />
        </CardSlice>
      )}
      <TaskSettings id={id} form={form} onChange={change} />
    </Column>
  );
  const task = id ? { id, title: stored.title } : undefined;
  const openSubtask = subtasks.find((subtask) => subtask.id === openSubtaskId);
  return (
    <Page
      title={!id ? 'New task' : stored.parent ? 'Subtask' : 'Task'}
      scroll={false}
      actions={
        task && (
          <IconButton
            label="Delete task"
            icon="delete-outline"
            disabled={busy}
            onPress={() => finish(() => commitDelete([task]))}
          />
        )
      }
      footer={
        <Inline>
          {task && stored.repeat && !stored.done && !edited && (
            <Button
              look="neutral"
              label="Skip this one"
              grow
              disabled={busy}
              onPress={() => finish(() => commitSkip(task))}
            />
          )}
          <Button label="Save" grow disabled={busy} onPress={save} />
        </Inline>
      }
    >
      <DragList
        items={subtasks}
        initialNumToRender={30}
        onPlace={placeSubtask}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderRow={(subtask, { first }) => (
          <CardSlice first={first} last={false}>
            <SubtaskDraftRow
              subtask={subtask}
              onChange={(next) => changeSubtask(subtask.id, next)}
              onOpen={() => setOpenSubtaskId(subtask.id)}
            />
          </CardSlice>
        )}
      />
      {openSubtask && (
        <SubtaskSheet
          subtask={openSubtask}
          moveButtons={<MoveButtons items={subtasks} id={openSubtask.id} onPlace={placeSubtask} />}
          onChange={(next) => changeSubtask(openSubtask.id, next)}
          onRemove={() => change({ subtasks: subtasks.filter((subtask) => subtask !== openSubtask) })}
          onClose={() => setOpenSubtaskId(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: theme.space.lg },
  line: { alignItems: 'flex-start', padding: theme.space.xs, paddingRight: theme.space.md },
  icon: { width: theme.size.touch, height: theme.size.touch, alignItems: 'center', justifyContent: 'center' },
}));
