import { OTHER_CATEGORY } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { KIND_OPTIONS } from '@/components/journal/kinds';
import { DIRECTION_OPTIONS } from '@/components/money/directions';
import { ChoiceChips, type Option } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { isSameName, type FieldName, type NameField } from '@/lib/capture/items';

import type { EditorProps, FieldSpec, ItemView } from './spec';

const optionsOf = (names: string[]): Option<string>[] =>
  [...new Set(names)].map((name) => ({ value: name, label: name }));

function choiceSpec(
  name: FieldName,
  label: string,
  options: (item: ItemView) => Option<string>[],
  chosen = (item: ItemView): unknown => item.fields[name],
): FieldSpec {
  const Editor = ({ item, choose }: EditorProps): ReactNode => (
    <ChoiceChips
      label={label}
      options={options(item)}
      value={chosen(item)}
      onChange={(value) => choose({ [name]: value })}
    />
  );
  return { label, Editor, text: (item) => options(item).find(({ value }) => value === chosen(item))?.label };
}

const categoriesOf = ({ fields, context }: ItemView): string[] => context.categories[fields.direction ?? 'expense'];

/** One of the user's lists, goals or habits, or a name for a new one. */
function nameSpec(name: NameField, label: string, icon: IconName, none?: string): FieldSpec {
  const known = ({ fields, names }: ItemView): string | undefined =>
    names[name].find((other) => isSameName(other, fields[name]));
  function Editor({ item, field, change, choose, close }: EditorProps): ReactNode {
    const isNew = !known(item) || !!item.create?.includes(name);
    const [typed, setTyped] = useState((isNew && item.fields[name]) || '');
    // A name that is still being typed is no choice yet.
    const [others] = useState(item.names[name].filter((other) => other !== none && other !== typed));
    const match = known(item);
    return (
      <>
        <ChoiceChips
          label={label}
          options={[...(none ? [{ value: '', label: none }] : []), ...optionsOf(others)]}
          value={match === none && !isNew ? '' : (match ?? typed)}
          onChange={(value) => choose({ [name]: value || undefined })}
        />
        <TextField
          {...field}
          hideLabel={false}
          label={`New ${name}`}
          autoFocus={!others.length}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            change({ [name]: text.trim() || undefined });
          }}
          onSubmitEditing={close}
        />
      </>
    );
  }
  return {
    label,
    icon,
    Editor,
    text: (item) => known(item) ?? (item.fields[name]?.trim() || (name === 'list' ? none : undefined)),
  };
}

export const CHOICE_FIELDS = {
  kind: { ...choiceSpec('kind', 'Kind', () => KIND_OPTIONS), icon: 'label-outline' },
  direction: choiceSpec('direction', 'Direction', () => DIRECTION_OPTIONS),
  category: {
    ...choiceSpec(
      'category',
      'Category',
      (item) => optionsOf(categoriesOf(item)),
      (item) => categoriesOf(item).find((name) => isSameName(name, item.fields.category)) ?? OTHER_CATEGORY,
    ),
    icon: 'label-outline',
  },
  type: choiceSpec('type', 'Kind', () => [
    { value: 'check', label: 'Check off' },
    { value: 'count', label: 'Count' },
  ]),
  action: choiceSpec('action', 'Change', () => [
    { value: 'complete', label: 'Mark as done' },
    { value: 'reschedule', label: 'Move' },
    { value: 'plan', label: 'Plan' },
  ]),
  list: nameSpec('list', 'List', 'list', 'Inbox'),
  goal: nameSpec('goal', 'Goal', 'flag', 'No goal'),
  habit: nameSpec('habit', 'Habit', 'task-alt'),
} satisfies Record<string, FieldSpec>;
