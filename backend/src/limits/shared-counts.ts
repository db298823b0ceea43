import { Inject, Injectable } from '@nestjs/common';
import { inArray, lte, sql } from 'drizzle-orm';

import { CONFIG, type Config } from '../config/config';
import { keyedHash } from '../config/keyed-hash';
import { DbService } from '../db/db.service';
import { callCounts } from '../db/schema';

/** The calls in a fixed window, which opens with the first of them. */
export type Count = { hits: number; expiresAt: Date };

/** Counts that every instance shares through the database. */
@Injectable()
export class SharedCounts {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly store: DbService,
  ) {}

  /** Adds to each key's open window, or else opens the one that is given. Answers the totals, in order. */
  async add(counts: (Count & { key: string })[]): Promise<Count[]> {
    const { db } = this.store;
    const rows = counts.map(({ key, hits, expiresAt }) => ({
      key: keyedHash(this.config, 'limit', key),
      hits,
      expiresAt,
    }));
    const isOver = lte(callCounts.expiresAt, new Date());
    // Instances lock rows in one order, and the clearing up waits for none, so they cannot deadlock.
    const totals = await db
      .insert(callCounts)
      .values(rows.toSorted((one, other) => (one.key < other.key ? -1 : 1)))
      .onConflictDoUpdate({
        target: callCounts.key,
        set: {
          hits: sql`excluded.hits + case when ${isOver} then 0 else ${callCounts.hits} end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${callCounts.expiresAt} end`,
        },
      })
      .returning();
    const over = db.select({ key: callCounts.key }).from(callCounts).where(isOver).for('update', { skipLocked: true });
    await db.delete(callCounts).where(inArray(callCounts.key, over));
    const byKey = new Map(totals.map((total) => [total.key, total]));
    return rows.map(({ key }) => byKey.get(key)!);
  }
}
