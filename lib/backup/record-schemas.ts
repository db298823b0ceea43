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
/** Stored instants are compared as text, so one that is written another way is put into the usual form. */
const instant = z.iso
  .datetime({ offset: true })
  .overwrite((text) => (USUAL_INSTANT.test(text) ? text : (new Date(text).toJSON() ?? text)));
const wallTime = z.iso.datetime({ local: true, precision: -1 }).length(16);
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

export type Reading = { row: Row; badField?: undefined } | { row?: undefined; badField: string };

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
      if (!success) return { badField: name };
      row[name] = data;
    }
    return { row };
  };
}
