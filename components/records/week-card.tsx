import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowCard } from '@/components/ui/card';

const CARD_BORDERS = 2;

/** A card that is seven days wide. On the smallest phones it reaches into the margins, so that each day fits a thumb. */
export function WeekCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.roomy}>
      <RowCard>{children}</RowCard>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  roomy: {
    marginHorizontal: Math.min(0, (runtime.screen.width - 7 * theme.size.touch - CARD_BORDERS) / 2 - theme.space.page),
  },
}));
