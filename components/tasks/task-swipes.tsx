import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { commitDelete, commitDueDay, commitPlan } from '@/lib/tasks/actions';
import type { Task } from '@/lib/tasks/tasks';

import { SwipeRow, type Swipe } from './swipe-row';

/** What a swipe to the right does: plan the task for a day, or make it due then. */
export type Shift = { of: 'plan' | 'due'; to: Day };

function shiftSwipe(task: Task, { of, to }: Shift, today: Day): Swipe {
  const day = formatDay(to, today);
  return of === 'plan'
    ? { label: `Plan: ${day}`, icon: 'wb-sunny', run: () => commitPlan([task], to) }
    : { label: `Due: ${day}`, icon: 'event', run: () => commitDueDay([task], to) };
}

/** Swipe left to delete a task, and right to shift it. */
export function TaskSwipes({ task, shift, children }: { task: Task; shift: Shift; children: ReactNode }): ReactNode {
  const today = useToday();
  return (
    <SwipeRow
      left={{ label: 'Delete', icon: 'delete-outline', danger: true, run: () => commitDelete([task]) }}
      right={task.done ? undefined : shiftSwipe(task, shift, today)}
    >
      {children}
    </SwipeRow>
  );
}
