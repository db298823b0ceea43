import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Inline } from '@/components/ui/stack';
import { send } from '@/lib/capture/listening';
import type { Phase } from '@/lib/capture/listening-state';

import { AudioNotice } from './audio-notice';
import { GlowingMic } from './glowing-mic';
import { TimerPill } from './timer-pill';

/** In a shorter window the glowing mic would leave no room for the words. */
const ROOM_FOR_MIC = 520;

const stop = (): void => send({ type: 'stop' });

export function TypeInstead(): ReactNode {
  return (
    <Button
      grow
      look="neutral"
      icon="keyboard"
      label="Type"
      aria-label="Type instead"
      onPress={() => send({ type: 'type' })}
    />
  );
}

export function ListeningControls({ phase }: { phase: Phase }): ReactNode {
  const listening = phase.status === 'listening' ? phase : undefined;
  const { height, fontScale } = useWindowDimensions();
  const roomy = height >= ROOM_FOR_MIC * Math.max(1, fontScale);
  return (
    <Column gap={roomy ? 'lg' : 'xs'}>
      <Column gap="xs">
        {roomy && <GlowingMic live={!!listening} onPress={stop} />}
        <TimerPill since={listening?.since} />
      </Column>
      <Column gap="sm">
        <AudioNotice engine={listening?.engine} />
        <Inline>
          <TypeInstead />
          <Button grow icon="stop" label="Stop" onPress={stop} />
        </Inline>
      </Column>
    </Column>
  );
}
