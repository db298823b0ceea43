import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { Button } from '@/components/ui/button';
import { formatDay, formatTime } from '@/lib/common/format';
import { useToday } from '@/lib/device/clock';

import type { PickerProps } from './picker';

const FIRST_TIME_OFFERED = '09:00';

/** The system's picker: a dialog on Android, in place on iOS. It runs in UTC so that no value shifts. */
export function Picker({ label, mode, value, onChange }: PickerProps): ReactNode {
  const [open, setOpen] = useState(false);
  const { colors, dark } = useUnistyles().theme;
  const today = useToday();
  const isDay = mode === 'date';
  const offered = value ?? (isDay ? today : FIRST_TIME_OFFERED);
  const shown = value ? (isDay ? formatDay(value, today) : formatTime(value)) : 'Choose';

  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDay ? `${offered}T12:00:00Z` : `${today}T${offered}:00Z`),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDay ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
  };

  function toggle(): void {
    Keyboard.dismiss();
    // As a component, Android's dialog would go back to `value` whenever the form around it is drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports only changes, so what it shows at first has to count as chosen.
    if (!open && !value) onChange(offered);
    setOpen(!open);
  }

  return (
    <>
      <Button
        look="neutral"
        icon={isDay ? 'event' : 'schedule'}
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          {...picker}
          display={isDay ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
    </>
  );
}
