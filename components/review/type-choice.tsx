import type { ItemType } from '@voice-planner/language';
import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { TYPE_NAMES } from '@/lib/capture/items';

export const TYPE_ICONS: Record<ItemType, IconName> = {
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
const EVERYDAY_TYPES = 6;

type Props = { value?: ItemType; everydayOnly?: boolean; onChange: (type: ItemType) => void };

export function TypeChoice({ value, everydayOnly = false, onChange }: Props): ReactNode {
  const options = everydayOnly ? OPTIONS.slice(0, EVERYDAY_TYPES).map(({ icon: _, ...option }) => option) : OPTIONS;
  return <ChoiceChips label="Record type" options={options} value={value} onChange={onChange} />;
}
