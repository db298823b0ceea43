import { mentionsSelfHarm, spansIn, type Span, type Speech } from '@voice-planner/language';

import { liesIn, rangeBetween, spelled } from './clause';
import { excuses, pointsBack } from './items/change-cues';
import { opensWithVerb } from './items/cuts';
import type { Run } from './model/chain';
import type { Word } from './model/words';

/** Words that can ask for a record, or be polite about it, but cannot say what it is about. */
const GLUE = new Set(
  `a about actually more like add added all an as at be by calendar can could due event following for from goes have i in is it its just
   later list make me my need no not instead now of on one out please put remind reminder reminders
   repeat right said schedule see send
   set should starting sure thank thanks that thats the them there these this those to too up
   update well will with would
   yes you am im paid hello hi ugh lets brain dump new goal habit dont let forget`.split(/\s+/),
);
const ADDING = /^(?:(?:can|could) you )?(?:please )?(?:add|put)(?= )/;
const LEADS_ON = /\.|and|then|also|plus/;

function isFragment(speech: Speech, words: Word[]): boolean {
  const spans = spansIn(speech, rangeBetween(speech, words[0]!.start, words.at(-1)!.end));
  const asides = spans.filter(({ kind }) => kind !== 'amount');
  return words.every((word) => GLUE.has(word.text) || liesIn(asides, word));
}

/** In "add this and that to my work list", the verb and the list belong together. */
function finishesListing(speech: Speech, words: Word[], opening: Run, next: Run): boolean {
  const nameIn = ({ from, to }: Run): Span | undefined =>
    spansIn(speech, rangeBetween(speech, words[from]!.start, words[to - 1]!.end)).find(
      ({ kind }) => kind === 'list' || kind === 'goal',
    );
  const name = nameIn(next);
  if (!name || nameIn(opening) || /^(?:add|put)$/.test(words[next.from]!.text)) return false;
  if (speech.tokens[name.from]!.word === 'both') return true;
  const adding = ADDING.exec(spelled(words.slice(opening.from, opening.from + 5)))?.[0].split(' ');
  // "Put the bins out" is itself the thing to do.
  const carries = adding && (adding.at(-1) === 'add' || opensWithVerb(words[opening.from + adding.length]!));
  return name.kind === 'list' && Boolean(carries) && !words[next.from]!.gap.includes('.');
}

/** Whether the speech speaks of self-harm though none of its pieces does, so that one could become a task. */
function cutsWordsOfHarm({ text }: Speech, words: Word[], runs: Run[]): boolean {
  const mentions = ({ from, to }: Run): boolean => mentionsSelfHarm(text.slice(words[from]!.start, words[to - 1]!.end));
  return mentions({ from: 0, to: words.length }) && !runs.some(mentions);
}

/** Joins what cannot be a record alone, such as "on Monday" or "please remind me", to the record that it is about. */
export function withFragmentsJoined(speech: Speech, words: Word[], runs: Run[]): Run[] {
  if (runs.length === 1) return runs;
  if (cutsWordsOfHarm(speech, words, runs)) return [{ from: 0, to: words.length }];
  const joined: Run[] = [];
  let waiting: number | undefined;
  for (const [index, { from, to }] of runs.entries()) {
    const before = joined.at(-1);
    const isLast = to === words.length;
    const own = words.slice(from, to);
    const addsToChange = before && (pointsBack(own) || excuses(own, words.slice(before.from, before.to)));
    if (before && (addsToChange || finishesListing(speech, words, before, { from, to }))) {
      before.to = to;
      waiting = undefined;
    } else if (!isLast && excuses(own, words.slice(to, runs[index + 1]!.to))) {
      waiting ??= from;
    } else if ((isLast && !before) || !isFragment(speech, own)) {
      joined.push({ from: waiting ?? from, to });
      waiting = undefined;
    } else if (before && (isLast || !LEADS_ON.test(words[from]!.gap) || words[to]!.gap.includes('.'))) {
      before.to = to;
      waiting = undefined;
    } else waiting ??= from;
  }
  return joined;
}
