import { dayOf, wallTimeIn, type Day } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { moodFace } from '@/components/mood/mood-picker';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { formatDay, formatMoney } from '@/lib/common/format';
import { openScreen } from '@/lib/common/navigation';
import { usePreferences } from '@/lib/common/preferences';
import { useQuery } from '@/lib/db';
import { useClock } from '@/lib/device/clock';
import { spentOn } from '@/lib/money/transactions';
import { latestMood, MOOD_NAMES } from '@/lib/mood/moods';
import { dayInSentence } from '@/lib/plan/day-names';

type FigureProps = { icon: IconName; label: string; values: string[]; note?: string; onPress: () => void };

function Figure({ icon, label, values, note, onPress }: FigureProps): ReactNode {
  return (
    <Tap style={styles.half} onPress={onPress}>
      <Card style={styles.card}>
        <Inline gap="xs">
          <Icon name={icon} size={18} color="accentText" />
          <Txt kind="detail">{label}</Txt>
        </Inline>
        <Column gap="none">
          {values.map((value) => (
            <Txt key={value} kind="strong">
              {value}
              {!!note && <Txt kind="detail">{` · ${note}`}</Txt>}
            </Txt>
          ))}
        </Column>
      </Card>
    </Tap>
  );
}

/** The latest mood and the day's spending. With neither, it shows only if `always`. */
export function Glance({ day, always }: { day: Day; always: boolean }): ReactNode {
  const { today, zone } = useClock();
  const currency = usePreferences((preferences) => preferences.currency);
  const mood = useQuery(latestMood);
  const spent = useQuery(spentOn, day);
  if (mood === undefined || !spent || !(always || mood || spent.length)) return null;
  const totals = spent.length ? spent : [{ currency, amountMinor: 0 }];
  const moodDay = mood && dayOf(wallTimeIn(mood.loggedAt, zone));
  return (
    <Inline gap="md" style={styles.pair}>
      <Figure
        icon={mood ? moodFace(mood.level) : 'mood'}
        label="Latest mood"
        values={[(mood && MOOD_NAMES[mood.level - 1]) ?? 'Not logged']}
        note={moodDay && moodDay !== day ? formatDay(moodDay, today) : undefined}
        onPress={() => openScreen('Mood')}
      />
      <Figure
        icon="payments"
        label={`Spent ${dayInSentence(day, today)}`}
        values={totals.map((total) => formatMoney(total.amountMinor, total.currency))}
        onPress={() => openScreen('Money')}
      />
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  pair: { alignItems: 'stretch' },
  half: { flex: 1 },
  card: { flexGrow: 1, gap: theme.space.xs, paddingVertical: theme.space.md },
}));
