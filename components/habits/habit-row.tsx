import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { Check } from '@/components/ui/check';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { commit } from '@/lib/common/commit';
import { openScreen } from '@/lib/common/navigation';
import { feel } from '@/lib/device/haptics';
import { describeCount } from '@/lib/habits/describe';
import { addToHabit, setHabitDay } from '@/lib/habits/habits';
import { isComplete, valueOn, type TrackedHabit } from '@/lib/habits/progress';

/** A second tap takes back a plain tick, but not a count that the tick replaced, so that one offers Undo. */
export const tickHabit = (habit: TrackedHabit, day: Day, done: boolean): Promise<boolean> =>
  commit(
    (tx) => setHabitDay(tx, habit.id, day, done ? habit.target : 0),
    habit.type === 'count' ? `${done ? 'Completed' : 'Cleared'} “${habit.name}”` : undefined,
  );

export function HabitRow({ habit, day, detail }: { habit: TrackedHabit; day: Day; detail?: string }): ReactNode {
  const counted = habit.type === 'count';
  const details = [counted && describeCount(habit, valueOn(habit, day)), detail].filter(Boolean).join(' · ');
  function addOne(): void {
    feel('tick');
    void commit((tx) => addToHabit(tx, habit.id, day, 1), `Added 1 to “${habit.name}”`);
  }
  return (
    <Inline gap="xs" style={styles.row}>
      <Check label={habit.name} checked={isComplete(habit, day)} onChange={(done) => tickHabit(habit, day, done)} />
      <Tap style={styles.name} onPress={() => openScreen('Habit', { id: habit.id })}>
        <Txt>{habit.name}</Txt>
        {!!details && <Txt kind="detail">{details}</Txt>}
      </Tap>
      {counted && <IconButton label={`Add 1 to ${habit.name}`} icon="add" color="accentText" onPress={addOne} />}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.size.header, padding: theme.space.xs },
  name: { flex: 1, paddingVertical: theme.space.xs },
}));
