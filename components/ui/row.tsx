import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon, type IconName } from './icon';
import { Column, Inline } from './stack';
import { Tap } from './tap';
import { Txt } from './txt';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Beside the title, or under it when the two do not fit. */
  aside?: ReactNode;
  /** Shown at the end. A row that can be pressed shows a chevron if this is left out. */
  end?: ReactNode;
  danger?: boolean;
  lines?: number;
  onPress?: () => void;
};

export function Row({ title, detail, icon, aside, end, danger = false, lines, onPress }: Props): ReactNode {
  const heading = (
    <Txt color={danger ? 'danger' : 'text'} numberOfLines={lines}>
      {title}
    </Txt>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={danger ? 'danger' : 'textSoft'} />}
      <Column gap="none" grow>
        {aside ? (
          <Inline wrap spread gap="none" style={styles.pair}>
            {heading}
            {aside}
          </Inline>
        ) : (
          heading
        )}
        {!!detail && <Txt kind="detail">{detail}</Txt>}
      </Column>
      {end === undefined && onPress ? <Icon name="chevron-right" color="outline" /> : end}
    </>
  );
  return onPress ? (
    <Tap style={styles.row} onPress={onPress}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type SwitchProps = Pick<Props, 'title' | 'detail' | 'icon'> & {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. */
export function SwitchRow({ value, disabled, onChange, ...row }: SwitchProps): ReactNode {
  const { colors } = useUnistyles().theme;
  // react-native-web colours the thumb of a switch that is on through a prop of its own.
  const thumb = { thumbColor: colors.onAccent, activeThumbColor: colors.onAccent };
  return (
    <Tap role="switch" aria-label={row.title} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row
        {...row}
        end={
          <View aria-hidden style={styles.inert} {...{ inert: true }}>
            <Switch value={value} trackColor={{ true: colors.accent, false: colors.outline }} {...thumb} />
          </View>
        }
      />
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
  pair: { columnGap: theme.space.md },
  inert: { pointerEvents: 'none' },
}));
