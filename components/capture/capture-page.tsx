import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { closeCapture, discardCapture, useListening } from '@/lib/capture/listening';
import type { Draft } from '@/lib/capture/drafts';

import { AccessActions, AccessExplainer } from './access-explainer';
import { ListeningControls } from './listening-controls';
import { LiveTranscript } from './live-transcript';
import { TypedEntry, TypingActions } from './typed-entry';

const TYPE_TARGETS = {
  task: 'As a task',
  event: 'As an event',
  journal: 'As a journal entry',
  habit_log: 'As a habit log',
  transaction: 'As spending or income',
  mood: 'As a mood',
};

const describePreset = (preset: Draft['preset']): string =>
  [preset?.type && TYPE_TARGETS[preset.type], preset?.list && `To ${preset.list}`].filter(Boolean).join(' · ');

export function CapturePage(): ReactNode {
  const session = useListening((state) => state.session);
  if (!session) return null;
  const { draft, phase } = session;
  const page = {
    title: 'Capture',
    subtitle: describePreset(draft.preset),
    leave: 'close',
    onLeave: closeCapture,
    actions: !!draft.transcript && (
      <IconButton label="Discard these words" icon="delete-outline" onPress={discardCapture} />
    ),
  } as const;

  if (phase.status === 'explaining')
    return (
      <Page {...page} footer={<AccessActions />}>
        <AccessExplainer />
      </Page>
    );
  if (phase.status === 'typing')
    return (
      <Page {...page} footer={<TypingActions transcript={draft.transcript} />}>
        <TypedEntry key={draft.id} draft={draft} trouble={phase.trouble} />
      </Page>
    );
  return (
    <Page {...page} scroll={false} footer={<ListeningControls phase={phase} />}>
      <LiveTranscript draft={draft} ready={phase.status !== 'starting'} />
    </Page>
  );
}
