import type { ReactNode } from 'react';

import { RowCard, Section } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { waitingCaptures } from '@/lib/capture/submit';
import { openScreen } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';

export function ToReview(): ReactNode {
  const captures = useQuery(waitingCaptures);
  if (!captures?.length) return null;
  return (
    <Section title="To review">
      <RowCard>
        {captures.map(({ id, transcript }) => (
          <Row key={id} title={transcript} lines={2} onPress={() => openScreen('Review', { captureId: id })} />
        ))}
      </RowCard>
    </Section>
  );
}
