import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';

import { Plot } from './plot';

const RING = 104;
const FAINTEST = 0.2;

/** Parts of a whole, largest first: a ring that fades clockwise, and the same parts as a list. */
export function ShareChart({ parts }: { parts: { name: string; value: number; text: string }[] }): ReactNode {
  const opacityOf = (place: number): number => FAINTEST ** (place / Math.max(parts.length - 1, 2));
  return (
    <Inline wrap gap="lg" style={styles.chart}>
      <View style={styles.ring}>
        <Plot
          kind="ring"
          height={RING}
          slices={parts.map(({ value }, place) => ({ value, opacity: opacityOf(place) }))}
        />
      </View>
      <Column gap="sm" role="list" style={styles.legend}>
        {parts.map(({ name, text }, place) => (
          <Inline key={name} wrap gap="none" accessible role="listitem" style={styles.part}>
            <Inline style={styles.name}>
              <View style={styles.dot(opacityOf(place))} />
              <Txt kind="detail" color="text" numberOfLines={1}>
                {name}
              </Txt>
            </Inline>
            <Txt kind="label">{text}</Txt>
          </Inline>
        ))}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  chart: { justifyContent: 'center' },
  ring: { width: RING },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
  part: { justifyContent: 'flex-end', columnGap: theme.space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 0 },
  dot: (opacity: number) => ({
    width: 10,
    height: 10,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentText,
    opacity,
  }),
}));
