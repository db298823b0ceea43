import { Inject, Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { lte, sql } from 'drizzle-orm';

import { CONFIG, type Config } from '../config/config';
import { keyedHash } from '../config/keyed-hash';
import { DbService } from '../db/db.service';
import { signInCounts } from '../db/schema';

export const PER_USER = 'user';

type Count = { hits: number; expiresAt: Date };

/**
 * Fixed windows. Sign-in limits guard accounts, so every instance shares them through the database.
 * The per-user limit only guards an instance's own time, so it is counted in memory.
 */
@Injectable()
export class LimitCounts implements ThrottlerStorage {
  private window = { expiresAt: new Date(0), hits: new Map<string, number>() };

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly store: DbService,
  ) {}

  async increment(
    key: string,
    ttl: number,
    limit: number,
    _block: number,
    name: string,
  ): ReturnType<ThrottlerStorage['increment']> {
    const { hits, expiresAt } = name === PER_USER ? this.countHere(key, ttl) : await this.countEverywhere(key, ttl);
    const seconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
    return { totalHits: hits, timeToExpire: seconds, isBlocked: hits > limit, timeToBlockExpire: seconds };
  }

  private countHere(key: string, ttl: number): Count {
    if (this.window.expiresAt.getTime() <= Date.now())
      this.window = { expiresAt: new Date(Date.now() + ttl), hits: new Map() };
    const hits = (this.window.hits.get(key) ?? 0) + 1;
    this.window.hits.set(key, hits);
    return { hits, expiresAt: this.window.expiresAt };
  }

  private async countEverywhere(key: string, ttl: number): Promise<Count> {
    const { db } = this.store;
    await db.delete(signInCounts).where(lte(signInCounts.expiresAt, new Date()));
    const [count] = await db
      .insert(signInCounts)
      .values({ key: keyedHash(this.config, 'limit', key), hits: 1, expiresAt: new Date(Date.now() + ttl) })
      .onConflictDoUpdate({ target: signInCounts.key, set: { hits: sql`${signInCounts.hits} + 1` } })
      .returning();
    return count!;
  }
}
