import { startOfMonth, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { MonthStepper } from '@/components/records/month-stepper';
import { RecordList } from '@/components/records/record-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { summarise } from '@/lib/money/summary';
import { transactionsInMonth } from '@/lib/money/transactions';
import { showDay } from '@/lib/records/shown-day';

import { MonthSummary } from './month-summary';
import { TransactionRow } from './transaction-row';

export function MonthView({ day, onAdd }: { day: Day; onAdd: () => void }): ReactNode {
  const today = useToday();
  const month = startOfMonth(day);
  const currency = usePreferences((preferences) => preferences.currency);
  const transactions = useQuery(transactionsInMonth, month);
  const header = (
    <>
      <Column gap="xs">
        <MonthStepper day={day} onChange={(other) => showDay('Money', other)} />
        <Column>
          {transactions &&
            summarise(transactions, currency).map((summary) => (
              <MonthSummary key={summary.currency} summary={summary} />
            ))}
        </Column>
      </Column>
      <Inline spread wrap>
        <Txt kind="section">Transactions</Txt>
        {month !== startOfMonth(today) && (
          <Button look="plain" label="This month" onPress={() => showDay('Money', today)} />
        )}
      </Inline>
    </>
  );
  return (
    <RecordList
      records={transactions}
      header={header}
      row={(transaction) => <TransactionRow transaction={transaction} />}
      empty={
        <EmptyState
          icon="payments"
          title="Nothing in this month"
          text="Add a transaction here, or say “spent 12.50 on lunch”."
          action={{ label: 'Add a transaction', onPress: onAdd }}
        />
      }
    />
  );
}
