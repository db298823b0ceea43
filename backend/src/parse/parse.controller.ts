import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { parseRequestSchema, type ParsedItem, type ParseRequest } from '@voice-planner/language';

import { ParseService } from './parse.service';

@Controller('parse')
export class ParseController {
  constructor(private readonly parser: ParseService) {}

  @Post()
  @HttpCode(200)
  parse(@Body({ schema: parseRequestSchema }) request: ParseRequest): Promise<ParsedItem[]> {
    return this.parser.parse(request);
  }
}
