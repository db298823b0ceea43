import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export type TapProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: big enough for a thumb, and it shows the press. */
export function Tap({ style, disabled, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: theme.size.touch, minWidth: theme.size.touch, justifyContent: 'center' },
  pressed: { opacity: theme.pressedOpacity },
  disabled: { opacity: theme.disabledOpacity },
}));
