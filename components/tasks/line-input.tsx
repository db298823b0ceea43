import type { ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

type Props = Omit<TextInputProps, 'onSubmitEditing'> & { label: string; large?: boolean; onSubmit?: () => void };

/** A bare input that wraps long text and keeps pasted line breaks. With `onSubmit`, Enter submits and the keyboard stays. */
export function LineInput({ label, large = false, onSubmit, style, ...input }: Props): ReactNode {
  const { theme } = useUnistyles();
  // react-native-web submits a multiline input only by leaving it.
  function submitOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSubmit?.();
  }
  const submitting: TextInputProps =
    Platform.OS === 'web'
      ? { onKeyPress: submitOnEnter }
      : { onSubmitEditing: onSubmit, submitBehavior: 'submit', returnKeyType: 'done' };
  return (
    <TextInput
      aria-label={label}
      multiline
      placeholderTextColor={theme.colors.placeholder}
      keyboardAppearance={theme.dark ? 'dark' : 'light'}
      style={[styles.input, large && styles.large, style]}
      {...(Platform.OS === 'web' && { rows: 1 })}
      {...(onSubmit && submitting)}
      {...input}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: {
    ...theme.type.body,
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.touch,
    paddingHorizontal: 0,
    paddingVertical: (theme.size.touch - theme.type.body.lineHeight) / 2,
    color: theme.colors.text,
    // The caret shows the focus.
    _web: { fieldSizing: 'content', outlineStyle: 'none', resize: 'none' },
  },
  large: { fontFamily: theme.fonts.semibold, fontSize: theme.type.section.fontSize },
}));
