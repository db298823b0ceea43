import { MAX_CONTEXT_NAMES, type ParseContext } from '@voice-planner/language';
import { create } from 'zustand';

import { read, watch, type Db } from '@/lib/db';
import { localeTag } from '@/lib/device/locale';
import { openGoals } from '@/lib/goals/goals';
import { activeHabits } from '@/lib/habits/habits';
import { categoryNames } from '@/lib/money/categories';
import { allLists } from '@/lib/tasks/lists';

const capped = <T>(all: T[]): T[] => all.slice(0, MAX_CONTEXT_NAMES);

/** The user's own names for things. These, and no other record, go with a transcript. */
export async function knownNames(db: Db): Promise<ParseContext> {
  const { expense, income } = await categoryNames(db);
  return {
    lists: capped(await allLists(db)).map(({ name }) => name),
    goals: capped(await openGoals(db)).map(({ name }) => name),
    habits: capped(await activeHabits(db)).map(({ name, type, target, unit }) => ({
      name,
      type,
      target,
      unit: unit ?? undefined,
    })),
    categories: { expense: capped(expense), income: capped(income) },
    locale: localeTag(),
  };
}

/** Empty until the database has opened, which listening never waits for. */
export const useKnownNames = create<{ names?: ParseContext }>(() => ({}));

/** Keeps the names at hand, so that no capture waits for them. The app reports a broken database elsewhere. */
export const watchKnownNames = (): (() => void) =>
  watch(
    knownNames,
    (names) => useKnownNames.setState({ names }),
    () => undefined,
  );

export const currentNames = async (): Promise<ParseContext> => useKnownNames.getState().names ?? read(knownNames);
