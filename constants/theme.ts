import { Platform } from 'react-native';

import brand from './brand.json';

/** `accent` carries white text; `accentText` is for text and icons on the page, a card or the tint. */
export const ACCENTS = {
  blue: {
    light: { accent: brand.accent, accentText: '#1765CC', accentTint: '#E8F0FE' },
    dark: { accent: '#2563EB', accentText: '#8AB4F8', accentTint: '#17345C' },
  },
  green: {
    light: { accent: '#0F7B5F', accentText: '#0B6B52', accentTint: '#E1F4EE' },
    dark: { accent: '#0F7B5F', accentText: '#6EDBB8', accentTint: '#123B31' },
  },
  violet: {
    light: { accent: '#7248D8', accentText: '#6339C9', accentTint: '#F0EAFD' },
    dark: { accent: '#7248D8', accentText: '#C4ADFA', accentTint: '#32245C' },
  },
  rose: {
    light: { accent: '#C52B68', accentText: '#B01F5A', accentTint: '#FCE8F0' },
    dark: { accent: '#C52B68', accentText: '#F9A3C4', accentTint: '#4F1A31' },
  },
};
export type AccentName = keyof typeof ACCENTS;

const lightColors = {
  ...ACCENTS.blue.light,
  page: brand.lightPage,
  card: '#FFFFFF',
  sunken: '#EEF2F8',
  text: '#202124',
  textSoft: '#5F6368',
  /** Far enough from `text` that an example is not taken for something typed. */
  placeholder: '#6B7280',
  onAccent: '#FFFFFF',
  line: '#E8EAED',
  fieldLine: '#C9D1DE',
  /** The edge of a control that has no label inside it, such as a checkbox. */
  outline: '#80868B',
  good: '#177232',
  goodTint: '#E6F4EA',
  warning: '#995300',
  warningTint: '#FEF7E0',
  danger: '#B91C1C',
  dangerTint: '#FDECEA',
  veil: 'rgba(15, 23, 42, 0.45)',
  clear: 'transparent',
};
export type ColorName = keyof typeof lightColors;

const darkColors: typeof lightColors = {
  ...ACCENTS.blue.dark,
  page: brand.darkPage,
  card: '#111827',
  sunken: '#1B2538',
  text: '#F8FAFC',
  textSoft: '#CBD5E1',
  placeholder: '#8F9DB1',
  onAccent: '#FFFFFF',
  line: '#263244',
  fieldLine: '#3A475B',
  outline: '#8493A8',
  good: '#68D391',
  goodTint: '#123222',
  warning: '#F6C453',
  warningTint: '#3A2B10',
  danger: '#FCA5A5',
  dangerTint: '#3B171B',
  veil: 'rgba(2, 6, 23, 0.72)',
  clear: 'transparent',
};

/** iOS knows an embedded font by its PostScript name, Android by its file name. */
const inter = (weight: number, name: string): string =>
  Platform.select({
    ios: `Inter-${name}`,
    android: `Inter_${weight}${name}`,
    default: `Inter-${name}, system-ui, sans-serif`,
  });

const fonts = { regular: inter(400, 'Regular'), semibold: inter(600, 'SemiBold'), bold: inter(700, 'Bold') };

const shared = {
  fonts,
  type: {
    page: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
    transcript: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 32 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
    detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
    tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  },
  space: { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 },
  radius: { control: 12, card: 16, sheet: 24, pill: 999 },
  size: { touch: 44, control: 48, header: 56, tabBar: 60, mic: 68, micRise: 24, column: 640 },
  shadow: { card: '0 2px 10px rgba(15, 23, 42, 0.05)', raised: '0 8px 22px rgba(15, 23, 42, 0.18)' },
  pressedOpacity: 0.6,
  disabledOpacity: 0.45,
};
export type TypeStyle = keyof typeof shared.type;
export type Space = keyof typeof shared.space;

export const themes = {
  light: { ...shared, dark: false, colors: lightColors },
  dark: { ...shared, dark: true, colors: darkColors },
};
