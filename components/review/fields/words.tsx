import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import type { IconName } from '@/components/ui/icon';
import { countOf } from '@/lib/common/format';

import type { EditorProps, FieldSpec } from './spec';

type TextName = 'title' | 'name' | 'match' | 'unit' | 'text' | 'note' | 'notes';

function textSpec(
  name: TextName,
  label: string,
  { icon, multiline }: { icon?: IconName; multiline?: boolean } = {},
): FieldSpec {
  const Editor = ({ item, field, change, close }: EditorProps): ReactNode => (
    <TextField
      {...field}
      autoFocus
      multiline={multiline}
      wrap={!multiline}
      value={item.fields[name] ?? ''}
      onChangeText={(text) => change({ [name]: text })}
      onSubmitEditing={multiline ? undefined : close}
    />
  );
  return { label, icon, Editor, text: ({ fields }) => fields[name]?.trim() };
}

/** A list of short texts, typed into one field. */
function useTypedList(
  list: string[] | undefined,
  separator: string,
  onChange: (list: string[]) => void,
): { value: string; onChangeText: (typed: string) => void } {
  const [value, setValue] = useState(list?.join(separator) ?? '');
  function onChangeText(typed: string): void {
    setValue(typed);
    onChange(typed.split(separator.charAt(0)).flatMap((part) => part.trim() || []));
  }
  return { value, onChangeText };
}

function SubtasksEditor({ item, field, change }: EditorProps): ReactNode {
  const typed = useTypedList(item.fields.subtasks, '\n', (subtasks) => change({ subtasks }));
  return <TextField {...field} {...typed} autoFocus multiline hint="One on each line." />;
}

function TagsEditor({ item, field, change, close }: EditorProps): ReactNode {
  const typed = useTypedList(item.fields.tags, ', ', (tags) => change({ tags }));
  return (
    <TextField
      {...field}
      {...typed}
      autoFocus
      autoCapitalize="none"
      hint="Put commas between them."
      onSubmitEditing={close}
    />
  );
}

export const WORD_FIELDS = {
  title: textSpec('title', 'Title'),
  name: textSpec('name', 'Name'),
  match: textSpec('match', 'Task to change'),
  unit: textSpec('unit', 'Unit'),
  text: textSpec('text', 'Text', { multiline: true }),
  note: textSpec('note', 'Note', { icon: 'notes', multiline: true }),
  notes: textSpec('notes', 'Notes', { icon: 'notes', multiline: true }),
  subtasks: {
    label: 'Subtasks',
    icon: 'checklist',
    Editor: SubtasksEditor,
    text: ({ fields: { subtasks } }) => (subtasks?.length ? countOf(subtasks.length, 'subtask') : undefined),
  },
  tags: { label: 'Tags', icon: 'sell', Editor: TagsEditor, text: ({ fields }) => fields.tags?.join(', ') },
} satisfies Record<string, FieldSpec>;
