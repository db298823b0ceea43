import { addDays, dayFrom, type Day } from '../day';
import { nthWeekday, onOrBefore } from './calendar';
import type { Cursor } from './cursor';
import { firstsOf, phrase, type Pattern } from './pattern';

export type Holiday = (year: number, region: string) => Day;

const on =
  (month: number, date: number): Holiday =>
  (year) =>
    dayFrom(year, month, date);

const nth =
  (count: number, weekday: number, month: number, daysLater = 0): Holiday =>
  (year) =>
    addDays(nthWeekday(year, month, weekday, count), daysLater);

/** Western Easter, by the Gregorian computus. */
const easter =
  (daysLater: number): Holiday =>
  (year) => {
    const century = Math.floor(year / 100);
    const lunarShift = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
    const age = (19 * (year % 19) + 15 + lunarShift) % 30;
    const fullMoon = 21 + age - (age === 29 || (age === 28 && year % 19 > 10) ? 1 : 0);
    return addDays(onOrBefore(dayFrom(year, 3, fullMoon), 0), 7 + daysLater);
  };

const byRegion =
  (usual: Holiday, exceptions: Record<string, Holiday>): Holiday =>
  (year, region) =>
    (exceptions[region] ?? usual)(year, region);

const HOLIDAYS = (
  [
    ["new (year's?|years ') eve|nye|hogmanay", on(12, 31)],
    ["new (year's? day|year's)|new year", on(1, 1)],
    ['(christmas|xmas) eve', on(12, 24)],
    ['(christmas|xmas) [day]', on(12, 25)],
    ['boxing day', on(12, 26)],
    ["[(st|saint) [.]] (valentine's? day|valentine's)", on(2, 14)],
    ["(st|saint) [.] (patrick's?|paddy's|patty's) [day]", on(3, 17)],
    ["april fool's? ['] [day]", on(4, 1)],
    ['groundhog day', on(2, 2)],
    ["[international] women's day", on(3, 8)],
    ['earth day', on(4, 22)],
    ['anzac day', on(4, 25)],
    ['(australia|republic) day', on(1, 26)],
    ['waitangi day', on(2, 6)],
    ['canada day', on(7, 1)],
    ["[international] worker's? ['] day|may day", on(5, 1)],
    ['cinco de mayo', on(5, 5)],
    ['juneteenth', on(6, 19)],
    ['independence day', byRegion(on(7, 4), { IN: on(8, 15), PK: on(8, 14), NG: on(10, 1), PH: on(6, 12) })],
    ['bastille day', on(7, 14)],
    ["hallowe'en", on(10, 31)],
    ["all saint's ['] day", on(11, 1)],
    ['bonfire night|guy fawkes [night|day]', on(11, 5)],
    ["(veteran's? [']|remembrance|armistice) day", on(11, 11)],
    ['(mlk|martin luther king) [jr [.]] day', nth(3, 1, 1)],
    ["president's? ['] day", nth(3, 1, 2)],
    ['memorial day', nth(-1, 1, 5)],
    ['labou?r day', byRegion(nth(1, 1, 9), { EU: on(5, 1), IN: on(5, 1), SG: on(5, 1), NZ: nth(4, 1, 10) })],
    ["(columbus|indigenous people's [']) day", nth(2, 1, 10)],
    ['thanksgiving [day]', byRegion(nth(4, 4, 11), { CA: nth(2, 1, 10) })],
    ['black friday', nth(4, 4, 11, 1)],
    ['cyber monday', nth(4, 4, 11, 4)],
    ["mother's? day", byRegion(nth(2, 0, 5), { GB: easter(-21), IE: easter(-21) })],
    ['mothering sunday', easter(-21)],
    ["father's? day", byRegion(nth(3, 0, 6), { AU: nth(1, 0, 9), NZ: nth(1, 0, 9) })],
    ['(shrove|pancake|fat) tuesday|pancake day|mardi gras', easter(-47)],
    ['ash wednesday', easter(-46)],
    ['palm sunday', easter(-7)],
    ['(maundy|holy) thursday', easter(-3)],
    ['good friday', easter(-2)],
    ['(easter|holy) saturday', easter(-1)],
    ['easter monday', easter(1)],
    ['easter [sunday|day]', easter(0)],
    ['pentecost|whit sunday', easter(49)],
  ] satisfies [string, Holiday][]
).map(([pattern, holiday]): [Pattern, Holiday] => [phrase(pattern), holiday]);

export const HOLIDAY_WORDS = firstsOf(HOLIDAYS);

export const readHolidayName = (cursor: Cursor): Holiday | undefined =>
  HOLIDAY_WORDS.has(cursor.word()) ? cursor.choose(HOLIDAYS) : undefined;
