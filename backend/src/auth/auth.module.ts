import { createSecretKey } from 'node:crypto';

import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';

import { CONFIG, type Config } from '../config/config';
import { DbModule } from '../db/db.module';
import { MailModule } from '../mail/mail.module';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { CodesService } from './codes.service';
import { PasskeysController } from './passkeys.controller';
import { PasskeysService } from './passkeys.service';
import { SessionsService } from './sessions.service';
import { SignedInGuard } from './signed-in.guard';
import { WellKnownController } from './well-known.controller';

@Module({
  imports: [
    DbModule,
    MailModule,
    UsersModule,
    JwtModule.registerAsync({
      inject: [CONFIG],
      // Given a string, the library would make a key from it on every request.
      useFactory: ({ SECRET }: Config) => ({
        secret: createSecretKey(SECRET, 'utf8'),
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController, PasskeysController, WellKnownController],
  providers: [CodesService, PasskeysService, SessionsService, { provide: APP_GUARD, useClass: SignedInGuard }],
})
export class AuthModule {}
