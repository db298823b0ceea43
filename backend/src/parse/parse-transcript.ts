import { readSpeech, wallTimeIn, type ParsedItem, type ParseRequest, type Speech } from '@voice-planner/language';

import { confidenceOf, itemOf, UNREAD_CONFIDENCE } from './confidence';
import { plainNote } from './items/drafts';
import type { Model } from './model/model';
import { trainedModel } from './model/trained';
import { readingsOf } from './readings';

export const speechOf = ({ transcript, now, timezone, currency, context }: ParseRequest): Speech =>
  readSpeech(transcript, { now: wallTimeIn(now, timezone), zone: timezone, currency, context });

export function parseSpeech(speech: Speech, model: Model): ParsedItem[] {
  const readings = readingsOf(model, speech);
  const text = speech.text.trim();
  if (!readings.length && text) return [itemOf(plainNote(text), UNREAD_CONFIDENCE)];
  return readings.map((reading) => itemOf(reading.draft, confidenceOf(reading, model.calibration)));
}

/** The built-in parser's answer. */
export const parseTranscript = (request: ParseRequest): ParsedItem[] => parseSpeech(speechOf(request), trainedModel);
