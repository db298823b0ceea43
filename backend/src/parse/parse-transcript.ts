import {
  capitalise,
  dayOf,
  draftTask,
  findAmount,
  findWhen,
  foldText,
  MAX_TITLE_LENGTH,
  OTHER_CATEGORY,
  wallTimeIn,
  type ParsedItem,
  type ParseRequest,
  type Setting,
} from '@voice-planner/language';

const CATEGORY_CUES = {
  Food: /lunch|dinner|coffee|breakfast/,
  Groceries: /grocer/,
  Transport: /taxi|bus\b|train|fuel/,
  Housing: /rent/,
  Salary: /salary|wage/,
};
const MOOD_CUES = [/awful|terrible/, /sad|tired|stressed|anxious/, /okay|fine/, /good|happy/, /great|amazing/];

function readSentence(text: string, setting: Setting): ParsedItem {
  const words = foldText(text);
  const judged = { confidence: 0.7, heard: { text } };
  const amount = findAmount(text, setting);
  const date = findWhen(text, setting, false)?.date ?? dayOf(setting.now);
  if (amount && /\b(spent|paid|bought|cost|earned|received)\b/.test(words)) {
    const direction = /earned|received|got paid/.test(words) ? 'income' : 'expense';
    const category = Object.entries(CATEGORY_CUES).find(([, cue]) => cue.test(words))?.[0] ?? OTHER_CATEGORY;
    const note = /\b(?:on|for) (.+)/i.exec(text)?.[1];
    const fields = {
      amountMinor: amount.amountMinor,
      currency: setting.currency,
      category,
      date: dayOf(setting.now),
      note: note && capitalise(note),
    };
    return { type: 'transaction', fields: { ...fields, direction }, ...judged };
  }
  const level = MOOD_CUES.findIndex((cue) => cue.test(words)) + 1;
  if (level && /\bfeel/.test(words)) return { type: 'mood', fields: { level, tags: [], note: text }, ...judged };
  const habit = setting.context?.habits.find(({ name }) => words.includes(foldText(name)));
  if (habit)
    return {
      type: 'habit_log',
      fields: { habit: habit.name, value: Number(/[1-9]\d{0,5}/.exec(text) ?? 1), date },
      ...judged,
    };
  if (text.length > MAX_TITLE_LENGTH || /^(note|journal|dear diary|today i|i (had|was|went))\b/.test(words)) {
    return { type: 'journal', fields: { kind: words.startsWith('note') ? 'note' : 'diary', text }, ...judged };
  }
  const task = draftTask(text, setting);
  const { title, date: day, time } = task.fields;
  return day && /meeting|appointment|party/.test(words)
    ? { ...task, type: 'event', fields: { title, date: day, time, allDay: !time } }
    : task;
}

export function parseTranscript({ transcript, now, timezone, currency, context }: ParseRequest): ParsedItem[] {
  const setting = { now: wallTimeIn(now, timezone), currency, context };
  return transcript
    .split(/[.!?](?:\s|$)|\n/)
    .map((sentence) => sentence.trim())
    .filter(Boolean)
    .map((sentence) => readSentence(sentence, setting));
}
