import { startOfMonth, type Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { openScreen } from '@/lib/common/navigation';
import { useToday } from '@/lib/device/clock';

import { GoalsView } from './goals-view';
import { MonthView } from './month-view';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'goals', label: 'Goals' },
];

export function MoneyPage(): ReactNode {
  const [view, setView] = useState('month');
  const thisMonth = startOfMonth(useToday());
  // With no other month picked, the page follows today into the next one.
  const [picked, setPicked] = useState<Day>();
  const inGoals = view === 'goals';
  const add = (): void => (inGoals ? openScreen('MoneyGoalEdit') : openScreen('TransactionEdit', { day: picked }));
  const actions = (
    <>
      <IconButton label="Categories" icon="label-outline" onPress={() => openScreen('Categories')} />
      <IconButton label={inGoals ? 'New money goal' : 'New transaction'} icon="add" color="accentText" onPress={add} />
    </>
  );
  return (
    <Page title="Money" scroll={false} actions={actions}>
      <View style={styles.views}>
        <ChoiceChips label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      {inGoals ? (
        <GoalsView onAdd={add} />
      ) : (
        <MonthView
          month={picked ?? thisMonth}
          onMonth={(month) => setPicked(month === thisMonth ? undefined : month)}
          onAdd={add}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  views: { paddingHorizontal: theme.space.page },
}));
