import { addDays, daysFrom, weekdayOf, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/theme';
import { formatDay, formatWeekday } from '@/lib/common/format';
import { feel } from '@/lib/device/haptics';
import { describeCount } from '@/lib/habits/describe';
import { isComplete, isDue, isScheduled, STRIP_DAYS, valueOn, type TrackedHabit } from '@/lib/habits/progress';

import { tickHabit } from './habit-row';

type Props = { habit: TrackedHabit; today: Day; onCount: (day: Day) => void };

const LOOKS = {
  complete: { fill: 'accent', edge: 'accent' },
  begun: { fill: 'accentTint', edge: 'accentText' },
  due: { fill: 'clear', edge: 'outline' },
  rest: { fill: 'clear', edge: 'clear' },
} satisfies Record<string, { fill: ColorName; edge: ColorName }>;

function lookOf(habit: TrackedHabit, day: Day): keyof typeof LOOKS {
  if (isComplete(habit, day)) return 'complete';
  if (valueOn(habit, day) > 0) return 'begun';
  return isDue(habit, day) ? 'due' : 'rest';
}

function StripDay({ habit, day, today, onCount }: Props & { day: Day }): ReactNode {
  const look = lookOf(habit, day);
  const value = valueOn(habit, day);
  const name = `${habit.name}, ${formatDay(day, today)}${isScheduled(habit, day) ? '' : ', rest day'}`;
  function toggle(): void {
    feel('tick');
    void tickHabit(habit, day, look !== 'complete');
  }
  const control =
    habit.type === 'count'
      ? { 'aria-label': `${name}: ${describeCount(habit, value)}`, onPress: () => onCount(day) }
      : { role: 'checkbox' as const, 'aria-label': name, 'aria-checked': look === 'complete', onPress: toggle };
  return (
    <Tap style={styles.day} {...control}>
      <Txt kind="tab" color={day === today ? 'accentText' : 'textSoft'} maxFontSizeMultiplier={1.2}>
        {formatWeekday(weekdayOf(day))}
      </Txt>
      <View style={styles.mark(LOOKS[look].fill, LOOKS[look].edge)}>
        {look === 'complete' && <Icon name="check" size={16} color="onAccent" />}
        {look === 'rest' && <Icon name="remove" size={16} color="outline" />}
        {look === 'begun' && (
          <Txt kind="tab" color="accentText" allowFontScaling={false}>
            {value < 100 ? value : '…'}
          </Txt>
        )}
      </View>
    </Tap>
  );
}

/** The seven days that end today. A tap ticks a day, or asks for its count. */
export function DayStrip(props: Props): ReactNode {
  return (
    <Inline gap="none" style={styles.strip}>
      {daysFrom(addDays(props.today, 1 - STRIP_DAYS), STRIP_DAYS).map((day) => (
        <StripDay key={day} day={day} {...props} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { paddingVertical: theme.space.xs },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: theme.space.xs, paddingVertical: theme.space.sm },
  mark: (fill: ColorName, edge: ColorName) => ({
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.space.sm,
    borderWidth: 1.5,
    borderColor: theme.colors[edge],
    backgroundColor: theme.colors[fill],
  }),
}));
