import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { ask } from '@/lib/common/ask';
import { goBack } from '@/lib/common/navigation';

/** Asks before an editor with unsaved changes closes. Answers a function that closes it without asking. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  usePreventRemove(changed, async ({ data }) => {
    const choices = [{ key: 'discard', label: 'Discard changes', danger: true }];
    if (finished.current || (await ask({ title: 'Leave without saving?', choices, cancelLabel: 'Keep editing' })))
      navigation.dispatch(data.action);
  });
  return () => {
    if (finished.current) return;
    finished.current = true;
    goBack();
  };
}
