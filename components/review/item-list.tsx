import type { ParseContext } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { Capture } from '@/lib/capture/drafts';
import { TYPE_NAMES, wordsOf, type CardItem } from '@/lib/capture/items';
import { usableNames } from '@/lib/capture/problems';
import { settingOf } from '@/lib/capture/proposal';
import { blankItem } from '@/lib/capture/retype';
import { useToday } from '@/lib/device/clock';

import { ItemCard } from './item-card';
import { TypeChoice } from './type-choice';

type Props = { capture: Capture; context: ParseContext; items: CardItem[]; onChange: (items: CardItem[]) => void };

/** Every proposed record. A dropped one leaves a line by which to bring it back. */
export function ItemList({ capture, context, items, onChange }: Props): ReactNode {
  const [adding, setAdding] = useState(false);
  const [addedKey, setAddedKey] = useState<string>();
  const surroundings = { context, names: usableNames(context, items), today: useToday() };
  const setting = settingOf(capture, context);
  const replace = (next: CardItem): void => onChange(items.map((item) => (item.key === next.key ? next : item)));
  return (
    <>
      {items.map((item) =>
        item.dropped ? (
          <Inline key={item.key} spread>
            <Txt kind="detail" numberOfLines={1}>
              Dropped: {wordsOf(item) || TYPE_NAMES[item.type]}
            </Txt>
            <Button look="plain" label="Put back" onPress={() => replace({ ...item, dropped: false })} />
          </Inline>
        ) : (
          <ItemCard
            key={item.key}
            item={item}
            surroundings={surroundings}
            setting={setting}
            showHeard={items.length > 1 && item.heard?.text !== capture.transcript}
            justAdded={item.key === addedKey}
            onChange={replace}
          />
        ),
      )}
      <Button look="plain" icon="add" label="Add an item" onPress={() => setAdding(true)} />
      {adding && (
        <Sheet title="Add an item" onClose={() => setAdding(false)}>
          <TypeChoice
            onChange={(type) => {
              const item = blankItem(type, setting);
              setAdding(false);
              setAddedKey(item.key);
              onChange([...items, item]);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
