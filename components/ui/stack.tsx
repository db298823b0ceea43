import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Space } from '@/constants/theme';

type Props = ViewProps & { gap?: Space | 'none'; grow?: boolean };

export function Column({ gap = 'md', grow = false, style, ...rest }: Props): ReactNode {
  return <View style={[styles.gap(gap), grow && styles.grow, style]} {...rest} />;
}

export function Inline({
  gap = 'sm',
  wrap = false,
  spread = false,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return <Column gap={gap} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create((theme) => ({
  gap: (gap: Space | 'none') => ({ gap: gap === 'none' ? 0 : theme.space[gap] }),
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
}));
