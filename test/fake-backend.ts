import { ApiError } from '@/lib/api/api-error';
import { authClient } from '@/lib/api/auth-client';
import { parserClient } from '@/lib/api/parser-client';

const CANNED = {
  'buy milk tomorrow at 9': [
    { type: 'task', fields: { title: 'Buy milk', date: '2027-01-07', time: '09:00' }, confidence: 0.95 },
  ],
  'spent 12.50 on lunch': [
    {
      type: 'transaction',
      fields: { amountMinor: 1250, currency: 'USD', direction: 'expense', category: 'Food', date: '2027-01-06' },
      confidence: 0.95,
    },
  ],
};

/** Swaps in a ParserClient with canned answers. Set `delayMs`, or `failure` ('signed-out' is a 401), on the result. */
export function fakeParser(answers = {}) {
  const fake = { delayMs: 0, failure: undefined, requests: [] };
  jest.spyOn(parserClient, 'parse').mockImplementation(async (request) => {
    fake.requests.push(request);
    if (fake.delayMs) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
    if (fake.failure) throw fake.failure instanceof Error ? fake.failure : new ApiError(fake.failure);
    const note = [{ type: 'journal', fields: { kind: 'note', text: request.transcript }, confidence: 0.3 }];
    return { ...CANNED, ...answers }[request.transcript] ?? note;
  });
  return fake;
}

export const sessionOf = (email = 'user@example.com') => ({
  token: 'fixed-token',
  user: { id: email, email, currency: 'USD', createdAt: '2027-01-01T00:00:00.000Z' },
});

/** Swaps in an auth that takes any code and issues a fixed token. */
export function fakeAuth() {
  jest.spyOn(authClient, 'requestCode').mockResolvedValue({ sentTo: 'email' });
  jest.spyOn(authClient, 'verifyCode').mockImplementation(async ({ email }) => sessionOf(email));
  jest.spyOn(authClient, 'signOut').mockResolvedValue(undefined);
}
