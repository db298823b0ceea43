import type { ReactNode } from 'react';

import { ShareChart } from '@/components/charts/share-chart';
import { Figures } from '@/components/records/figures';
import { Card, Divider } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { formatMoney } from '@/lib/common/format';
import type { Breakdown, Summary } from '@/lib/money/summary';

function Categories({
  title,
  breakdown,
  currency,
}: {
  title: string;
  breakdown: Breakdown;
  currency: string;
}): ReactNode {
  return (
    <>
      <Divider />
      <Txt kind="label" color="textSoft">
        {title}
      </Txt>
      <ShareChart
        parts={breakdown.categories.map(({ name, amountMinor }) => ({
          name,
          value: amountMinor,
          text: formatMoney(amountMinor, currency),
        }))}
      />
    </>
  );
}

export function MonthSummary({ summary }: { summary: Summary }): ReactNode {
  const { currency, income, expense, netMinor } = summary;
  return (
    <Card>
      <Figures
        figures={[
          { name: 'Income', value: formatMoney(income.totalMinor, currency) },
          { name: 'Expense', value: formatMoney(expense.totalMinor, currency) },
          { name: 'Net', value: formatMoney(netMinor, currency), color: netMinor > 0 ? 'good' : 'text' },
        ]}
      />
      {expense.categories.length > 0 && (
        <Categories title="Spent by category" breakdown={expense} currency={currency} />
      )}
      {income.categories.length > 1 && <Categories title="Earned by category" breakdown={income} currency={currency} />}
    </Card>
  );
}
