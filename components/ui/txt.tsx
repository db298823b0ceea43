import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName, TypeStyle } from '@/constants/theme';

type Props = TextProps & { kind?: TypeStyle; color?: ColorName; center?: boolean };

/** All text. Details are soft unless given a colour; page and section titles are headings. */
export function Txt({ kind = 'body', color, center = false, style, ...rest }: Props): ReactNode {
  return (
    <Text
      role={kind === 'page' || kind === 'section' ? 'heading' : undefined}
      style={[styles.text(kind, color ?? (kind === 'detail' ? 'textSoft' : 'text')), center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (kind: TypeStyle, color: ColorName) => ({
    ...theme.type[kind],
    color: theme.colors[color],
    flexShrink: 1,
    minWidth: 0,
  }),
  center: { textAlign: 'center' },
}));
