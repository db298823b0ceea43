import { dayOf, daysBetween, type Time } from '../day';
import type { ItemOf } from '../parse-contract';
import { MAX_TITLE_LENGTH } from '../record-rules';
import { capitalise, visibleLength } from '../text';
import { REMINDING } from './carriers';
import { Cursor } from './cursor';
import { followsDeed, mayDateOther } from './inner-clauses';
import { DETERMINER } from './place';
import { resolveWhen, type When } from './resolve-when';
import { spansIn } from './spans';
import { titleOf, type TitleOptions } from './title';
import { textOf } from './tokens';
import type { Doubt, PartOfDay, Span, Speech, TokenRange } from './types';
import { RANK, rejectionLength } from './when-rank';

/** An item but for its confidence, with the reasons to doubt it. */
type Built<T extends 'task' | 'event'> = Omit<ItemOf<T>, 'confidence'> & { doubts: Doubt[] };

const DOUBTED_FIELD: Record<Doubt, string | undefined> = {
  meridiem: 'time',
  week: 'date',
  order: 'date',
  vague: 'date',
  rival: 'date',
  pattern: 'repeat',
  zone: 'time',
  reworded: 'title',
  untitled: 'title',
  leftover: undefined,
};
const USUAL_TIMES: Record<PartOfDay, Time> = {
  morning: '09:00',
  midday: '12:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '19:00',
};
const ALMOST_A_YEAR = 350;
const FIELD_OF_SPAN: Partial<Record<Span['kind'], string>> = {
  repeat: 'repeat',
  reminder: 'reminderMinutesBefore',
  list: 'list',
  goal: 'goal',
};

function defined<T extends object>(fields: T): T {
  const kept: Partial<T> = {};
  for (const key in fields) if (fields[key] !== undefined) kept[key] = fields[key];
  return kept as T;
}

const unique = <T>(values: T[]): T[] => (values.length > 1 ? [...new Set(values)] : values.slice());

const isTooLong = (title: string): boolean =>
  title.length > MAX_TITLE_LENGTH && visibleLength(title) > MAX_TITLE_LENGTH;

/** Cuts at a space if there is one, and never inside a surrogate pair. */
function shorten(title: string): string {
  if (!isTooLong(title)) return title;
  const head = title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '');
  const space = head.lastIndexOf(' ');
  return `${space > MAX_TITLE_LENGTH / 2 ? head.slice(0, space) : head}…`;
}

function heardFields(speech: Speech, lifted: Span[]): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const span of lifted) {
    const onlyTime = span.kind === 'when' && !span.parts.day && span.parts.clock;
    const field = FIELD_OF_SPAN[span.kind] ?? (onlyTime ? 'time' : 'date');
    fields[field] = (fields[field] ? `${fields[field]} ` : '') + textOf(speech, span);
  }
  return fields;
}

/** The "not tomorrow" of "Friday, not tomorrow", which would mislead in a title that has lost its Friday. */
const rejectedIn = (speech: Speech, range: TokenRange, when: When): TokenRange[] =>
  spansIn(speech, range).flatMap((span) => {
    const isOther = span.kind === 'when' && !when.spans.includes(span);
    const length = isOther ? rejectionLength(new Cursor(speech, speech.setting, span.from), span.parts) : 0;
    return length ? { from: span.from - length, to: span.to } : [];
  });

type Described = Pick<Built<'task'>, 'unsure' | 'heard' | 'doubts'> & { title: string };

/** What tasks and events share: the title, the words behind the fields, and what was guessed. */
function describe(
  speech: Speech,
  range: TokenRange,
  options: TitleOptions,
  when: When | undefined,
  guessed: string[] = [],
): Described {
  const { lifted = [] } = options;
  const skip = [...(options.skip ?? []), ...(when ? rejectedIn(speech, range, when) : [])];
  const { title, reworded } = titleOf(speech, range, { ...options, skip });
  const text = textOf(speech, range);
  const doubts = when ? unique(when.doubts) : [];
  if (reworded) doubts.push('reworded');
  if (!title || /^(?:It|That|This|Them)$/.test(title)) doubts.push('untitled');
  const dates = spansIn(speech, range, skip).filter((span) => span.kind === 'when' && !span.parts.minutes);
  if (dates.length > lifted.filter((span) => span.kind === 'when' && !span.parts.minutes).length)
    doubts.push('leftover');
  const unsure = unique([...doubts.map((doubt) => DOUBTED_FIELD[doubt]), ...guessed]).filter(
    (field) => field !== undefined,
  );
  return {
    title: title || capitalise(text.replace(/\s+/g, ' ').trim()) || 'Untitled',
    doubts,
    heard: title && lifted.length ? { text, fields: heardFields(speech, lifted) } : { text },
    unsure: unsure.length ? unsure : undefined,
  };
}

function reminderOf(speech: Speech, range: TokenRange, spans: Span[], when: When | undefined): number | undefined {
  const offset = spans.findLast((span) => span.kind === 'reminder');
  if (offset) return offset.minutes;
  const asked = when && new Cursor(speech, speech.setting, range.to).saw(REMINDING, range.to - range.from);
  return asked ? 0 : undefined;
}

const usualTimeOf = (when: When | undefined): Time | undefined =>
  when?.partOfDay && !when.time && !when.allDay && !when.endDate ? USUAL_TIMES[when.partOfDay] : undefined;

