import { Module } from '@nestjs/common';

import { LlmModule } from '../llm/llm.module';
import { MoodController } from './mood.controller';
import { MoodService } from './mood.service';

@Module({ imports: [LlmModule], controllers: [MoodController], providers: [MoodService] })
export class MoodModule {}
