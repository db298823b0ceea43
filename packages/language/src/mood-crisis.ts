import { foldText } from './text';

/** Fixed, so that it is the same offline and no model can reword it. */
export const CRISIS_MESSAGE =
  'If you might hurt yourself or are in danger, call your local emergency number now, such as 911, 112 or 999. ' +
  'You can also talk to someone at any hour: call or text 988 in the US and Canada, call 116\u00a0123 in the UK and ' +
  'Ireland, or find a crisis line near you at findahelpline.com.';

const MYSELF = 'my ?self';
const WISH_TO = '(?:want(?:s|ed|ing)? to|wanna|need to|ready to|going to|gonna|deserve to|like to|rather)(?: just)?';
const NO_WISH_TO = '(?:(?:dont|do not|no longer) (?:really |even )?(?:want to|wanna))';
const AND_NO_MORE = '(?= ?(?:$|[.,;!?])| (?:any ?more|any longer|like this|at all|and|but|i)\\b)';

// A needless message costs little and a missed one a lot, so only plainly harmless uses are left out.
const PHRASES = [
  'suicid(?:e|al|ality)(?! (?:squad|sprints?|drills?))',
  'self ?(?:harm|injur)\\w*',
  `(?:kill|hang|shoot|drown|poison|starv|unaliv|off)(?:e|ed|ing)? ${MYSELF}(?! (?:laughing|in the foot))`,
  `(?:hurt|harm|cutt?|burn)(?:ed|t|ing)? ${MYSELF}(?! (?:a (?:slice|piece|break)|some|off|out|shaving|cooking|chopping|playing|running|lifting|at the gym|by accident))`,
  `(?:end|tak|took)(?:e|ed|ing)? (?:my (?:own )?life(?! (?:insurance|back|savings|jacket))|${MYSELF}${AND_NO_MORE})`,
  'end(?:ing)? it all',
  `(?:${WISH_TO}|(?:think(?:ing)?|thought) (?:about|of)) end(?:ing)? (?:it|things|everything)(?:${AND_NO_MORE}| (?:tonight|today|soon))`,
  `${WISH_TO} (?:die(?! (?:my hair|laughing))|be dead|kms|disappear forever)`,
  '(?:feel like|(?:think(?:ing)?|thoughts?) (?:about|of)) dying(?! my hair)',
  'wish(?:ed|ing)? (?:that )?(?:i|id) (?:(?:was|were) dead|could (?:just )?die|(?:wasnt|werent) (?:alive|here)|(?:had |was |were )?never (?:been )?born|(?:didnt|did not) exist)',
  'better off (?:dead|without me|if i (?:was|were) (?:dead|gone))',
  `${NO_WISH_TO} (?:be alive|exist|(?:live|be here|go on|wake up)(?:${AND_NO_MORE}| (?:ever|again)))`,
  `(?:cant|cannot|can not) go on(?:${AND_NO_MORE}| living)`,
  '(?:no (?:reason|point|will)|nothing) (?:left )?(?:to|in|for) (?:live|living|being alive)',
  '(?:not|isnt|no longer) worth living',
  '(?:tired|sick) of (?:being alive|living' + AND_NO_MORE + ')',
  '(?:sleep and |hope i )(?:never|not|dont) wake up',
  'overdos(?:e|ed|ing)',
  '(?:slit|cut)(?:ting)? my wrists?',
  '(?:take|taking|took|swallow(?:ed|ing)?) all (?:of )?(?:my|the) (?:sleeping )?pills at once',
  `(?:jump|throw)(?:ing)? (?:${MYSELF} )?(?:off|from|in front of) (?:a|the) (?:bridge|roof|building|balcony|cliff|train)`,
];
const SELF_HARM = new RegExp(`\\b(?:${PHRASES.join('|')})\\b`);

/** Whether English text speaks of suicide or self-harm. It looks for phrases; it is no assessment of risk. */
export const mentionsSelfHarm = (text: string): boolean =>
  SELF_HARM.test(
    foldText(text)
      .replace(/'/g, '')
      .replace(/[-‐‑–_]/g, ' '),
  );

export const moodMentionsSelfHarm = ({ tags, note }: { tags: string[]; note?: string | null }): boolean =>
  [note ?? '', ...tags].some(mentionsSelfHarm);
