import { Injectable } from '@nestjs/common';
import type { ThrottlerStorage } from '@nestjs/throttler';

import { SharedCounts } from './shared-counts';
import { UserCounts } from './user-counts';

export const PER_USER = 'user';

/** Sign-in limits guard accounts, so they are exact across instances. The per-user limit may lag a little. */
@Injectable()
export class LimitCounts implements ThrottlerStorage {
  constructor(
    private readonly shared: SharedCounts,
    private readonly users: UserCounts,
  ) {}

  async increment(
    key: string,
    ttl: number,
    limit: number,
    _block: number,
    name: string,
  ): ReturnType<ThrottlerStorage['increment']> {
    const { hits, expiresAt } =
      name === PER_USER
        ? this.users.add(key, ttl)
        : (await this.shared.add([{ key, hits: 1, expiresAt: new Date(Date.now() + ttl) }]))[0]!;
    const seconds = Math.max(1, Math.ceil((expiresAt.getTime() - Date.now()) / 1000));
    return { totalHits: hits, timeToExpire: seconds, isBlocked: hits > limit, timeToBlockExpire: seconds };
  }
}
