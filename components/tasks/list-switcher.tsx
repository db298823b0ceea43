import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { openScreen } from '@/lib/common/navigation';
import type { TaskList } from '@/lib/tasks/lists';

/** How much of the list before the current one stays in view. */
const PEEK = 56;

type Props = { lists: TaskList[]; currentId: string; onChoose: (id: string) => void };

/** A segmented control that scrolls once the lists outgrow it. */
export function ListSwitcher({ lists, currentId, onChoose }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const widths = useRef(new Map<string, number>());
  const revealedAt = useRef(0);
  function reveal(): void {
    const earlier = lists.slice(
      0,
      lists.findIndex(({ id }) => id === currentId),
    );
    const start = earlier.reduce((sum, { id }) => sum + (widths.current.get(id) ?? 0), 0);
    const x = Math.max(0, start - PEEK);
    // Even a scroll to where it already is makes a browser lay the page out.
    if (x !== revealedAt.current) scroller.current?.scrollTo({ x });
    revealedAt.current = x;
  }
  function measure(id: string, width: number): void {
    // While it is hidden it measures nothing, and may lose its place.
    if (!width) return void (revealedAt.current = 0);
    widths.current.set(id, width);
    reveal();
  }
  const revealLatest = useEffectEvent(reveal);
  useEffect(() => revealLatest(), [currentId]);
  return (
    <Inline gap="none" style={styles.track}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label="Lists" style={styles.tabs}>
          {lists.map(({ id, name }) => (
            <Tap
              key={id}
              role="tab"
              aria-selected={id === currentId}
              style={styles.tab}
              onLayout={({ nativeEvent }) => measure(id, nativeEvent.layout.width)}
              onPress={() => onChoose(id)}
            >
              <View style={[styles.segment, id === currentId && styles.current]}>
                <Txt kind="label" color={id === currentId ? 'onAccent' : 'textSoft'} numberOfLines={1}>
                  {name}
                </Txt>
              </View>
            </Tap>
          ))}
        </View>
      </ScrollView>
      <IconButton
        label="All lists"
        icon={lists.length > 1 ? 'list' : 'playlist-add'}
        onPress={() => openScreen('Lists')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: { borderRadius: theme.radius.control, backgroundColor: theme.colors.sunken, overflow: 'hidden' },
  tabs: { flexDirection: 'row' },
  tab: { maxWidth: 190, paddingLeft: theme.space.xs },
  segment: {
    minHeight: theme.size.touch - theme.space.sm,
    justifyContent: 'center',
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.control - theme.space.xs,
  },
  current: { backgroundColor: theme.colors.accent },
}));
