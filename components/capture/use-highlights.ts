import { findHighlights, wallTimeIn, type Highlight } from '@voice-planner/language';

import type { Draft } from '@/lib/capture/drafts';
import { useKnownNames } from '@/lib/capture/listening-run';

/** The dates, amounts and known names in a draft, in order and never overlapping. All on the phone. */
export function useHighlights({ transcript, createdAt, timezone, currency }: Draft): Highlight[] {
  const context = useKnownNames((state) => state.names);
  if (!transcript) return [];
  const found = findHighlights(transcript, { now: wallTimeIn(createdAt, timezone), currency, context });
  const kept: Highlight[] = [];
  for (const highlight of [...found].sort((a, b) => a.start - b.start))
    if (highlight.start >= (kept.at(-1)?.end ?? 0)) kept.push(highlight);
  return kept;
}
