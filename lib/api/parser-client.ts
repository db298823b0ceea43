import { parsedItemsSchema, type ParsedItem, type ParseRequest } from '@voice-planner/language';

import { callBackend } from './call-backend';

export interface ParserClient {
  parse(request: ParseRequest): Promise<ParsedItem[]>;
}

export const parserClient: ParserClient = {
  parse: (body) => callBackend({ path: '/parse', body, answer: parsedItemsSchema }),
};
