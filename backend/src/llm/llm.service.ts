import { Inject, Injectable, Logger } from '@nestjs/common';
import OpenAI from 'openai';
import { z } from 'zod';

import { CONFIG, type Config } from '../config/config';

export type Question<T> = { system: string; user: string; schema: z.ZodType<T>; timeoutMs: number };

const MAX_REPLY_TOKENS = 1500;

/** The operator's own model server, if there is one. */
@Injectable()
export class LlmService {
  private readonly client?: OpenAI;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    if (!config.LLM_BASE_URL) return;
    // Every option is given, since the library fills gaps from OPENAI_* variables and its debug log prints requests.
    this.client = new OpenAI({
      baseURL: config.LLM_BASE_URL,
      apiKey: config.LLM_API_KEY ?? 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
      fetchOptions: { redirect: 'error' },
    });
  }

  /** The reply, or undefined when there is no server or it is slow, fails or does not fit `schema`. */
  async ask<T>({ system, user, schema, timeoutMs }: Question<T>): Promise<T | undefined> {
    if (!this.client) return undefined;
    try {
      const completion = await this.client.chat.completions.create(
        {
          model: this.config.LLM_MODEL,
          temperature: 0,
          max_tokens: MAX_REPLY_TOKENS,
          messages: [
            { role: 'system', content: system },
            { role: 'user', content: user },
          ],
          response_format: { type: 'json_schema', json_schema: { name: 'reply', schema: z.toJSONSchema(schema) } },
        },
        // The library's own timeout ends with the headers; a signal covers the body too.
        { signal: AbortSignal.timeout(timeoutMs) },
      );
      return schema.parse(JSON.parse(completion.choices[0]?.message.content ?? ''));
    } catch (error) {
      // Only the kind of error, since its message may quote what the user said.
      Logger.warn(`The model server gave no usable reply (${(error as Error).constructor.name}).`);
      return undefined;
    }
  }
}
