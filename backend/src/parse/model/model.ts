import { DEFAULT_CATEGORIES, DIRECTIONS, JOURNAL_KINDS } from '@voice-planner/language';

import { recordEvidence, senseEvidence, thingEvidence } from './evidence';
import { Layer, type PackedLayer } from './layer';
import { indexOfMost, softmax } from './rows';
import type { Word } from './words';

export const RECORD_TYPES = [
  'task',
  'event',
  'journal',
  'habit_log',
  'transaction',
  'mood',
  'goal',
  'task_change',
  'habit',
  'money_goal',
  'foreign',
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** What the model can decide about one record's words, and the evidence that it goes by. */
export const QUESTIONS = {
  type: { answers: RECORD_TYPES, evidence: recordEvidence },
  direction: { answers: DIRECTIONS, evidence: senseEvidence },
  expense: { answers: DEFAULT_CATEGORIES.expense, evidence: thingEvidence },
  income: { answers: DEFAULT_CATEGORIES.income, evidence: thingEvidence },
  kind: { answers: JOURNAL_KINDS, evidence: recordEvidence },
  level: { answers: [1, 2, 3, 4, 5], evidence: senseEvidence },
  action: { answers: ['complete', 'reschedule', 'plan'] as const, evidence: recordEvidence },
};
export type Question = keyof typeof QUESTIONS;
export type AnswerTo<Q extends Question> = (typeof QUESTIONS)[Q]['answers'][number];

type LayerName = Question | 'inside' | 'begin' | 'end' | 'follow' | 'item';

/** Weights of the doubts that an item carries, and the raw confidence from which a capture may save itself. */
export type Calibration = { weights: Record<string, number>; safeFrom: number };
export type Model = { layers: Record<LayerName, Layer>; calibration: Calibration };
export type PackedModel = { layers: Record<LayerName, PackedLayer>; calibration: Calibration };

export function untrainedModel(): Model {
  const types = RECORD_TYPES.length;
  const layerFor = (question: Question, rows: number): Layer => new Layer(QUESTIONS[question].answers.length, rows, 2);
  return {
    layers: {
      inside: new Layer(types, 65_521, 1, true),
      begin: new Layer(types + 1, 65_521, 2, true),
      end: new Layer(types, 32_749, 1, true),
      follow: new Layer(types, types, 0),
      item: new Layer(2, 65_521, 2, true),
      type: layerFor('type', 65_521),
      direction: layerFor('direction', 32_749),
      expense: layerFor('expense', 32_749),
      income: layerFor('income', 16_381),
      kind: layerFor('kind', 32_749),
      level: layerFor('level', 32_749),
      action: layerFor('action', 8191),
    },
    calibration: { weights: {}, safeFrom: 1 },
  };
}

export function unpackModel({ layers, calibration }: PackedModel): Model {
  const model = { ...untrainedModel(), calibration };
  for (const [name, layer] of Object.entries(model.layers)) layer.unpack(layers[name as LayerName]);
  return model;
}

export type Decision<T> = { answer: T; chance: number; chances: number[] };

export function decide<Q extends Question>(model: Model, question: Q, words: Word[]): Decision<AnswerTo<Q>> {
  const { answers, evidence } = QUESTIONS[question];
  const chances = softmax(model.layers[question].score(evidence(words)));
  const best = indexOfMost(chances);
  return { answer: answers[best]!, chance: chances[best]!, chances };
}
