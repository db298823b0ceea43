import { BadRequestException, Inject, Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { Passkey } from '@voice-planner/language';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { z } from 'zod';

import { CONFIG, type Config } from '../config/config';
import { DbService } from '../db/db.service';
import { passkeyChallenges, passkeys } from '../db/schema';
import type { UserRow } from '../users/users.service';

const CHALLENGE_MS = 5 * 60_000;

/** The library passes on whatever the client put here. */
const transportsSchema = z
  .array(z.enum(['ble', 'cable', 'hybrid', 'internal', 'nfc', 'smart-card', 'usb']))
  .max(7)
  .catch([]);

const refuse = (): never => {
  throw new BadRequestException('That passkey was not accepted. Use an email code instead.');
};

@Injectable()
export class PasskeysService {
  private readonly rpID: string;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly store: DbService,
  ) {
    this.rpID = config.PUBLIC_URL ? new URL(config.PUBLIC_URL).hostname : 'localhost';
  }

  async list(userId: string): Promise<Passkey[]> {
    return (await this.rowsOf(userId)).map(({ id, createdAt }) => ({ id, createdAt: createdAt.toISOString() }));
  }

  async remove(userId: string, id: string): Promise<void> {
    await this.store.db.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)));
  }

  async registrationOptions(user: UserRow): Promise<PublicKeyCredentialCreationOptionsJSON> {
    const options = await generateRegistrationOptions({
      rpName: 'Voice Planner',
      rpID: this.rpID,
      userName: user.email,
      userDisplayName: user.email,
      userID: new TextEncoder().encode(user.authSubject),
      excludeCredentials: (await this.rowsOf(user.id)).map(({ id, transports }) => ({
        id,
        transports: transports ?? [],
      })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
    await this.remember(options.challenge, user.id);
    return options;
  }

  async register(userId: string, response: RegistrationResponseJSON, port?: number): Promise<void> {
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      ...this.expectations(userId, port),
    }).catch(refuse);
    const { id, publicKey, counter, transports } = registrationInfo?.credential ?? refuse();
    const added = await this.store.db
      .insert(passkeys)
      .values({
        id,
        userId,
        counter,
        transports: transportsSchema.parse(transports),
        publicKey: Buffer.from(publicKey).toString('base64url'),
      })
      .onConflictDoNothing()
      .returning();
    if (!added.length) refuse();
  }

  /** Names no credential, so it reveals nothing about any account. */
  async signInOptions(): Promise<PublicKeyCredentialRequestOptionsJSON> {
    const options = await generateAuthenticationOptions({ rpID: this.rpID, userVerification: 'required' });
    await this.remember(options.challenge);
    return options;
  }

  /** Answers the id of the user whom the response proves. */
  async authenticate(response: AuthenticationResponseJSON, port?: number): Promise<string> {
    const [found] = await this.store.db.select().from(passkeys).where(eq(passkeys.id, response.id));
    const { id, userId, publicKey, counter } = found ?? refuse();
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response,
      credential: { id, counter, publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')) },
      ...this.expectations(undefined, port),
    }).catch(refuse);
    if (!verified) refuse();
    await this.store.db.update(passkeys).set({ counter: authenticationInfo.newCounter }).where(eq(passkeys.id, id));
    return userId;
  }

  private rowsOf(userId: string): Promise<(typeof passkeys.$inferSelect)[]> {
    return this.store.db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);
  }

  private async remember(challenge: string, userId?: string): Promise<void> {
    await this.store.db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, new Date()));
    await this.store.db
      .insert(passkeyChallenges)
      .values({ challenge, userId, expiresAt: new Date(Date.now() + CHALLENGE_MS) });
  }

  private expectations(
    userId: string | undefined,
    port?: number,
  ): { expectedRPID: string; expectedOrigin: string[]; expectedChallenge: (challenge: string) => Promise<boolean> } {
    const { PUBLIC_URL, CORS_ORIGINS, ANDROID_CERT_SHA256 } = this.config;
    const androidApps = ANDROID_CERT_SHA256.map(
      (print) => `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
    );
    const site = PUBLIC_URL ? [new URL(PUBLIC_URL).origin, `https://${this.rpID}`] : [`http://localhost:${port}`];
    return {
      expectedRPID: this.rpID,
      expectedOrigin: [...site, ...CORS_ORIGINS, ...androidApps],
      // Deleting the row is what makes a challenge work once.
      expectedChallenge: async (challenge) => {
        const owner = userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId);
        const live = and(
          eq(passkeyChallenges.challenge, challenge),
          owner,
          gt(passkeyChallenges.expiresAt, new Date()),
        );
        return (await this.store.db.delete(passkeyChallenges).where(live).returning()).length > 0;
      },
    };
  }
}
