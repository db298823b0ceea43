import { findHighlights, wallTimeIn, type Highlight } from '@voice-planner/language';

import type { Draft } from '@/lib/capture/drafts';
import { useKnownNames } from '@/lib/capture/known-names';

/** The dates, amounts and known names in a draft, in order and never overlapping. All on the phone. */
export function useHighlights({ transcript, createdAt, timezone, currency }: Draft): Highlight[] {
  const context = useKnownNames((state) => state.names);
  if (!transcript) return [];
  return findHighlights(transcript, { now: wallTimeIn(createdAt, timezone), currency, context });
}
