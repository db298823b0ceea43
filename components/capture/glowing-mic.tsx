import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/icon';
import { useLevel } from '@/lib/capture/listening-run';

const MIC_SIZE = 88;
/** Each ring's size at rest, and how much more it grows at full voice, as multiples of the mic. */
const RINGS = [
  { rest: 1.5, reach: 0.45, opacity: 0.08 },
  { rest: 1.24, reach: 0.3, opacity: 0.16 },
];

type RingProps = (typeof RINGS)[number] & { level: SharedValue<number>; breath: SharedValue<number> };

function Ring({ rest, reach, opacity, level, breath }: RingProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const motion = useAnimatedStyle(() => ({
    opacity: opacity * (1 + level.get()),
    transform: [{ scale: rest + reach * Math.max(level.get(), breath.get()) }],
  }));
  const disc = { width: MIC_SIZE, height: MIC_SIZE, borderRadius: MIC_SIZE, backgroundColor: colors.accentText };
  return <Animated.View style={[{ position: 'absolute' }, disc, motion]} />;
}

/** The level meter: it breathes while it waits and swells with the voice. */
export function GlowingMic({ live, onPress }: { live: boolean; onPress: () => void }): ReactNode {
  const level = useSharedValue(0);
  const breath = useSharedValue(0);
  useEffect(() => {
    if (!live) return;
    breath.set(withRepeat(withTiming(0.2, { duration: 1400 }), -1, true));
    const unsubscribe = useLevel.subscribe((heard) =>
      level.set(withSequence(withTiming(heard.level, { duration: 100 }), withTiming(0, { duration: 700 }))),
    );
    return () => {
      unsubscribe();
      cancelAnimation(breath);
    };
  }, [live, level, breath]);

  return (
    <View aria-hidden style={styles.stage}>
      {RINGS.map((ring) => (
        <Ring key={ring.rest} {...ring} level={level} breath={breath} />
      ))}
      {/* A second target for Stop, which assistive technology already has. */}
      <Pressable tabIndex={-1} onPress={onPress} style={({ pressed }) => styles.mic(pressed || !live)}>
        <Icon name="mic" size={40} color="onAccent" />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stage: { height: MIC_SIZE * 1.8, alignItems: 'center', justifyContent: 'center' },
  mic: (dimmed: boolean) => ({
    width: MIC_SIZE,
    height: MIC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: theme.shadow.raised,
    opacity: dimmed ? theme.pressedOpacity : 1,
  }),
}));
