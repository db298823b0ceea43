import { decimalText, type ParsedItem, type Repeat } from '@voice-planner/language';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const daysText = (weekdays: number[]) => weekdays.map((day) => WEEKDAYS[day]).join(' ');

const repeatText = ({ every, interval, weekdays, monthDay }: Repeat) =>
  [
    interval > 1 ? `every ${interval} ${every}s` : `every ${every}`,
    weekdays && daysText(weekdays),
    monthDay && (monthDay < 0 ? 'last day' : `day ${monthDay}`),
  ]
    .filter(Boolean)
    .join(' ');

function fieldText(name: string, value: any, currency: string): string | false {
  if (name.endsWith('Minor')) return `${decimalText(value, currency)} ${currency}`;
  if (name === 'reminderMinutesBefore') return value ? `reminder ${value} min before` : 'reminder';
  if (name === 'repeat') return repeatText(value);
  if (name === 'weekdays') return value.length === 7 ? 'every day' : daysText(value);
  if (name === 'allDay') return value && 'all day';
  if (Array.isArray(value)) return value.length > 0 && `${name} ${value.join(' / ')}`;
  if (name.startsWith('end')) return `to ${value}`;
  if (/^(title|name|text|note|match)$/.test(name)) return `“${value}”`;
  return /^(list|goal|level|value|target)$/.test(name) ? `${name} ${value}` : name !== 'currency' && String(value);
}

/** Items in the words of docs/what-you-can-say.md. */
export const summaryOf = (items: ParsedItem[]): string =>
  items
    .map(({ type, fields }) => {
      const { currency = '' } = fields as { currency?: string };
      const parts = Object.entries(fields).map(([name, value]) => fieldText(name, value, currency));
      return `**${type.replace('_', ' ')}** ${parts.filter(Boolean).join(', ')}`;
    })
    .join('<br>');
