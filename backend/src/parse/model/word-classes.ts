/** Closed classes of English words. They are evidence for the model, which learns what each is worth. */
const MEMBERS = {
  determiner: 'the a an my our his her their your some this that these those another any each every',
  preposition: 'at on in for with from by of about into onto before after until till over under around through per',
  to: 'to',
  particle: 'up out off down back away',
  speaker: 'i we',
  speakerIs: 'im ive id weve',
  pronoun: 'it me them him us he she they you its theres thats hes shes theyre myself',
  be: 'is are am be been being',
  was: 'was were',
  have: 'have has',
  modal: 'need needs must should gotta ought want wanna will ill gonna can could would please kindly lets',
  negation: 'not no never didnt dont havent couldnt cant wont wasnt isnt barely hardly forgot skipped missed',
  link: 'because when if while which who where whether how why what since although though or as than',
  day: 'monday tuesday wednesday thursday friday saturday sunday weekend',
  month: 'january february march april may june july august september october november december',
  coming: 'tomorrow tonight next',
  today: 'today',
  gone: 'yesterday ago last earlier',
  clock: 'pm oclock noon midday midnight morning afternoon evening night arvo',
  span: 'minute minutes hour hours day days week weeks month months year years fortnight',
  number: `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen
    eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand half quarter couple`,
  money: `$0 dollar dollars buck bucks pound pounds quid euro euros rupee rupees rs cents pence yen rand naira pesos
    grand lakh tenner fiver dirhams shillings ringgit`,
  verb: `add air apply archive arrange ask assemble attach bake bleed book borrow braid bring brush build buy call cancel
    change charge chase check chop clean clear close collect compare complete confirm contact cook copy cut declutter
    defrost delete deliver deposit descale dig do donate download draft drive drop dust edit email empty feed fetch file
    fill find finish fix fold follow freeze gather get give go grab hand hang hem hire hoover install invite iron join
    label learn leave let load lock look mail make measure mend message mop move mow notify nudge oil open order
    organise organize pack paint pay phone pick ping plant polish post prep prepare print proofread prune pump put rake
    read recharge refill register remove renew repair replace reply repot request research reserve reset restock return
    review revise ring rinse run scan schedule scrub sell send service set sew sharpen ship shovel shred sign soak sort
    start submit swap sweep take tell test text thank thaw tidy top transfer trim try turn unload unpack update upload
    vacuum verify visit walk wash watch weed wipe wrap write
    accept adjust align analyse analyze answer approve assign blanch broil caulk choose configure connect
    consult convert create debug decide decorate degrease deploy digitise digitize disconnect
    discuss disinfect dismantle
    distribute drain enrol enroll escalate evaluate explain explore export extend fertilise fertilize figure
    finalise finalize flush inform inspect insulate introduce investigate laminate launder lubricate
    marinate memorise memorize merge
    migrate negotiate notarize outline photocopy photograph practise preheat prioritise prioritize publish rearrange
    reassemble rebook rebuild recheck reconcile recycle redeem redo reformat rehearse reheat reimburse reinstall reorder
    reorganise reorganize repaint reprint reread reseal resend restart restring resubmit rewire rewrite rotate sanitise
    sanitize share sterilise sterilize summarise summarize tighten transcribe translate
    troubleshoot unblock unclog uninstall
    unplug unsubscribe validate withdraw`,
  past: `went got had did took made spent paid bought sold drank ate ran came gave saw felt found met sat slept woke
    wrote told said thought left lost won kept sent brought caught drove rode swam taught built broke fell flew
    forgave grew heard held knew lent sang spoke stood threw wore began done gone taken`,
};

export type WordClass = keyof typeof MEMBERS | 'ordinal' | 'ing' | 'adverb' | 'plural' | 'open';

const CLASSES = new Map(
  Object.entries(MEMBERS).flatMap(([name, members]) =>
    members.split(/\s+/).map((word): [string, WordClass] => [word, name as WordClass]),
  ),
);

export function classOf(word: string): WordClass {
  const listed = CLASSES.get(word);
  if (listed) return listed;
  if (word.startsWith('0')) return word.endsWith('th') ? 'ordinal' : /[ap]m$|:/.test(word) ? 'clock' : 'number';
  if (word.length < 5) return 'open';
  if (/[^e]ed$/.test(word)) return 'past';
  if (word.endsWith('ing')) return 'ing';
  if (word.endsWith('ly')) return 'adverb';
  return /[^su]s$/.test(word) ? 'plural' : 'open';
}

/** Whether words of this class name things and doings, as "taxi" does and "for" does not. */
export const isContent = (wordClass: WordClass): boolean =>
  wordClass === 'open' || wordClass === 'verb' || wordClass === 'plural' || wordClass === 'ing';

export const isPast = ({ wordClass, text }: { wordClass: WordClass; text: string }): boolean =>
  wordClass === 'past' || wordClass === 'was' || text === 'cost';
