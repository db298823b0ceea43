import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { expect, test } from 'vitest';

import { requestFor } from '../../test/speaker';

const CLI = fileURLToPath(new URL('../../parse.mjs', import.meta.url));

test('each line of a file saved on Windows gets its answer, and a bad one its error', () => {
  const requests = [requestFor('buy milk'), requestFor('buy milk', { currency: 'XYZ' }), requestFor('call Sam')];
  const input = `\uFEFF${requests.map((request) => JSON.stringify(request)).join('\r\n\r\n')}`;
  const { stdout, status } = spawnSync(process.execPath, [CLI], { input, encoding: 'utf8' });
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    [{ fields: { title: 'Buy milk' } }],
    { error: expect.stringContaining('currency') },
    [{ fields: { title: 'Call Sam' } }],
  ]);
  expect(status).toBe(1);
});
