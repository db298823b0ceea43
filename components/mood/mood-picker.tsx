import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type IconName } from '@/components/ui/icon';
import { Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { MOOD_NAMES } from '@/lib/mood/moods';

const FACES: IconName[] = [
  'sentiment-very-dissatisfied',
  'sentiment-dissatisfied',
  'sentiment-neutral',
  'sentiment-satisfied',
  'sentiment-very-satisfied',
];

export const moodFace = (level: number): IconName => FACES[level - 1] ?? 'sentiment-neutral';

/** Levels 1 to 5. */
export function MoodPicker({
  value,
  onChange,
}: {
  value: number | undefined;
  onChange: (level: number) => void;
}): ReactNode {
  return (
    <Inline gap="xs" role="radiogroup" aria-label="Mood">
      {MOOD_NAMES.map((name, place) => {
        const level = place + 1;
        const chosen = level === value;
        const ink = chosen ? 'onAccent' : 'textSoft';
        return (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            style={styles.choice(chosen)}
            onPress={() => onChange(level)}
          >
            <Icon name={moodFace(level)} size={30} color={ink} />
            <Txt kind="tab" color={ink} numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </Txt>
          </Tap>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create((theme) => ({
  choice: (chosen: boolean) => ({
    flex: 1,
    alignItems: 'center',
    gap: theme.space.xs,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: chosen ? theme.colors.accent : theme.colors.sunken,
  }),
}));
