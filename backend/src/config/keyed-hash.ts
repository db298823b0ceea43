import { createHmac } from 'node:crypto';

import type { Config } from './config';

/** A hash that cannot be reversed by guessing, without the server's secret. */
export const keyedHash = ({ SECRET }: Config, ...parts: string[]): string =>
  createHmac('sha256', SECRET).update(parts.join('\n')).digest('hex');
