import { MAX_TRANSCRIPT_LENGTH } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { CrisisNotice } from '@/components/mood/crisis-notice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { Capture } from '@/lib/capture/drafts';
import { keptItems, wordsOf, type CardItem } from '@/lib/capture/items';
import { continueCapture } from '@/lib/capture/listening';
import { submitCapture } from '@/lib/capture/submit';
import { showError } from '@/lib/common/errors';
import { mentionsSelfHarm } from '@/lib/mood/crisis';

/** What was heard. Pressing it corrects the words and has them read again. */
function Transcript({ capture }: { capture: Capture }): ReactNode {
  const [open, setOpen] = useState(false);
  // Kept when the sheet closes, so that a stray tap loses no typing.
  const [typed, setTyped] = useState<string>();
  const transcript = (typed ?? capture.transcript).trim();
  const tooLong = transcript.length > MAX_TRANSCRIPT_LENGTH && `Use at most ${MAX_TRANSCRIPT_LENGTH} characters.`;
  const error = transcript ? tooLong || undefined : 'Write something, or discard the capture.';
  function readAgain(): void {
    setOpen(false);
    submitCapture({ ...capture, transcript }).catch(showError);
  }
  return (
    <>
      <Tap aria-label={`Fix the words: ${capture.transcript}`} onPress={() => setOpen(true)}>
        <Inline spread>
          <Txt color="textSoft" numberOfLines={capture.status === 'parsed' ? 4 : undefined}>
            “{capture.transcript}”
          </Txt>
          <Icon name="edit" size={18} />
        </Inline>
      </Tap>
      {open && (
        <Sheet
          title="Fix the words"
          onClose={() => setOpen(false)}
          footer={<Button label="Read again" disabled={!!error} onPress={readAgain} />}
        >
          <TextField
            label="What you said"
            hideLabel
            multiline
            autoFocus
            value={typed ?? capture.transcript}
            error={error}
            onChangeText={setTyped}
          />
        </Sheet>
      )}
    </>
  );
}

type Props = { capture: Capture; items: CardItem[]; footer: ReactNode; children: ReactNode };

/** What the Review screen shows at every stage. */
export function ReviewFrame({ capture, items, footer, children }: Props): ReactNode {
  const count = keptItems(items).length;
  const keepTalking = <Button look="plain" icon="mic" label="Keep talking" onPress={() => continueCapture(capture)} />;
  return (
    <Page
      title="Review"
      subtitle={count > 1 ? `${count} items` : undefined}
      leave="close"
      actions={keepTalking}
      footer={footer}
    >
      <Column>
        {[capture.transcript, ...items.map(wordsOf)].some((text) => mentionsSelfHarm(text)) && <CrisisNotice />}
        <Transcript capture={capture} />
        {children}
      </Column>
    </Page>
  );
}
