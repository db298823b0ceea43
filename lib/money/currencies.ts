import { CURRENCIES, foldText } from '@voice-planner/language';

const MOST_USED = ['USD', 'EUR', 'GBP', 'JPY', 'INR', 'CAD', 'AUD'];

const names = new Map<string, string>();

/** "Japanese yen". Hermes has no `Intl.DisplayNames`, so the name is taken from a formatted amount. */
export function currencyName(currency: string): string {
  if (!names.has(currency)) {
    const amount = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'name' }).format(2);
    names.set(currency, amount.replace(/2[.0]*/, '').trim());
  }
  return names.get(currency)!;
}

/** The codes that a search finds by code or name, best first. With no search: `own`, then the most used. */
export function findCurrencies(search: string, own: string[]): string[] {
  const usual = [...new Set([...own, ...MOST_USED])];
  const words = foldText(search).split(' ').filter(Boolean);
  if (!words.length) return usual;
  const matches = (code: string): boolean => {
    const text = foldText(`${code} ${currencyName(code)}`).replace(/-/g, ' ');
    return words.every((word) => ` ${text}`.includes(` ${word}`));
  };
  const typed = search.trim().toUpperCase();
  return [...new Set([...CURRENCIES.filter((code) => code === typed), ...usual, ...CURRENCIES])].filter(matches);
}
