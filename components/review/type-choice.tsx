import type { ItemType } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { TYPE_NAMES } from '@/lib/capture/items';

const TYPE_ICONS: Record<ItemType, IconName> = {
  task: 'check-circle-outline',
  event: 'event',
  journal: 'menu-book',
  transaction: 'payments',
  habit_log: 'task-alt',
  mood: 'mood',
  goal: 'flag',
  habit: 'repeat',
  money_goal: 'savings',
  task_change: 'edit-calendar',
};

const OPTIONS = (Object.keys(TYPE_NAMES) as ItemType[]).map((value) => ({
  value,
  label: TYPE_NAMES[value],
  icon: TYPE_ICONS[value],
}));
const EVERYDAY_OPTIONS = OPTIONS.slice(0, 6).map(({ value, label }) => ({ value, label }));

type Props = { value: ItemType; onChoose: (type: ItemType) => void };
type SheetProps = Partial<Props> & Pick<Props, 'onChoose'> & { title: string; onClose: () => void };

export function TypeSheet({ title, value, onChoose, onClose }: SheetProps): ReactNode {
  function choose(type: ItemType): void {
    onClose();
    onChoose(type);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceChips label="Record type" options={OPTIONS} value={value} onChange={choose} />
    </Sheet>
  );
}

/** An item's type, which opens the choice of all the others. */
export function TypeButton({ value, onChoose }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap aria-label={`Type: ${TYPE_NAMES[value]}`} onPress={() => setOpen(true)}>
        <Inline gap="xs">
          <Icon name={TYPE_ICONS[value]} size={18} color="accentText" />
          <Txt kind="label" color="accentText">
            {TYPE_NAMES[value]}
          </Txt>
          <Icon name="expand-more" size={18} color="accentText" />
        </Inline>
      </Tap>
      {open && <TypeSheet title="Type" value={value} onChoose={onChoose} onClose={() => setOpen(false)} />}
    </>
  );
}

/** For an item in doubt: the everyday types, each one tap away. */
export function TypeQuestion({ value, onChoose }: Props): ReactNode {
  return (
    <Column gap="none">
      <Inline gap="xs">
        <Icon name="warning-amber" size={18} color="warning" />
        <Txt kind="label" color="warning">
          Check this one. What is it?
        </Txt>
      </Inline>
      <ChoiceChips label="Record type" options={EVERYDAY_OPTIONS} value={value} onChange={onChoose} />
    </Column>
  );
}
