import { wordSet, type Speech } from '@voice-planner/language';

import { spelled } from '../clause';
import type { Run } from '../model/chain';
import type { Word } from '../model/words';
import { opensWithVerb } from './cuts';
import { KEPT_ELSEWHERE } from './list-words';

/** Every command holds one of these, which keeps the patterns off most speech. */
const MARKS =
  wordSet(`task tasks sub subtask subtasks substep substeps step reminder reminders todo todos do dos list under
  delete remove erase rid rename retitle name title wording move transfer shift switch untick uncheck unmark`);
/** And it opens with one of these. */
const SIGNS =
  wordSet(`delete remove erase clear empty cancel scrap trash drop discard get take rename retitle change edit move transfer
  shift switch add put create make new under to for untick uncheck unmark reopen`);
const POLITE = /^(?:please|can|could|would|you|just|now|hey|actually|lets|i|id|want|need|like|to)$/;
const MOST_POLITE_WORDS = 6;
const MOST_WORDS = 24;

const TASK = '(?:(?:sub ?)?tasks?|reminders?|to ?dos?)';
const RECORD = `(?:${TASK}|list|goal|habit|event|entry|expense|transaction)`;
const OWNER = '(?:my|the|our|that|this)';
/** The words that name a task, which stop short of any other request. */
const NAMED = '(?:(?!(?:remind|add|set|create|new|mark|tick|as|i) |an? (?:task|reminder)|\\| (?:it|that) )\\S+ ){1,9}?';
const LIST_NAME = '(?:(?!(?:to|on|in|for|my|the|today|tomorrow|\\w+days?|tomorrows) )\\w+ ){0,3}';
const LIST = `(?:${OWNER} )?(?<list>${LIST_NAME}(?:to \\w+ )?)list`;
const BARE_LIST = `(?:${OWNER} )?(?<bare>\\w+(?: \\w+)??)`;
const ENDS = '(?= (?:$|\\||(?:please|from|for|on|off|instead|i|its|because|thanks|now) ))';
const DELETE = '(?:delete|remove|erase|get rid of)';
const DROP = `(?:${DELETE}|cancel|scrap|trash|discard|drop(?! off))`;
const MOVE = `(?:move|transfer|shift|switch) ${NAMED}(?<!(?:days|tomorrows) )(?:to|into|onto)`;
const STEP = '(?:sub ?tasks?|sub ?steps?)';
const PARENT = '(?:to|for|under|of) (?!(?:it|that|this) (?!task))';

const anchored = (sources: string[]): RegExp[] => sources.map((source) => new RegExp(`^${source}`));

/** These end with their pattern. A `|` in the line stands for a pause or a joining word. */
const CLOSED = anchored([
  `${DROP} ${NAMED}${TASK}${ENDS}`,
  `(?:(?:${DROP} ${NAMED}(?:from|off(?: of)?))|take ${NAMED}off(?: of)?) ${LIST}`,
  `${DELETE} ${NAMED}from ${BARE_LIST}${ENDS}`,
  `(?:${DELETE}|clear|empty) ${LIST}${ENDS}`,
  `(?:delete|erase) ${OWNER} ${LIST_NAME}(?:goal|habit|event|entry|expense|transaction)${ENDS}`,
  `${MOVE} ${LIST}`,
  `(?:put|change) (?:the|my|that) ${NAMED}task (?:to|on|in|onto|into) (?!\\w+ to do)${LIST}`,
  `${MOVE} ${BARE_LIST}${ENDS}`,
  `(?:add|put) (?!an? (?:new )?task)${NAMED}(?:under|to) ${OWNER} ${NAMED}task${ENDS}`,
  '(?:make|create|new) (?:an? )?(?:new )?list (?:called|named)(?: (?!with |add )\\w+){1,3}(?= $)',
]);
/** These go on with a name or with steps, whose end no pattern can tell. */
const OPEN = anchored([
  `${DROP} (?:all )?(?:${OWNER} )?${TASK}(?= )`,
  '(?:delete|remove) (?:buy|call(?! logs?| history)|pay|send|fix|finish|renew|pick up|drop off)(?= \\w)',
  `(?:rename|retitle) (?:${NAMED})?${RECORD}(?= )`,
  `(?:rename|retitle) (?!.*\\b(?:files?|folders?|photos?|branch|repo|columns?) )${NAMED}(?:to|as)(?= )`,
  `(?:change|edit) the (?:name|title|wording) (?:of|on) (?:${NAMED})?${RECORD}(?= )`,
  `(?:change|edit) ${NAMED}${TASK} to (?:say|read|be called)(?= )`,
  `(?:add|create|make|new) (?:(?:an?|another|two|three|some|new) ){0,2}${STEP} ${PARENT}\\w+`,
  `add (?:an?|another) (?:new )?${STEP} (?:\\| )?${NAMED}(?:to|under) (?!it )\\w+`,
  `add (?:an?|another) step (?:to|under) ${NAMED}task(?= )`,
  `(?:add|put|make) ${NAMED}(?:as )?(?:an? |(?<=as ))(?:${STEP}|step) ${PARENT}\\w+`,
  `add (?<doing>\\w+) ${NAMED}under (?!.*\\b(?:list|goal) )(?<parent>\\w+)`,
  `(?:under|to|for) ${OWNER} ${NAMED}task (?:\\| )?(?:add|put)(?= )`,
  '(?:untick|uncheck|unmark|reopen(?= .*\\btask ))(?= )',
]);
/** "It's done, take it off my list" completes a task. */
const FINISHED = /\b(?:done|finished|completed?|bought|already)\b/;

