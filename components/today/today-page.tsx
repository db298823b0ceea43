import { useNavigation } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { daysBetween } from '@voice-planner/language';
import { useDeferredValue, useEffect, type ReactNode } from 'react';

import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { DayEvents } from '@/components/calendar/day-events';
import { DayHabits } from '@/components/habits/day-habits';
import { ToReview } from '@/components/review/to-review';
import { IconButton } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { startCapture } from '@/lib/capture/listening';
import { formatCalendar, formatDay } from '@/lib/common/format';
import { openScreen, type TabRoutes } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { useChosenDay } from '@/lib/today/chosen-day';
import { hasNoTasks, overviewOf } from '@/lib/today/overview';
import { useStripEvents } from '@/lib/today/strip';

import { DaySwitcher } from './day-switcher';
import { EmptyDay } from './empty-day';
import { Glance } from './glance';
import { PlanSection } from './plan-section';
import { SectionTiles } from './section-tiles';
import { TaskPreviews } from './task-previews';

export function TodayPage(): ReactNode {
  const today = useToday();
  const [day, choose] = useChosenDay();
  const overview = useQuery(overviewOf, day, today);
  const eventsOn = useStripEvents(today);
  const tabs = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  useEffect(() => tabs.addListener('tabPress', () => choose(today)));

  // The plan is drawn first, and what lies below it straight after.
  const planDrawn = useDeferredValue(!!overview);
  const near = Math.abs(daysBetween(today, day)) <= 1;
  return (
    <Page
      title={near ? formatDay(day, today) : formatCalendar(day, { weekday: 'long' })}
      subtitle={formatCalendar(day, { weekday: near ? 'long' : undefined, month: 'long', day: 'numeric' })}
      actions={
        <>
          <IconButton label="Type a capture" icon="keyboard" onPress={() => startCapture({ origin: 'typed' })} />
          <IconButton label="Settings" icon="settings" onPress={() => openScreen('Settings')} />
        </>
      }
    >
      <DaySwitcher day={day} eventsOn={eventsOn} onChoose={choose} />
      <SignedOutBanner />
      <ToReview />
      {overview && (
        <>
          {overview.day === today && hasNoTasks(overview) && eventsOn(today)?.length === 0 && (
            <EmptyDay day={today} anyOpen={overview.anyOpen} />
          )}
          <PlanSection overview={overview} />
        </>
      )}
      {overview && planDrawn && (
        <>
          <TaskPreviews key={overview.day} overview={overview}>
            <DayEvents day={overview.day} events={eventsOn(overview.day)} />
            {overview.day <= today && <DayHabits day={overview.day} />}
          </TaskPreviews>
          {overview.day <= today && <Glance day={overview.day} always={overview.anyOpen || !hasNoTasks(overview)} />}
          <SectionTiles />
        </>
      )}
    </Page>
  );
}
