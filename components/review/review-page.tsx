import { capitalise, joinDayAndTime, type Day, type ParsedItem } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { SignedOutBanner } from '@/components/account/signed-out-banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { removeCapture } from '@/lib/capture/drafts';
import { saveCapture } from '@/lib/capture/save';
import { captureById } from '@/lib/capture/submit';
import { commit } from '@/lib/common/commit';
import { formatMoney, formatWhen } from '@/lib/common/format';
import { goBack } from '@/lib/common/navigation';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';

function summary({ type, fields, heard }: ParsedItem, today: Day): { title: string; detail: string } {
  if (type === 'transaction')
    return { title: formatMoney(fields.amountMinor, fields.currency), detail: fields.category };
  if (type === 'task' || type === 'event') {
    return {
      title: fields.title,
      detail: fields.date ? formatWhen(joinDayAndTime(fields.date, fields.time), today) : capitalise(type),
    };
  }
  return { title: heard?.text ?? '', detail: capitalise(type.replace('_', ' ')) };
}

export function ReviewPage({ captureId }: { captureId: string }): ReactNode {
  const capture = useQuery(captureById, captureId);
  const today = useToday();
  if (!capture) return null;
  const items = capture.proposal ?? [
    { type: 'journal', fields: { kind: 'note', text: capture.transcript }, confidence: 1 },
  ];
  const footer = (
    <Inline>
      <Button
        grow
        label="Discard"
        look="neutral"
        onPress={async () => (await commit((tx) => removeCapture(tx, captureId), 'Discarded')) && goBack()}
      />
      <Button
        grow
        label={capture.proposal ? 'Save' : 'Save as note'}
        onPress={async () => (await commit((tx) => saveCapture(tx, captureId, items), 'Saved')) && goBack()}
      />
    </Inline>
  );
  return (
    <Page title="Review" leave="close" footer={footer}>
      <SignedOutBanner />
      <Txt color="textSoft">“{capture.transcript}”</Txt>
      {capture.proposal ? (
        <RowCard>
          {items.map((item, index) => (
            <Row key={index} {...summary(item, today)} />
          ))}
        </RowCard>
      ) : (
        <Txt kind="detail">{capture.error ?? 'Reading…'}</Txt>
      )}
    </Page>
  );
}