function lastName(spans: Span[], kind: 'list' | 'goal'): string | undefined {
  const span = spans.findLast((each) => each.kind === kind);
  return span?.kind === kind ? span.name : undefined;
}

/** A task's days and times. "The bill that was due yesterday" has none. */
function taskWhen(speech: Speech, range: TokenRange, skip: TokenRange[]): When | undefined {
  const today = dayOf(speech.setting.now);
  const bygone = spansIn(speech, range).filter(
    (span) =>
      span.kind === 'when' &&
      (span.parts.day?.future ?? today) < today &&
      followsDeed(new Cursor(speech, speech.setting, span.from), range.from),
  );
  return resolveWhen(speech, range, 'future', { skip: skip.concat(bygone) });
}

const isRunOfDays = (span: Span): boolean => span.kind === 'when' && Boolean(span.parts.endDay);

/** Whether a bare day runs straight on into more of the title, as in "iron Sunday shirts". */
const mayDescribeNext = (speech: Speech, range: TokenRange, { from, to }: Span): boolean =>
  from > range.from && to < range.to && !new Cursor(speech, speech.setting, to).atBreak();

/** Whether the phrase may be about something else, as in "book a hotel for May 3 to 5" or "query the fee on January 2". */
function isDoubtful(speech: Speech, range: TokenRange, span: Span): boolean {
  if (span.kind !== 'when') return false;
  if (span.rank === RANK.bare && mayDescribeNext(speech, range, span)) return true;
  const { day } = span.parts;
  const today = dayOf(speech.setting.now);
  const hasJustPassed =
    day && day.past < today && daysBetween(today, day.future) > ALMOST_A_YEAR && day.past !== day.future;
  return hasJustPassed || isRunOfDays(span) || mayDateOther(new Cursor(speech, speech.setting, span.from), range.from);
}

/** In "quarterly taxes are due Tuesday", the repeat may only describe the one thing that has a day. */
function mayOnlyDescribe(speech: Speech, [first, ...others]: Span[]): boolean {
  const isDated = others.some((span) => span.kind === 'when' && span.parts.day);
  return isDated && first?.kind === 'repeat' && !first.parts.day && speech.tokens[first.to - 1]!.word.endsWith('ly');
}

/** With no date to count from, the "10 minutes before" of "10 minutes before the meeting" stays words. */
const countsFromWords = (speech: Speech, span: Span): boolean =>
  span.kind === 'reminder' && new Cursor(speech, speech.setting, span.to).sees(DETERMINER);

/** Reads `range` as one task. Tokens in `skip` count for nothing. */
export function buildTask(speech: Speech, range: TokenRange, skip: TokenRange[] = []): Built<'task'> {
  const when = taskWhen(speech, range, skip);
  const spans = spansIn(speech, range, skip).filter((span) => when ?? !countsFromWords(speech, span));
  const others = spans.filter(({ kind }) => kind === 'list' || kind === 'goal' || kind === 'reminder');
  // A task has one day, so a run of them stays in its title.
  const lifted = when ? when.spans.filter((span) => !isRunOfDays(span)).concat(others) : others;
  const reminderMinutesBefore = reminderOf(speech, range, spans, when);
  // A reminder for "tonight" that came in the morning, as one for a whole day does, would be of no use.
  const usualTime =
    reminderMinutesBefore === undefined || when?.partOfDay === 'morning' ? undefined : usualTimeOf(when);
  const guessed = usualTime ? ['time'] : [];
  if (when?.spans.some((span) => isDoubtful(speech, range, span))) guessed.push('date');
  if (when?.spans[0]?.from === range.from && mayOnlyDescribe(speech, when.spans)) guessed.push('repeat');
  const { title, unsure, heard, doubts } = describe(speech, range, { skip, lifted }, when, guessed);
  const fields = defined({
    title: shorten(title),
    notes: isTooLong(title) ? title : undefined,
    date: when?.date,
    time: when?.time ?? usualTime,
    list: lastName(others, 'list'),
    goal: lastName(others, 'goal'),
    reminderMinutesBefore,
    repeat: when?.repeat,
  });
  return { type: 'task', fields, unsure, heard, doubts };
}

/** Reads `range` as one event. Tokens in `skip` count for nothing. */
export function buildEvent(speech: Speech, range: TokenRange, skip: TokenRange[] = []): Built<'event'> {
  const when = resolveWhen(speech, range, 'future', { skip, useMentions: true });
  const spans = spansIn(speech, range, skip);
  const usualTime = usualTimeOf(when);
  const time = when?.time ?? usualTime;
  const dating =
    when?.spans.filter(
      (span) => span.kind === 'when' && (span.rank > 0 || (span.parts.minutes && (when.endTime ?? when.endDate))),
    ) ?? [];
  const lifted = [...dating, ...spans.filter(({ kind }) => kind === 'reminder')];
  const guessed = [...(when?.saidDay || when?.time ? [] : ['date']), ...(usualTime ? ['time'] : [])];
  const { title, unsure, heard, doubts } = describe(speech, range, { skip, lifted, event: true }, when, guessed);
  const fields = defined({
    title: shorten(title),
    date: when?.date ?? dayOf(speech.setting.now),
    allDay: !time,
    time,
    endDate: when?.endDate,
    endTime: when?.endTime,
    reminderMinutesBefore: reminderOf(speech, range, spans, when),
  });
  return { type: 'event', fields, unsure, heard, doubts };
}
