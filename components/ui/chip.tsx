import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Inline } from './stack';
import { Tap, type TapProps } from './tap';
import { Txt } from './txt';

const LOOKS = {
  neutral: { fill: 'card', edge: 'fieldLine', ink: 'textSoft' },
  chosen: { fill: 'accent', edge: 'accent', ink: 'onAccent' },
  tinted: { fill: 'accentTint', edge: 'accentTint', ink: 'accentText' },
  warning: { fill: 'warningTint', edge: 'warning', ink: 'warning' },
  danger: { fill: 'dangerTint', edge: 'danger', ink: 'danger' },
} satisfies Record<string, { fill: ColorName; edge: ColorName; ink: ColorName }>;

type Props = TapProps & { label: string; icon?: IconName; endIcon?: IconName; look?: keyof typeof LOOKS };

/** The pill is smaller than the area that takes the press. */
export function Chip({ label, icon, endIcon, look = 'neutral', ...rest }: Props): ReactNode {
  const { fill, edge, ink } = LOOKS[look];
  return (
    <Tap style={styles.target} {...rest}>
      <View style={styles.pill(fill, edge)}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Txt kind="label" color={ink} numberOfLines={1}>
          {label}
        </Txt>
        {endIcon && <Icon name={endIcon} size={16} color={ink} />}
      </View>
    </Tap>
  );
}

export function ChipRow({
  children,
  ...rest
}: {
  children: ReactNode;
  role?: 'radiogroup' | 'group';
  'aria-label'?: string;
}): ReactNode {
  return (
    <Inline wrap gap="none" style={styles.row} {...rest}>
      {children}
    </Inline>
  );
}

export type Option<T> = { value: T; label: string; icon?: IconName };

/** One choice out of a few. */
export function ChoiceChips<T>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
}): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          look={option.value === value ? 'chosen' : 'neutral'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { maxWidth: '100%' },
  row: { columnGap: theme.space.sm },
  pill: (fill: ColorName, edge: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.xs,
    minHeight: 36,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors[edge],
    backgroundColor: theme.colors[fill],
  }),
}));
