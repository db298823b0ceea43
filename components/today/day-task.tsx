import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Extra } from '@/components/tasks/task-facts';
import { TaskRow } from '@/components/tasks/task-row';
import { TaskSheet } from '@/components/tasks/task-sheet';
import type { Shift } from '@/components/tasks/task-swipes';
import { feel } from '@/lib/device/haptics';
import type { Task } from '@/lib/tasks/tasks';

/** A task on Today. A swipe to the right puts it off by a day, and a long press offers more. */
export function DayTask({ task, extras, shift }: { task: Task; extras: Extra[]; shift: Shift }): ReactNode {
  const [open, setOpen] = useState(false);
  function offer(): void {
    feel('tick');
    setOpen(true);
  }
  return (
    <>
      {/* A browser would take the end of the long press for a tap on the sheet that it has opened. */}
      <View onTouchEnd={(touch) => open && touch.preventDefault()}>
        <TaskRow task={task} extras={extras} shift={shift} onLongPress={task.done ? undefined : offer} />
      </View>
      {open && <TaskSheet task={task} onClose={() => setOpen(false)} />}
    </>
  );
}
