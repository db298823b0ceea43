import { useState, type ReactNode } from 'react';

import { WeekCard } from '@/components/records/week-card';
import { IconButton } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { describePercent, describeSchedule } from '@/lib/habits/describe';
import { archivedHabits } from '@/lib/habits/habits';
import { recentHabits, valueOn, weekPercent } from '@/lib/habits/progress';

import { DayStrip } from './day-strip';
import { HabitDaySheet, type HabitDay } from './habit-day-sheet';
import { HabitRow } from './habit-row';

const add = (): void => openScreen('HabitEdit');

export function HabitsPage(): ReactNode {
  const today = useToday();
  const habits = useQuery(recentHabits, today);
  const archived = useQuery(archivedHabits);
  const [counting, setCounting] = useState<HabitDay>();
  return (
    <Page title="Habits" actions={<IconButton label="New habit" icon="add" color="accentText" onPress={add} />}>
      {habits?.length === 0 && (
        <EmptyState
          icon="repeat"
          title={archived?.length ? 'No habits in use' : 'No habits yet'}
          text="Add one here, or say “start a habit: read 20 pages on weekdays”."
          action={{ label: 'Add a habit', onPress: add }}
        />
      )}
      <Column>
        {habits?.map((habit) => (
          <WeekCard key={habit.id}>
            <HabitRow
              habit={habit}
              day={today}
              detail={`This\u00a0week\u00a0${describePercent(weekPercent(habit, today, today))}`}
            />
            <DayStrip
              habit={habit}
              today={today}
              onCount={(day) => setCounting({ habit, day, value: valueOn(habit, day) })}
            />
          </WeekCard>
        ))}
      </Column>
      {!!archived?.length && (
        <Section title="Archived">
          <RowCard>
            {archived.map((habit) => (
              <Row
                key={habit.id}
                title={habit.name}
                detail={describeSchedule(habit)}
                onPress={() => openScreen('Habit', { id: habit.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {counting && <HabitDaySheet {...counting} onClose={() => setCounting(undefined)} />}
    </Page>
  );
}
