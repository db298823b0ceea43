import { capitalise, JOURNAL_KINDS, type JournalKind } from '@voice-planner/language';

import type { Option } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';

export const KIND_ICONS: Record<JournalKind, IconName> = {
  diary: 'auto-stories',
  work: 'work-outline',
  study: 'school',
  diet: 'restaurant',
  note: 'notes',
};

export const KIND_OPTIONS: Option<JournalKind>[] = JOURNAL_KINDS.map((value) => ({ value, label: capitalise(value) }));
