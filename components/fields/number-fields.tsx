import { rescale } from '@voice-planner/language';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { amountText, readAmount } from '@/lib/money/typed-amounts';

import type { FieldProps } from './field';
import { TextField } from './text-field';

type Props = FieldProps & {
  /** Read once: after that the field holds the text as it was typed. */
  value: number | undefined;
  /** Gets `undefined` while the text cannot be read. */
  onChange: (value: number | undefined) => void;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
  onSubmitEditing?: () => void;
};

/** Money, in minor units. */
export function AmountField({ value, onChange, currency, error, ...field }: Props & { currency: string }): ReactNode {
  const [text, setText] = useState(value === undefined ? '' : amountText(value, currency));
  const typedIn = useRef(currency);
  // The figure stays, which is another number of minor units. Read again, 12.000 dinars would be 12,000 yen.
  const keepFigure = useEffectEvent((code: string) => {
    if (code === typedIn.current) return;
    const amountMinor =
      value === undefined ? readAmount(text, code).amountMinor : rescale(value, typedIn.current, code);
    typedIn.current = code;
    if (amountMinor !== undefined) setText(amountText(amountMinor, code));
    onChange(amountMinor);
  });
  useEffect(() => keepFigure(currency), [currency]);
  return (
    <TextField
      hint={currency}
      {...field}
      inputMode="decimal"
      value={text}
      error={(text && error && readAmount(text, currency).error) || error}
      onChangeText={(typed) => {
        setText(typed);
        onChange(readAmount(typed, currency).amountMinor);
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
      selectTextOnFocus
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
