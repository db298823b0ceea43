import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Session } from '@voice-planner/language';
import { eq } from 'drizzle-orm';

import { DbService } from '../db/db.service';
import { sessions } from '../db/schema';
import { publicUser, type UserRow } from '../users/users.service';

export type Caller = { userId: string; sessionId: string };

@Injectable()
export class SessionsService {
  constructor(
    private readonly store: DbService,
    private readonly jwt: JwtService,
  ) {}

  async open(user: UserRow): Promise<Session> {
    const [session] = await this.store.db.insert(sessions).values({ userId: user.id }).returning();
    return { token: this.jwt.sign({ sid: session!.id }), user: publicUser(user) };
  }

  async callerOf(token: string): Promise<Caller | undefined> {
    const claims = await this.jwt.verifyAsync<{ sid: string }>(token).catch(() => undefined);
    if (!claims) return undefined;
    const [session] = await this.store.db.select().from(sessions).where(eq(sessions.id, claims.sid));
    return session && { userId: session.userId, sessionId: session.id };
  }

  async close(sessionId: string): Promise<void> {
    await this.store.db.delete(sessions).where(eq(sessions.id, sessionId));
  }
}
