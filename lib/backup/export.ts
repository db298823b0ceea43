import { sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { Platform } from 'react-native';

import { ask } from '@/lib/common/ask';
import { setPreferences } from '@/lib/common/preferences';
import { read, write, type Db } from '@/lib/db';
import { now, today } from '@/lib/device/clock';
import { files } from '@/lib/device/files';

import { APP_NAME, FORMAT } from './format';
import { noteWaitingCaptures, settledCaptures } from './settled-captures';
import { exportedColumns, recordTables } from './tables';

const PAGE_ROWS = 5000;

function jsonOf(column: Column): SQL {
  if (column.dataType === 'json') return sql`${column}`;
  if (column.dataType === 'boolean') return sql`iif(${column}, 'true', 'false')`;
  // json_quote would round a position to 15 digits.
  return column.dataType === 'number' ? sql`quote(${column})` : sql`json_quote(${column})`;
}

/** SQLite writes the JSON itself, since handing over each value costs several times more than a page of text. */
async function linesOf(db: Db, table: SQLiteTable): Promise<string> {
  const fields = exportedColumns(table).map(
    ([name, column]) => sql`iif(${column} is null, null, ${`"${name}":`} || ${jsonOf(column)})`,
  );
  const line = sql`'{' || concat_ws(',', ${sql.join(fields, sql`, `)}) || '}'`;
  const pages: string[] = [];
  for (let after = 0; ;) {
    const [page, last] = await db.get<[string | null, number]>(sql`
      select group_concat(line, ${',\n'}), max(place)
      from (select ${line} as line, rowid as place from ${table} where rowid > ${after} order by rowid limit ${PAGE_ROWS})`);
    if (page === null) return pages.join(',\n');
    pages.push(page);
    after = last;
  }
}

/** Every record as JSON, one to a line, with empty fields left out. */
export async function exportText(db: Db): Promise<string> {
  const sections: string[] = [];
  for (const [key, { table }] of recordTables) sections.push(`"${key}": [\n${await linesOf(db, table)}\n]`);
  const settled = JSON.stringify(await settledCaptures(db));
  const header = `"app": "${APP_NAME}", "format": ${FORMAT}, "exportedAt": "${now()}", "settledCaptures": ${settled}`;
  return `{${header}, "records": {\n${sections.join(',\n')}\n}}\n`;
}

export async function shareExport(): Promise<void> {
  // A full disk is the very time to export, so a note that cannot be kept must not stop it.
  const [, text] = await Promise.all([write(noteWaitingCaptures).catch(() => undefined), read(exportText)]);
  await files.share(`voice-planner-${today()}.json`, text);
}

/** A browser downloads the file. A phone's share sheet does not say whether it was cancelled, so only the user knows. */
const wasKept = async (): Promise<boolean> =>
  Platform.OS === 'web' ||
  !!(await ask({
    title: 'Did you save the file?',
    message: 'It is a backup only once it is somewhere safe, away from this phone.',
    choices: [{ key: 'saved', label: 'Yes, it is saved' }],
    cancelLabel: 'No',
  }));

export async function exportRecords(): Promise<void> {
  const madeAt = now();
  await shareExport();
  if (await wasKept()) setPreferences({ lastExportAt: madeAt });
}
