import type { CardItem, FieldName } from '@/lib/capture/items';

import { CHOICE_FIELDS } from './choices';
import { NUMBER_FIELDS } from './numbers';
import type { FieldSpec } from './spec';
import { WHEN_FIELDS } from './when';
import { WORD_FIELDS } from './words';

export const FIELDS: Record<FieldName, FieldSpec> = {
  ...WORD_FIELDS,
  ...WHEN_FIELDS,
  ...NUMBER_FIELDS,
  ...CHOICE_FIELDS,
};

export const isFieldName = (name: string): name is FieldName => name in FIELDS;

/** The name under which a screen reader, like the eye, learns that a value was guessed. */
export function fieldLabel(name: FieldName, text: string | undefined, guessed: boolean): string {
  const { label } = FIELDS[name];
  return text ? `${label}: ${text}${guessed ? ', guessed' : ''}` : `Add ${label.toLowerCase()}`;
}

type Layout = {
  headline: FieldName;
  /** Shown even when empty. */
  always: FieldName[];
  /** Shown when they hold something, and otherwise behind "More". */
  extra?: FieldName[];
};

const when = (condition: unknown, ...names: FieldName[]): FieldName[] => (condition ? names : []);

/** The fields that an item shows, in order. One that would mean nothing yet, such as a reminder with no date, is left out. */
export function layoutOf({ type, fields }: CardItem): Layout {
  switch (type) {
    case 'task':
      return {
        headline: 'title',
        always: ['date', ...when(fields.date || fields.time, 'time'), 'list'],
        extra: [
          ...when(fields.date || fields.time || fields.repeat, 'reminderMinutesBefore'),
          'plannedFor',
          'repeat',
          'goal',
          'subtasks',
          'notes',
        ],
      };
    case 'event':
      return {
        headline: 'title',
        always: ['date', 'time'],
        extra: [...when(fields.time, 'endTime'), 'endDate', 'reminderMinutesBefore'],
      };
    case 'journal':
      return { headline: 'text', always: ['kind'] };
    case 'transaction':
      return { headline: 'amountMinor', always: ['direction', 'category', 'date', 'note', 'currency'] };
    case 'habit_log':
      return { headline: 'habit', always: ['value', 'date'] };
    case 'mood':
      return { headline: 'level', always: ['tags', 'note'] };
    case 'goal':
      return { headline: 'name', always: ['date'] };
    case 'habit':
      return { headline: 'name', always: ['type', ...when(fields.type === 'count', 'target', 'unit'), 'weekdays'] };
    case 'money_goal':
      return { headline: 'name', always: ['targetMinor', 'deadline', 'currency'] };
    case 'task_change':
      return {
        headline: 'match',
        always: [
          'action',
          ...when(fields.action !== 'complete', 'date'),
          ...when(fields.action === 'reschedule', 'time'),
        ],
      };
  }
}
