import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { RecordList } from '@/components/records/record-list';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatDay, formatMoney } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { allMoneyGoals, type MoneyGoal } from '@/lib/money/money-goals';

import { SavingsSheet } from './savings-sheet';

function GoalRow({ goal, onSave }: { goal: MoneyGoal; onSave: () => void }): ReactNode {
  const { id, name, targetMinor, savedMinor, currency, deadline } = goal;
  const today = useToday();
  const left = targetMinor - savedMinor;
  const late = !!deadline && deadline < today;
  const when = deadline && `${late ? 'Deadline passed' : 'Deadline'}: ${formatDay(deadline, today)}`;
  return (
    <Column gap="sm" style={styles.goal}>
      <Inline gap="none" style={styles.heading}>
        <Column gap="none" grow>
          <Txt kind="strong">{name}</Txt>
          <Txt kind="detail">{`${formatMoney(savedMinor, currency)} of ${formatMoney(targetMinor, currency)}`}</Txt>
        </Column>
        <IconButton label={`Edit ${name}`} icon="edit" onPress={() => openScreen('MoneyGoalEdit', { id })} />
      </Inline>
      <ProgressBar label={name} done={savedMinor} total={targetMinor} />
      <Inline spread wrap gap="none" style={styles.heading}>
        <Txt kind="detail" color={left <= 0 ? 'good' : late ? 'warning' : 'textSoft'}>
          {left > 0 ? [`${formatMoney(left, currency)} to go`, when].filter(Boolean).join('\n') : 'Reached'}
        </Txt>
        <Button look="plain" icon="add" label="Add savings" aria-label={`Add savings to ${name}`} onPress={onSave} />
      </Inline>
    </Column>
  );
}

export function GoalsView({ onAdd }: { onAdd: () => void }): ReactNode {
  const goals = useQuery(allMoneyGoals);
  const [saving, setSaving] = useState<MoneyGoal>();
  return (
    <>
      <RecordList
        records={goals}
        row={(goal) => <GoalRow goal={goal} onSave={() => setSaving(goal)} />}
        empty={
          <EmptyState
            icon="savings"
            title="No money goals yet"
            text="Add one here, or say “save 2000 for a bike by June”."
            action={{ label: 'Add a goal', onPress: onAdd }}
          />
        }
      />
      {saving && <SavingsSheet goal={saving} onClose={() => setSaving(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  goal: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.md },
  // The buttons bring padding of their own.
  heading: { marginRight: -theme.space.sm },
}));
