import { addDays, startOfWeek, type Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { BarChart } from '@/components/charts/bar-chart';
import { IconButton } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { countOf, formatCalendar } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { weeklyCompletion } from '@/lib/plan/completion';

const WEEKS = 5;

const asPercent = (value: number): string => `${value}%`;
const shortDate = (day: Day, year?: 'numeric'): string => formatCalendar(day, { month: 'short', day: 'numeric', year });

export function ProgressPage(): ReactNode {
  const today = useToday();
  const [weeksBack, setWeeksBack] = useState(0);
  const monday = addDays(startOfWeek(today), -7 * weeksBack);
  const weeks = useQuery(weeklyCompletion, monday, WEEKS, today);
  const week = weeks?.at(-1);
  const sunday = addDays(monday, 6);
  const year = sunday.slice(0, 4) < today.slice(0, 4) ? 'numeric' : undefined;
  return (
    <Page
      title="Progress"
      subtitle={`${shortDate(monday)} – ${shortDate(sunday, year)}`}
      actions={
        <>
          <IconButton label="Week before" icon="chevron-left" onPress={() => setWeeksBack(weeksBack + 1)} />
          <IconButton
            label="Week after"
            icon="chevron-right"
            disabled={!weeksBack}
            onPress={() => setWeeksBack(weeksBack - 1)}
          />
        </>
      }
    >
      {week && (
        <Card>
          {week.percent === null ? (
            <EmptyState
              icon="bar-chart"
              title={weeksBack ? 'Nothing was planned that week' : 'Nothing planned so far this week'}
              text="Plan a day, and this shows how much of it you finish."
              action={weeksBack ? undefined : { label: 'Plan my day', onPress: () => openScreen('Plan') }}
            />
          ) : (
            <>
              <Column gap="none">
                <Txt kind="page">{asPercent(week.percent)}</Txt>
                <Txt kind="detail">{`${week.done} of ${countOf(week.planned, 'planned task')} done on the day`}</Txt>
              </Column>
              <BarChart
                label="Plan completion by day"
                bars={week.days.map(({ day, percent }) => ({
                  label: formatCalendar(day, { weekday: 'short' }),
                  value: percent,
                }))}
                max={100}
                formatValue={asPercent}
              />
            </>
          )}
        </Card>
      )}
      {weeks?.some(({ planned }) => planned > 0) && (
        <Section title="Recent weeks">
          <Card>
            <BarChart
              label="Plan completion by week"
              bars={weeks.map((each) => ({ label: shortDate(each.monday), value: each.percent }))}
              max={100}
              formatValue={asPercent}
            />
          </Card>
          <Txt kind="detail">
            A task counts when you finish it by the day it was planned for. Putting it off leaves that day’s figure as
            it was.
          </Txt>
        </Section>
      )}
    </Page>
  );
}
