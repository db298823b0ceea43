import { Module, type DynamicModule } from '@nestjs/common';

import { AuthModule } from './auth/auth.module';
import { CONFIG, type Config } from './config/config';
import { HealthController } from './http/health.controller';
import { LimitsModule } from './limits/limits.module';
import { MoodModule } from './mood/mood.module';
import { ParseModule } from './parse/parse.module';

@Module({ imports: [AuthModule, LimitsModule, MoodModule, ParseModule], controllers: [HealthController] })
export class AppModule {
  static with(config: Config): DynamicModule {
    return { module: AppModule, global: true, providers: [{ provide: CONFIG, useValue: config }], exports: [CONFIG] };
  }
}
