import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Field } from '@/components/fields/field';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { linesError, linesOf } from '@/lib/tasks/lines';

import { LineInput } from './line-input';

type Props = { text: string; onChangeText: (text: string) => void; onAdd: (titles: string[]) => void };

/** The row where subtasks are typed one after another, or pasted a line each. */
export function SubtaskEntry({ text, onChangeText, onAdd }: Props): ReactNode {
  const titles = linesOf(text);
  const error = linesError(titles);
  function add(): void {
    if (titles.length && !error) onAdd(titles);
  }
  return (
    <Inline gap="xs" style={styles.row}>
      <Column style={styles.plus}>
        <Icon name="add" color="accentText" />
      </Column>
      <Column grow>
        <Field label="Add a subtask" hideLabel error={error}>
          <Inline>
            <LineInput
              label="Add a subtask"
              placeholder="Add a subtask"
              returnKeyType="next"
              value={text}
              onChangeText={onChangeText}
              onSubmit={add}
            />
          </Inline>
        </Field>
      </Column>
      {titles.length > 0 && <IconButton label="Add subtask" icon="keyboard-return" color="accentText" onPress={add} />}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { padding: theme.space.xs },
  plus: { width: theme.size.touch, alignItems: 'center' },
}));
