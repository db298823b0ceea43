import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MicButton } from '@/components/capture/mic-button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { TabRoutes } from '@/lib/common/navigation';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'wb-sunny',
  Tasks: 'checklist',
  Goals: 'flag',
  Calendar: 'calendar-month',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function open(key: string, name: string): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }
  const tabs = state.routes.map(({ key, name }, index) => {
    const current = index === state.index;
    const color = current ? 'accentText' : 'textSoft';
    return (
      <Tap key={key} role="tab" aria-selected={current} style={styles.tab} onPress={() => open(key, name)}>
        <Icon name={ICONS[name as keyof TabRoutes]} size={24} color={color} />
        <Txt kind="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Txt>
      </Tap>
    );
  });
  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.gap} />
        {tabs.slice(2)}
      </View>
      <View style={styles.mic}>
        <MicButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    alignItems: 'center',
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderTopColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: theme.size.column, height: theme.size.tabBar },
  tab: { flex: 1, alignItems: 'center' },
  gap: { width: theme.size.mic + theme.space.md },
  mic: { position: 'absolute', top: -theme.size.micRise },
}));
