import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Field, type FieldProps } from './field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, error, hint, hideLabel, style, ...input }: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <Field label={label} error={error} hint={hint} hideLabel={hideLabel}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.textSoft}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        style={[styles.input, input.multiline && styles.multiline, !!error && styles.invalid, style]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    fontFamily: theme.type.body.fontFamily,
    fontSize: theme.type.body.fontSize,
    color: theme.colors.text,
    minHeight: theme.size.control,
    padding: theme.space.md,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    backgroundColor: theme.colors.card,
    outlineColor: theme.colors.accent,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: theme.colors.danger },
}));
