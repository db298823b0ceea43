import { daysFrom, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/theme';
import { formatCalendar, formatDay } from '@/lib/common/format';
import { useQuery } from '@/lib/db';
import { useToday } from '@/lib/device/clock';
import { daysWithDueTasks } from '@/lib/plan/beside-plan';
import { dayTallies } from '@/lib/plan/completion';
import { STRIP_DAYS, stripAround, type EventsOn } from '@/lib/today/strip';

type Props = { day: Day; eventsOn: EventsOn; onChoose: (day: Day) => void };

/** The days that Today can show. A dot marks tasks or events. */
export function DaySwitcher({ day: chosen, eventsOn, onChoose }: Props): ReactNode {
  const today = useToday();
  const [first, last] = stripAround(today);
  const tallies = useQuery(dayTallies, first, STRIP_DAYS);
  const dueDays = useQuery(daysWithDueTasks, first, last);
  return (
    <Inline gap="none" role="radiogroup" aria-label="Day" style={styles.strip}>
      {daysFrom(first, STRIP_DAYS).map((day) => {
        const planned = tallies?.find((tally) => tally.day === day)?.planned ?? 0;
        const busy = planned > 0 || dueDays?.includes(day) || !!eventsOn(day)?.length;
        const accented = day === chosen ? 'onAccent' : day === today ? 'accentText' : undefined;
        return (
          <Tap
            key={day}
            role="radio"
            aria-checked={day === chosen}
            aria-label={formatDay(day, today) + (planned ? `, ${planned} planned` : busy ? ', not free' : '')}
            style={styles.day}
            onPress={() => onChoose(day)}
          >
            <View style={styles.face(day === chosen ? 'accent' : day === today ? 'accentTint' : 'clear')}>
              <Txt kind="tab" color={accented ?? 'textSoft'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {formatCalendar(day, { weekday: 'short' })}
              </Txt>
              <Txt kind="strong" color={accented} maxFontSizeMultiplier={1.3}>
                {Number(day.slice(8))}
              </Txt>
              <View style={styles.dot(busy ? (accented ?? 'accentText') : 'clear')} />
            </View>
          </Tap>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Centred, so that on the smallest phone seven thumbs spill evenly into the page's padding.
  strip: { marginHorizontal: -theme.space.xs, justifyContent: 'center' },
  day: { flex: 1, alignItems: 'center' },
  face: (fill: ColorName) => ({
    alignItems: 'center',
    width: theme.size.touch - 2,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.xs + 2,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[fill],
  }),
  dot: (fill: ColorName) => ({
    width: theme.space.xs,
    height: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[fill],
  }),
}));
