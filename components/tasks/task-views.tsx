import { dayOf } from '@voice-planner/language';
import { useEffect, useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { EmptyState } from '@/components/ui/notice';
import { showError } from '@/lib/common/errors';
import { read } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';
import { completedTasks, prepareSearch, searchTasks, upcomingTasks } from '@/lib/tasks/queries';
import { useTaskPages } from '@/lib/tasks/use-task-pages';

import { TaskBrowser } from './task-browser';

// The views that cut across lists.

export function UpcomingPage(): ReactNode {
  const today = useToday();
  return (
    <TaskBrowser
      title="Upcoming"
      extras={['timeOnly', 'plan', 'list']}
      pages={useTaskPages(upcomingTasks, today)}
      dayOf={({ dueAt }) => dayOf(dueAt ?? today)}
      empty={
        <EmptyState
          icon="date-range"
          title="Nothing is coming up"
          text="Give a task a due date and it shows here, by day."
        />
      }
    />
  );
}

export function CompletedPage(): ReactNode {
  return (
    <TaskBrowser
      title="Completed"
      pages={useTaskPages(completedTasks)}
      dayOf={({ doneAt, updatedAt }) => dayOf(toWallTime(doneAt ?? updatedAt))}
      empty={<EmptyState icon="task-alt" title="Nothing completed yet" text="Tasks that you tick off are kept here." />}
    />
  );
}

export function SearchPage(): ReactNode {
  const [text, setText] = useState('');
  const pages = useTaskPages(searchTasks, text);
  // An empty answer to earlier words says nothing about these.
  const [answered, setAnswered] = useState(text);
  if (pages.current && answered !== text) setAnswered(text);
  useEffect(() => void read(prepareSearch).catch(showError), []);
  return (
    <TaskBrowser
      title="Search"
      pages={pages}
      top={
        <TextField
          label="Search tasks"
          hideLabel
          placeholder="Words in a title or notes"
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
          autoFocus
          value={text}
          onChangeText={setText}
        />
      }
      empty={
        answered.trim() ? (
          <EmptyState icon="search-off" title="No task has those words" text="Try fewer words, or part of one." />
        ) : (
          <EmptyState icon="search" title="Search every list" text="Open tasks come first, then completed ones." />
        )
      }
    />
  );
}
