import { Module } from '@nestjs/common';

import { LlmModule } from '../llm/llm.module';
import { ParseController } from './parse.controller';
import { ParseService } from './parse.service';

@Module({ imports: [LlmModule], controllers: [ParseController], providers: [ParseService] })
export class ParseModule {}
