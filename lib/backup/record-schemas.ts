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
import { getTableColumns, type Column } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import { LOCAL_COLUMNS } from './tables';

const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());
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

/** What one exported record of this table must look like. */
export function recordSchemaOf(table: SQLiteTable): z.ZodType<Record<string, unknown>> {
  const columns = Object.entries(getTableColumns(table)).filter(([name]) => !LOCAL_COLUMNS.has(name));
  return z.object(
    Object.fromEntries(
      columns.map(([name, column]) => [
        name,
        column.notNull && !column.hasDefault ? schemaOf(name, column) : schemaOf(name, column).nullish(),
      ]),
    ),
  );
}
