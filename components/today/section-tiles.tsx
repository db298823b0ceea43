import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/card';
import { IconBadge, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openScreen, openTab } from '@/lib/common/navigation';

const SECTIONS: [label: string, icon: IconName, open: () => void][] = [
  ['Tasks', 'checklist', () => openTab('Tasks')],
  ['Journal', 'menu-book', () => openScreen('Journal')],
  ['Habits', 'loop', () => openScreen('Habits')],
  ['Money', 'payments', () => openScreen('Money')],
  ['Mood', 'mood', () => openScreen('Mood')],
  ['Health', 'favorite-border', () => openScreen('Health')],
  ['Progress', 'bar-chart', () => openScreen('PlanProgress')],
  ['Settings', 'settings', () => openScreen('Settings')],
];

export function SectionTiles(): ReactNode {
  return (
    <Card style={styles.grid}>
      {SECTIONS.map(([label, icon, open]) => (
        <Tap key={label} aria-label={label} style={styles.tile} onPress={open}>
          <IconBadge name={icon} size={44} />
          <Txt kind="detail" color="text" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {label}
          </Txt>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: theme.space.sm },
  tile: { width: '25%', alignItems: 'center', gap: theme.space.xs, paddingVertical: theme.space.sm },
}));
