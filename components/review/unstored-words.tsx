import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { readCapture } from '@/lib/capture/finish';
import { discardWords, type Unstored } from '@/lib/capture/unstored';
import { confirmDanger } from '@/lib/common/ask';
import { goBack } from '@/lib/common/navigation';

async function discard(id: string): Promise<void> {
  if (
    !(await confirmDanger('Discard these words?', 'They were never stored, so there is no Undo.', 'Discard the words'))
  )
    return;
  goBack();
  await discardWords(id);
}

/** Words that the database has refused, or is not open for yet. */
export function UnstoredWords({ draft, error }: Unstored): ReactNode {
  const footer = !!error && (
    <Inline>
      <Button look="neutral" label="Discard" onPress={() => discard(draft.id)} />
      <Button grow label="Try again" onPress={() => readCapture(draft)} />
    </Inline>
  );
  return (
    <Page title="Review" leave="close" footer={footer}>
      {error ? <Banner tone="error" text={error} /> : <Txt kind="detail">Opening your records…</Txt>}
      <Txt selectable>{draft.transcript}</Txt>
    </Page>
  );
}
