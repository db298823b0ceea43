import type { ParseContext } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { Capture } from '@/lib/capture/drafts';
import { keptItems, type CardItem } from '@/lib/capture/items';
import { useKnownNames } from '@/lib/capture/known-names';
import { firstProblem } from '@/lib/capture/problems';
import { noteOf } from '@/lib/capture/retype';
import { discardCard, saveCard } from '@/lib/capture/settle';
import { captureById, keepEdits } from '@/lib/capture/submit';
import { useUnstored } from '@/lib/capture/unstored';
import { commit } from '@/lib/common/commit';
import { showToast } from '@/lib/common/toast';
import { useQuery } from '@/lib/db';

import { isFieldName } from './fields/layout';
import { ItemList, type Place } from './item-list';
import { ReviewFrame } from './review-frame';
import { STAGES, useStage } from './stages';
import { UnstoredWords } from './unstored-words';
import { useIsSlow, Waiting } from './waiting';

/** `items` is the card as the user sees it. The database follows a moment behind, so that closing loses nothing. */
function useCardItems({ id, status, transcript, proposal }: Capture): [CardItem[], (items: CardItem[]) => void] {
  const [edited, setEdited] = useState<{ transcript: string; items: CardItem[] }>();
  // A quick answer can replace the card without the capture ever being seen as pending.
  if (edited && (status !== 'parsed' || edited.transcript !== transcript)) setEdited(undefined);
  function change(items: CardItem[]): void {
    setEdited({ transcript, items });
    void commit((tx) => keepEdits(tx, id, items));
  }
  return [status === 'parsed' ? (edited?.items ?? proposal ?? []) : [], change];
}

function Review({ capture, context }: { capture: Capture; context: ParseContext }): ReactNode {
  const [items, setItems] = useCardItems(capture);
  const stage = useStage(capture);
  const [editing, setEditing] = useState<Place>();
  const slow = useIsSlow(stage === 'reading');
  const ready = stage === 'ready';
  const justAsked = stage === 'reading' && !slow;

  function save(): void {
    const problem = firstProblem(items, context);
    if (!problem) void saveCard(capture.id, items);
    else if (isFieldName(problem.field)) setEditing({ key: problem.key, field: problem.field });
    else showToast({ message: problem.message, tone: 'error' });
  }

  const footer = !justAsked && (
    <Inline>
      <Button look="neutral" label="Discard" onPress={() => discardCard(capture.id)} />
      {ready ? (
        <Button key="card" grow label="Save" disabled={!keptItems(items).length} onPress={save} />
      ) : (
        <Button
          key="note"
          grow
          label="Save as note"
          onPress={() => saveCard(capture.id, [noteOf(capture.transcript)])}
        />
      )}
    </Inline>
  );
  return (
    <ReviewFrame capture={capture} items={items} footer={footer}>
      {ready && (
        <ItemList
          capture={capture}
          context={context}
          items={items}
          onChange={setItems}
          editing={editing}
          onEdit={setEditing}
        />
      )}
      {justAsked && <Txt kind="detail">{STAGES.reading.title}</Txt>}
      {!ready && !justAsked && <Waiting capture={capture} stage={stage} />}
    </ReviewFrame>
  );
}

export function ReviewPage({ captureId }: { captureId: string }): ReactNode {
  const capture = useQuery(captureById, captureId);
  const context = useKnownNames((state) => state.names);
  const unstored = useUnstored((all) => all[captureId]);
  if (unstored) return <UnstoredWords {...unstored} />;
  // The answers are moments away, and a frame drawn meanwhile would only be thrown away.
  if (capture === undefined || !context) return null;
  if (capture) return <Review capture={capture} context={context} />;
  return (
    <Page title="Review" leave="close">
      <EmptyState icon="done" title="Nothing to review" text="This capture has been saved or discarded." />
    </Page>
  );
}
