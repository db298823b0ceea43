import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Txt } from './txt';

const LOOKS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentTint', ink: 'accentText' },
  neutral: { fill: 'sunken', ink: 'text' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  plain: { fill: 'clear', ink: 'accentText' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

type Props = TapProps & { label: string; look?: keyof typeof LOOKS; icon?: IconName; grow?: boolean };

export function Button({ label, look = 'primary', icon, grow = false, style, ...rest }: Props): ReactNode {
  const { fill, ink } = LOOKS[look];
  return (
    <Tap style={[styles.button(fill), look === 'plain' && styles.plain, grow && styles.grow, style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Txt kind={look === 'plain' ? 'label' : 'strong'} color={ink} center>
        {label}
      </Txt>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  color,
  style,
  ...rest
}: TapProps & { label: string; icon: IconName; color?: ColorName }): ReactNode {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.size.control,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
  plain: { minHeight: theme.size.touch, paddingHorizontal: theme.space.sm, gap: theme.space.xs },
  grow: { flex: 1 },
  icon: { alignItems: 'center' },
}));
