import { addDays, startOfWeek, type Day } from '@voice-planner/language';
import { useState, type ReactNode } from 'react';

import { DayField } from '@/components/fields/when-fields';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { ChoiceChips, type Option } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/lib/device/clock';

type SheetProps<T> = { title: string; value?: T; onChoose: (value: T) => void; onClose: () => void };

/** One choice out of any number, such as a list or a goal. */
export function OptionSheet<T>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: SheetProps<T> & { options: Option<T>[] }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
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

type ChipsProps = { label?: string; value: Day | null | undefined; onChange: (day: Day | null) => void };

export function DayChips({ label = 'Common days', value, onChange }: ChipsProps): ReactNode {
  const today = useToday();
  const [tomorrow, monday] = [addDays(today, 1), addDays(startOfWeek(today), 7)];
  const options: Option<Day | null>[] = [
    { value: today, label: 'Today' },
    { value: tomorrow, label: 'Tomorrow' },
    ...(monday === tomorrow ? [] : [{ value: monday, label: 'Next week' }]),
    { value: null, label: 'None' },
  ];
  return <ChoiceChips label={label} options={options} value={value} onChange={onChange} />;
}

/** A common day takes one tap, and any other is picked and confirmed. */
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
      <DayChips value={value} onChange={choose} />
      <DayField label="Day" value={picked} onChange={setPicked} />
    </Sheet>
  );
}
