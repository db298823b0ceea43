import { AUTO_SAVE_FROM, REVIEW_BELOW, type ParsedItem } from '@voice-planner/language';

import type { Draft } from './clause';
import type { Calibration } from './model/model';
import { isContent } from './model/word-classes';
import type { Reading } from './readings';

const JUST_SHORT_OF_AUTO_SAVE = AUTO_SAVE_FROM - 0.01;
export const UNREAD_CONFIDENCE = REVIEW_BELOW / 2;

/** These have too few measured captures behind them to save themselves. */
export const ALWAYS_REVIEWED = new Set(['goal', 'task_change', 'habit', 'money_goal']);
const SUREST = 0.99999;

function logOdds(chance: number): number {
  const kept = Math.min(Math.max(chance, 0.01), SUREST);
  return Math.log(kept / (1 - kept));
}

/** What is known about how sure a reading is, by the names that the calibration weighs. */
export function signsOf({ draft, segment, typeChance, doubts }: Reading): Record<string, number> {
  const { splitChance, words } = segment;
  const fieldChance = draft.chance ?? 1;
  const named = words.filter(({ wordClass }) => isContent(wordClass));
  const signs: Record<string, number> = {
    base: 1,
    overall: logOdds(splitChance * typeChance * fieldChance),
    split: logOdds(splitChance) / 4,
    type: logOdds(typeChance) / 4,
    fields: logOdds(fieldChance) / 4,
    length: Math.log(words.length) - 2,
    unknownWords: named.filter(({ vector }) => !vector).length / (named.length || 1),
  };
  signs[`is ${draft.type}`] = 1;
  for (const doubt of doubts) signs[`doubt ${doubt}`] = 1;
  return signs;
}

/** The chance that the item is wholly right: its split, its type and its fields. */
export function chanceFrom(signs: Record<string, number>, weights: Calibration['weights']): number {
  let sum = 0;
  for (const name in signs) sum += signs[name]! * (weights[name] ?? -1);
  return 1 / (1 + Math.exp(-sum));
}

/** A bare hour follows a fixed rule and may save itself; any other guess is the user's to confirm. */
export function needsReview({ draft, doubts }: Reading): boolean {
  const guesses = draft.unsure?.filter((field) => field !== 'time' || !doubts.includes('meridiem'));
  return Boolean(guesses?.length || draft.isHeld) || ALWAYS_REVIEWED.has(draft.type);
}

export function confidenceOf(reading: Reading, { weights, safeFrom }: Calibration): number {
  if (reading.doubts.includes('unread') || reading.doubts.includes('untitled')) return UNREAD_CONFIDENCE;
  const chance = chanceFrom(signsOf(reading), weights);
  // Saving unseen must be right 99 times in 100, which an item that is 85% likely to be right does not promise.
  return chance >= safeFrom && !needsReview(reading)
    ? Math.min(chance, 0.99)
    : Math.min(chance, JUST_SHORT_OF_AUTO_SAVE);
}

export function itemOf({ type, fields, unsure, heard }: Draft, confidence: number): ParsedItem {
  const rounded = Math.round(confidence * 100) / 100;
  const item = unsure?.length
    ? { type, fields, confidence: rounded, unsure, heard }
    : { type, fields, confidence: rounded, heard };
  return item as ParsedItem;
}
