import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { Icon, IconBadge, type IconName } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useQuery } from '@/lib/db';
import { useClock } from '@/lib/device/clock';
import { hasOtherRecords } from '@/lib/today/records';

const EXAMPLES: [IconName, string][] = [
  ['task-alt', 'Buy milk tomorrow at 9'],
  ['payments', 'Spent 12.50 on lunch'],
  ['flag', 'New goal: learn Spanish'],
];

/** For a day with no tasks or events: the prompt, unless it holds something else. */
export function EmptyDay({ day, anyOpen }: { day: Day; anyOpen: boolean }): ReactNode {
  const zone = useClock((clock) => clock.zone);
  const hasRecords = useQuery(hasOtherRecords, day, zone);
  if (hasRecords !== false) return null;
  return (
    <Card>
      <Inline gap="md">
        <IconBadge name="graphic-eq" size={48} />
        <Txt kind="strong">{`Nothing ${anyOpen ? 'for today' : 'yet'} — tap the mic and say what's on your mind.`}</Txt>
      </Inline>
      {!anyOpen && (
        <>
          <Divider />
          <Column gap="sm">
            <Txt kind="label" color="textSoft">
              Try saying
            </Txt>
            {EXAMPLES.map(([icon, words]) => (
              <Inline key={words} gap="md">
                <Icon name={icon} size={18} color="accentText" />
                <Txt>{`“${words}”`}</Txt>
              </Inline>
            ))}
          </Column>
        </>
      )}
    </Card>
  );
}
