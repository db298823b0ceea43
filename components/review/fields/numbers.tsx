import type { ReactNode } from 'react';

import { AmountField, CountField } from '@/components/fields/number-fields';
import { CurrencyChoices } from '@/components/money/currency-choices';
import { MoodPicker } from '@/components/mood/mood-picker';
import { Txt } from '@/components/ui/txt';
import { isSameName } from '@/lib/capture/items';
import { formatMoney } from '@/lib/common/format';
import { MOOD_NAMES } from '@/lib/mood/moods';

import type { EditorProps, FieldSpec, ItemView } from './spec';

function amountSpec(name: 'amountMinor' | 'targetMinor', label: string): FieldSpec {
  const Editor = ({ item: { fields }, field, change, close }: EditorProps): ReactNode => (
    <AmountField
      {...field}
      autoFocus
      selectTextOnFocus
      currency={fields.currency ?? ''}
      value={fields[name]}
      onChange={(amount) => change({ [name]: amount })}
      onSubmitEditing={close}
    />
  );
  const text = ({ fields: { [name]: amount, currency } }: ItemView): string | undefined =>
    amount && currency ? formatMoney(amount, currency) : undefined;
  return { label, Editor, text };
}

function countEditor(name: 'value' | 'target'): FieldSpec['Editor'] {
  return function CountEditor({ item, field, change, close }) {
    return (
      <CountField
        {...field}
        autoFocus
        value={item.fields[name]}
        onChange={(count) => change({ [name]: count || undefined })}
        onSubmitEditing={close}
      />
    );
  };
}

function CurrencyEditor({ item, choose }: EditorProps): ReactNode {
  return (
    <>
      <Txt kind="detail">The figure stays as it is: nothing is converted.</Txt>
      <CurrencyChoices value={item.fields.currency} onChange={(currency) => choose({ currency })} />
    </>
  );
}

function loggedText({ fields: { habit, value }, context }: ItemView): string | undefined {
  const known = context.habits.find(({ name }) => isSameName(name, habit));
  if (!value) return undefined;
  return known?.type === 'check' ? 'Done' : `+${value} ${known?.unit ?? ''}`.trim();
}

export const NUMBER_FIELDS = {
  amountMinor: amountSpec('amountMinor', 'Amount'),
  targetMinor: { ...amountSpec('targetMinor', 'Target'), icon: 'savings' },
  currency: { label: 'Currency', Editor: CurrencyEditor, text: ({ fields }) => fields.currency },
  value: { label: 'Count', Editor: countEditor('value'), text: loggedText },
  target: {
    label: 'Daily target',
    Editor: countEditor('target'),
    text: ({ fields: { target } }) => (target ? `${target} a day` : undefined),
  },
  level: {
    label: 'Mood',
    Editor: ({ item, choose }) => <MoodPicker value={item.fields.level} onChange={(level) => choose({ level })} />,
    text: ({ fields: { level } }) => (level ? `Feeling ${MOOD_NAMES[level - 1]?.toLowerCase()}` : undefined),
  },
} satisfies Record<string, FieldSpec>;
