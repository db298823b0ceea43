import { create, get } from 'react-native-passkeys';

import { authenticator } from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

const failure = (fields) => Object.assign(new Error(), fields);

test.each([
  ['a browser', { name: 'NotAllowedError' }],
  ['iOS', { code: 'ERR_USER_CANCELLED' }],
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
])('backing out on %s is no error', async (_, fields) => {
  get.mockRejectedValue(failure(fields));
  expect(await authenticator.get({})).toBeNull();
});

test.each([
  ['DomError: InvalidStateError - One of the excluded credentials exists', 'InvalidStateError'],
  ['NoCredentials', 'NoPasskeyError'],
  ['NotConfigured', 'Error'],
])('Android’s “%s” is named %s', async (message, name) => {
  create.mockRejectedValue(failure({ message }));
  await expect(authenticator.create({})).rejects.toMatchObject({ name, message });
});
