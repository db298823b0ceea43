import { Controller, Get } from '@nestjs/common';

import { OpenToAll } from '../auth/signed-in.guard';

@Controller('healthz')
@OpenToAll()
export class HealthController {
  @Get()
  check(): { ok: true } {
    return { ok: true };
  }
}
