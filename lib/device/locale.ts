import { CURRENCIES, isCurrency } from '@voice-planner/language';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** Android adds its regional preferences, as in `en-GB-u-fw-mon`, and no recogniser knows such a tag. */
export const localeTag = (): string => getLocales()[0].languageTag.replace(/-u-.*/, '');

/** A phone has a 24-hour switch that its language tag does not carry. A browser goes by the tag alone. */
export function hourCycle(): Intl.DateTimeFormatOptions['hourCycle'] {
  if (Platform.OS === 'web') return undefined;
  return getCalendars()[0].uses24hourClock ? 'h23' : 'h12';
}

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK';

export function regionCurrency(): string {
  const { currencyCode, regionCode } = getLocales()[0];
  if (currencyCode && isCurrency(currencyCode)) return currencyCode;
  // A browser gives only the region. Most ISO 4217 codes begin with their country's code.
  if (!regionCode) return 'USD';
  if (EURO_REGIONS.includes(regionCode)) return 'EUR';
  return CURRENCIES.find((code) => code.startsWith(regionCode)) ?? 'USD';
}
