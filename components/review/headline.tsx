import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { FieldName } from '@/lib/capture/items';

import { fieldLabel, FIELDS, layoutOf } from './fields/layout';
import type { ItemView } from './fields/spec';

/** A long journal entry must not push its own chips, or the next item, out of sight. */
const MOST_LINES = 8;

type Props = {
  item: ItemView;
  doubts?: string[];
  /** In place of the field's own text. */
  title?: string;
  onEdit: (field: FieldName) => void;
};

/** An item's main field. */
export function Headline({ item, doubts, title, onEdit }: Props): ReactNode {
  const { headline } = layoutOf(item);
  const text = title ?? FIELDS[headline].text(item);
  const guessed = !!text && !!doubts?.includes(headline);
  const label = fieldLabel(headline, text, guessed);
  return (
    <Tap aria-label={label} style={styles.headline} onPress={() => onEdit(headline)}>
      <Inline>
        <Txt
          kind={headline === 'text' ? 'body' : 'section'}
          role="none"
          color={text ? 'text' : 'textSoft'}
          numberOfLines={MOST_LINES}
        >
          {text || label}
        </Txt>
        {guessed && <Icon name="help-outline" size={18} color="warning" />}
      </Inline>
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({ headline: { paddingBottom: theme.space.sm } }));
