import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';

import { Plot } from './plot';

type Props = {
  label: string;
  /** A `null` value has nothing to measure, which is not the same as zero. */
  bars: { label: string; value: number | null }[];
  max?: number;
  formatValue?: (value: number) => string;
};

const HEIGHT = 96;

function Captions({ texts, color }: { texts: string[]; color?: 'text' }): ReactNode {
  return (
    <Inline gap="xs" style={styles.captions}>
      {texts.map((text, place) => (
        <Column key={place} grow>
          <Txt kind="tab" color={color ?? 'textSoft'} center maxFontSizeMultiplier={1.2}>
            {text}
          </Txt>
        </Column>
      ))}
    </Inline>
  );
}

export function BarChart({ label, bars, max, formatValue = String }: Props): ReactNode {
  const values = bars.map(({ value }) => value ?? 0);
  const figures = bars.map(({ value }) => (value === null ? '–' : formatValue(value)));
  const spoken = bars.map((bar, place) => `${bar.label} ${bar.value === null ? 'none' : figures[place]}`);
  return (
    <Column gap="xs" accessible role="img" aria-label={`${label}: ${spoken.join(', ')}`}>
      <Captions texts={figures} color="text" />
      <Plot kind="bars" height={HEIGHT} values={values} max={Math.max(max ?? 1, ...values)} />
      <Captions texts={bars.map((bar) => bar.label)} />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Half a gap at each end keeps every caption centred on its bar.
  captions: { alignItems: 'flex-start', paddingHorizontal: theme.space.xs / 2 },
}));
