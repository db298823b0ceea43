import { useState, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export type PickerProps = {
  label: string;
  mode: 'date' | 'time';
  /** A day or a time of day, by `mode`. */
  value: string | undefined;
  onChange: (value: string) => void;
};

/** The browser's own date or time input. */
export function Picker({ label, mode, value = '', onChange }: PickerProps): ReactNode {
  const { colors, type, size, space, radius, dark } = useUnistyles().theme;
  // While a date is typed, the input passes through blanks and years such as 0002.
  const [partial, setPartial] = useState<string>();
  return (
    <input
      aria-label={label}
      type={mode}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      value={partial ?? value}
      onBlur={() => setPartial(undefined)}
      onChange={({ target }) => {
        const whole = target.value !== '' && target.validity.valid;
        setPartial(whole ? undefined : target.value);
        if (whole) onChange(target.value);
      }}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        padding: space.md,
        border: `1px solid ${colors.fieldLine}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        background: colors.card,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        fontFamily: type.body.fontFamily,
        fontSize: type.body.fontSize,
      }}
    />
  );
}
