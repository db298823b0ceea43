import {
  addDays,
  daysBetween,
  daysFrom,
  endOfMonth,
  partsOf,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  type Day,
} from '@voice-planner/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MonthStepper } from '@/components/records/month-stepper';
import { WeekCard } from '@/components/records/week-card';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/theme';
import { countOf, formatCalendar, formatWeekday } from '@/lib/common/format';

const MAX_DOTS = 3;
const LARGEST_TEXT = 1.3;

type Props = { chosen: Day; today: Day; countOn: (day: Day) => number; onChoose: (day: Day) => void };

function DayCell({ day, chosen, today, countOn, onChoose }: Props & { day: Day }): ReactNode {
  const count = countOn(day);
  const name = formatCalendar(day, { weekday: 'long', month: 'long', day: 'numeric' });
  const [fill, ink]: [ColorName, ColorName] =
    day === chosen ? ['accent', 'onAccent'] : day === today ? ['accentTint', 'accentText'] : ['clear', 'text'];
  return (
    <Tap
      role="radio"
      aria-checked={day === chosen}
      aria-label={[name, day === today && 'today', count > 0 && countOf(count, 'event')].filter(Boolean).join(', ')}
      style={styles.cell}
      onPress={() => onChoose(day)}
    >
      <View style={styles.circle(fill)}>
        <Txt kind={fill === 'clear' ? 'body' : 'strong'} color={ink} maxFontSizeMultiplier={LARGEST_TEXT}>
          {partsOf(day).date}
        </Txt>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, place) => (
          <View key={place} style={styles.dot} />
        ))}
      </View>
    </Tap>
  );
}

/** The month of the chosen day, in weeks from Monday. */
export function MonthGrid(props: Props): ReactNode {
  const { chosen, onChoose } = props;
  const [first, last] = [startOfMonth(chosen), endOfMonth(chosen)];
  const monday = startOfWeek(first);
  const weeks = Array.from({ length: Math.floor(daysBetween(monday, last) / 7) + 1 }, (_, week) =>
    daysFrom(addDays(monday, week * 7), 7),
  );
  return (
    <WeekCard>
      <Column gap="xs" style={styles.month}>
        <MonthStepper day={chosen} onChange={onChoose} />
        <Inline gap="none" aria-hidden>
          {daysFrom(monday, 7).map((day) => (
            <Txt key={day} kind="detail" center maxFontSizeMultiplier={LARGEST_TEXT} style={styles.weekday}>
              {formatWeekday(weekdayOf(day), 'narrow')}
            </Txt>
          ))}
        </Inline>
        <Column gap="none" role="radiogroup" aria-label="Days">
          {weeks.map((days) => (
            <Inline key={days[0]} gap="none">
              {days.map((day) =>
                day < first || day > last ? (
                  <View key={day} style={styles.cell} />
                ) : (
                  <DayCell key={day} day={day} {...props} />
                ),
              )}
            </Inline>
          ))}
        </Column>
      </Column>
    </WeekCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  month: { paddingVertical: theme.space.xs },
  weekday: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: theme.space.xs },
  circle: (fill: ColorName) => ({
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
  dots: { flexDirection: 'row', gap: 2, height: 6 },
  dot: { width: 4, height: 4, borderRadius: theme.radius.pill, backgroundColor: theme.colors.accentText },
}));
