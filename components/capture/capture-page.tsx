import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Txt } from '@/components/ui/txt';
import { newDraft } from '@/lib/capture/drafts';
import { submitCapture } from '@/lib/capture/submit';
import { showError } from '@/lib/common/errors';
import { goBack, replaceScreen } from '@/lib/common/navigation';
import { showToast } from '@/lib/common/toast';
import { listen, type SpeechEnd, type SpeechRun } from '@/lib/device/speech';
import { openSystemSettings } from '@/lib/device/system-settings';

function submit(transcript: string, origin: 'mic' | 'typed'): void {
  if (!transcript.trim()) {
    showToast({ message: 'Nothing was heard.' });
    return goBack();
  }
  const draft = { ...newDraft(origin), transcript: transcript.trim() };
  submitCapture(draft).catch(showError);
  replaceScreen('Review', { captureId: draft.id });
}

export function CapturePage({ listenFirst }: { listenFirst: boolean }): ReactNode {
  const [mode, setMode] = useState<'listening' | 'typing' | SpeechEnd>(listenFirst ? 'listening' : 'typing');
  const [text, setText] = useState('');
  const run = useRef<SpeechRun>(undefined);
  const listening = mode === 'listening';
  const onDone = useEffectEvent(() => submit(text, 'mic'));
  useEffect(() => {
    if (mode === 'done') onDone();
    if (mode !== 'listening') return;
    run.current = listen(setText, setMode);
    return run.current.cancel;
  }, [mode]);

  const footer = listening ? (
    <>
      <Button label="Stop" icon="stop" onPress={() => run.current?.stop()} />
      <Button label="Type instead" look="plain" onPress={() => setMode('typing')} />
    </>
  ) : (
    <Button label="Continue" onPress={() => submit(text, 'typed')} />
  );
  return (
    <Page title="Capture" leave="close" footer={footer}>
      {mode === 'denied' && (
        <Banner
          tone="warning"
          text="Microphone access is off. Allow it in settings, or type."
          action={openSystemSettings && { label: 'Open settings', onPress: openSystemSettings }}
        />
      )}
      {mode === 'unavailable' && <Banner tone="warning" text="Speech recognition is not available. Type instead." />}
      {listening ? (
        <Txt kind="transcript">{text || 'Listening…'}</Txt>
      ) : (
        <TextField label="What’s on your mind?" multiline autoFocus value={text} onChangeText={setText} />
      )}
    </Page>
  );
}
