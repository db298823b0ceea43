import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Field, type FieldProps } from './field';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** For one long line, such as a title: it wraps, and Enter submits. */
    wrap?: boolean;
  };

/** `blurOnSubmit`, since react-native-web does not know `submitBehavior`. */
const wrapped = ({ onChangeText }: TextInputProps): TextInputProps => ({
  multiline: true,
  blurOnSubmit: true,
  enterKeyHint: 'done',
  onChangeText: (text) => onChangeText?.(text.replace(/\s*[\r\n]\s*/g, ' ')),
});

export function TextField({ label, error, hint, hideLabel, wrap, style, ...input }: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const multiline = wrap || input.multiline;
  // A browser puts the caret before the text of a multiline field that it focuses.
  const [caret, setCaret] = useState(multiline && input.autoFocus ? input.value?.length : undefined);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} hideLabel={hideLabel}>
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.colors.placeholder}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        style={[
          styles.input,
          multiline && styles.growing,
          input.multiline && styles.multiline,
          !!error && styles.invalid,
          focused && styles.focused(error ? 'danger' : 'accentText'),
          style,
        ]}
        selection={caret ? { start: caret, end: caret } : undefined}
        {...input}
        onFocus={(event) => {
          setCaret(undefined);
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        {...(wrap && wrapped(input))}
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
    _web: { outlineStyle: 'none' },
  },
  // Inside the edge, where a scrolling parent cannot cut it off.
  focused: (edge: 'danger' | 'accentText') => ({
    borderColor: theme.colors[edge],
    _web: { boxShadow: `inset 0 0 0 1px ${theme.colors[edge]}` },
  }),
  growing: { _web: { fieldSizing: 'content' } },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: theme.colors.danger },
}));
