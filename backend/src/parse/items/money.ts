import {
  capitalise,
  cleanTitle,
  dayOf,
  DEFAULT_CATEGORIES,
  findCategory,
  foldText,
  OTHER_CATEGORY,
  resolveAmount,
  resolveWhen,
  spansIn,
  textOf,
  type Direction,
} from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, type Clause, type Draft } from '../clause';
import { blend, similarity } from '../model/vectors';
import { isContent } from '../model/word-classes';
import { wordsOf } from '../model/words';
import { nameFrom, trimmed } from './names';

/** For these, "twelve fifty" is more likely 1250 than 12.50. */
const LARGE_SUMS = new Set(['Housing', 'Salary', 'Freelance', 'Travel']);
const ALIKE_FROM = 0.6;
const NOTE_LEAD =
  /^(?:i|we|i've|we've|just|have|spent|spend|paid|bought|got paid|got|received|earned|made|dropped|blew|forked out|log|add|record|an? (?:expense|income)(?: of)?|about|around|like|another|on|for|from|of|at|in|the|an?|my|some)\b[ ,:]*/i;
const NOTE_TAIL =
  /[ ,]\b(?:was|were|is|it|that|which|cost|costs|me|us|came to|came in|set me back|for|of|at|about|around|like|paid|spent|i|and)$/i;
const SAVING_LEAD =
  /^(?:i|we|i'm|we're|i'd|am|are|want|wanna|like|need|hope|plan|aim|trying|to|help me|set up|set|start|create|make|add|build|have|new|an?|my|the|save up|save|saving up|savings?|put away|put aside|set aside|sock away|accumulate|(?:money |financial )?goal|target|is|of|for|towards?|called)\b[ ,:]*/i;
const SAVING_TAIL = /[ ,]\b(?:with|a|target|goal|of|need|saved|by|for|is)$/i;

/** The speaker's own category whose name is nearest in meaning to a thing that was said. */
function alikeCategory({ words }: Clause, own: string[]): string | undefined {
  let best: { name?: string; nearness: number } = { nearness: ALIKE_FROM };
  for (const name of own) {
    const meaning = blend(wordsOf(name.slice(0, 50)).map(({ vector }) => vector));
    for (const { vector, wordClass } of words.slice(0, 30)) {
      const nearness = isContent(wordClass) ? similarity(meaning, vector) : 0;
      if (nearness > best.nearness) best = { name, nearness };
    }
  }
  return best.name;
}

/** In "on groceries, sorry, not groceries, on clothes", only the clothes count. */
function afterCorrection(clause: Clause): Clause {
  const correction = spansIn(clause.speech, clause.range).findLast(({ kind }) => kind === 'correction');
  const after = correction ? clause.words.filter(({ start }) => start >= correction.end) : [];
  const words = after[0]?.text === 'not' ? after.slice(2) : after;
  const isNewPrice = words[0]?.wordClass === 'number' || words[0]?.wordClass === 'money';
  return !isNewPrice && words.some(({ wordClass }) => isContent(wordClass)) ? { ...clause, words } : clause;
}

function categoryOf(clause: Clause, direction: Direction): { usual: string; name: string; chance: number } {
  const { speech, range } = clause;
  const { answer: usual, chance } = ask(afterCorrection(clause), direction);
  const names = (speech.setting.context?.categories ?? DEFAULT_CATEGORIES)[direction];
  const own = names.filter((name) => !DEFAULT_CATEGORIES[direction].includes(name));
  const named = own.length ? findCategory(speech, range, direction) : undefined;
  if (named && own.includes(named)) return { usual, name: named, chance: 0.98 };
  const alike = alikeCategory(clause, own);
  if (alike) return { usual, name: alike, chance: 0.5 };
  const name = names.find((each) => foldText(each) === foldText(usual));
  return name ? { usual, name, chance } : { usual, name: OTHER_CATEGORY, chance: 0.5 };
}

export function transactionsOf(clause: Clause): Draft[] | undefined {
  const { speech, range } = clause;
  const amount = resolveAmount(speech, range);
  if (!amount) return undefined;
  const when = resolveWhen(speech, range, 'past');
  const direction = ask(clause, 'direction');
  const category = categoryOf(clause, direction.answer);
  const today = dayOf(speech.setting.now);
  const date = when?.date ?? today;
  const spans = spansIn(speech, range);
  const isCorrected = spans.some(({ kind }) => kind === 'correction');
  const sums = isCorrected ? spans.filter(({ kind }) => kind === 'amount' || kind === 'number') : [];
  const note = trimmed(cleanTitle(speech, range, [amount.span, ...sums, ...(when?.spans ?? [])]), NOTE_LEAD, NOTE_TAIL);
  const unsure = flagged({
    amountMinor: amount.unsure,
    direction: direction.chance < GUESS_BELOW,
    category: category.chance < GUESS_BELOW,
    date: date > today || when?.doubts.some((doubt) => doubt !== 'meridiem'),
  });
  return [
    {
      type: 'transaction',
      fields: {
        amountMinor: (LARGE_SUMS.has(category.usual) && amount.otherMinor) || amount.amountMinor,
        currency: amount.currency,
        direction: direction.answer,
        category: category.name,
        date,
        ...(note && { note: capitalise(note) }),
      },
      unsure,
      heard: { text: textOf(speech, range), fields: { amountMinor: textOf(speech, amount.span) } },
      chance: direction.chance * category.chance,
      doubts: flagged({ leftover: !isCorrected && spans.filter(({ kind }) => kind === 'amount').length > 1 }),
    },
  ];
}

export function moneyGoalsOf({ speech, range }: Clause): Draft[] | undefined {
  const amount = resolveAmount(speech, range);
  if (!amount) return undefined;
  const when = resolveWhen(speech, range, 'future');
  const sums = spansIn(speech, range).filter(({ kind }) => kind === 'amount' || kind === 'number');
  const name = nameFrom(cleanTitle(speech, range, [...sums, ...(when?.spans ?? [])]), SAVING_LEAD, SAVING_TAIL);
  return [
    {
      type: 'money_goal',
      fields: {
        name: name ?? 'Savings',
        targetMinor: amount.otherMinor ?? amount.amountMinor,
        currency: amount.currency,
        ...(when && { deadline: when.date }),
      },
      unsure: flagged({ name: !name, targetMinor: amount.unsure, deadline: when?.doubts.length }),
    },
  ];
}
