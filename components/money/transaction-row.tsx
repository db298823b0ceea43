import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { formatDay, formatMoney } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';
import type { Transaction } from '@/lib/money/transactions';

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { id, amountMinor, currency, direction, category, date, note } = transaction;
  const day = formatDay(date, useToday());
  const earned = direction === 'income';
  return (
    <Tap style={styles.row} onPress={() => openScreen('TransactionEdit', { id })}>
      <Inline wrap gap="none" style={styles.line}>
        <Txt numberOfLines={2} style={styles.title}>
          {note ?? category}
        </Txt>
        <Txt kind="strong" color={earned ? 'good' : 'text'}>
          {earned ? `+${formatMoney(amountMinor, currency)}` : formatMoney(-amountMinor, currency)}
        </Txt>
      </Inline>
      <Txt kind="detail" numberOfLines={2}>
        {note ? `${category} · ${day}` : day}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.size.header, paddingHorizontal: theme.space.lg, paddingVertical: theme.space.sm },
  line: { alignItems: 'flex-start', columnGap: theme.space.md },
  // An amount that would leave the title less than this goes below it.
  title: { flexGrow: 1, flexBasis: 130 },
}));
