import { CURRENCIES, isCurrency } from '@voice-planner/language';
import { getLocales } from 'expo-localization';

export const localeTag = (): string => getLocales()[0].languageTag;

const EURO_REGIONS = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK';

export function regionCurrency(): string {
  const { currencyCode, regionCode } = getLocales()[0];
  if (currencyCode && isCurrency(currencyCode)) return currencyCode;
  // A browser gives only the region. Most ISO 4217 codes begin with their country's code.
  if (!regionCode) return 'USD';
  if (EURO_REGIONS.includes(regionCode)) return 'EUR';
  return CURRENCIES.find((code) => code.startsWith(regionCode)) ?? 'USD';
}
