import { spelled } from '../clause';
import type { AnswerTo } from '../model/model';
import type { Word } from '../model/words';

export type Action = AnswerTo<'action'>;

/** Longer than this, the words are a story, whatever phrase they hold. */
const MOST_WORDS = 26;
const IT = '(?:it|them|those|(?:that|this)(?: one| task)?)';
const DONE = '(?:done|completed?|finished)';
const TICK = '(?:tick|cross|check|mark|strike|scratch)';
const DELAY = '(?:postpone|prepone|delay|defer|reschedule|snooze)';
const MOVE = `(?:${DELAY}|move|push|bump|shift|carry|roll|punt)`;
/** Sets "postpone my trip to Friday" apart from "postpone my trip to Spain". Every digit is spelled 0. */
const UNTIL = `(?:to|until|till) (?:the |next |this )?(?:${[
  '\\w*(?:day|week|weekend|month)|tomorrow|tonight|morning|afternoon|evening|end|0\\w*|\\w+th|first|second|third',
  '\\w+(?:uary|ember)|march|april|may|june|july|august|october',
].join('|')})`;
const POLITELY = '(?:(?:you can|can you|could you|can we|please|lets|just) )*';

const EXCUSE = `(?:${[
  'swamped|slammed|busy(?! day| week)|packed|snowed under|running (?:late|behind)|(?:no|out of) time',
  'c[ao]me up|off sick|raining|pouring|change of plans?|too tired',
].join('|')})`;

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})(?!\\w)`);

/** Phrases that ask for a change outright. "Move it onto Friday's plan" plans, so the first that fits wins. */
const STATEMENTS: [Action, RegExp][] = [
  [
    'complete',
    anyOf(
      `${TICK} ${IT} off|that (?:ones|tasks|task is) ${DONE}$`,
      `(?:mark .+|marked) (?:as ${DONE}|${DONE}(?: please| now)?$)`,
      'be (?:ticked|crossed|checked) off',
      '(?:tick|cross|strike|scratch) .+ off (?:my|the|our) (?:\\w+ ){0,2}list',
      'list (?:tick|cross|check) off',
      `task (?:is|has been) (?:all |now )?(?:${DONE}|sorted|taken care of)`,
      `^(?:i |ive |i have )?(?:finished|completed) (?:th(?:e|at) task|.+ task$)`,
      `^(?:tick|cross|check) .*off .+ plan$|plan (?:is|are|as) ${DONE}$`,
    ),
  ],
  [
    'plan',
    anyOf(
      '(?:in|into|on|onto|to|part of) (?:(?:my|the|that) (?:daily |days? )?|(?:\\w+days|tomorrows) )plan(?: for|$)',
      '(?:add|put|fit|pull|bring) .+ (?:in|into|to) my day(?: for| today| tomorrow|$)',
      '(?:add|put) .+ (?:to|on) (?:\\w+days|tomorrows) list$',
      'task planned|planned tasks|when (?:you|i) plan',
    ),
  ],
  [
    'reschedule',
    anyOf(
      `(?:${DELAY}|hold off on|list ${MOVE}) .+ ${UNTIL}`,
      `^leave (?:the|my) (?:(?!(?:on|in|out|with|at|to|open|running) )\\w+ ){1,3}(?!to )${UNTIL}`,
      `${EXCUSE} (?:.+ )?${MOVE} .+ ${UNTIL}`,
      `${MOVE} (?:${IT} (?:over|back|forward)|.+ task(?: \\w+)?) ${UNTIL}`,
      `(?:can|have to|has to) wait ${UNTIL}`,
      `push .+ back (?:(?:by )?\\w+ (?:days?|weeks?)|${UNTIL})`,
      '(?:moved|pushed|postponed) .+ (?:update|change) the task',
      'task (?:.+ )?(?:moved|pushed|postponed|rescheduled|instead)',
      '(?:deadline|due date) (?:for|of|on) .+ is now|is (?:now due \\w+|due (?:\\w+ ){1,3}now)',
    ),
  ],
];
/** "Remind me to tick it off" and "ask Sam to postpone it" are still things to do. */
const ERRAND = anyOf(
  'remind me to|(?:ask|tell|get) \\w+ to',
  '^(?:call|ring|email|text|ask|tell) .*to (?!\\w+ (?:\\w+ )?plan|my day)',
  '^(?:(?:i |we )?(?:need to|have to|must)|remember to)(?!.* (?:task|plan|day)\\b)',
);

/** The change that `words` ask for in so many words, if they do. */
export function statedAction(words: Word[]): Action | undefined {
  if (words.length > MOST_WORDS) return undefined;
  const line = spelled(words);
  const action = STATEMENTS.find(([, statement]) => statement.test(line))?.[0];
  return action && !ERRAND.test(line) && !NO_CHANGE.test(line) ? action : undefined;
}

/** Without one of these or a statement, "move the sofa on Friday" is a new task. */
export const ACTION_CUES: Record<Action, RegExp> = {
  complete:
    /\b(?:done|completed?|finished|off|tick|sorted|closed|wrapped up|took care|taken care|task|the box (?:for|next)|cross out|from my \w+ list)\b/,
  reschedule:
    /\b(?:reschedule|postpone|prepone|defer|delay|snooze|redate|instead|due|deadline|make it|push(?! .+ out \w+$)|task|wait|give me another)\b/,
  // "Plan Saturday dinner" is a new task, and "plan dinner for Saturday" may be an old one.
  plan: /(?:^\w+s|\b(?:my|the|our|that|daily|day|\w+s|to|on|in|into|today|tomorrow|you|i|please)) plan\b|\bplan it\b|\b(?:my day|task|into today)\b|^plan (?:.+ (?:for|on)|to do) (?!\w+s )/,
};

/** No item can untick a task or take it off a plan, and none must do the opposite of what was asked. */
export const UNDOING =
  /\b(?:(?:not|isnt) (?:yet )?(?:done|complete|finished)|undone|incomplete|un(?:tick|check)|(?:dont|do not|never) (?:tick|cross|check|mark)|(?<!(?:tick|cross|check) .*)(?:off|from|out of) (?:my |the |\w+s )(?:plan|day))\b/;
/** A new task, a task to ask about a change, a thing taken off another, or a plan that was only followed. */
export const NO_CHANGE = anyOf(
  '(?:take|get|pull|knock|clear|strip|wipe|scrape) .+ off (?:the|my|our) (?!.*\\b(?:list|plan|tasks?|day|inbox|agenda|dos?)\\b)\\w+',
  '(?:(?:add|create|make) a|new) task|sub ?tasks?',
  '(?:check|see|ask|find out) (?:if|whether)',
  `finished add ${IT} to`,
  `^(?:call|ring|phone|email|text) .+ to ${MOVE}`,
  '(?:according|st[iu]ck|sticking|keep|kept) to (?:\\w+ )?plan',
);

const POINTING_BACK = new RegExp(
  `^(?:${POLITELY}(?:${TICK} ${IT} (?:off|(?:as )?${DONE})|(?:add|put) ${IT} \\w+ (?:\\w+ ){1,2}plan|` +
    `${MOVE} ${IT} (?:over|back|forward|to|until|till))\\b|` +
    `(?:(?:ive|i have|i) (?:already |just )?(?:done|did) ${IT}(?: already)?|(?:its|thats|that ones) (?:all )?${DONE})$)`,
);

/** Whether `words` change a task that only the words before them name, as "tick it off" does. */
export const pointsBack = (words: Word[]): boolean => POINTING_BACK.test(spelled(words.slice(0, 9)));

const MOVING = new RegExp(`^${POLITELY}${MOVE} `);
const EXCUSING = anyOf(EXCUSE);
const MOST_EXCUSE_WORDS = 6;

/** Whether `words` only say why `request` moves a task, as "I'm swamped" does. */
export const excuses = (words: Word[], request: Word[]): boolean =>
  words.length <= MOST_EXCUSE_WORDS && MOVING.test(spelled(request.slice(0, 5))) && EXCUSING.test(spelled(words));

const TICKING_OFF = new RegExp(`^(?:${TICK} off|mark) `);
const SECOND_REQUEST = new RegExp(`^(?:${MOVE} (?!${IT} ).+ (?:to|until|till) |(?:add|put) (?!${IT} ).+ plan\\b)`);

/** Where "tick off this and move that to Friday" asks for its second change, as an index of `words`. */
export function startOfSecondChange(words: Word[]): number | undefined {
  if (words.length > MOST_WORDS || !TICKING_OFF.test(spelled(words.slice(0, 3)))) return undefined;
  const at = words.findIndex(
    ({ gap }, i) => i > 2 && (gap || words[i - 1]!.text === 'done') && SECOND_REQUEST.test(spelled(words.slice(i))),
  );
  return at < 0 ? undefined : at;
}

const COMMANDS: Record<Action, RegExp> = {
  complete: new RegExp(`^${TICK}$`),
  reschedule: new RegExp(`^${MOVE}$`),
  plan: /^(?:add|put|include)$/,
};
const NAMES_NOTHING = new RegExp(`^(?:off )?(?:${IT}|as|to|the task$|off$|${DONE})\\b`);

/** Where the request starts in "the shop's shut so move the keys to Friday". What comes before it names no task. */
export function startOfCommand(words: Word[], action: Action): Word | undefined {
  const at = words.findIndex(({ text }) => COMMANDS[action].test(text));
  const [before, command, next] = [words[at - 1], words[at], words[at + 1]];
  if (!before || !command || !next || NAMES_NOTHING.test(spelled(words.slice(at + 1)))) return undefined;
  if (/^(?:to|called|named|task)$/.test(before.text) || before.wordClass === 'determiner') return undefined;
  const isOpening = command.gap || /^(?:you|we|please|just)$/.test(before.text);
  return isOpening || next.wordClass === 'determiner' || next.text === 'off' ? command : undefined;
}
