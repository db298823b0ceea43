import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/constants/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

export function Icon({
  name,
  size = 22,
  color = 'textSoft',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { theme } = useUnistyles();
  return <MaterialIcons name={name} size={size} color={theme.colors[color]} aria-hidden />;
}

/** An icon in a tinted circle. */
export function IconBadge({ name, size = 40 }: { name: IconName; size?: number }): ReactNode {
  return (
    <View style={styles.badge(size)}>
      <Icon name={name} size={Math.round(size * 0.55)} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (size: number) => ({
    width: size,
    height: size,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  }),
}));
