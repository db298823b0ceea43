import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';

/** A supportive message. It takes the accent's tint, never a warning colour, to stay calm. */
export function KindWords({ title, text }: { title?: string; text: string }): ReactNode {
  return (
    <Inline gap="md" aria-live="polite" style={styles.panel}>
      <Icon name="favorite-border" color="accentText" />
      <Column gap="xs" grow>
        {!!title && <Txt kind="strong">{title}</Txt>}
        <Txt selectable>{text}</Txt>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    alignItems: 'flex-start',
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accentTint,
  },
}));
