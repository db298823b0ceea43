import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CardSlice } from '@/components/ui/card';
import { useListPadding } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';

const PAGE = 30;

/** How many rows to ask for, and a function to call at the end of them with how many came. */
export function usePaging(): [limit: number, more: (shown: number) => void] {
  const [limit, setLimit] = useState(PAGE);
  // Each page reads from the top again, so doubling keeps a long scroll linear.
  return [limit, (shown) => shown >= limit && setLimit(shown * 2)];
}

type Props<T> = {
  /** `undefined` while loading. */
  records: T[] | undefined;
  row: (record: T) => ReactNode;
  header?: ReactNode;
  empty: ReactElement;
  onEnd?: (shown: number) => void;
};

/**
 * A page's content above a card of rows, of which only those near the view are drawn. Not a FlashList,
 * whose recycled rows reach the keyboard and screen readers out of order once a new one is added on top.
 */
export function RecordList<T extends { id: string }>({ records, row, header, empty, onEnd }: Props<T>): ReactNode {
  const count = records?.length ?? 0;
  return (
    <FlatList
      data={records}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === count - 1}>
          {row(item)}
        </CardSlice>
      )}
      ListHeaderComponent={
        <Column gap="lg" style={!!header && styles.header}>
          {header}
        </Column>
      }
      ListEmptyComponent={records && empty}
      onEndReached={() => onEnd?.(count)}
      onEndReachedThreshold={1}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useListPadding()}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { paddingBottom: theme.space.md },
}));
