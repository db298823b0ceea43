import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }): ReactNode {
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={styles.fill(percent)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { height: 6, borderRadius: theme.radius.pill, backgroundColor: theme.colors.line, overflow: 'hidden' },
  fill: (percent: number) => ({
    height: '100%',
    width: `${percent}%`,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  }),
}));
