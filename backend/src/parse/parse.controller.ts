import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { parseRequestSchema, type ParsedItem, type ParseRequest } from '@voice-planner/language';

import { parseTranscript } from './parse-transcript';

@Controller('parse')
export class ParseController {
  @Post()
  @HttpCode(200)
  parse(@Body({ schema: parseRequestSchema }) request: ParseRequest): ParsedItem[] {
    return parseTranscript(request);
  }
}
