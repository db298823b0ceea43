import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { hideToast } from '@/lib/common/toast';
import { idsOf, type Task } from '@/lib/tasks/rows';

type Selection = {
  /** `undefined` unless the user is selecting. */
  chosen: Task[] | undefined;
  choose: (ids: string[] | 'all') => void;
  toggle: (id: string) => void;
  stop: () => void;
};

/** Which of these tasks are selected. "All" takes in those that are still being read. */
export function useSelection(tasks: Task[]): Selection {
  const [ids, setIds] = useState<string[] | 'all'>();
  const chosen = ids && (ids === 'all' ? tasks : tasks.filter(({ id }) => ids.includes(id)));
  const stop = (): void => setIds(undefined);
  function choose(next: string[] | 'all'): void {
    // A toast would cover the actions.
    hideToast();
    setIds(next);
  }
  function toggle(id: string): void {
    const before = idsOf(chosen ?? []);
    choose(before.includes(id) ? before.filter((other) => other !== id) : [...before, id]);
  }

  useFocusEffect(() => {
    if (!ids || Platform.OS !== 'android') return undefined;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      stop();
      return true;
    }).remove;
  });
  return { chosen, choose, toggle, stop };
}
