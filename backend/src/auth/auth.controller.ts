import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  codeProofSchema,
  codeRequestSchema,
  type CodeProof,
  type CodeRequest,
  type Session,
} from '@voice-planner/language';

import { UsersService } from '../users/users.service';
import { CodesService } from './codes.service';
import { SessionsService, type Caller } from './sessions.service';
import { OpenToAll, TheCaller } from './signed-in.guard';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly codes: CodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  @Post('otp/request')
  @HttpCode(200)
  @OpenToAll()
  async requestCode(@Body({ schema: codeRequestSchema }) { email }: CodeRequest): Promise<{ sentTo: string }> {
    return { sentTo: await this.codes.send(email) };
  }

  @Post('otp/verify')
  @HttpCode(200)
  @OpenToAll()
  async verifyCode(@Body({ schema: codeProofSchema }) { email, code, currency }: CodeProof): Promise<Session> {
    await this.codes.redeem(email, code);
    return this.sessions.open(await this.users.findOrCreate(email, currency));
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@TheCaller() { sessionId }: Caller): Promise<void> {
    return this.sessions.close(sessionId);
  }
}
