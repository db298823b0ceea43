import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { setPreferences } from '@/lib/common/preferences';
import { read, type Db } from '@/lib/db';
import { now, today } from '@/lib/device/clock';
import { files } from '@/lib/device/files';

import { APP_NAME, FORMAT } from './format';
import { LOCAL_COLUMNS, recordTables } from './tables';

const PAGE_ROWS = 5000;

async function linesOf(db: Db, table: SQLiteTable): Promise<string[]> {
  const columns = Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => !LOCAL_COLUMNS.has(name)),
  );
  const lines: string[] = [];
  for (let after = 0, more = true; more;) {
    const page = await db
      .select({ ...columns, rowid: sql<number>`rowid` })
      .from(table)
      .where(sql`rowid > ${after}`)
      .orderBy(sql`rowid`)
      .limit(PAGE_ROWS);
    for (const { rowid, ...record } of page) {
      after = rowid;
      lines.push(JSON.stringify(Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null))));
    }
    more = page.length === PAGE_ROWS;
  }
  return lines;
}

/** Every record as JSON, one to a line, with empty fields left out. */
export async function exportText(db: Db): Promise<string> {
  const sections: string[] = [];
  for (const [key, { table }] of recordTables)
    sections.push(`"${key}": [\n${(await linesOf(db, table)).join(',\n')}\n]`);
  return `{"app": "${APP_NAME}", "format": ${FORMAT}, "exportedAt": "${now()}", "records": {\n${sections.join(',\n')}\n}}\n`;
}

export async function exportRecords(): Promise<void> {
  await files.share(`voice-planner-${today()}.json`, await read(exportText));
  setPreferences({ lastExportAt: now() });
}
