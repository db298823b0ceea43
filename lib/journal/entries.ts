import { fieldSchemas, foldText, type FieldsOf, type Instant } from '@voice-planner/language';

import type { Tx } from '@/lib/db';
import { journalEntries } from '@/lib/db/schema';
import { newId } from '@/lib/device/ids';

export async function createEntry(
  tx: Tx,
  input: FieldsOf<'journal'>,
  createdAt: Instant,
  sourceCaptureId?: string,
): Promise<string> {
  const { kind, text } = fieldSchemas.journal.parse(input);
  const id = newId();
  await tx.insert(journalEntries).values({ id, kind, text, searchText: foldText(text), createdAt, sourceCaptureId });
  return id;
}
