import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/theme';

/** A few named figures side by side. They wrap whole when they do not fit. */
export function Figures({ figures }: { figures: { name: string; value: string; color?: ColorName }[] }): ReactNode {
  return (
    <Inline wrap gap="md">
      {figures.map(({ name, value, color }) => (
        <Column key={name} gap="none" accessible role="group" aria-label={`${name}: ${value}`} style={styles.figure}>
          <Txt kind="detail">{name}</Txt>
          <Txt kind="section" role="none" color={color}>
            {value}
          </Txt>
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
});
