import '@/test/fake-health';

import { authClient } from '@/lib/api/auth-client';
import { currentSession, keepSession } from '@/lib/api/session';
import { useQuestion } from '@/lib/common/ask';
import { read, write } from '@/lib/db';
import { createTask } from '@/lib/tasks/tasks';
import { fakeAuth, sessionOf } from '@/test/fake-backend';
import { freshPlanner, settle } from '@/test/planner';

import { ownerOf } from './owner';
import { signInWithCode } from './sign-in';

beforeEach(async () => {
  await freshPlanner();
  await keepSession(null);
  jest.clearAllMocks();
  fakeAuth();
});

test('the first email adopts what was made signed out, and a second that cancels gets nothing', async () => {
  await write((tx) => createTask(tx, { title: 'Mine' }));
  expect(await signInWithCode('first@example.com', '123456')).toBe(true);
  await keepSession(null);

  const second = signInWithCode('second@example.com', '123456');
  await settle();
  expect(await currentSession()).toBeNull();
  useQuestion.getState().open.answer();
  expect(await second).toBe(false);
  expect(await read(ownerOf)).toBe('first@example.com');
  expect(authClient.signOut).toHaveBeenCalledWith('fixed-token');
});

test('with no records there is nothing to ask about', async () => {
  await signInWithCode('first@example.com', '123456');
  await keepSession(null);
  expect(await signInWithCode('second@example.com', '123456')).toBe(true);
  expect(await read(ownerOf)).toBe('second@example.com');
});

test('signing in again ends the session that it replaces', async () => {
  await keepSession({ ...sessionOf(), token: 'old-token' });
  await signInWithCode('user@example.com', '123456');
  expect(authClient.signOut.mock.calls).toEqual([['old-token']]);
});
