import { amountSchema } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { AmountField } from '@/components/fields/number-fields';
import { useDraft } from '@/components/records/use-editor';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { fieldErrors } from '@/lib/common/errors';
import { formatMoney } from '@/lib/common/format';
import { addSavings, type MoneyGoal } from '@/lib/money/money-goals';

export function SavingsSheet({ goal, onClose }: { goal: MoneyGoal; onClose: () => void }): ReactNode {
  const { form, change, errors, save } = useDraft<{ amountMinor?: number }>({}, ({ amountMinor }) => ({
    amountMinor: fieldErrors(amountSchema, amountMinor)[''],
  }));
  const { amountMinor = 0 } = form;
  async function submit(): Promise<void> {
    const message = `Added ${formatMoney(amountMinor, goal.currency)} to “${goal.name}”`;
    if (await save((tx) => addSavings(tx, goal.id, amountMinor), message)) onClose();
  }
  return (
    <Sheet title={`Add to ${goal.name}`} onClose={onClose} footer={<Button label="Save" onPress={submit} />}>
      <AmountField
        label="Amount"
        autoFocus
        currency={goal.currency}
        value={form.amountMinor}
        error={errors.amountMinor}
        onChange={(typed) => change({ amountMinor: typed })}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
