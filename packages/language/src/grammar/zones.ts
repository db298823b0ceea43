import type { Cursor } from './cursor';
import { clue, firstsOf, type Pattern } from './pattern';

/** The zones that a name can mean: the speaker's own if it is among them, or else the first. */
const ZONES = Object.entries({
  'et|est|edt|(eastern|east coast|new york) [standard|daylight] time|eastern': 'America/New_York Australia/Sydney',
  'ct|cst|cdt|(central|chicago) [standard|daylight] time': 'America/Chicago Asia/Shanghai',
  'mt|mst|mdt|mountain [standard|daylight] time': 'America/Denver America/Phoenix',
  'pt|pst|pdt|(pacific|west coast|california|la) [standard|daylight] time|pacific': 'America/Los_Angeles',
  'utc|zulu': 'UTC',
  'gmt|greenwich mean time': 'UTC Europe/London',
  'bst|(uk|london|british [summer]|irish|dublin) time': 'Europe/London',
  'cet|cest|(central european|paris|berlin|german|french|spanish|amsterdam) time': 'Europe/Paris',
  'ist|(india|indian) [standard] time': 'Asia/Kolkata Europe/Dublin Asia/Jerusalem',
  'sgt|hkt|(singapore|hong kong|china|beijing|manila|perth) time': 'Asia/Singapore',
  'jst|kst|(japan|tokyo|korea|seoul) time': 'Asia/Tokyo',
  'aest|aedt|(sydney|melbourne) time': 'Australia/Sydney Australia/Brisbane',
  'nzst|nzdt|(nz|new zealand|auckland) time': 'Pacific/Auckland',
  '(dubai|uae) time': 'Asia/Dubai',
}).map(([names, zones]): [Pattern, string[]] => [clue(names), zones.split(' ')]);
const FIRST_WORDS = firstsOf(ZONES);
/** "At 3 CT scan" and "at 6 pacific grill" name no zone. */
const ALSO_A_WORD = /^(?:[a-z]t|eastern|pacific)$/;

/** The zone that is named after a time. */
export function readZone(cursor: Cursor): string | undefined {
  if (!FIRST_WORDS.has(cursor.word())) return undefined;
  const zones = cursor.choose(ZONES);
  const isOffset = cursor.token()?.glued && /^[+-]$/.test(cursor.word());
  if (!zones || isOffset || (ALSO_A_WORD.test(cursor.word(-1)) && !cursor.atBreak())) return undefined;
  return zones.find((zone) => zone === cursor.setting.zone) ?? zones[0];
}
