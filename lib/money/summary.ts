import type { Direction } from '@voice-planner/language';

type Entry = { amountMinor: number; currency: string; direction: Direction; category: string };

export type Breakdown = {
  totalMinor: number;
  /** Largest first. */
  categories: { name: string; amountMinor: number }[];
};
export type Summary = Record<Direction, Breakdown> & { currency: string; netMinor: number };

function breakdownOf(entries: Entry[], direction: Direction): Breakdown {
  const totals = new Map<string, number>();
  for (const { category, amountMinor } of entries.filter((entry) => entry.direction === direction))
    totals.set(category, (totals.get(category) ?? 0) + amountMinor);
  const categories = [...totals].map(([name, amountMinor]) => ({ name, amountMinor }));
  return {
    totalMinor: categories.reduce((sum, { amountMinor }) => sum + amountMinor, 0),
    categories: categories.sort((a, b) => b.amountMinor - a.amountMinor),
  };
}

/** One summary for each currency, since two are never added. `main` leads, and stands alone when there are no entries. */
export function summarise(entries: Entry[], main?: string): Summary[] {
  const used = [...new Set(entries.map(({ currency }) => currency))].sort();
  const currencies = used.length || !main ? used.sort((a, b) => Number(b === main) - Number(a === main)) : [main];
  return currencies.map((currency) => {
    const own = entries.filter((entry) => entry.currency === currency);
    const [expense, income] = [breakdownOf(own, 'expense'), breakdownOf(own, 'income')];
    return { currency, expense, income, netMinor: income.totalMinor - expense.totalMinor };
  });
}
