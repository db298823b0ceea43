import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Inline } from './stack';
import { Txt } from './txt';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card of rows that run edge to edge, with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a long, virtualised list, drawn so that together they look like a `RowCard`. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  return <View style={[styles.slice, styles.clipped, first && styles.first, last && styles.last]}>{children}</View>;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Inline spread>
        <Txt kind="section">{title}</Txt>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.line,
    borderWidth: 1,
    borderRadius: theme.radius.card,
    boxShadow: theme.shadow.card,
  },
  padded: { padding: theme.space.lg, gap: theme.space.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: theme.colors.line },
  slice: {
    backgroundColor: theme.colors.card,
    borderColor: theme.colors.line,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: theme.radius.card, borderTopRightRadius: theme.radius.card },
  last: { borderBottomLeftRadius: theme.radius.card, borderBottomRightRadius: theme.radius.card },
}));
