export type ApiFailure =
  /** No answer came. */
  | 'unreachable'
  | 'timeout'
  /** A 5xx, or an answer that does not fit the contract. */
  | 'server'
  | 'signed-out'
  | 'rate-limited'
  /** Any other 4xx: asking again will not help. */
  | 'refused';

const MESSAGES: Record<ApiFailure, string> = {
  unreachable: 'The server could not be reached. Check your connection.',
  timeout: 'The server took too long to answer.',
  server: 'The server had a problem. Try again in a moment.',
  'signed-out': 'Sign in to continue.',
  'rate-limited': 'Too many tries. Wait a moment.',
  refused: 'The server refused the request.',
};

/** Its message is fit to show to the user. */
export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    message?: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message || MESSAGES[failure]);
  }
}
