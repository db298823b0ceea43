import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';

type Props = { title: string; icon: IconName; value: string | null | undefined; onPress: () => void };

/** A setting and its value, which goes under the name when the two do not fit side by side. */
export function SettingRow({ title, icon, value, onPress }: Props): ReactNode {
  return (
    <Tap style={styles.row} onPress={onPress}>
      <Icon name={icon} />
      <Inline grow wrap spread gap="none" style={styles.text}>
        <Txt>{title}</Txt>
        <Txt kind={value ? 'label' : 'detail'} color={value ? 'accentText' : 'textSoft'} numberOfLines={2}>
          {value ?? 'None'}
        </Txt>
      </Inline>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: theme.size.header,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
  },
  text: { columnGap: theme.space.md },
}));
