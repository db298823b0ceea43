import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';

import { ACCENTS } from '@/constants/theme';
import { usePreferences, type Preferences } from '@/lib/common/preferences';

function apply({ theme, accent }: Preferences, before?: Preferences): void {
  if (theme !== (before?.theme ?? 'system')) {
    UnistylesRuntime.setAdaptiveThemes(theme === 'system');
    if (theme !== 'system') UnistylesRuntime.setTheme(theme);
  }
  if (accent === (before?.accent ?? 'blue')) return;
  for (const name of ['light', 'dark'] as const) {
    UnistylesRuntime.updateTheme(name, (current) => ({
      ...current,
      colors: { ...current.colors, ...ACCENTS[accent][name] },
    }));
  }
}

export function followAppearance(): () => void {
  apply(usePreferences.getState());
  return usePreferences.subscribe(apply);
}

export function useNavigationTheme(): Theme {
  const { dark, colors } = useUnistyles().theme;
  const base = dark ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
    },
  };
}
