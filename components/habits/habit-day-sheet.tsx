import type { Day } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { CountField } from '@/components/fields/number-fields';
import { useDraft } from '@/components/records/use-editor';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { formatDay } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';
import { setHabitDay, type Habit } from '@/lib/habits/habits';

export type HabitDay = { habit: Habit; day: Day; value: number };

/** Corrects or removes what one day holds. */
export function HabitDaySheet({ habit, day, value, onClose }: HabitDay & { onClose: () => void }): ReactNode {
  const { form, change, errors, save, apply } = useDraft({ count: value || undefined }, ({ count }) => ({
    count: count === undefined ? 'Enter a whole number.' : undefined,
  }));
  const closeIfDone = (done: boolean): unknown => done && onClose();
  const submit = (): unknown =>
    save((tx) => setHabitDay(tx, habit.id, day, form.count ?? 0), `Saved “${habit.name}”`).then(closeIfDone);
  const clear = (): unknown =>
    apply((tx) => setHabitDay(tx, habit.id, day, 0), `Cleared “${habit.name}”`).then(closeIfDone);
  return (
    <Sheet title={`${formatDay(day, useToday())} · ${habit.name}`} onClose={onClose}>
      {habit.type === 'count' && (
        <>
          <CountField
            label="Count"
            hint={`The target is ${[habit.target, habit.unit].filter(Boolean).join(' ')}.`}
            autoFocus
            value={form.count}
            error={errors.count}
            onChange={(count) => change({ count })}
            onSubmitEditing={submit}
          />
          <Button label="Save" onPress={submit} />
        </>
      )}
      {value > 0 && <Button label="Clear this day" look="danger" onPress={clear} />}
    </Sheet>
  );
}
