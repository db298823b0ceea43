import {
  createParamDecorator,
  Injectable,
  SetMetadata,
  UnauthorizedException,
  type CanActivate,
  type CustomDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';

import { SessionsService, type Caller } from './sessions.service';

export type CallerRequest = Request & { caller?: Caller };

const OPEN = 'open';

/** Every route needs a bearer token unless it is marked with this. */
export const OpenToAll = (): CustomDecorator => SetMetadata(OPEN, true);

export const TheCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<CallerRequest>().caller,
);

@Injectable()
export class SignedInGuard implements CanActivate {
  constructor(
    private readonly sessions: SessionsService,
    private readonly reflector: Reflector,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(OPEN, [context.getHandler(), context.getClass()])) return true;
    const request = context.switchToHttp().getRequest<CallerRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await this.sessions.callerOf(token) : undefined;
    if (!request.caller) throw new UnauthorizedException('Sign in to continue.');
    return true;
  }
}
