import { Inject, Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';

import { CONFIG, type Config } from '../config/config';
import { SharedCounts, type Count } from './shared-counts';

const SETTLE_MS = 1000;
/** Keeps a statement well under PostgreSQL's 65,535 parameters. */
const MOST_KEYS = 5000;

/** Signed-in calls, counted in memory so that none waits for a query. Instances pool their counts every second. */
@Injectable()
export class UserCounts implements OnModuleInit, OnModuleDestroy {
  private readonly counts = new Map<string, Count & { key: string; unshared: number }>();
  private timer?: NodeJS.Timeout;
  private settling?: Promise<void>;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly shared: SharedCounts,
  ) {}

  onModuleInit(): void {
    this.timer = setInterval(() => {
      this.settling ??= this.settle().finally(() => (this.settling = undefined));
    }, SETTLE_MS).unref();
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    await this.settling;
  }

  add(key: string, windowMs: number): Count {
    let count = this.counts.get(key);
    if (!count || count.expiresAt.getTime() <= Date.now()) {
      count = { key, hits: 0, unshared: 0, expiresAt: new Date(Date.now() + windowMs) };
      this.counts.set(key, count);
    }
    count.hits++;
    count.unshared++;
    return { hits: count.hits, expiresAt: count.expiresAt };
  }

  private async settle(): Promise<void> {
    for (const [key, { expiresAt }] of this.counts) if (expiresAt.getTime() <= Date.now()) this.counts.delete(key);
    // The embedded database serves one instance, which has nobody to tell.
    if (!this.config.DATABASE_URL) return;
    const due = [...this.counts.values()].filter(({ unshared }) => unshared).slice(0, MOST_KEYS);
    if (!due.length) return;
    const sent = due.map(({ key, unshared, expiresAt }) => ({ key, hits: unshared, expiresAt }));
    try {
      const totals = await this.shared.add(sent);
      due.forEach((count, i) => {
        count.unshared -= sent[i]!.hits;
        count.hits = totals[i]!.hits + count.unshared;
        count.expiresAt = totals[i]!.expiresAt;
      });
    } catch {
      Logger.warn('The counts of calls could not be shared. This instance goes by its own until they can.');
    }
  }
}
