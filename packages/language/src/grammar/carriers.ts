import { clue } from './pattern';

const BOOK = `(calendar|calender|diary|schedule|agenda|planner|reminders?|[[things] to do|todo|tasks?|reminders?] list|to do's?|todos?|tasks)`;
const NOTE = `(reminder [alarm]|reminders|remainder|notification|alert|task|to do|todo|[calendar] (event|entry)|note to self)`;
const ADVERBS = 'really|also|still|just|definitely|probably|actually|urgently';
/** "Do" is stress in "I do need to", and the task's own verb in "I need to do". */
const STRESS = `[${ADVERBS}|do]`;

/** Words that open a sentence and say nothing. */
export const OPENERS = clue(`
  (hey|hi|ok|okay) (siri|google|alexa)|oh|ugh|eh|ja|oi|abeg|arre|yaar|ok|okay|so [like]|yeah|yep|yes|hey|
  (hello|hi) (,|there)|alright|all right|do one thing|at some point|brain dump|finally|lastly|
  anyway|and|also|then|plus|but|actually|basically|please|kindly|pls|just|maybe|
  (right|well|now|like|next|first|separately|thanks) ,|you know|let's see|let me (see|think)|
  by the way|btw|(one more|another|one other|last) thing|before i forget|while i remember|
  (can|could|would|will) you`);

/** An opener that begins as the carrier "let's" does. "Let's see the film" is a plan. */
export const MUSING = clue("let's see (,|.|-|so|okay|now|i|we|i'm|we're|i'd|new|add|put|set|mark|move|remind)");

/** Openers that are such only before another opener or a carrier: "right so", but not "right shoe". */
export const WEAK_OPENERS = clue(
  'hello|hi|em|ya|yo|right|well|now|like|shoot|damn|crap|shit|oops|whoops|argh|man|gosh|god|bugger|yikes',
);

export const REMINDING = clue(`
  (remind|ping|nudge|alert|notify) (me|us)|(don't|do not) let me forget|reminded|reminder`);

/** Ways of asking for a record, which come before its title. */
export const CARRIERS = clue(`
  (i|we) (need|want|would like) you to|i'd like you to|
  (remind|ping|nudge|alert|notify) (me|us) [again] [,] [to|about|of|that|for]|(tell me|remind) to|
  let me know (about|of)|[i (need|want|would like) to] be reminded [to|about|of|that]|
  [[i|we] (can't|mustn't|must not)|let me not|(don't|do not) [let me]] forget (to|about|that)|
  (don't|do not) [let me] forget|
  (remember|make sure|be sure) (to|that|i|we)|note to self [to]|(make|leave) a note to|[(i|we) (need|want)|set
  up|set|add|create|make|schedule|put in|put|give me|send me] [me] (a [new]|an|new) ${NOTE} [for me]
  [to|for|about|that|of|called|named|titled|saying|:]|
  (set|add|create) [me|the] ${NOTE} [to|for|about|that|called|:]|(reminder|task|to do|todo|event) (:|-|,)|
  (reminder|task) (to|for|about)|todo|[i|we|i've|we've|i'm|we're|i am|i'll|i will] ${STRESS} ${STRESS} (need
  to|have to|[have] got to|gotta|ought to|supposed to|going to|gonna|want to|wanna|planning to) [${ADVERBS}]|
  (i|we) ${STRESS} (should|must|had better|better|will|would like to|plan to) [${ADVERBS}]|(should|must) [${ADVERBS}]|
  i'd (better|like to)|i've to|i'll|we'll|let's`);

/** The same for an event. */
export const EVENT_CARRIERS = clue(`
  (i|we) [also] (have got|have|got) [an?|my|our|the]|(i've|we've) [also] got [an?|my|our|the]|
  (there's|there is|got|have) an?|pencil me in for|
  (schedule|set up|book in|pencil in|block out|block off|add|put in|put down|write down|create) [an?|the|my|for]|
  (set|make|mark|book) [me] an?|it's`);

/** Verbs that only carry a title to a list or the calendar. */
export const PLACING = clue('(add|put|pop|stick|chuck|throw|jot|write|include|place|enter|save|mark) [down|in]');
/** In "write the report, on my work list", the verb is the task's own. */
export const OWN_VERB = clue(
  '(write|place|enter|save|mark) (the|an?|my|up|to)|(put|throw) (the|my) _ (out|away|up|back)',
);
export const NEEDING = clue(`
  (i|we) [also] (need|want) [some|more]|need [some|more]|(we're|i'm|we are|(we've|i've|we|i) (run|ran)) out of|
  can we get`);

export const DESTINATION = clue(
  `(to|on|onto|in|into) (my|the|our) ${BOOK}|(to|on|in) (calendar|to do list|todo list)|as an? ${NOTE}`,
);

/** What is left at the end of a sentence once its date is gone. */
export const CLOSERS = clue(`
  please|pls|thanks|thank you|ok|okay|yeah|for me|as well|too|instead|though|i guess|i think|you know|
  at the latest|lah|eh|yaar|at some point|[there] (would|will|could) you|(that|which|it) goes|
  (should|needs to) (be added|go)|
  [and] [can you|could you] [please] (remind me|(set|send me) [a] reminder) [about (it|that)|to do (it|that)]|
  (don't|do not) let me forget [it|that]|(so|before) i [don't] forget|
  [and] [i] (need|have) to do (it|that)|[and] (add|put) (it|that|this)|and|or|but|so|then|also|oh|plus`);

/** What a date leaves hanging: "the party is", "haircut booked". */
export const BEFORE_A_DATE = clue(`
  [which|that|it] (is|are|will be|is going to be) [due|booked|scheduled|set|happening|on]|it's [due]|that's [due]|
  due`);
export const BEFORE_AN_EVENTS_DATE = clue('starts?|begins|booked|scheduled');
