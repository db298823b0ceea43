import { capitalise, JOURNAL_KINDS, type JournalKind } from '@voice-planner/language';
import type { ReactNode } from 'react';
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
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <ChoiceChips label="Kind" {...props} />
    </ScrollView>
  );
}
