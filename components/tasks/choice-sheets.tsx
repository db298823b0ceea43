import type { Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { DayChips } from '@/components/fields/day-chips';
import { DayField } from '@/components/fields/when-fields';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import type { Option } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

type SheetProps<T> = { title: string; value?: T; onChoose: (value: T) => void; onClose: () => void };

/** One choice out of any number, such as a list or a goal. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onChoose,
  onClose,
  footer,
}: SheetProps<T> & { options: Option<T>[]; footer?: ReactNode }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <RowCard>
        {options.map((option, index) => (
          <Row
            key={index}
            title={option.label}
            icon={option.icon}
            end={option.value === value ? <Icon name="check" color="accentText" /> : null}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}

/** A day of the coming week takes one tap, and any other is picked and confirmed. */
export function DaySheet({ title, value, onChoose, onClose }: SheetProps<Day | null>): ReactNode {
  const [picked, setPicked] = useState(value ?? undefined);
  function choose(day: Day | null): void {
    onClose();
    onChoose(day);
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" disabled={!picked} onPress={() => choose(picked ?? null)} />}
    >
      <DayChips none="None" value={value} onChange={choose} />
      <DayField label="Day" value={picked} onChange={setPicked} />
    </Sheet>
  );
}
