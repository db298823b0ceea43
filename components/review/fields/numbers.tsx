import { CURRENCIES } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { AmountField, CountField } from '@/components/fields/number-fields';
import { TextField } from '@/components/fields/text-field';
import { MoodPicker } from '@/components/mood/mood-picker';
import { ChoiceChips } from '@/components/ui/chip';
import { isSameName } from '@/lib/capture/items';
import { formatMoney } from '@/lib/common/format';
import { usePreferences } from '@/lib/common/preferences';
import { MOOD_NAMES } from '@/lib/mood/moods';

import type { EditorProps, FieldSpec, ItemView } from './spec';

const MOST_CODES_SHOWN = 12;

function amountSpec(name: 'amountMinor' | 'targetMinor', label: string): FieldSpec {
  const Editor = ({ item: { fields }, field, change }: EditorProps): ReactNode => (
    <AmountField
      {...field}
      autoFocus
      currency={fields.currency ?? ''}
      value={fields[name]}
      onChange={(amount) => change({ [name]: amount })}
    />
  );
  const text = ({ fields: { [name]: amount, currency } }: ItemView): string | undefined =>
    amount && currency ? formatMoney(amount, currency) : undefined;
  return { label, Editor, text };
}

function countEditor(name: 'value' | 'target'): FieldSpec['Editor'] {
  return function CountEditor({ item, field, change }) {
    return (
      <CountField
        {...field}
        autoFocus
        value={item.fields[name]}
        onChange={(count) => change({ [name]: count || undefined })}
      />
    );
  };
}

function CurrencyEditor({ item: { fields }, choose }: EditorProps): ReactNode {
  const own = usePreferences(({ currency }) => currency);
  const [search, setSearch] = useState('');
  const typed = search.trim().toUpperCase();
  const codes = typed
    ? CURRENCIES.filter((code) => code.startsWith(typed))
    : [...new Set([own, fields.currency ?? own])];
  return (
    <>
      <ChoiceChips
        label="Currencies"
        options={codes.slice(0, MOST_CODES_SHOWN).map((code) => ({ value: code, label: code }))}
        value={fields.currency}
        onChange={(currency) => choose({ currency })}
      />
      <TextField
        label="Find another"
        hint="The figure stays as it is: nothing is converted."
        error={codes.length ? undefined : 'No such code. Codes have three letters, such as CHF.'}
        autoCapitalize="characters"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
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
