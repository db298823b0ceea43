import { timeOf } from '@voice-planner/language';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { SignInForm, WHAT_IS_SENT } from '@/components/account/sign-in-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { Stage } from '@/lib/capture/describe';
import type { Capture } from '@/lib/capture/drafts';
import { readCapture } from '@/lib/capture/finish';
import { fillIn } from '@/lib/capture/submit';
import { commit } from '@/lib/common/commit';
import { formatTime } from '@/lib/common/format';
import { toWallTime } from '@/lib/device/clock';

import { STAGES } from './stages';

/** Most answers come sooner than this, and then the other ways forward never flash by. */
const PATIENCE_MS = 700;

export function useIsSlow(reading: boolean): boolean {
  const [slow, setSlow] = useState(false);
  if (slow && !reading) setSlow(false);
  useEffect(() => {
    if (!reading) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [reading]);
  return slow;
}

function explain({ error, retryAt }: Capture, stage: Stage): string {
  const kept = 'Your words are kept on this device';
  if (stage === 'unfinished') return 'This capture was interrupted. Nothing was lost.';
  if (stage === 'signed-out') return `AI parsing needs sign-in. ${kept}, and are read once you sign in.`;
  if (stage === 'offline') return `${kept}, and are read when you are back online.`;
  if (stage === 'failed') return error ?? '';
  if (stage === 'retrying' && retryAt)
    return `${error} The next try is at ${formatTime(timeOf(toWallTime(retryAt)) ?? '')}.`;
  return `${kept}. You can close this and find them on Today.`;
}

/** Why a capture has no card yet, and the ways to get one. */
export function Waiting({ capture, stage }: { capture: Capture; stage: Stage }): ReactNode {
  const { colors } = useUnistyles().theme;
  const [signingIn, setSigningIn] = useState(false);
  const send = (): void => void readCapture(capture);
  // Here, not on the Sign-in screen, so that the card appears where the user is.
  if (stage === 'signed-out' && signingIn)
    return (
      <Card>
        <SignInForm />
        <Txt kind="detail">{WHAT_IS_SENT}</Txt>
        <Button look="plain" label="Not now" onPress={() => setSigningIn(false)} />
      </Card>
    );
  return (
    <Card>
      <Inline gap="md" role="status">
        {stage === 'reading' ? (
          <ActivityIndicator aria-label="Reading" size="large" color={colors.accentText} />
        ) : (
          <IconBadge name={STAGES[stage].icon} />
        )}
        <Column gap="none" grow>
          <Txt kind="strong">{STAGES[stage].title}</Txt>
          <Txt kind="detail">{explain(capture, stage)}</Txt>
        </Column>
      </Inline>
      <Inline>
        {stage === 'signed-out' && <Button grow look="tinted" label="Sign in" onPress={() => setSigningIn(true)} />}
        {stage === 'unfinished' && <Button grow look="tinted" label="Continue" onPress={send} />}
        {(stage === 'failed' || stage === 'retrying') && <Button grow look="tinted" label="Retry" onPress={send} />}
        <Button grow look="tinted" label="Fill in now" onPress={() => commit((tx) => fillIn(tx, capture.id))} />
      </Inline>
    </Card>
  );
}
