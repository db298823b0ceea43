import { z } from 'zod';

import { RuleError } from '@/lib/common/errors';
import type { PickedFile } from '@/lib/device/files';

import { APP_NAME, FORMAT, MAX_FILE_MB } from './format';
import { recordSchemaOf } from './record-schemas';
import { recordTables, type RecordKey } from './tables';

export type Records = Record<RecordKey, Record<string, unknown>[]>;

const headerSchema = z.object({
  app: z.literal(APP_NAME),
  format: z.int().min(1),
  records: z.record(z.string(), z.unknown()),
});
const NOT_OURS = 'This is not a Voice Planner export.';

function jsonOf(bytes: ArrayBuffer): unknown {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError('This file is not whole UTF-8 text. If an editor saved it, save it again as UTF-8.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleError(
      text.includes(`"${APP_NAME}"`) ? 'This export is cut short or damaged: it is not complete JSON.' : NOT_OURS,
    );
  }
}

/** Checks a whole file before anything is written, and names the first thing that is wrong with it. */
export async function readExport(file: PickedFile): Promise<Records> {
  if (file.size > MAX_FILE_MB * 1_000_000)
    throw new RuleError(`This file is larger than the limit of ${MAX_FILE_MB} MB.`);
  const { data: header } = headerSchema.safeParse(jsonOf(await file.arrayBuffer()));
  if (!header) throw new RuleError(NOT_OURS);
  if (header.format > FORMAT)
    throw new RuleError('This export comes from a newer Voice Planner. Update the app to restore it.');

  const sections = recordTables.map(([key, { table }]) => {
    const rows = header.records[key];
    if (!Array.isArray(rows)) throw new RuleError(`This export is damaged: “${key}” is missing.`);
    const schema = recordSchemaOf(table);
    const records = rows.map((row, index) => {
      const { data, error } = schema.safeParse(row);
      if (data) return data;
      throw new RuleError(
        `This export is damaged: record ${index + 1} of “${key}” has a bad “${String(error.issues[0]?.path[0] ?? 'shape')}”.`,
      );
    });
    return [key, records];
  });
  return Object.fromEntries(sections) as Records;
}
