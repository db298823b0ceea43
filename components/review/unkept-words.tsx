import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import type { Draft } from '@/lib/capture/drafts';
import { finishCapture } from '@/lib/capture/finish';
import { ask } from '@/lib/common/ask';
import { goBack } from '@/lib/common/navigation';

async function leave(): Promise<void> {
  const choice = await ask({
    title: 'Leave without saving?',
    message: 'These words could not be stored, so they would be lost.',
    choices: [{ key: 'discard', label: 'Discard the words', danger: true }],
    cancelLabel: 'Keep them here',
  });
  if (choice) goBack();
}

/** Words that the database refused. This screen holds the only copy. */
export function UnkeptWords({ draft, error }: { draft: Draft; error: string }): ReactNode {
  return (
    <Page
      title="Review"
      leave="close"
      onLeave={leave}
      footer={<Button label="Try again" onPress={() => finishCapture(draft)} />}
    >
      <Banner tone="error" text={error} />
      <Txt selectable>{draft.transcript}</Txt>
    </Page>
  );
}
