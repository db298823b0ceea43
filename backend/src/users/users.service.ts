import { Injectable, UnauthorizedException } from '@nestjs/common';
import type { User } from '@voice-planner/language';
import { eq } from 'drizzle-orm';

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

  async byId(id: string): Promise<UserRow> {
    const [user] = await this.store.db.select().from(users).where(eq(users.id, id));
    if (!user) throw new UnauthorizedException('Sign in to continue.');
    return user;
  }

  /** Sessions and passkeys go with the row. */
  async remove(id: string): Promise<void> {
    await this.store.db.delete(users).where(eq(users.id, id));
  }
}
