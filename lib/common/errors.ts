import { z } from 'zod';

import { ApiError } from '@/lib/api/api-error';
import { isFullDisk } from '@/lib/db/failures';

import { showToast } from './toast';

/** A broken rule, with a message that is fit to show. */
export class RuleError extends Error {}

/** The one place where an error becomes words for the user. */
export function errorText(error: unknown): string {
  if (error instanceof ApiError || error instanceof RuleError) return error.message;
  if (error instanceof z.ZodError) return error.issues[0]?.message ?? 'Check what you entered.';
  if (isFullDisk(error)) return 'Not saved: this device is out of space. Free some, then try again.';
  return 'That did not work, and nothing was changed. Try again.';
}

export const showError = (error: unknown): void => showToast({ message: errorText(error), tone: 'error' });

/** The first message for each field that breaks the schema; empty when all is well. */
export function fieldErrors(schema: z.ZodType, values: unknown): Record<string, string | undefined> {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [String(path[0] ?? ''), message]).reverse());
}
