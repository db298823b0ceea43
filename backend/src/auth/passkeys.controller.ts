import { Body, Controller, Delete, Get, HttpCode, Param, Post, Req } from '@nestjs/common';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { Passkey, Session } from '@voice-planner/language';
import type { Request } from 'express';
import { z } from 'zod';

import { UsersService } from '../users/users.service';
import { PasskeysService } from './passkeys.service';
import { SessionsService, type Caller } from './sessions.service';
import { OpenToAll, TheCaller } from './signed-in.guard';

const credentialId = z.base64url().max(1400);
/** The library checks the rest, as it verifies it. */
const credential = { schema: z.looseObject({ id: credentialId }) };

@Controller('auth/passkey')
export class PasskeysController {
  constructor(
    private readonly passkeys: PasskeysService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Get()
  list(@TheCaller() { userId }: Caller): Promise<Passkey[]> {
    return this.passkeys.list(userId);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@TheCaller() { userId }: Caller, @Param('id', { schema: credentialId }) id: string): Promise<void> {
    return this.passkeys.remove(userId, id);
  }

  @Post('register/options')
  @HttpCode(200)
  async registrationOptions(@TheCaller() { userId }: Caller): Promise<object> {
    return this.passkeys.registrationOptions(await this.users.byId(userId));
  }

  @Post('register/verify')
  @HttpCode(204)
  register(
    @TheCaller() { userId }: Caller,
    @Body(credential) response: RegistrationResponseJSON,
    @Req() request: Request,
  ): Promise<void> {
    return this.passkeys.register(userId, response, request.socket.localPort);
  }

  @Post('sign-in/options')
  @HttpCode(200)
  @OpenToAll()
  signInOptions(): Promise<object> {
    return this.passkeys.signInOptions();
  }

  @Post('sign-in/verify')
  @HttpCode(200)
  @OpenToAll()
  async signIn(@Body(credential) response: AuthenticationResponseJSON, @Req() request: Request): Promise<Session> {
    return this.sessions.open(
      await this.users.byId(await this.passkeys.authenticate(response, request.socket.localPort)),
    );
  }
}
