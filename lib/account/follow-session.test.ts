import { keepSession, rejectToken } from '@/lib/api/session';
import { navigation } from '@/lib/common/navigation';
import { sessionOf } from '@/test/fake-backend';

import { followSession } from './follow-session';

beforeAll(followSession);

test.each([
  ['Tasks', ['SignIn']],
  ['Review', ['SignIn']],
  ['Capture', []],
])('a token that is turned down on %s opens %j', async (name, opened) => {
  const names = [];
  jest.spyOn(navigation, 'isReady').mockReturnValue(true);
  jest.spyOn(navigation, 'getCurrentRoute').mockReturnValue({ name });
  jest.spyOn(navigation, 'dispatch').mockImplementation(({ payload }) => names.push(payload.name));
  await keepSession(sessionOf());
  await Promise.all([rejectToken('fixed-token'), rejectToken('fixed-token'), rejectToken('an-older-token')]);
  expect(names).toEqual(opened);
});
