import { startOfMonth } from '@voice-planner/language';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/chip';
import { Page } from '@/components/ui/page';
import { openScreen } from '@/lib/common/navigation';
import { today } from '@/lib/device/clock';
import { showDay, useShownDay } from '@/lib/records/shown-day';

import { GoalsView } from './goals-view';
import { MonthView } from './month-view';

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'goals', label: 'Goals' },
];

export function MoneyPage(): ReactNode {
  const [view, setView] = useState('month');
  const day = useShownDay('Money');
  // The next visit starts at this month again.
  useEffect(() => () => showDay('Money', today()), []);
  const inGoals = view === 'goals';
  function add(): void {
    if (inGoals) openScreen('MoneyGoalEdit');
    else openScreen('TransactionEdit', { day: startOfMonth(day) === startOfMonth(today()) ? undefined : day });
  }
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
      {inGoals ? <GoalsView onAdd={add} /> : <MonthView day={day} onAdd={add} />}
    </Page>
  );
}

const styles = StyleSheet.create((theme) => ({
  views: { paddingHorizontal: theme.space.page, paddingBottom: theme.space.xs },
}));
