import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { useQuery } from '@/lib/db';
import { habitsOn } from '@/lib/habits/progress';

import { HabitRow } from './habit-row';

export function DayHabits({ day }: { day: Day }): ReactNode {
  const habits = useQuery(habitsOn, day);
  if (!habits?.length) return null;
  return (
    <Section title="Habits">
      <RowCard>
        {habits.map((habit) => (
          <HabitRow key={habit.id} habit={habit} day={day} />
        ))}
      </RowCard>
    </Section>
  );
}
