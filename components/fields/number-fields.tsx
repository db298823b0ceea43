import { decimalText, readTypedAmount } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import type { FieldProps } from './field';
import { TextField } from './text-field';

type Props = FieldProps & {
  /** Read once: after that the field holds the text as it was typed. */
  value: number | undefined;
  /** Gets `undefined` while the text cannot be read. */
  onChange: (value: number | undefined) => void;
  autoFocus?: boolean;
};

/** Money, in minor units. */
export function AmountField({ value, onChange, currency, error, ...field }: Props & { currency: string }): ReactNode {
  const [text, setText] = useState(value === undefined ? '' : decimalText(value, currency));
  return (
    <TextField
      hint={currency}
      {...field}
      inputMode="decimal"
      value={text}
      error={(text && error && readTypedAmount(text, currency).error) || error}
      onChangeText={(typed) => {
        setText(typed);
        onChange(readTypedAmount(typed, currency).amountMinor);
      }}
    />
  );
}

export function CountField({ value, onChange, ...field }: Props): ReactNode {
  const [text, setText] = useState(value === undefined ? '' : String(value));
  return (
    <TextField
      {...field}
      inputMode="numeric"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        const digits = typed
          .normalize('NFKC')
          .trim()
          .replace(/[, ](?=\d{3}\b)/g, '');
        onChange(/^\d{1,9}$/.test(digits) ? Number(digits) : undefined);
      }}
    />
  );
}
