import { writeSync } from 'node:fs';

import { keepDraft } from '@/lib/capture/drafts';
import { saveCapture } from '@/lib/capture/save';
import { write } from '@/lib/db';

// Captures and saves without pause, through the app's own code, and says so after each commit.
async function saveForever() {
  for (;;) {
    const id = crypto.randomUUID();
    const draft = {
      id,
      transcript: id,
      createdAt: new Date().toISOString(),
      timezone: 'UTC',
      currency: 'USD',
      origin: 'mic',
      preset: null,
    };
    await write((tx) => keepDraft(tx, draft, 'pending'));
    writeSync(1, `kept ${id}\n`);
    const items = [
      { type: 'task', fields: { title: id, subtasks: [id, id] } },
      { type: 'journal', fields: { kind: 'note', text: id } },
      {
        type: 'transaction',
        fields: {
          amountMinor: 1,
          currency: 'USD',
          direction: 'expense',
          category: 'Food',
          date: '2027-01-06',
          note: id,
        },
      },
    ];
    await write((tx) =>
      saveCapture(
        tx,
        id,
        items.map((item) => ({ ...item, confidence: 1 })),
      ),
    );
    writeSync(1, `saved ${id}\n`);
  }
}

saveForever();
