import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import type { Capture } from '@/lib/capture/drafts';
import { waitingCaptures } from '@/lib/capture/submit';
import { formatDay } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { toWallTime, useToday } from '@/lib/device/clock';

import { STAGES, useStage } from './stages';

/** A long spell offline must not push the day itself off Today. */
const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

function CaptureRow({ capture }: { capture: Capture }): ReactNode {
  const { title, icon } = STAGES[useStage(capture)];
  const spokenOn = formatDay(dayOf(toWallTime(capture.createdAt)), useToday());
  return (
    <Row
      icon={icon}
      title={capture.transcript}
      detail={`${title} · ${spokenOn}`}
      lines={2}
      onPress={() => openScreen('Review', { captureId: capture.id })}
    />
  );
}

/** The captures that have not become records yet, newest first. */
export function ToReview(): ReactNode {
  const captures = useQuery(waitingCaptures);
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!captures?.length) return null;
  return (
    <Section title="To review">
      <RowCard>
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
