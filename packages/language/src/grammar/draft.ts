import type { ItemOf } from '../parse-contract';
import { capitalise } from '../text';
import { findWhen } from './find';
import type { Setting } from './types';

/** Reads `text` as one task, with no model and no network. The title is never empty. */
export function draftTask(text: string, setting: Setting): ItemOf<'task'> {
  const when = findWhen(text, setting);
  const rest = when ? `${text.slice(0, when.start).replace(/\b(?:on|by|at)\s+$/i, '')} ${text.slice(when.end)}` : text;
  const title = rest
    .replace(/^\s*(?:remind me to|i need to)\s+/i, '')
    .replace(/\s+/g, ' ')
    .replace(/[ .]+$/, '')
    .trim();
  return {
    type: 'task',
    fields: { title: capitalise(title || text.trim()), date: when?.date, time: when?.time },
    confidence: 0.7,
    heard: { text, fields: when && { date: text.slice(when.start, when.end) } },
  };
}
