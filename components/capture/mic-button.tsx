import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { startCapture } from '@/lib/capture/listening';

export function MicButton(): ReactNode {
  return (
    <Tap aria-label="Start voice capture" style={styles.mic} onPress={() => startCapture({ origin: 'mic' })}>
      <Icon name="mic" size={32} color="onAccent" />
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  mic: {
    width: theme.size.mic,
    height: theme.size.mic,
    alignItems: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.shadow.raised,
  },
}));
