import type { ItemOf } from '../parse-contract';
import { buildTask } from './build';
import { wholeOf } from './spans';
import { readSpeech } from './speech';
import type { Setting } from './types';

/** Under the confidence that saves itself, since no model has checked that the words are one task. */
const DRAFT_CONFIDENCE = 0.7;

/** Reads `text` as one task, with no model and no network. The title is never empty. */
export function draftTask(text: string, setting: Setting): ItemOf<'task'> {
  const speech = readSpeech(text, setting);
  const { type, fields, unsure, heard } = buildTask(speech, wholeOf(speech));
  return { type, fields, confidence: DRAFT_CONFIDENCE, unsure, heard };
}
