import { HttpException, HttpStatus, Injectable, Module, type ExecutionContext } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import {
  hours,
  minutes,
  ThrottlerGuard,
  ThrottlerModule,
  type ThrottlerLimitDetail,
  type ThrottlerOptions,
} from '@nestjs/throttler';
import { codeRequestSchema } from '@voice-planner/language';
import type { Response } from 'express';

import { AuthController } from '../auth/auth.controller';
import type { CallerRequest } from '../auth/signed-in.guard';
import { CONFIG, type Config } from '../config/config';
import { DbModule } from '../db/db.module';
import { LimitCounts, PER_USER } from './limit-counts';
import { SharedCounts } from './shared-counts';
import { UserCounts } from './user-counts';

const requestOf = (context: ExecutionContext): CallerRequest => context.switchToHttp().getRequest();
const sendsNoCode = (context: ExecutionContext): boolean =>
  context.getHandler() !== AuthController.prototype.requestCode;
const addressOf = (context: ExecutionContext): string | undefined =>
  codeRequestSchema.safeParse(requestOf(context).body).data?.email;

/** Those with no tracker of their own count by the client's network address. */
const limitsOf = (config: Config): ThrottlerOptions[] => [
  {
    name: PER_USER,
    ttl: minutes(1),
    limit: config.USER_CALLS_PER_MINUTE,
    skipIf: (context) => !requestOf(context).caller,
    getTracker: (request) => (request as CallerRequest).caller!.userId,
  },
  {
    name: 'sign-in',
    ttl: minutes(1),
    limit: config.CLIENT_SIGN_IN_CALLS_PER_MINUTE,
    skipIf: (context) => !!requestOf(context).caller || requestOf(context).method !== 'POST',
  },
  { name: 'client-codes', ttl: hours(1), limit: config.CLIENT_CODES_PER_HOUR, skipIf: sendsNoCode },
  {
    name: 'address-codes',
    ttl: hours(1),
    limit: config.ADDRESS_CODES_PER_HOUR,
    skipIf: (context) => sendsNoCode(context) || !addressOf(context),
    getTracker: (_, context) => addressOf(context)!,
  },
];

@Injectable()
class LimitsGuard extends ThrottlerGuard {
  // The library would name the header after the limit, where no client looks for it.
  protected override async throwThrottlingException(
    context: ExecutionContext,
    { timeToExpire }: ThrottlerLimitDetail,
  ): Promise<void> {
    context.switchToHttp().getResponse<Response>().setHeader('Retry-After', timeToExpire);
    const wait = timeToExpire > 60 ? `${Math.ceil(timeToExpire / 60)} minutes` : 'a minute';
    throw new HttpException(`Too many requests. Try again in ${wait}.`, HttpStatus.TOO_MANY_REQUESTS);
  }
}

@Module({ imports: [DbModule], providers: [LimitCounts, SharedCounts, UserCounts], exports: [LimitCounts] })
class LimitCountsModule {}

/** Import it after AuthModule, whose guard says who is calling. */
@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      imports: [LimitCountsModule],
      inject: [CONFIG, LimitCounts],
      useFactory: (config: Config, storage: LimitCounts) => ({
        throttlers: limitsOf(config),
        storage,
        setHeaders: false,
        generateKey: (_, tracker, name) => `${name} ${tracker}`,
      }),
    }),
  ],
  providers: [{ provide: APP_GUARD, useClass: LimitsGuard }],
})
export class LimitsModule {}
