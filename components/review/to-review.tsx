import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import type { Capture, Draft } from '@/lib/capture/drafts';
import { waitingCaptures } from '@/lib/capture/submit';
import { useUnstored } from '@/lib/capture/unstored';
import { formatDay } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';

import { STAGES, useStage } from './stages';

/** A long spell offline must not push the day itself off Today. */
const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

function WordsRow({ draft, icon, state }: { draft: Draft; icon: IconName; state: string }): ReactNode {
  const spokenOn = formatDay(dayOf(toWallTime(draft.createdAt)), useToday());
  return (
    <Row
      icon={icon}
      title={draft.transcript}
      detail={`${state} · ${spokenOn}`}
      lines={2}
      onPress={() => openScreen('Review', { captureId: draft.id })}
    />
  );
}

function CaptureRow({ capture }: { capture: Capture }): ReactNode {
  const { title, icon } = STAGES[useStage(capture)];
  return <WordsRow draft={capture} icon={icon} state={title} />;
}

/** The captures that have not become records yet, newest first. */
export function ToReview(): ReactNode {
  const unstored = useUnstored();
  const refused = Object.values(unstored).flatMap((words) => (words?.error ? words.draft : []));
  const captures = useQuery(waitingCaptures)?.filter(({ id }) => !unstored[id]?.error) ?? [];
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!captures.length && !refused.length) return null;
  return (
    <Section title="To review">
      <RowCard>
        {refused.map((draft) => (
          <WordsRow key={draft.id} draft={draft} icon="error-outline" state="Not stored yet" />
        ))}
        {captures.slice(0, shown).map((capture) => (
          <CaptureRow key={capture.id} capture={capture} />
        ))}
        {captures.length > shown && (
          <Row
            icon="expand-more"
            title={`${captures.length - shown} more`}
            end={null}
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </RowCard>
    </Section>
  );
}
