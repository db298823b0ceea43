import { findHighlights, type Highlight } from '@voice-planner/language';

import { settingOf, type Draft } from '@/lib/capture/drafts';
import { useKnownNames } from '@/lib/capture/known-names';

/** The dates, amounts and known names in a draft, in order and never overlapping. All on the phone. */
export function useHighlights(draft: Draft): Highlight[] {
  const context = useKnownNames((state) => state.names);
  return draft.transcript ? findHighlights(draft.transcript, settingOf(draft, context)) : [];
}
