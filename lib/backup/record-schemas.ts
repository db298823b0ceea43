import {
  amountSchema,
  currencySchema,
  daySchema,
  fieldSchemas,
  isTimeZone,
  moodLevelSchema,
  reminderSchema,
  repeatSchema,
  weekdaysSchema,
} from '@voice-planner/language';
import { type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { exportedColumns, type Row } from './tables';

const USUAL_INSTANT = /\.\d{3}Z$/;

/** Other programs write a space for the T, and an offset without its colon. */
const asIso = (text: string): string => text.replace(' ', 'T').replace(/(:\d\d[\d.]*[+-]\d\d)(\d\d)$/, '$1:$2');
/** Stored instants are compared as text, so each is put into the usual form. */
const inUtc = (text: string): string => (USUAL_INSTANT.test(text) ? text : (new Date(text).toJSON() ?? text));

const instant = z
  .string()
  .overwrite(asIso)
  .check(z.iso.datetime({ offset: true }))
  .overwrite(inUtc);
const wallTime = z
  .string()
  .overwrite(asIso)
  .check(z.iso.datetime({ local: true, precision: -1 }))
  .length(16);
const filled = z.string().min(1);

/** What a column must hold beyond its SQL type, by its name. */
const RULES: [RegExp, z.ZodType][] = [
  [/^(id|title|name|text)$/, filled],
  [/^dueAt$/, z.union([daySchema, wallTime])],
  [/^(startAt|endAt)$/, z.union([daySchema, instant])],
  [/(At|Until)$/, instant],
  [/^(date|day|deadline)$|(Day|On)$/, daySchema],
  [/^currency$/, currencySchema],
  [/^timezone$/, z.string().refine(isTimeZone)],
  [/^(amountMinor|targetMinor)$/, amountSchema],
  [/^(savedMinor|value|attempts)$/, z.int().min(0)],
  [/^target$/, z.int().min(1)],
  [/^level$/, moodLevelSchema],
  [/^reminderMinutesBefore$/, reminderSchema],
  [/^weekdays$/, weekdaysSchema],
  [/^repeat$/, repeatSchema.loose()],
  [/^tags$/, z.array(z.string())],
  [/^preset$/, z.record(z.string(), z.string())],
  [
    /^proposal$/,
    z.array(
      z.looseObject({
        key: z.string(),
        confidence: z.number(),
        type: z.enum(Object.keys(fieldSchemas)),
        fields: z.looseObject({}),
      }),
    ),
  ],
];

function schemaOf(name: string, { dataType, enumValues }: Column): z.ZodType {
  const rule = RULES.find(([pattern]) => pattern.test(name))?.[1];
  if (dataType === 'boolean') return z.boolean();
  if (rule) return rule;
  if (enumValues?.length) return z.enum(enumValues);
  return dataType === 'number' ? z.number() : dataType === 'json' ? z.json() : z.string();
}

const MAX_QUOTED = 40;

function faultIn(field: string, value: unknown): string {
  if (value === undefined) return `has no “${field}”`;
  const text = JSON.stringify(value);
  return `has a bad “${field}”${text.length <= MAX_QUOTED ? `: ${text}` : ''}`;
}

type Reading = { row: Row; fault?: undefined } | { row?: undefined; fault: string };

/** Checks one exported record of this table. Most fields are empty, and `z.object` would visit those too. */
export function recordReader(table: SQLiteTable): (record: unknown) => Reading {
  const fields = exportedColumns(table).map(([name, column]) => ({
    name,
    schema: schemaOf(name, column),
    required: column.notNull && !column.hasDefault,
  }));
  return (record) => {
    const row: Row = {};
    for (const { name, schema, required } of fields) {
      const value = (record as Row | null)?.[name] ?? undefined;
      if (value === undefined && !required) continue;
      const { success, data } = schema.safeParse(value);
      if (!success) return { fault: faultIn(name, value) };
      row[name] = data;
    }
    return { row };
  };
}
