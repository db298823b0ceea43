import { daysBetween } from '@voice-planner/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Plot } from '@/components/charts/plot';
import { Card, Section } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { formatCalendar, formatDay } from '@/lib/common/format';
import { useQuery } from '@/lib/db';
import { useClock } from '@/lib/device/clock';
import { moodTrend, TREND_DAYS, trendStart } from '@/lib/mood/trend';

import { moodFace } from './mood-picker';

const HEIGHT = 140;
const LEVELS = [5, 4, 3, 2, 1];

const rounded = (average: number): number => Math.round(average * 10) / 10;

export function MoodTrend(): ReactNode {
  const { today, zone } = useClock();
  const trend = useQuery(moodTrend, today, zone);
  if (!trend) return null;
  const first = trendStart(today);
  const points = trend.map(({ day, average }) => ({ x: daysBetween(first, day), y: average }));
  const spoken = trend.map(({ day, average }) => `${formatDay(day, today)} ${rounded(average)}`);
  const latest = trend.at(-1);
  return (
    <Section title={`Last ${TREND_DAYS} days`}>
      <Card>
        <Txt kind="detail">
          {latest
            ? `${formatDay(latest.day, today)} averages ${rounded(latest.average)} of 5.`
            : 'Log a mood to start the line. Each day shows its average.'}
        </Txt>
        {latest && (
          <Inline
            accessible
            role="img"
            aria-label={`Daily mood, from 1 to 5: ${spoken.join('; ')}`}
            style={styles.chart}
          >
            <Column gap="none" style={styles.levels}>
              {LEVELS.map((level) => (
                <Icon key={level} name={moodFace(level)} size={18} />
              ))}
            </Column>
            <Column gap="none" grow>
              <Plot
                kind="line"
                height={HEIGHT}
                points={points}
                x={[0, TREND_DAYS - 1]}
                y={[1, 5]}
                guides={LEVELS.length}
              />
              <Inline spread>
                <Txt kind="detail">{formatCalendar(first, { month: 'short', day: 'numeric' })}</Txt>
                <Txt kind="detail">Today</Txt>
              </Inline>
            </Column>
          </Inline>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-start' },
  levels: { height: HEIGHT, justifyContent: 'space-around' },
});