/** The task may be named first. */
const AFTERTHOUGHT =
  / task (?:(?:can|should|needs to) be (?:deleted|removed|renamed)|(?:can you |please |just )?(?:delete|remove|rename) it)\b/;

type Command = Run & { isOpen: boolean };

const lineOf = (words: Word[]): string =>
  words.map(({ text, gap }, i) => (i && gap && gap !== '-' && gap !== 'um' ? `| ${text} ` : `${text} `)).join('');

/** Whether what a pattern took for a list or a task can be one of the speaker's. */
function namesOwn({ setting }: Speech, words: Word[], { groups = {} }: RegExpExecArray): boolean {
  const isList = (said: string): boolean => Boolean(setting.context?.lists.some((name) => name.toLowerCase() === said));
  if (groups.bare) return isList(groups.bare);
  if (groups.doing) return opensWithVerb(words[1]!) && !isList(groups.parent!);
  return !KEPT_ELSEWHERE.test(groups.list?.trim() ?? '');
}

/** The command whose verb is the word at `at`. */
function commandAt(speech: Speech, words: Word[], at: number): Command | undefined {
  const stop = words.slice(at + 1, at + MOST_WORDS).findIndex(({ gap }) => gap.includes('.'));
  const said = words.slice(at, stop < 0 ? at + MOST_WORDS : at + 1 + stop);
  const line = lineOf(said);
  if (said[0]!.text === 'take' && FINISHED.test(spelled(words))) return undefined;
  for (const patterns of [CLOSED, OPEN]) {
    for (const pattern of patterns) {
      const found = pattern.exec(line);
      if (!found || !namesOwn(speech, said, found)) continue;
      return { from: at, to: at + found[0].replaceAll('| ', '').split(' ').length, isOpen: patterns === OPEN };
    }
  }
  return undefined;
}

export const mayHoldCommand = (words: Word[]): boolean => words.some(({ text }) => MARKS.has(text));

/** The command that the words from `from` open with, after any "please" or "can you". */
export function findCommand(speech: Speech, words: Word[], from = 0): Command | undefined {
  for (let at = from; at < words.length && at <= from + MOST_POLITE_WORDS; at++) {
    const command = SIGNS.has(words[at]!.text) ? commandAt(speech, words, at) : undefined;
    if (command) return { ...command, from };
    if (!POLITE.test(words[at]!.text)) break;
  }
  return undefined;
}

/** Whether `words` ask for what no item can do: to delete, rename, refile or untick a task, or to add steps to one. */
export const isCommand = (speech: Speech, words: Word[]): boolean =>
  mayHoldCommand(words) && (Boolean(findCommand(speech, words)) || AFTERTHOUGHT.test(spelled(words)));
