import { spansIn } from '@voice-planner/language';

import { liesIn, spelled, type Draft } from './clause';
import { trimmed } from './items/list-words';
import { CLEAR_START, type Part } from './stories';

const FIELDS = ['list', 'goal'] as const;
const HEADING = /^(?:(?:add|put) )?(?:on|to|in|for|towards?|under) (?:\w+ ){1,6}?(?:list|goal)\b/;

/** The task of `part`, if its list or goal was said first, as in "on my work list, finish the budget". */
function headedTaskOf({ segment: { speech, range, words }, drafts: [draft] }: Part): Draft<'task'> | undefined {
  if (draft!.type !== 'task' || !(draft!.fields.list ?? draft!.fields.goal)) return undefined;
  const spans = spansIn(speech, range);
  const dates = spans.filter(({ kind }) => kind === 'when');
  const names = spans.filter(({ kind }) => kind === 'list' || kind === 'goal');
  const undated = words.filter((word) => !liesIn(dates, word));
  const [first] = trimmed(undated);
  const opens = first && (liesIn(names, first) || HEADING.test(spelled(undated.slice(0, 9))));
  return opens ? draft : undefined;
}

const isSetApart = ({ segment: { words } }: Part): boolean => /\.|also|um/.test(words[0]!.gap);

const carriesOn = ({ segment: { words }, drafts }: Part, heading: Draft<'task'>): boolean =>
  drafts.every(
    (draft) => draft.type === 'task' && FIELDS.every((field) => !(draft.fields[field] && heading.fields[field])),
  ) && !CLEAR_START.test(spelled(words.slice(0, 4)));

function under(heading: Draft<'task'>, draft: Draft, isGuess: boolean): Draft {
  if (draft.type !== 'task') return draft;
  const shared = FIELDS.filter((field) => heading.fields[field]);
  return {
    ...draft,
    fields: { ...draft.fields, ...Object.fromEntries(shared.map((field) => [field, heading.fields[field]])) },
    unsure: [...(draft.unsure ?? []), ...shared.filter((field) => isGuess || heading.unsure?.includes(field))],
    doubts: [...(draft.doubts ?? []), 'listed'],
  };
}

/** In "on my work list finish the budget by Friday and email Tom", both go on that list. So it is with a goal. */
export function withHeadingShared(parts: Part[]): Part[] {
  let heading: Draft<'task'> | undefined;
  return parts.map((part) => {
    const shared = heading;
    // A new sentence may still be more of the list, unless it has a day of its own.
    const isGuess = isSetApart(part);
    if (shared && carriesOn(part, shared) && !(isGuess && 'date' in part.drafts[0]!.fields)) {
      return { ...part, drafts: part.drafts.map((draft) => under(shared, draft, isGuess)) };
    }
    heading = headedTaskOf(part);
    return part;
  });
}
