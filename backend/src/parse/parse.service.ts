import { Injectable, type OnModuleInit } from '@nestjs/common';
import { REVIEW_BELOW, type ParsedItem, type ParseRequest } from '@voice-planner/language';

import { LlmService } from '../llm/llm.service';
import { trainedModel } from './model/trained';
import { parseSpeech, parseTranscript, speechOf } from './parse-transcript';
import { hasRetraction } from './readings';
import { itemsFrom, SECOND_READING_PROMPT, secondReadingSchema } from './second-reading';

/** Well inside the 15 s after which the app gives up. */
const SECOND_READING_MS = 8000;
/** A model server could not copy out more than this in time. */
const LONGEST_SECOND_READING = 2000;
const REHEARSAL = 'Remind me to call the bank on Friday at 9. Dentist tomorrow at 3. Spent $12 on lunch. I feel fine.';

@Injectable()
export class ParseService implements OnModuleInit {
  constructor(private readonly llm: LlmService) {}

  /** Code and patterns are compiled at their first use, which the first user should not wait for. */
  onModuleInit(): void {
    parseTranscript({ transcript: REHEARSAL, timezone: 'UTC', now: new Date().toISOString(), currency: 'USD' });
  }

  async parse(request: ParseRequest): Promise<ParsedItem[]> {
    const speech = speechOf(request);
    const items = parseSpeech(speech, trainedModel);
    const isUnsure = items.some(({ confidence }) => confidence < REVIEW_BELOW);
    // A second reading must account for every word, so it would bring back what "scratch that" dropped.
    if (!isUnsure || hasRetraction(speech) || speech.text.length > LONGEST_SECOND_READING) return items;
    const reading = await this.llm.ask({
      system: SECOND_READING_PROMPT,
      user: speech.text,
      schema: secondReadingSchema,
      timeoutMs: SECOND_READING_MS,
    });
    return (reading && itemsFrom(reading, speech, trainedModel)) ?? items;
  }
}
