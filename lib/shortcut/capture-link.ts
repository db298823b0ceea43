import { nameSchema } from '@voice-planner/language';

import addresses from '@/constants/links.json';
import type { CapturePreset } from '@/lib/db/schema';

export type CaptureLink = { preset: CapturePreset | null; text?: string; typing: boolean };

const CAPTURE_LINK = new RegExp(
  `^(?:${addresses.scheme}:/{0,3}|https?://[^/?#]+/)capture/?(?:\\?([^#]*))?(?:#.*)?$`,
  'is',
);
/** Control characters but tabs and line breaks, and the marks that reorder text on screen. */
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

const TYPES = new Map<string, CapturePreset['type']>([
  ['task', 'task'],
  ['event', 'event'],
  ['journal', 'journal'],
  ['note', 'journal'],
  ['habit_log', 'habit_log'],
  ['habit', 'habit_log'],
  ['transaction', 'transaction'],
  ['expense', 'transaction'],
  ['mood', 'mood'],
]);

export const isCaptureLink = (url: string): boolean => CAPTURE_LINK.test(url);

/** Any page can fire a link, so whatever is unknown or invalid is left out. */
export function readCaptureLink(url: string): CaptureLink {
  const query = new URLSearchParams(CAPTURE_LINK.exec(url)?.[1]);
  const value = (name: string): string | undefined => query.get(name)?.replace(UNPRINTABLE, '').trim();
  const list = nameSchema.safeParse(value('list')?.replace(/\s+/g, ' ')).data;
  const type = TYPES.get(value('type')?.toLowerCase() ?? '');
  return {
    preset: list || type ? { ...(list && { list }), ...(type && { type }) } : null,
    text: value('text'),
    typing: value('mode')?.toLowerCase() === 'type',
  };
}
