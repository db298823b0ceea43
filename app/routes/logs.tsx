import type { Day, JournalKind } from '@voice-planner/language';

import { HabitEditPage } from '@/components/habits/habit-edit-page';
import { HabitPage } from '@/components/habits/habit-page';
import { HabitsPage } from '@/components/habits/habits-page';
import { EntryEditPage } from '@/components/journal/entry-edit-page';
import { JournalPage } from '@/components/journal/journal-page';
import { CategoriesPage } from '@/components/money/categories-page';
import { MoneyGoalEditPage } from '@/components/money/money-goal-edit-page';
import { MoneyPage } from '@/components/money/money-page';
import { TransactionEditPage } from '@/components/money/transaction-edit-page';
import { MoodEditPage } from '@/components/mood/mood-edit-page';
import { MoodPage } from '@/components/mood/mood-page';

import type { RouteTable } from './route-table';

declare module '@/lib/common/navigation' {
  interface Routes {
    Journal: undefined;
    JournalEdit: { id?: string; kind?: JournalKind } | undefined;
    Habits: undefined;
    Habit: { id: string };
    HabitEdit: { id?: string } | undefined;
    Money: undefined;
    TransactionEdit: { id?: string; day?: Day } | undefined;
    MoneyGoalEdit: { id?: string } | undefined;
    Categories: undefined;
    Mood: undefined;
    MoodEdit: { id: string };
  }
}

export const logsRoutes: RouteTable = {
  Journal: { path: 'journal', render: () => <JournalPage /> },
  JournalEdit: { path: 'journal/entry/:id?', render: (params) => <EntryEditPage key={params?.id} {...params} /> },
  Habits: { path: 'habits', render: () => <HabitsPage /> },
  Habit: { path: 'habit/:id', render: ({ id }) => <HabitPage key={id} id={id} /> },
  HabitEdit: { path: 'habits/edit/:id?', render: (params) => <HabitEditPage key={params?.id} {...params} /> },
  Money: { path: 'money', render: () => <MoneyPage /> },
  TransactionEdit: {
    path: 'money/transaction/:id?',
    render: (params) => <TransactionEditPage key={params?.id} {...params} />,
  },
  MoneyGoalEdit: { path: 'money/goal/:id?', render: (params) => <MoneyGoalEditPage key={params?.id} {...params} /> },
  Categories: { path: 'money/categories', render: () => <CategoriesPage /> },
  Mood: { path: 'mood', render: () => <MoodPage /> },
  MoodEdit: { path: 'mood/:id', render: ({ id }) => <MoodEditPage key={id} id={id} /> },
};
