import { addMonths, startOfMonth, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { RecordList } from '@/components/records/record-list';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatCalendar, formatDay, formatMoney } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { summarise } from '@/lib/money/summary';
import { transactionsInMonth, type Transaction } from '@/lib/money/transactions';

import { MonthSummary } from './month-summary';

function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, amountMinor, currency, direction, category, date, note } = transaction;
  const day = formatDay(date, useToday());
  const earned = direction === 'income';
  return (
    <Row
      title={note ?? category}
      lines={2}
      detail={note ? `${category} · ${day}` : day}
      end={
        <Txt kind="strong" color={earned ? 'good' : 'text'}>
          {earned ? `+${formatMoney(amountMinor, currency)}` : formatMoney(-amountMinor, currency)}
        </Txt>
      }
      onPress={() => openScreen('TransactionEdit', { id })}
    />
  );
}

type Props = { month: Day; onMonth: (month: Day) => void; onAdd: () => void };

export function MonthView({ month, onMonth, onAdd }: Props): ReactNode {
  const thisMonth = startOfMonth(useToday());
  const currency = usePreferences((preferences) => preferences.currency);
  const transactions = useQuery(transactionsInMonth, month);
  const header = (
    <>
      <Column gap="xs">
        <Inline spread>
          <IconButton label="Previous month" icon="chevron-left" onPress={() => onMonth(addMonths(month, -1))} />
          <Txt kind="section" aria-live="polite">
            {formatCalendar(month, { month: 'long', year: 'numeric' })}
          </Txt>
          <IconButton label="Next month" icon="chevron-right" onPress={() => onMonth(addMonths(month, 1))} />
        </Inline>
        <Column>
          {transactions &&
            summarise(transactions, currency).map((summary) => (
              <MonthSummary key={summary.currency} summary={summary} />
            ))}
        </Column>
      </Column>
      <Inline spread>
        <Txt kind="section">Transactions</Txt>
        {month !== thisMonth && <Button look="plain" label="This month" onPress={() => onMonth(thisMonth)} />}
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
