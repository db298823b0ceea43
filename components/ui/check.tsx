import type { ReactNode } from 'react';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { useReducedMotion } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { feel } from '@/lib/device/haptics';

import { Icon } from './icon';

/** The round checkbox of a task or a habit. `label` is its accessible name. */
export function Check({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}): ReactNode {
  const { colors, size } = useUnistyles().theme;
  const still = useReducedMotion();
  return (
    <BouncyCheckbox
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      isChecked={checked}
      useBuiltInState={false}
      bounceEffectIn={still ? 1 : undefined}
      disableText
      size={24}
      fillColor={colors.accent}
      // The library's own fill follows one render later.
      iconStyle={{ backgroundColor: checked ? colors.accent : colors.clear }}
      innerIconStyle={{ borderWidth: 2, borderColor: checked ? colors.accent : colors.outline }}
      iconComponent={<Icon name="check" size={16} color={checked ? 'onAccent' : 'clear'} />}
      style={{ width: size.touch, height: size.touch, justifyContent: 'center' }}
      onPress={() => {
        feel('tick');
        onChange(!checked);
      }}
    />
  );
}
