import { dayOf } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/fields/text-field';
import { CrisisNotice } from '@/components/mood/crisis-notice';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Page } from '@/components/ui/page';
import { Sheet } from '@/components/ui/sheet';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { lengthProblem, type Capture } from '@/lib/capture/drafts';
import { readCapture } from '@/lib/capture/finish';
import { keptItems, wordsOf, type CardItem } from '@/lib/capture/items';
import { continueCapture } from '@/lib/capture/listening';
import { closeCard } from '@/lib/capture/settle';
import { countOf, formatDay } from '@/lib/common/format';
import { toWallTime, useToday } from '@/lib/device/clock';
import { mentionsSelfHarm } from '@/lib/mood/crisis';

/** What was heard. Pressing it corrects the words and has them read again. */
function Transcript({ capture }: { capture: Capture }): ReactNode {
  const [open, setOpen] = useState(false);
  // Kept when the sheet closes, so that a stray tap loses no typing.
  const [typed, setTyped] = useState<string>();
  const transcript = (typed ?? capture.transcript).trim();
  const error = transcript ? lengthProblem(transcript) : 'Write something, or discard the capture.';
  function readAgain(): void {
    setOpen(false);
    void readCapture({ ...capture, transcript });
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
  const [spokenOn, today] = [dayOf(toWallTime(capture.createdAt)), useToday()];
  const facts = [count > 1 && countOf(count, 'item'), spokenOn !== today && formatDay(spokenOn, today)];
  const keepTalking = (
    <Button
      look="plain"
      icon="mic"
      label="Keep talking"
      style={styles.keepTalking}
      onPress={() => continueCapture(capture)}
    />
  );
  return (
    <Page
      title="Review"
      subtitle={facts.filter(Boolean).join(' · ')}
      leave="close"
      onLeave={closeCard}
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

// In large text it takes two lines, and leaves the title its room.
const styles = StyleSheet.create({ keepTalking: { maxWidth: 132 } });
