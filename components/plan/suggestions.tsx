import type { Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { RowCard, Section } from '@/components/ui/card';
import { Inline } from '@/components/ui/stack';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { suggestionsFor, type Reason } from '@/lib/plan/suggestions';
import { commitPlan } from '@/lib/tasks/actions';

import { SectionLink } from './section-link';
import { TaskChoice } from './task-choice';

const PER_GROUP = 5;

const TITLES: Record<Reason, string> = {
  unfinished: 'Unfinished',
  due: 'Due soon',
  goal: 'Next steps',
  overdue: 'Overdue',
  inbox: 'In your Inbox',
};

export function Suggestions({ day }: { day: Day }): ReactNode {
  const today = useToday();
  const [limit, setLimit] = useState(PER_GROUP);
  return useQuery(suggestionsFor, limit, day, today)?.map(({ reason, suggestions, more }) => (
    <Section
      key={reason}
      title={TITLES[reason]}
      action={
        suggestions.length > 1 && (
          <SectionLink
            label={`Plan ${more ? 'these' : 'all'} ${suggestions.length}`}
            onPress={() =>
              commitPlan(
                suggestions.map(({ task }) => task),
                day,
              )
            }
          />
        )
      }
    >
      <RowCard>
        {suggestions.map(({ task, goalName }) => (
          <Inline key={task.id} gap="none">
            {reason === 'unfinished' && (
              <IconButton
                label={`Take ${task.title} off the plan`}
                icon="close"
                style={styles.dismiss}
                onPress={() => commitPlan([task], null)}
              />
            )}
            <TaskChoice task={task} verb="Plan" note={goalName} onChoose={() => commitPlan([task], day)} />
          </Inline>
        ))}
        {more && <Button look="plain" label="Show more" onPress={() => setLimit(limit + 2 * PER_GROUP)} />}
      </RowCard>
    </Section>
  ));
}

const styles = StyleSheet.create((theme) => ({
  dismiss: { marginLeft: theme.space.xs, marginRight: -theme.space.md, zIndex: 1 },
}));
