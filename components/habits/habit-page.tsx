import { useState, type ReactNode } from 'react';

import { BarChart } from '@/components/charts/bar-chart';
import { AbsentRecord } from '@/components/records/editor-page';
import { Figures } from '@/components/records/figures';
import { RecordList, usePaging } from '@/components/records/record-list';
import { WeekCard } from '@/components/records/week-card';
import { IconButton } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Banner, EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { confirmDanger } from '@/lib/common/ask';
import { commit } from '@/lib/common/commit';
import { countOf, formatCalendar, formatDay } from '@/lib/common/format';
import { goBack, openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { describeCount, describePercent, describeSchedule } from '@/lib/habits/describe';
import { deleteHabit, setHabitArchived, type Habit } from '@/lib/habits/habits';
import { habitActivity, habitProgress, valueOn, weekPercent } from '@/lib/habits/progress';

import { DayStrip } from './day-strip';
import { HabitDaySheet, type HabitDay } from './habit-day-sheet';

const archive = (habit: Habit, archived: boolean): Promise<boolean> =>
  commit((tx) => setHabitArchived(tx, habit, archived), `${archived ? 'Archived' : 'Restored'} “${habit.name}”`);

async function remove({ id, name }: Habit): Promise<void> {
  const warning = 'Everything logged for it is deleted too. To keep that, archive it instead.';
  if (!(await confirmDanger(`Delete “${name}”?`, warning, 'Delete habit and logs'))) return;
  if (await commit((tx) => deleteHabit(tx, id), `Deleted “${name}”`)) goBack();
}

export function HabitPage({ id }: { id: string }): ReactNode {
  const today = useToday();
  const progress = useQuery(habitProgress, id, today);
  const [limit, more] = usePaging();
  const logs = useQuery(habitActivity, id, limit);
  const [editing, setEditing] = useState<HabitDay>();
  if (!progress) return <AbsentRecord noun="habit" gone={progress === null} />;

  const { habit, streak, weeks } = progress;
  const actions = (
    <>
      <IconButton label="Edit habit" icon="edit" onPress={() => openScreen('HabitEdit', { id })} />
      {!habit.archived && <IconButton label="Archive habit" icon="archive" onPress={() => archive(habit, true)} />}
      <IconButton label="Delete habit" icon="delete-outline" onPress={() => remove(habit)} />
    </>
  );
  const header = (
    <>
      {habit.archived && (
        <Banner text="This habit is archived." action={{ label: 'Restore', onPress: () => archive(habit, false) }} />
      )}
      <Card>
        <Column gap="none">
          <Txt kind="section">{habit.name}</Txt>
          <Txt kind="detail">{describeSchedule(habit)}</Txt>
        </Column>
        <Figures
          figures={[
            { name: 'This week', value: describePercent(weekPercent(habit, today, today)) },
            { name: 'Streak', value: countOf(streak, 'day') },
          ]}
        />
      </Card>
      <WeekCard>
        <DayStrip
          habit={habit}
          today={today}
          onCount={(day) => setEditing({ habit, day, value: valueOn(habit, day) })}
        />
      </WeekCard>
      <Section title="Weekly completion">
        <Card>
          <BarChart
            label="Weekly completion"
            max={100}
            formatValue={describePercent}
            bars={weeks.map(({ monday, percent }) => ({
              label: formatCalendar(monday, { month: 'short', day: 'numeric' }),
              value: percent,
            }))}
          />
        </Card>
      </Section>
      <Txt kind="section">Activity</Txt>
    </>
  );
  return (
    <Page title="Habit" scroll={false} actions={actions}>
      <RecordList
        records={logs}
        onEnd={more}
        header={header}
        row={({ date, value }) => (
          <Row
            title={formatDay(date, today)}
            detail={habit.type === 'count' ? describeCount(habit, value) : undefined}
            end={value >= habit.target && <Icon name="check" color="good" />}
            onPress={() => setEditing({ habit, day: date, value })}
          />
        )}
        empty={<EmptyState icon="history" title="Nothing logged yet" text="Tap a day above to log it." />}
      />
      {editing && <HabitDaySheet {...editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
