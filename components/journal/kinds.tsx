import { capitalise, JOURNAL_KINDS, type JournalKind } from '@voice-planner/language';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ChoiceChips, type Option } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';

export const KIND_ICONS: Record<JournalKind, IconName> = {
  diary: 'auto-stories',
  work: 'work-outline',
  study: 'school',
  diet: 'restaurant',
  note: 'notes',
};

export const KIND_OPTIONS: Option<JournalKind>[] = JOURNAL_KINDS.map((value) => ({ value, label: capitalise(value) }));

/** One line that scrolls sideways, which leaves room for the text above an open keyboard. */
export function KindChips<T>(props: { options: Option<T>[]; value: T; onChange: (kind: T) => void }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  // On a small phone the last kinds start out of sight.
  const late = props.options.slice(-2).some(({ value }) => value === props.value);
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={() => late && scroller.current?.scrollToEnd({ animated: false })}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <ChoiceChips label="Kind" {...props} />
    </ScrollView>
  );
}
