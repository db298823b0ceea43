import { clue, type Wrapping } from '@voice-planner/language';

const CHANGING = `
  mark|tick|check|cross|strike|scratch|flag|close|clear|complete|log|show|set|update|move|push|bump|shift|slide|shove|
  kick|punt|roll|carry|bring|switch|postpone|prepone|delay|defer|snooze|reschedule|rearrange|redate|extend|change|leave|
  park|save|plan|add|put|pop|stick|slot|squeeze|fit|pencil|pin|pull|throw|chuck|drop|include|make|take|remove|knock|get|
  grab|schedule|give`;
const DONE = `(done [and dusted]|completed?|finished|sorted|taken care of|dealt with|handled|over|closed|out of the way)`;
const CHANGED =
  '(marked|ticked|crossed|checked|moved|pushed|bumped|shifted|postponed|delayed|rescheduled|planned|added)';

/** No title is in the past tense, and these have no stem in common with the title's own verb. */
const DID = '(paid|rang|rung|bought|sent|wrote|written|made|fed|swept|took|taken|sold|(went|been|spoke|spoken) to)';

/** The words around a task's name that ask for a change to it. */
export const CHANGE: Wrapping = {
  aside: clue(`
    [at|to] the top of|down the road|a new (due date|deadline|date) [of]|from (my|the) _ list|from [my|the] inbox|
    (that|which) i (already have|made|added) [earlier]|original|existing|instead of|rather than|any more|anymore|
    when i plan|one less thing to do`),
  afterword: clue(`
    off (my|the|our) [_] [_] list|[and|so] [(you can|can you|could you|please|just|go ahead and|let's)] [please]
    (${CHANGING}|do) (it|that|them|those|this one)|[you can] (update|change|close|get rid of) (the|that) task|
    [so] that task (can|should)|task (a|can|should|will|must)|(off|on) _ plan|when you plan|
    [yeah] (it's|that's|it is|that is|they're|that (one's|task's|one is|task is)) [all|now] (${DONE}|off)|
    (i've|i have|i|we've|we) [already|just] (done|did|finished) (it|that|them)|
    [so] (it|that) (can|should|will|needs to|has to)|
    ((can|could|should|needs to|has to) be|(has|have) been|got) ${CHANGED}|can come off|in (there|it)|
    because|(since|as) (i|i'm|we|we're|it's|_ (is|are))`),
  tail: clue(`
    [down] [as|to] ${DONE}|(change|move) the [due] (date|time)|(is|are|has been|been) [sent|paid|
    booked|changed|fixed]|was|isn't|on it|go|goes|belongs|all|now|
    already|off|out|list|to do|tasks?|${CHANGED}|one [of]|thing|item|reminder|so|and|to|for|from|of|
    until|till|on|onto|in|
    into|my|the|our|daily|plan|agenda|day|over|back|forward|up|instead|not|due|by|part of|please|
    (would|will|could) you|after all|
    (needs|has) to (move|wait)|needs (moving|pushing|postponing)|
    [can|will have to] wait|[should|needs to|ought to] (be|go)|what i'm doing`),
  lead: clue(`
    (i|we) (won't|can't|cannot|didn't|will not) (get [round|around] to|face|do|make|manage [to]|finish|have time
    (for|to))|(i'm|i am) not going to (get to|manage|finish)|(i [already] have|there's|
    there is) a task (for|about|called|to)|
    [i] need more time (on|for|with)|(don't|do not) do|(make|find) room|make sure|no need to remind me (about|to)|
    needs|tackle|can [we]|could|no time (for|to)|not|i've|we've|i'm|i'd like|i|we|have|already|just|finally|both|
    let's|for|to|on|in|[my|the] [daily|day] plan [to do]|planning|my day|should|want|you can|go ahead and|yes|right|
    managed to|got (round|around) to|that's|[all] (done [and dusted]|finished|completed) [with]|wrapped up|
    (took|taken) care of|dealt with|hold off|work on|working on|focus on|tackling|task [is] ${DONE}|as ${DONE}|
    (check|tick) the box|gets|${DID}|new (due date|deadline|date)`),
  verb: clue(`
    [(${CHANGING}|line|queue|consider|give me|do|doing|did|got) [a tick next to|off|back|forward|up|
    out|on|:] [as ${DONE}]|finish off]
    [[the] [due] (date|time|deadline|status) (of|on|for)] [both] [the|my|our|that] [(one (about|called)|task [,|:]
    [called|named|about|for|to|of]|reminder (to|about|for)) [the|my]]`),
};

export const ONE_OF_SEVERAL: Wrapping = { lead: clue('the|my|our'), tail: clue(`tasks?|as ${DONE}`) };
