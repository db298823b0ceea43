/** ISO 4217 codes by their number of minor digits. Phones' own tables differ from one another. */
const CODES_BY_DIGITS: Record<number, string> = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CHF CNY COP
      CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR
      JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
      NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP
      SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DIGITS = new Map(
  Object.entries(CODES_BY_DIGITS).flatMap(([digits, codes]) =>
    codes.split(/\s+/).map((code): [string, number] => [code, Number(digits)]),
  ),
);

export const CURRENCIES: readonly string[] = [...DIGITS.keys()].sort();

/** Small enough that totals of thousands of such amounts stay exact integers. */
export const MAX_AMOUNT_MINOR = 999_999_999_999;

export const isCurrency = (code: string): boolean => DIGITS.has(code);

export const minorDigits = (currency: string): number => DIGITS.get(currency) ?? 2;

/** The same figure in another currency's minor units, or nothing if that currency cannot hold it. */
export function rescale(amountMinor: number | undefined, from: string, to: string): number | undefined {
  const scaled = ((amountMinor ?? NaN) * 10 ** minorDigits(to)) / 10 ** minorDigits(from);
  return Number.isInteger(scaled) ? scaled : undefined;
}

/** 1250 US cents as "12.50". */
export function decimalText(amountMinor: number, currency: string): string {
  const digits = minorDigits(currency);
  const text = String(Math.abs(amountMinor)).padStart(digits + 1, '0');
  return (amountMinor < 0 ? '-' : '') + (digits ? `${text.slice(0, -digits)}.${text.slice(-digits)}` : text);
}
