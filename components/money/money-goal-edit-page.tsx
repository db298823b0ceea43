import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Field } from '@/components/fields/field';
import { AmountField } from '@/components/fields/number-fields';
import { TextField } from '@/components/fields/text-field';
import { DayField } from '@/components/fields/when-fields';
import { EditorPage, WithRecord } from '@/components/records/editor-page';
import { useEditor, type Errors } from '@/components/records/use-editor';
import { ChipRow } from '@/components/ui/chip';
import { fieldErrors } from '@/lib/common/errors';
import { usePreferences } from '@/lib/common/preferences';
import {
  createMoneyGoal,
  deleteMoneyGoal,
  findMoneyGoal,
  moneyGoalSchema,
  readSavedAmount,
  updateMoneyGoal,
  type MoneyGoal,
} from '@/lib/money/money-goals';
import { amountText } from '@/lib/money/typed-amounts';

import { CurrencyChip } from './currency-chip';

type Form = { name: string; targetMinor?: number; saved: string; currency: string; deadline?: Day };

const formOf = ({ name, targetMinor, savedMinor, currency, deadline }: MoneyGoal): Form => ({
  name,
  targetMinor,
  saved: savedMinor ? amountText(savedMinor, currency) : '',
  currency,
  deadline: deadline ?? undefined,
});

const errorsOf = (form: Form): Errors => ({
  ...fieldErrors(moneyGoalSchema, form),
  saved: readSavedAmount(form.saved, form.currency).error,
});

function MoneyGoalEditor({ goal }: { goal?: MoneyGoal }): ReactNode {
  const currency = usePreferences((preferences) => preferences.currency);
  const blank: Form = { name: '', saved: '', currency };
  const { form, change, errors, save, apply } = useEditor(goal ? formOf(goal) : blank, errorsOf);
  const submit = (): unknown =>
    save((tx) => {
      const fields = moneyGoalSchema.parse({
        ...form,
        savedMinor: readSavedAmount(form.saved, form.currency).amountMinor,
      });
      return goal ? updateMoneyGoal(tx, goal.id, fields) : createMoneyGoal(tx, fields);
    }, `Saved “${form.name.trim()}”`);
  return (
    <EditorPage
      noun="money goal"
      isNew={!goal}
      onSave={submit}
      onDelete={goal && (() => apply((tx) => deleteMoneyGoal(tx, goal.id), `Deleted “${goal.name}”`))}
    >
      <TextField
        label="Name"
        wrap
        autoFocus={!goal}
        value={form.name}
        error={errors.name}
        onChangeText={(name) => change({ name })}
      />
      <AmountField
        label="Target"
        hint=""
        currency={form.currency}
        value={form.targetMinor}
        error={errors.targetMinor}
        onChange={(targetMinor) => change({ targetMinor })}
      />
      <TextField
        label="Saved so far"
        placeholder="0"
        inputMode="decimal"
        value={form.saved}
        error={errors.saved}
        onChangeText={(saved) => change({ saved })}
      />
      <Field label="Currency">
        <ChipRow>
          <CurrencyChip value={form.currency} onChange={(chosen) => change({ currency: chosen })} />
        </ChipRow>
      </Field>
      <DayField
        label="Deadline"
        hint="Optional."
        value={form.deadline}
        error={errors.deadline}
        onChange={(deadline) => change({ deadline })}
        onClear={() => change({ deadline: undefined })}
      />
    </EditorPage>
  );
}

export const MoneyGoalEditPage = ({ id }: { id?: string }): ReactNode => (
  <WithRecord noun="money goal" id={id} find={findMoneyGoal}>
    {(goal) => <MoneyGoalEditor goal={goal} />}
  </WithRecord>
);
