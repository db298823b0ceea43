import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import type { Session } from '@voice-planner/language';
import { eq, inArray } from 'drizzle-orm';

import { DbService } from '../db/db.service';
import { sessions } from '../db/schema';
import { publicUser, type UserRow } from '../users/users.service';

export type Caller = { userId: string; sessionId: string };

@Injectable()
export class SessionsService {
  private batch?: { ids: string[]; owners: Promise<Map<string, string>> };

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
    const userId = (await this.ownersOf(claims.sid)).get(claims.sid);
    return userId ? { userId, sessionId: claims.sid } : undefined;
  }

  async close(sessionId: string): Promise<void> {
    await this.store.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  /** Requests that arrive together share one query. Nothing is cached, so a sign-out holds at once. */
  private ownersOf(sessionId: string): Promise<Map<string, string>> {
    this.batch ??= { ids: [], owners: setImmediate().then(() => this.readBatch()) };
    this.batch.ids.push(sessionId);
    return this.batch.owners;
  }

  private async readBatch(): Promise<Map<string, string>> {
    const ids = this.batch?.ids ?? [];
    this.batch = undefined;
    const rows = await this.store.db.select().from(sessions).where(inArray(sessions.id, ids));
    return new Map(rows.map(({ id, userId }) => [id, userId]));
  }
}
