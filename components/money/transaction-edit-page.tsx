import { daySchema, fieldSchemas, OTHER_CATEGORY, type Day, type FieldsOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/choice-fields';
import { AmountField } from '@/components/fields/number-fields';
import { TextField } from '@/components/fields/text-field';
import { DayField } from '@/components/fields/when-fields';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor } from '@/components/records/use-editor';
import { Chip, ChipRow, ChoiceChips } from '@/components/ui/chip';
import { Column, Inline } from '@/components/ui/stack';
import { fieldErrors } from '@/lib/common/errors';
import { formatMoney } from '@/lib/common/format';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { categoryNames } from '@/lib/money/categories';
import {
  createTransaction,
  deleteTransaction,
  findTransaction,
  updateTransaction,
  type Transaction,
} from '@/lib/money/transactions';
import { showDay } from '@/lib/records/shown-day';

import { CategorySheet } from './category-sheet';
import { CurrencyChip } from './currency-chip';
import { DIRECTION_OPTIONS } from './directions';

type Form = Omit<FieldsOf<'transaction'>, 'amountMinor'> & { amountMinor?: number };

function TransactionEditor({ transaction, day }: { transaction?: Transaction; day?: Day }): ReactNode {
  const today = useToday();
  const preferred = usePreferences((preferences) => preferences.currency);
  const { form, change, errors, save, apply } = useEditor<Form>(
    transaction
      ? { ...transaction, note: transaction.note ?? '' }
      : { currency: preferred, direction: 'expense', category: OTHER_CATEGORY, date: day ?? today, note: '' },
    (values) => fieldErrors(fieldSchemas.transaction, values),
  );
  const names = useQuery(categoryNames)?.[form.direction] ?? [];
  const [addingCategory, setAddingCategory] = useState(false);
  const fields = { ...form, amountMinor: form.amountMinor ?? 0 };
  async function submit(): Promise<void> {
    const saved = await save(
      (tx) => (transaction ? updateTransaction(tx, transaction.id, fields) : createTransaction(tx, fields)),
      `Saved ${formatMoney(fields.amountMinor, fields.currency)}`,
    );
    if (saved) showDay('Money', fields.date);
  }
  return (
    <EditorPage
      noun="transaction"
      isNew={!transaction}
      onSave={submit}
      onDelete={transaction && (() => apply((tx) => deleteTransaction(tx, transaction.id), 'Transaction deleted'))}
    >
      <Column gap="sm">
        <AmountField
          label="Amount"
          hint=""
          autoFocus={!transaction}
          currency={form.currency}
          value={form.amountMinor}
          error={errors.amountMinor}
          onChange={(amountMinor) => change({ amountMinor })}
        />
        <Inline spread wrap gap="none">
          <ChoiceChips
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={form.direction}
            onChange={(direction) => direction !== form.direction && change({ direction, category: OTHER_CATEGORY })}
          />
          <CurrencyChip value={form.currency} onChange={(currency) => change({ currency })} />
        </Inline>
      </Column>
      <Column gap="none">
        <ChoiceField
          label="Category"
          options={names.map((name) => ({ value: name, label: name }))}
          value={names.includes(form.category) ? form.category : OTHER_CATEGORY}
          onChange={(category) => change({ category })}
        />
        <ChipRow>
          <Chip look="tinted" icon="add" label="New category" onPress={() => setAddingCategory(true)} />
        </ChipRow>
      </Column>
      <TextField label="Note" wrap value={form.note} onChangeText={(note) => change({ note })} />
      <DayField label="Date" value={form.date} error={errors.date} onChange={(date) => change({ date })} />
      {addingCategory && (
        <CategorySheet
          direction={form.direction}
          onClose={(category) => {
            setAddingCategory(false);
            if (category) change({ category });
          }}
        />
      )}
    </EditorPage>
  );
}

export const TransactionEditPage = ({ id, day }: { id?: string; day?: Day }): ReactNode => (
  <WithRecord noun="transaction" id={id} find={findTransaction}>
    {(transaction) => <TransactionEditor transaction={transaction} day={daySchema.safeParse(day).data} />}
  </WithRecord>
);
