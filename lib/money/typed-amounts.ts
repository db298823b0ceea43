import { decimalText, readTypedAmount, type DecimalMark, type TypedAmount } from '@voice-planner/language';

import { formatMoney } from '@/lib/common/format';

/** Taken from how money is shown, so that an amount can be typed back as it was read. */
const decimalMark = (): DecimalMark => (formatMoney(150, 'USD').includes('1,50') ? ',' : '.');

/** An amount as a field holds it: "12,50" in Germany. */
export const amountText = (amountMinor: number, currency: string): string =>
  decimalText(amountMinor, currency).replace('.', decimalMark());

export const readAmount = (typed: string, currency: string): TypedAmount =>
  readTypedAmount(typed, currency, decimalMark());
