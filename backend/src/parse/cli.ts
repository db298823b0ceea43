import { createInterface } from 'node:readline';

import { parseRequestSchema } from '@voice-planner/language';
import { z } from 'zod';

import { parseTranscript } from './parse-transcript';

/** A bad request still gets its line, so that answers stay in step with requests. */
function answer(readRequest: () => unknown, indent?: number): void {
  try {
    console.log(JSON.stringify(parseTranscript(parseRequestSchema.parse(readRequest())), null, indent));
  } catch (error) {
    console.log(JSON.stringify({ error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) }));
    process.exitCode = 1;
  }
}

const transcript = process.argv.slice(2).join(' ');
if (transcript) {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  answer(() => ({ transcript, timezone, now: new Date().toISOString(), currency: 'USD' }), 2);
} else {
  for await (const line of createInterface({ input: process.stdin })) {
    // Trimming also drops the byte order mark that some editors write.
    const request = line.trim();
    if (request) answer(() => JSON.parse(request));
  }
}
