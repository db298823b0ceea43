import { z } from 'zod';

import { RuleError } from '@/lib/common/errors';
import type { PickedFile } from '@/lib/device/files';

import { APP_NAME, FORMAT, MAX_FILE_MB } from './format';
import { recordReader } from './record-schemas';
import { recordTables, type Records } from './tables';

export type Export = { records: Records; settledCaptures: string[] };
/** Work that would otherwise never pause waits for what this answers, so that the screen can be drawn. */
export type OnProgress = (done: number, total: number) => Promise<void>;

const headerSchema = z.object({
  app: z.literal(APP_NAME),
  format: z.int().min(1),
  settledCaptures: z.array(z.string()).catch([]),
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
      text.includes(`"${APP_NAME}"`) ? 'This export is cut short or damaged: it is not valid JSON.' : NOT_OURS,
    );
  }
}

/** Checks a whole file before anything is written, and names the first thing that is wrong with it. */
export async function readExport(file: PickedFile, onProgress?: OnProgress): Promise<Export> {
  if (file.size > MAX_FILE_MB * 1_000_000)
    throw new RuleError(`This file is larger than the limit of ${MAX_FILE_MB} MB.`);
  const { data: header, error } = headerSchema.safeParse(jsonOf(await file.arrayBuffer()));
  if (!header) {
    const field = String(error.issues[0]?.path[0] ?? 'app');
    throw new RuleError(field === 'app' ? NOT_OURS : `This export is damaged: it has a bad “${field}”.`);
  }
  if (header.format > FORMAT)
    throw new RuleError('This export comes from a newer Voice Planner. Update the app to restore it.');

  const records = {} as Records;
  for (const [place, [key, { table }]] of recordTables.entries()) {
    const section = header.records[key];
    if (!Array.isArray(section)) throw new RuleError(`This export is damaged: “${key}” is missing.`);
    const readRecord = recordReader(table);
    records[key] = section.map((record, index) => {
      const { row, fault } = readRecord(record);
      if (row) return row;
      throw new RuleError(`This export is damaged: record ${index + 1} of “${key}” ${fault}.`);
    });
    await onProgress?.(place + 1, recordTables.length);
  }
  return { records, settledCaptures: header.settledCaptures };
}
