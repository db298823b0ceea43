import type { ItemType, ParseContext } from '@voice-planner/language';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import {
  correctItem,
  createName,
  followersOf,
  isShared,
  replaceItem,
  shareField,
  tasksUnlike,
} from '@/lib/capture/card';
import { settingOf, type Capture } from '@/lib/capture/drafts';
import {
  isSameName,
  keptItems,
  TYPE_NAMES,
  wordsOf,
  type CardFields,
  type CardItem,
  type FieldName,
} from '@/lib/capture/items';
import { usableNames } from '@/lib/capture/problems';
import { blankItem } from '@/lib/capture/retype';
import { useToday } from '@/lib/device/clock';

import { FieldSheet } from './field-sheet';
import { layoutOf } from './fields/layout';
import { ItemCard } from './item-card';
import { TypeSheet } from './type-choice';

/** One field of one item. */
export type Place = { key: string; field: FieldName };

function DroppedItem({ item, onPutBack }: { item: CardItem; onPutBack: () => void }): ReactNode {
  return (
    <Inline spread>
      <Txt kind="detail" numberOfLines={1}>
        Dropped: {wordsOf(item) || TYPE_NAMES[item.type]}
      </Txt>
      <Button look="plain" label="Put back" onPress={onPutBack} />
    </Inline>
  );
}

function AddItem({ onAdd }: { onAdd: (type: ItemType) => void }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="plain" icon="add" label="Add an item" onPress={() => setOpen(true)} />
      {open && <TypeSheet title="Add an item" onChoose={onAdd} onClose={() => setOpen(false)} />}
    </>
  );
}

type EditorProps = Omit<ComponentProps<typeof FieldSheet>, 'onChange'> & {
  items: CardItem[];
  onChange: (change: CardFields, followers: string[]) => void;
};

function ItemEditor({ items, onChange, ...sheet }: EditorProps): ReactNode {
  const [followers] = useState(() => followersOf(items, sheet.item));
  return <FieldSheet {...sheet} onChange={(change) => onChange(change, followers)} />;
}

type Props = {
  capture: Capture;
  context: ParseContext;
  items: CardItem[];
  onChange: (items: CardItem[]) => void;
  editing: Place | undefined;
  onEdit: (place?: Place) => void;
};

/** Every proposed record, and the editor that is open. A dropped one leaves a line by which to bring it back. */
export function ItemList({ capture, context, items, onChange, editing, onEdit }: Props): ReactNode {
  const [corrected, setCorrected] = useState<Place>();
  // Each edit comes back from the database as a new `capture`, which must not draw the cards a second time.
  const { transcript, createdAt, timezone, currency } = capture;
  const setting = settingOf({ createdAt, timezone, currency }, context);
  const surroundings = { context, names: usableNames(context, items), today: useToday() };
  const edited = items.find(({ key }) => key === editing?.key);

  function add(type: ItemType): void {
    const item = blankItem(type, setting);
    onChange([...items, item]);
    onEdit({ key: item.key, field: layoutOf(item).headline });
  }

  /** An item's words may be the whole transcript, its own title, or the next item's too. */
  const shownAnyway = ({ heard, fields }: CardItem, index: number): boolean =>
    [transcript, fields.title, items[index + 1]?.heard?.text].some((text) => isSameName(text, heard?.text));
  function offerToShare(item: CardItem): ReactNode {
    const field = corrected?.key === item.key ? corrected.field : '';
    if (!isShared(field) || !tasksUnlike(items, item, field).length) return null;
    const share = (): void => onChange(shareField(items, item, field));
    return <Button look="tinted" icon="done-all" label={`Same ${field} for all tasks`} onPress={share} />;
  }

  return (
    <>
      {items.map((item, index) =>
        item.dropped ? (
          <DroppedItem
            key={item.key}
            item={item}
            onPutBack={() => onChange(replaceItem(items, { ...item, dropped: false }))}
          />
        ) : (
          <ItemCard
            key={item.key}
            item={item}
            earlier={keptItems(items.slice(0, index))}
            surroundings={surroundings}
            setting={setting}
            showHeard={items.length > 1 && !shownAnyway(item, index)}
            onChange={(next) => onChange(replaceItem(items, next))}
            onEdit={(field) => onEdit({ key: item.key, field })}
            onCreate={(field) => onChange(createName(items, item, field))}
          >
            {offerToShare(item)}
          </ItemCard>
        ),
      )}
      <AddItem onAdd={add} />
      {editing && edited && (
        <ItemEditor
          key={edited.key}
          items={items}
          item={{ ...edited, ...surroundings }}
          field={editing.field}
          onChange={(change, followers) => {
            onChange(correctItem(items, edited, change, context, followers));
            setCorrected(editing);
          }}
          onClose={() => onEdit()}
        />
      )}
    </>
  );
}
