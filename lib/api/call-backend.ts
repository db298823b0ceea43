import type { z } from 'zod';

import { backendAddress } from './address';
import { ApiError } from './api-error';
import { currentSession, rejectToken } from './session';

const TIMEOUT_MS = 15_000;

type Call<T> = {
  path: string;
  method?: 'GET' | 'POST' | 'DELETE';
  body?: unknown;
  answer: z.ZodType<T>;
  /** The current session's token unless given; `null` for the routes that sign a user in. */
  token?: string | null;
};

async function exchange(
  { path, method = 'POST', body }: Call<unknown>,
  token?: string | null,
): Promise<{ response: Response; text: string }> {
  const url = backendAddress() + path;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: method === 'POST' ? JSON.stringify(body ?? {}) : undefined,
      signal: abort.signal,
    });
    return { response, text: await response.text() };
  } catch {
    // Expo's fetch reports an abort as any other failure.
    throw new ApiError(abort.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Every call to the backend. It throws only `ApiError`. */
export async function callBackend<T>(call: Call<T>): Promise<T> {
  const token = call.token === undefined ? (await currentSession())?.token : call.token;
  if (token === undefined) throw new ApiError('signed-out');
  const { response, text } = await exchange(call, token);
  const body = jsonIn(text);
  if (response.ok) {
    const answer = call.answer.safeParse(body);
    if (answer.success) return answer.data;
    throw new ApiError('server');
  }
  const said = (body as { message?: unknown } | undefined)?.message;
  const message = typeof said === 'string' ? said : undefined;
  if (response.status === 401 && token) {
    await rejectToken(token);
    throw new ApiError('signed-out');
  }
  if (response.status === 429)
    throw new ApiError('rate-limited', message, Number(response.headers.get('Retry-After')) || undefined);
  throw new ApiError(response.status >= 500 ? 'server' : 'refused', message);
}
