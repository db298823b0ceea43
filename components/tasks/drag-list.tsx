import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, type FlatListProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useListPadding } from '@/components/ui/page';
import { feel } from '@/lib/device/haptics';

type Item = { id: string };
type Place = (id: string, afterId: string | null) => unknown;

/** The id that an item comes to follow when it goes from one index to another. */
const idBefore = (items: Item[], from: number, to: number): string | null => items[to > from ? to : to - 1]?.id ?? null;

type Props<T> = Pick<
  FlatListProps<T>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'onEndReached'
  | 'initialNumToRender'
  | 'windowSize'
> & {
  items: T[];
  renderRow: (item: T, edges: { first: boolean; last: boolean }, index: number) => ReactElement;
  /** Answers, or resolves to, `false` if the move was not kept. */
  onPlace?: Place;
};

/** A page's scrolling list, whose rows can be dragged by a `DragHandle` or `useDrag`. */
export function DragList<T extends Item>({ items, renderRow, onPlace, ...list }: Props<T>): ReactNode {
  const padding = useListPadding();
  // Sideways movement is left to a row's swipe.
  const [pan] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  // A dropped row stays where it fell until the database has caught up.
  const [dropped, setDropped] = useState<{ from: T[]; order: T[] }>();
  const data = dropped?.from === items ? dropped.order : items;

  // A browser reports a row's layout when its size changes, but not when it merely moves, which leaves
  // the library with stale positions. Changing every row's width invisibly has them all measured again.
  const remeasures = Platform.OS === 'web' && !!onPlace;
  const [height, setHeight] = useState(0);
  const arrangement = remeasures ? `${height} ${data.map(({ id }) => id).join()}` : '';
  const [measured, setMeasured] = useState({ arrangement, turn: 0 });
  if (measured.arrangement !== arrangement) setMeasured({ arrangement, turn: (measured.turn + 1) % 5 });

  async function drop({ from, to }: { from: number; to: number }): Promise<void> {
    const item = data[from];
    if (!item) return;
    setDropped({ from: items, order: reorderItems(data, from, to) });
    if ((await onPlace?.(item.id, idBefore(data, from, to))) === false) setDropped(undefined);
  }
  return (
    <ReorderableList
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderRow(item, { first: index === 0, last: index === data.length - 1 }, index)}
      panGesture={pan}
      onReorder={drop}
      onContentSizeChange={(_, next) => remeasures && setHeight(Math.round(next))}
      contentContainerStyle={{ ...padding, paddingRight: padding.paddingHorizontal + measured.turn / 32 }}
      keyboardShouldPersistTaps="handled"
      {...list}
    />
  );
}

/** Picks up the row that calls it. */
export function useDrag(): () => void {
  const drag = useReorderableDrag();
  return () => {
    feel('tick');
    drag();
  };
}

/** Hidden from screen readers, whose users have `MoveButtons`. */
export function DragHandle(): ReactNode {
  const drag = useDrag();
  // The browser waits before it calls a touch a press, and by then the finger has moved on.
  const atOnce = { delayPressIn: 0 };
  return (
    <Pressable aria-hidden tabIndex={-1} testID="drag-handle" style={styles.handle} onPressIn={drag} {...atOnce}>
      <Icon name="drag-handle" color="outline" />
    </Pressable>
  );
}

/** Reordering without a gesture. */
export function MoveButtons({ items, id, onPlace }: { items: Item[]; id: string; onPlace: Place }): ReactNode {
  const index = items.findIndex((item) => item.id === id);
  const step = (by: number): unknown => onPlace(id, idBefore(items, index, index + by));
  return (
    <>
      <IconButton label="Move up" icon="arrow-upward" disabled={index <= 0} onPress={() => step(-1)} />
      <IconButton
        label="Move down"
        icon="arrow-downward"
        disabled={index === items.length - 1}
        onPress={() => step(1)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  handle: {
    width: theme.size.touch,
    minHeight: theme.size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    _web: { touchAction: 'none', cursor: 'grab' },
  },
}));
