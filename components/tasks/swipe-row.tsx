import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from '@/components/ui/icon';
import { Txt } from '@/components/ui/txt';
import { feel } from '@/lib/device/haptics';

const SLOP = 12;
/** How far a row must be pulled for letting go to act. */
const REACH = 96;

export type Swipe = { label: string; icon: IconName; danger?: boolean; run: () => Promise<unknown> };
type Side = 'left' | 'right';
type Props = { left: Swipe; right?: Swipe; children: ReactNode };

function Behind({ swipe: { label, icon, danger = false }, side }: { swipe: Swipe; side: Side }): ReactNode {
  const ink = danger ? 'danger' : 'accentText';
  return (
    <View aria-hidden style={styles.behind(side, danger)}>
      <View style={styles.sign}>
        <Icon name={icon} size={20} color={ink} />
        <Txt kind="tab" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

/**
 * A row that acts when it is pulled to the left or the right. Unlike the gesture library's own, it
 * draws nothing behind the row until it is pulled, which matters for a screenful of them.
 */
export function SwipeRow({ left, right, children }: Props): ReactNode {
  const offset = useSharedValue(0);
  const [side, setSide] = useState<Side>();
  const twoWay = !!right;

  // In a browser, a mouse that lets go of the row would also click it.
  const front = useRef<View>(null);
  useEffect(() => {
    if (!side || Platform.OS !== 'web') return undefined;
    const element = front.current as unknown as HTMLElement;
    const swallow = (click: Event): void => click.stopPropagation();
    element.addEventListener('click', swallow, true);
    return () => element.removeEventListener('click', swallow, true);
  }, [side]);

  async function release(pulled: number): Promise<void> {
    if (Math.abs(pulled) >= REACH) {
      feel('tick');
      await (pulled < 0 ? left : right)?.run();
    }
    offset.set(withTiming(0, { duration: 160 }, (rested) => rested && scheduleOnRN(setSide, undefined)));
  }
  const pan = Gesture.Pan()
    .activeOffsetX(twoWay ? [-SLOP, SLOP] : -SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      const next = twoWay ? translationX : Math.min(0, translationX);
      if (next && Math.sign(next) !== Math.sign(offset.get())) scheduleOnRN(setSide, next < 0 ? 'left' : 'right');
      offset.set(next);
    })
    .onEnd((_, finished) => scheduleOnRN(release, finished ? offset.get() : 0));
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = side && { left, right }[side];
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {side && swipe && <Behind swipe={swipe} side={side} />}
        <Animated.View style={pulled}>
          <View style={styles.front} ref={front}>
            {children}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  front: { backgroundColor: theme.colors.card },
  sign: { minWidth: REACH, alignItems: 'center', paddingHorizontal: theme.space.xs },
  behind: (side: Side, danger: boolean) => ({
    position: 'absolute',
    inset: 0,
    flexDirection: side === 'left' ? 'row-reverse' : 'row',
    alignItems: 'center',
    backgroundColor: danger ? theme.colors.dangerTint : theme.colors.accentTint,
  }),
}));
