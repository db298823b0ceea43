import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Txt } from '@/components/ui/txt';
import { LISTENING_LIMIT_MS } from '@/lib/capture/listening-run';

const COUNTDOWN_SECONDS = 10;

/** Time spent listening, which turns into a countdown near the limit. It holds still without `since`. */
export function TimerPill({ since }: { since?: number }): ReactNode {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    if (since === undefined) return;
    const timer = setInterval(() => setSeconds(Math.max(0, Math.floor((Date.now() - since) / 1000))), 250);
    return () => clearInterval(timer);
  }, [since]);

  const left = Math.max(0, LISTENING_LIMIT_MS / 1000 - seconds);
  const ending = left <= COUNTDOWN_SECONDS;
  return (
    <View role="timer" style={styles.pill(ending)}>
      <View style={styles.dot(since !== undefined)} />
      <Txt kind="label" color={ending ? 'warning' : 'text'} style={styles.digits}>
        {ending ? `${left} s left` : `0:${String(seconds).padStart(2, '0')}`}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (ending: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: ending ? theme.colors.warningTint : theme.colors.sunken,
  }),
  dot: (live: boolean) => ({
    width: theme.space.sm,
    height: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: live ? theme.colors.danger : theme.colors.outline,
  }),
  digits: { fontVariant: ['tabular-nums'] },
}));
