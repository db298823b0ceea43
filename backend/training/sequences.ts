import type { Run } from '../src/parse/model/chain';
import type { RecordType } from '../src/parse/model/model';
import { wordsOf, type Word } from '../src/parse/model/words';
import type { Capture, Expected, Utterance } from './read-corpus';

/** Words with their right cuts. */
export type Sequence = { words: Word[]; runs: (Run & { type: RecordType })[] };

type Piece = { text: string; type: RecordType };

/** As a recogniser that adds no punctuation would give it. */
export const dictated = (text: string): string =>
  text.replace(/[,:;!?]|\.(?!\d)/g, (mark, at) => keptIn(text, mark, at));

const keptIn = (text: string, mark: string, at: number): string => (/\d/.test(text[at + 1] ?? '') ? mark : '');

export function sequenceOf(pieces: Piece[]): Sequence {
  const words = wordsOf(pieces.map(({ text }) => text).join(' '));
  let [offset, from] = [0, 0];
  const runs = pieces.flatMap(({ text, type }) => {
    offset += text.length + 1;
    const run = { from, to: words.filter(({ start }) => start < offset).length, type };
    from = run.to;
    return run.to > run.from ? [run] : [];
  });
  return { words, runs };
}

const isListItem = (record?: Expected): boolean => record?.type === 'task' && Boolean(record.list);
const namesList = ({ said }: Expected): boolean => /\blist\b|groceries/i.test(said);

/** A capture's words, cut where its records begin. The items of one list stay together, to be cut later. */
export function utterancesOf({ text, expect }: Capture): Utterance[] {
  const starts: { at: number; record: Expected }[] = [];
  let end = 0;
  for (const [index, record] of expect.entries()) {
    const at = text.toLowerCase().indexOf(record.said.toLowerCase(), end);
    if (at < 0) return [];
    const before = expect[index - 1];
    const sameList = isListItem(record) && isListItem(before) && String(record.list) === String(before!.list);
    if (!sameList || (namesList(record) && namesList(before!))) {
      starts.push({ at: !index ? 0 : isListItem(record) && !isListItem(before) ? end : at, record });
    }
    end = at + record.said.length;
  }
  const isRetracted = /scratch that|never ?mind|forget that|cancel that|ignore that|delete that|strike that/i.test(
    text,
  );
  if (isRetracted) return [];
  return starts.map(({ at, record: { type, kind, level, direction, category, action } }, index) => ({
    text: text.slice(at, starts[index + 1]?.at),
    type: [type].flat()[0]!,
    answers: { type, kind, level, direction, action, [String(direction)]: category },
  }));
}
