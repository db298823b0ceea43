import { foldText, type SupportRequest } from '@voice-planner/language';

/** For levels 1 to 5: a first sentence, and a second for when the words suggest no other. */
const BY_LEVEL = [
  ['That sounds really hard.', 'Go gently, and think about telling someone you trust how today feels.'],
  ['Sorry that today feels heavy.', 'One small, kind thing for yourself is enough for now.'],
  ['Thanks for checking in.', 'An in-between day is still a day that you showed up for.'],
  ['Good to hear.', 'It may be worth noting what helped, for another day.'],
  ['That is lovely to hear.', 'Take a moment to enjoy it, or share it with someone.'],
] as const;

/** The first theme that the tags or note touch, and that has a line for the level, gives the second sentence. */
const THEMES: { words: RegExp; low?: string; high?: string }[] = [
  { words: /\b(grie[fv]\w*|funeral|died|passed away)\b/, low: 'Loss takes its own time, and there is no right pace.' },
  { words: /\b(lonely|alone|isolated)\b/, low: 'A short message to someone you like can be a start.' },
  { words: /\b(anxi\w+|worr\w+|nervous|panic\w*|scared)\b/, low: 'Worry is tiring. Only the next step matters now.' },
  { words: /\b(stress\w*|overwhelm\w*|deadlines?)\b/, low: 'It does not all have to be done at once.' },
  { words: /\b(angry|annoyed|frustrat\w+|furious|argu\w+)\b/, low: 'It is fine to step away for a little while.' },
  {
    words: /\b(tired|exhausted|drained|sleep\w*|slept)\b/,
    low: 'Things feel heavier when you are tired. Rest counts too.',
  },
  { words: /\b(grateful|thankful)\b/, high: 'Noticing the good things is a habit worth keeping.' },
  { words: /\b(proud|finished|passed|promot\w+)\b/, high: 'Give yourself the credit for it.' },
  {
    words: /\b(family|friends?|partner|kids)\b/,
    low: 'The people close to us can stir up a lot. Your feelings count too.',
    high: 'Time with your people is time well spent.',
  },
  {
    words: /\b(work|job|boss|exams?|school|study)\b/,
    low: 'You are more than one day of work.',
    high: 'It feels good when effort pays off.',
  },
  { words: /\b(exercise|walk|run|gym|workout)\b/, high: 'Moving seems to suit you.' },
];

/** The answer when the operator has set no model, or the model gives nothing usable. */
export function writtenSupport({ level, tags, note }: SupportRequest): string {
  const [opening, usual] = BY_LEVEL[level - 1]!;
  const words = foldText([...tags, note ?? ''].join(' '));
  const side = level > 3 ? 'high' : 'low';
  const themed = THEMES.find((theme) => theme[side] && theme.words.test(words))?.[side];
  return `${opening} ${themed ?? usual}`;
}
