import { spansIn, type Speech } from '@voice-planner/language';

import { rangeBetween, spelled } from './clause';
import { findCommand, mayHoldCommand } from './items/commands';
import { opensWithVerb } from './items/cuts';
import type { Run } from './model/chain';
import type { Word } from './model/words';

const OWN_RECORD = /^(?:remind|log|mood|feeling|spent|paid|i (?:need|have|must|spent|paid|feel)|need to|dont forget)\b/;
const POINTING = /^(?:it|that|them)$/;

/** In "add buy paint and move the sofa to my home list", and after "new task:", the words at `at` are a title. */
function continuesRequest(speech: Speech, words: Word[], from: number, at: number): boolean {
  if (words[at]!.gap.includes(':') || POINTING.test(words[at + 1]?.text ?? '')) return true;
  if (!/^(?:add|put)$/.test(words[from]!.text) || words[at]!.gap.includes('.')) return false;
  const spans = spansIn(speech, rangeBetween(speech, words[from]!.start, words[at]!.start));
  return !spans.some(({ kind }) => kind === 'list');
}

/** Whether the word at `at`, which comes after a command, begins another record. */
function endsCommand(words: Word[], at: number, isOpen: boolean, isCut: boolean): boolean {
  const word = words[at]!;
  if (/\.|also/.test(word.gap)) return true;
  if ((isCut || word.gap) && OWN_RECORD.test(spelled(words.slice(at, at + 3)))) return true;
  return !isOpen && (isCut || (word.gap !== '' && opensWithVerb(word)));
}

/** Makes one run of each command that no item can carry out, so that no piece of it passes for a task. */
export function withCommandsWhole(speech: Speech, words: Word[], runs: Run[]): Run[] {
  if (!mayHoldCommand(words)) return runs;
  const starts = new Set(runs.map(({ from }) => from));
  let opening = 0;
  for (let at = 0; at < words.length; at++) {
    const command = starts.has(at) || words[at]!.gap ? findCommand(speech, words, at) : undefined;
    if (!command || (at > opening && continuesRequest(speech, words, opening, at))) {
      if (words[at]!.gap.includes('.')) opening = at;
      continue;
    }
    starts.add(at);
    while (++at < words.length && (at < command.to || !endsCommand(words, at, command.isOpen, starts.has(at)))) {
      starts.delete(at);
    }
    if (at < words.length) starts.add(at);
    opening = at--;
  }
  const froms = [...starts].sort((one, other) => one - other);
  return froms.map((from, i) => ({ from, to: froms[i + 1] ?? words.length }));
}
