import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

import { Button } from './button';
import { Icon, IconBadge, type IconName } from './icon';
import { Column } from './stack';
import { Txt } from './txt';

const TONES = {
  info: { fill: 'accentTint', ink: 'accentText', icon: 'info-outline' },
  warning: { fill: 'warningTint', ink: 'warning', icon: 'warning-amber' },
  error: { fill: 'dangerTint', ink: 'danger', icon: 'error-outline' },
} satisfies Record<string, { fill: ColorName; ink: ColorName; icon: IconName }>;

type Action = { label: string; onPress: () => void };

export function Banner({
  text,
  tone = 'info',
  action,
}: {
  text: string;
  tone?: keyof typeof TONES;
  action?: Action;
}): ReactNode {
  const { fill, ink, icon } = TONES[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={styles.banner(fill)}>
      <Icon name={icon} size={20} color={ink} />
      <Txt kind="detail" color="text" style={styles.text}>
        {text}
      </Txt>
      {action && <Button look="plain" style={styles.action} {...action} />}
    </View>
  );
}

/** What a screen says when it has nothing to show: what is missing, and what to do next. */
export function EmptyState({
  icon,
  title,
  text,
  action,
}: {
  icon: IconName;
  title: string;
  text?: string;
  action?: Action;
}): ReactNode {
  return (
    <Column style={styles.empty}>
      <IconBadge name={icon} size={56} />
      <Txt kind="strong" center>
        {title}
      </Txt>
      {!!text && (
        <Txt kind="detail" center>
          {text}
        </Txt>
      )}
      {action && <Button look="tinted" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (fill: ColorName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
  text: { flex: 1, paddingVertical: theme.space.md },
  action: { maxWidth: '45%' },
  empty: { alignItems: 'center', padding: theme.space.xl },
}));
