import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { supportRequestSchema, type SupportAnswer, type SupportRequest } from '@voice-planner/language';

import { MoodService } from './mood.service';

@Controller('mood')
export class MoodController {
  constructor(private readonly moods: MoodService) {}

  @Post('support')
  @HttpCode(200)
  async support(@Body({ schema: supportRequestSchema }) mood: SupportRequest): Promise<SupportAnswer> {
    return { text: await this.moods.support(mood) };
  }
}
