import type { Time } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Inline } from '@/components/ui/stack';
import { otherHalfOfDay, type FieldName } from '@/lib/capture/items';
import type { Problems } from '@/lib/capture/problems';
import { formatTime } from '@/lib/common/format';

import { fieldLabel, FIELDS, layoutOf } from './fields/layout';
import type { ItemView } from './fields/spec';

type Props = {
  item: ItemView;
  problems: Problems;
  /** Fields that were guessed, or that name something unknown. */
  doubts: string[];
  onOpen: (name: FieldName) => void;
  onFlip: () => void;
};

const SAYS_HALF_OF_DAY =
  /\b(noon|midnight|morning|afternoon|evening|tonight)\b|[\d ][ap]\.?m\b|\b(0\d|1[3-9]|2[0-3]):\d\d/i;

/** "PM" where clocks show that, and the whole time on a 24-hour clock. */
function flipLabel(time: Time): string {
  const other = formatTime(otherHalfOfDay(time));
  return /[ap]\.?\s?m\.?/i.exec(other)?.[0] ?? other;
}

/** An item's fields below its headline. Each opens its own editor. */
export function FieldChips({ item, problems, doubts, onOpen, onFlip }: Props): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const { always, extra = [] } = layoutOf(item);
  const empty = extra.filter((name) => !FIELDS[name].text(item));
  const shown = [...always, ...extra.filter((name) => !empty.includes(name)), ...(expanded ? empty : [])];
  const { time } = item.fields;
  const flippable = time && (doubts.includes('time') || (item.heard && !SAYS_HALF_OF_DAY.test(item.heard.text)));
  return (
    <ChipRow>
      {shown.map((name) => {
        const { label, icon } = FIELDS[name];
        const text = FIELDS[name].text(item);
        const guessed = !!text && doubts.includes(name);
        const [filledLook, filledIcon] = guessed ? (['warning', 'help-outline'] as const) : (['tinted', icon] as const);
        return (
          <Inline key={name} gap="xs" style={styles.field}>
            <Chip
              label={text || label}
              aria-label={fieldLabel(name, text, guessed)}
              icon={text ? filledIcon : 'add'}
              look={problems[name] ? 'danger' : text ? filledLook : 'neutral'}
              onPress={() => onOpen(name)}
            />
            {name === 'time' && !!flippable && (
              <Chip
                icon="swap-horiz"
                label={flipLabel(time)}
                aria-label={`Change to ${formatTime(otherHalfOfDay(time))}`}
                onPress={onFlip}
              />
            )}
          </Inline>
        );
      })}
      {!expanded && empty.length > 0 && (
        <Chip icon="add" label="More" aria-label="More fields" onPress={() => setExpanded(true)} />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '100%' } });
