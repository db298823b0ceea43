import { randomInt } from 'node:crypto';

import { BadRequestException, Inject, Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { CONFIG, type Config } from '../config/config';
import { keyedHash } from '../config/keyed-hash';
import { DbService } from '../db/db.service';
import { signInCodes } from '../db/schema';
import { MailService } from '../mail/mail.service';

const MINUTES_VALID = 10;
const MAX_TRIES = 5;

@Injectable()
export class CodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly store: DbService,
    private readonly mail: MailService,
  ) {}

  async send(email: string): Promise<'email' | 'console'> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: this.hash(email, code),
      tries: 0,
      expiresAt: new Date(Date.now() + MINUTES_VALID * 60_000),
    };
    await this.store.db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
    await this.store.db
      .insert(signInCodes)
      .values({ emailHash: this.hash(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailHash, set: fresh });
    return this.mail.sendCode(email, code, MINUTES_VALID);
  }

  /** Each step is one statement, so parallel guesses share the tries and only one can use the code. */
  async redeem(email: string, code: string): Promise<void> {
    const { db } = this.store;
    const forEmail = eq(signInCodes.emailHash, this.hash(email));
    const counted = await db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(forEmail, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, new Date())))
      .returning();
    const used = counted.length
      ? await db
          .delete(signInCodes)
          .where(and(forEmail, eq(signInCodes.codeHash, this.hash(email, code))))
          .returning()
      : [];
    if (!used.length) throw new BadRequestException('That code is wrong or has expired. Check it, or send a new one.');
  }

  private hash(...parts: string[]): string {
    return keyedHash(this.config, 'code', ...parts);
  }
}
