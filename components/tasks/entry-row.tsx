import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';

import { LineInput } from './line-input';
import type { TaskEntry } from './use-task-entry';

type Props = {
  label: string;
  submitLabel: string;
  entry: TaskEntry;
  /** Takes the place of the submit button while the field is empty. */
  idle?: ReactNode;
};

/** A row in which tasks are typed one after another, with its plus in line with the checkboxes around it. */
export function EntryRow({ label, submitLabel, entry, idle }: Props): ReactNode {
  const { text, error, type, add } = entry;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.plus}>
          <Icon name="add" color="accentText" />
        </View>
        <LineInput
          label={label}
          placeholder={label}
          style={styles.input}
          value={text}
          onChangeText={type}
          onSubmit={add}
        />
        {text.trim() ? (
          <IconButton label={submitLabel} icon="arrow-circle-up" color="accentText" disabled={!!error} onPress={add} />
        ) : (
          idle
        )}
      </View>
      {!!error && (
        <Txt kind="detail" color="danger" role="alert" style={styles.error}>
          {error}
        </Txt>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs, padding: theme.space.xs },
  // A long paste scrolls, so that the buttons under it stay in view.
  input: { maxHeight: 132 },
  plus: { width: theme.size.touch, alignItems: 'center' },
  error: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.sm },
}));
