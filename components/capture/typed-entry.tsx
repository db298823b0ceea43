import type { Highlight } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TextField } from '@/components/fields/text-field';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Banner } from '@/components/ui/notice';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { lengthProblem, type Draft } from '@/lib/capture/drafts';
import { send } from '@/lib/capture/listening';
import type { Trouble } from '@/lib/capture/listening-state';
import { ask } from '@/lib/common/ask';
import { openSystemSettings } from '@/lib/device/system-settings';

import { useHighlights } from './use-highlights';

const TROUBLES: Record<Trouble, string> = {
  denied: 'Voice access is off. Allow it, or type.',
  unavailable: 'Speech recognition is not available here, so type instead.',
  offline: 'The speech recogniser could not connect. Type instead, or try again.',
  interrupted: 'Listening was interrupted. Whatever was heard is kept below.',
};

const ICONS: Record<Highlight['kind'], IconName> = {
  when: 'event',
  repeat: 'repeat',
  reminder: 'notifications-none',
  amount: 'payments',
  list: 'checklist',
  goal: 'flag',
  habit: 'task-alt',
};
const MAX_SHOWN_HIGHLIGHTS = 12;

const speak = (): void => send({ type: 'listen' });

async function explainBrowserSettings(): Promise<void> {
  const again = await ask({
    title: 'Allow the microphone',
    message: 'Press the icon beside this page’s address, open the site’s settings, and set Microphone to Allow.',
    choices: [{ key: 'again', label: 'Try again' }],
  });
  if (again) speak();
}

function TroubleBanner({ trouble }: { trouble: Trouble }): ReactNode {
  // On a phone, "not available" may only mean that dictation is switched off.
  const onPress =
    trouble === 'denied'
      ? (openSystemSettings ?? explainBrowserSettings)
      : trouble === 'unavailable' && openSystemSettings;
  return (
    <Banner
      tone={trouble === 'interrupted' ? 'info' : 'warning'}
      text={TROUBLES[trouble]}
      action={onPress ? { label: 'Open settings', onPress } : undefined}
    />
  );
}

export function TypedEntry({ draft, trouble }: { draft: Draft; trouble?: Trouble }): ReactNode {
  const { transcript } = draft;
  const tooLong = lengthProblem(transcript);
  const highlights = useHighlights(tooLong ? { ...draft, transcript: '' } : draft);
  return (
    <Column>
      {trouble && <TroubleBanner trouble={trouble} />}
      <TextField
        label="What’s on your mind?"
        placeholder="Buy milk tomorrow at 9"
        multiline
        autoFocus={trouble !== 'interrupted'}
        style={styles.input}
        value={transcript}
        error={tooLong}
        onChangeText={(text) => send({ type: 'edited', transcript: text })}
      />
      <Inline wrap>
        {highlights.slice(0, MAX_SHOWN_HIGHLIGHTS).map(({ kind, start, end }) => (
          <Inline key={start} gap="xs" testID={`highlight-${kind}`} style={styles.understood}>
            <Icon name={ICONS[kind]} size={16} color="accentText" />
            <Txt kind="label" color="accentText" numberOfLines={1}>
              {transcript.slice(start, end)}
            </Txt>
          </Inline>
        ))}
      </Inline>
    </Column>
  );
}

export function TypingActions({ transcript }: { transcript: string }): ReactNode {
  return (
    <Inline wrap>
      <Button style={styles.action} look="neutral" icon="mic" label="Speak" onPress={speak} />
      <Button
        style={styles.action}
        label="Continue"
        disabled={!!lengthProblem(transcript)}
        onPress={() => send({ type: 'submit' })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: { ...theme.type.transcript, minHeight: 160, padding: theme.space.lg, borderRadius: theme.radius.card },
  action: { flexGrow: 1 },
  understood: {
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentTint,
  },
}));
