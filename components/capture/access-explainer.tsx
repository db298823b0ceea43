import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/notice';
import { Inline } from '@/components/ui/stack';
import { allowMicrophone } from '@/lib/capture/listening';

import { AUDIO_MAY_LEAVE } from './audio-notice';
import { TypeInstead } from './listening-controls';

/** Shown before the system's own permission prompt. */
export function AccessExplainer(): ReactNode {
  return (
    <EmptyState
      icon="mic"
      title="Say it, and it is planned"
      text={`Voice Planner needs the microphone and speech recognition. It listens only while this screen is open, and keeps the words, never the audio. ${AUDIO_MAY_LEAVE}`}
    />
  );
}

export function AccessActions(): ReactNode {
  return (
    <Inline>
      <TypeInstead />
      <Button grow label="Next" onPress={allowMicrophone} />
    </Inline>
  );
}
