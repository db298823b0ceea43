import { cleanTitle, dayOf, resolveWhen, spansIn } from '@voice-planner/language';

import { ask, flagged, GUESS_BELOW, spelled, type Clause, type Draft } from '../clause';
import { nameFrom, trimmed } from './names';

const GOAL_LEAD =
  /^(?:(?:[\w']+ ){0,6}?(?:goals?|resolution|ambition|aim|target|mission|dream)\b(?: (?:right now|this year|for the year))?(?: (?:is|of|for|called))?(?: to)?|i'm (?:determined|aiming|working) (?:to|towards)|i (?:want|hope) to|put|add|make)\b[ ,:]*/i;
const GOAL_TAIL = /[ ,]\b(?:(?:(?:make|add) (?:that|it) )?(?:as )?a (?:new )?goal|(?:on|to) my goals|by)$/i;
const CHANGE_LEAD =
  /^(?:i|we|i've|i'm|i'd like|have|already|just|can we|mark(?: off| as \w+)?|(?:tick|check|cross|strike)(?: off)?|completed?|finished(?: with)?|(?:all )?done(?: and dusted)?(?: with)?|set|update|consider|move|push(?: back)?|bump|shift|slide|shove|kick|roll|bring|switch|postpone|prepone|delay|defer|snooze|reschedule|redate|extend|change|(?:due )?(?:date|time) (?:of|on|for)|(?:daily )?plan(?: to do)?|my day|wrapped up|managed to|want|work on|(?:line|queue) up|put off|add|put|pop|stick|slot|pin|pull|throw|chuck|drop|include|task(?: called)?|the|my)\b[ ,:]*/i;
const CHANGE_TAIL =
  /[ ,]\b(?:as|is|are|has been|done|completed?|finished|off|list|to do|task|one|thing|reminder|(?:mark|tick|check|cross|move|add|put) (?:it|that)|so|to|for|from|until|till|on|onto|in|into|my|the|daily|plan|day|over|back|forward|up|instead|due)$/i;

const TOWARDS = /^(?:to|until|till)$/;
/** Without these, "move the sofa on Friday" is a new task. */
const ACTION_CUES = {
  complete: /\b(?:done|completed?|finished|off|tick|sorted|wrapped up|took care)\b/,
  reschedule: /\b(?:reschedule|postpone|prepone|defer|delay|snooze|redate|instead|due|make it|push)\b/,
  plan: /\b(?:plan|my day)\b/,
};

export function goalsOf({ speech, range }: Clause): Draft[] | undefined {
  const when = resolveWhen(speech, range, 'future');
  const name = nameFrom(cleanTitle(speech, range, when?.spans), GOAL_LEAD, GOAL_TAIL);
  if (!name) return undefined;
  const fields = { name, ...(when && { date: when.date }) };
  return [{ type: 'goal', fields, unsure: flagged({ date: when?.doubts.length }) }];
}

export function taskChangesOf(clause: Clause): Draft[] | undefined {
  const { speech, range } = clause;
  const { answer: action, chance } = ask(clause, 'action');
  const dates = action === 'complete' ? [] : spansIn(speech, range).filter(({ kind }) => kind === 'when');
  // In "move it from today to Friday", only the last date is the new one.
  const [last, earlier] = [dates.at(-1), dates.slice(0, -1)];
  const isMoved = dates.some(({ from }) =>
    speech.tokens.slice(Math.max(from - 1, 0), from + 2).some(({ word }) => TOWARDS.test(word)),
  );
  const skip = isMoved ? earlier : [];
  const when = last && resolveWhen(speech, range, 'future', { skip, useMentions: true });
  const match = trimmed(cleanTitle(speech, range, dates), CHANGE_LEAD, CHANGE_TAIL);
  const isAsked = ACTION_CUES[action].test(spelled(clause.words)) || (action === 'reschedule' && isMoved);
  if (!match || !isAsked || (action === 'reschedule' && !when)) return undefined;
  const isOnlyTime = action === 'reschedule' && !when?.saidDay && when?.time;
  const date =
    action === 'complete' || isOnlyTime ? undefined : (when?.endDate ?? when?.date ?? dayOf(speech.setting.now));
  const time = action === 'reschedule' ? when?.time : undefined;
  return [
    {
      type: 'task_change',
      fields: { action, match, ...(date && { date }), ...(time && { time }) },
      unsure: flagged({ action: chance < GUESS_BELOW, date: when?.doubts.some((doubt) => doubt !== 'meridiem') }),
      chance,
    },
  ];
}
