import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/fields/text-field';
import { Button, IconButton } from '@/components/ui/button';
import { Check } from '@/components/ui/check';
import { Sheet } from '@/components/ui/sheet';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { formatWhen } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { titleError, type SubtaskDraft } from '@/lib/tasks/form';

import { DragHandle } from './drag-list';
import { DueFields } from './due-fields';

type Props = { subtask: SubtaskDraft; onChange: (change: Partial<SubtaskDraft>) => void };

export function SubtaskDraftRow({ subtask, onChange, onOpen }: Props & { onOpen: () => void }): ReactNode {
  const today = useToday();
  const error = titleError(subtask.title);
  return (
    <Inline gap="xs" style={styles.row}>
      <Check label={subtask.title} checked={subtask.done} onChange={(done) => onChange({ done })} />
      <Tap style={styles.text} onPress={onOpen}>
        <Txt color={subtask.done ? 'textSoft' : 'text'}>{subtask.title}</Txt>
        {!!subtask.dueAt && <Txt kind="detail">{formatWhen(subtask.dueAt, today)}</Txt>}
        {!!error && (
          <Txt kind="detail" color="danger" role="alert">
            {error}
          </Txt>
        )}
      </Tap>
      <DragHandle />
    </Inline>
  );
}

type SheetProps = Props & { moveButtons: ReactNode; onRemove: () => void; onClose: () => void };

export function SubtaskSheet({ subtask, moveButtons, onChange, onRemove, onClose }: SheetProps): ReactNode {
  return (
    <Sheet
      title="Subtask"
      onClose={onClose}
      footer={
        <Inline gap="xs">
          <IconButton label="Delete subtask" icon="delete-outline" color="danger" onPress={onRemove} />
          {moveButtons}
          <Button label="Done" grow onPress={onClose} />
        </Inline>
      }
    >
      <TextField
        label="Subtask title"
        hideLabel
        wrap
        value={subtask.title}
        error={titleError(subtask.title)}
        onChangeText={(title) => onChange({ title })}
      />
      <DueFields value={subtask.dueAt} onChange={(dueAt) => onChange({ dueAt })} />
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.space.xs },
  text: { flex: 1, paddingVertical: theme.space.xs },
}));
