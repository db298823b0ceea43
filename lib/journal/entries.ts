import { fieldSchemas, foldText, type FieldsOf, type Instant, type JournalKind } from '@voice-planner/language';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Db, Tx } from '@/lib/db';
import { journalEntries } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';
import { deleteRow, findRow, updateRow } from '@/lib/records/rows';

export type JournalEntry = typeof journalEntries.$inferSelect;
export type EntryPreview = Pick<JournalEntry, 'id' | 'kind' | 'text' | 'createdAt'>;

const PREVIEW_LENGTH = 300;

function columnsOf(input: FieldsOf<'journal'>): Pick<JournalEntry, 'kind' | 'text' | 'searchText'> {
  const { kind, text } = fieldSchemas.journal.parse(input);
  return { kind, text, searchText: foldText(text) };
}

export async function createEntry(
  tx: Tx,
  input: FieldsOf<'journal'>,
  createdAt: Instant,
  sourceCaptureId?: string,
): Promise<string> {
  const id = newId();
  await tx.insert(journalEntries).values({ id, ...columnsOf(input), createdAt, sourceCaptureId });
  return id;
}

export async function updateEntry(tx: Tx, id: string, input: FieldsOf<'journal'>): Promise<void> {
  await updateRow(tx, journalEntries, id, columnsOf(input));
}

export const deleteEntry = (tx: Tx, id: string): Promise<void> => deleteRow(tx, journalEntries, id);

export const findEntry = (db: Db, id: string): Promise<JournalEntry | null> => findRow(db, journalEntries, id);

/** The newest entries that hold every word of `search`, each cut to its opening. */
export function searchEntries(
  db: Db,
  search: string,
  kind: JournalKind | null,
  limit: number,
): Promise<EntryPreview[]> {
  const words = foldText(search).split(' ').filter(Boolean);
  return db
    .select({
      id: journalEntries.id,
      kind: journalEntries.kind,
      text: sql<string>`substr(${journalEntries.text}, 1, ${PREVIEW_LENGTH})`,
      createdAt: journalEntries.createdAt,
    })
    .from(journalEntries)
    .where(
      and(
        kind ? eq(journalEntries.kind, kind) : undefined,
        // Unlike LIKE, instr gives % and _ no meaning.
        ...words.map((word) => sql`instr(${journalEntries.searchText}, ${word})`),
      ),
    )
    .orderBy(desc(journalEntries.createdAt), desc(sql`rowid`))
    .limit(limit);
}
