import type { ReactNode } from 'react';

import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { ToReview } from '@/components/review/to-review';
import { TaskRow } from '@/components/tasks/task-row';
import { IconButton } from '@/components/ui/button';
import { Card, RowCard, Section } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { formatCalendar } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { tasksDueBy } from '@/lib/tasks/tasks';

export function TodayPage(): ReactNode {
  const today = useToday();
  const due = useQuery(tasksDueBy, today);
  const actions = (
    <>
      <IconButton label="Type a capture" icon="keyboard" onPress={() => openScreen('Capture')} />
      <IconButton label="Settings" icon="settings" onPress={() => openScreen('Settings')} />
    </>
  );
  return (
    <Page
      title="Today"
      subtitle={formatCalendar(today, { weekday: 'long', month: 'long', day: 'numeric' })}
      actions={actions}
    >
      <SignedOutBanner />
      <ToReview />
      {due?.length === 0 && (
        <Card>
          <EmptyState icon="graphic-eq" title="Nothing yet — tap the mic and say what's on your mind." />
        </Card>
      )}
      {!!due?.length && (
        <Section title="Due">
          <RowCard>
            {due.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </RowCard>
        </Section>
      )}
    </Page>
  );
}
