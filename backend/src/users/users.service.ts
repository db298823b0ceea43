import { Injectable } from '@nestjs/common';
import type { User } from '@voice-planner/language';

import { DbService } from '../db/db.service';
import { users } from '../db/schema';

export type UserRow = typeof users.$inferSelect;

export const publicUser = ({ id, email, currency, createdAt }: UserRow): User => ({
  id,
  email,
  currency,
  createdAt: createdAt.toISOString(),
});

@Injectable()
export class UsersService {
  constructor(private readonly store: DbService) {}

  async findOrCreate(email: string, currency = 'USD'): Promise<UserRow> {
    const [user] = await this.store.db
      .insert(users)
      .values({ email, currency })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return user!;
  }
}
