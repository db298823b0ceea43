import { Controller, Delete, HttpCode } from '@nestjs/common';

import type { Caller } from '../auth/sessions.service';
import { TheCaller } from '../auth/signed-in.guard';
import { UsersService } from './users.service';

@Controller('users')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Delete('me')
  @HttpCode(204)
  remove(@TheCaller() { userId }: Caller): Promise<void> {
    return this.users.remove(userId);
  }
}
