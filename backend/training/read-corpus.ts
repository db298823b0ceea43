import { readdirSync, readFileSync } from 'node:fs';

import { capitalise } from '@voice-planner/language';

import type { Question, RecordType } from '../src/parse/model/model';

/** The right answers to the model's questions, where they are known. A list means any of them. */
export type Answers = Partial<Record<Question, unknown>>;

/** The words of one record. */
export type Utterance = { text: string; type: RecordType; answers: Answers };

/** Only the keys that are given are checked; a list means any of its values, and null means absent. */
export type Expected = { type: RecordType | RecordType[]; said: string; [field: string]: unknown };

/** A whole capture with its right records. `now` is wall time. */
export type Capture = { round: number; text: string; now: string; currency: string; expect: Expected[] };

export type Corpus = {
  utterances: Utterance[];
  /** What money is spent on or comes from. */
  things: Utterance[];
  /** Words for a mood. */
  feelings: Utterance[];
  captures: Capture[];
};

const FOLDER = new URL('corpus/', import.meta.url);

export const readLines = (path: string): string[] =>
  readFileSync(new URL(path, FOLDER), 'utf8').split('\n').filter(Boolean);

/** Each line of each file in `folder`, with the two parts of a file name such as `mood-4.txt`. */
function linesIn(folder: string): { line: string; name: string; detail: string }[] {
  return readdirSync(new URL(folder, FOLDER))
    .sort()
    .flatMap((file) => {
      const [name = '', detail = ''] = file.replace(/\..*/, '').split('-');
      return readLines(`${folder}/${file}`).map((line) => ({ line, name, detail }));
    });
}

function utteranceOf({ line, name, detail }: { line: string; name: string; detail: string }): Utterance {
  if (name === 'expense' || name === 'income') {
    const [category, text = ''] = line.split('\t');
    return { text, type: 'transaction', answers: { direction: name, [name]: category } };
  }
  const answers = { journal: { kind: detail }, mood: { level: Number(detail) }, task_change: { action: detail } }[name];
  return { text: line, type: name as RecordType, answers: answers ?? {} };
}

export const readCorpus = (): Corpus => ({
  utterances: linesIn('utterances').map(utteranceOf),
  things: linesIn('things').map(({ line, name, detail }) => ({
    text: line,
    type: 'transaction',
    answers: { [name]: capitalise(detail) },
  })),
  feelings: linesIn('feelings').map(utteranceOf),
  captures: linesIn('captures').map(({ line, detail }) => ({ ...JSON.parse(line), round: Number(detail) })),
});
