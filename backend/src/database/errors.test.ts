import { expect, test } from 'vitest';
import { isDatabaseUnavailable } from './errors';

const createError = code => Object.assign(new Error('Query failed'), { code });

test.each(['ECONNREFUSED', 'EHOSTUNREACH', 'ENOTFOUND', '40P01', '57P01'])(
  'error code %s is a temporary failure that the client may retry',
  code => {
    expect(isDatabaseUnavailable(createError(code))).toBe(true);
  },
);

test('a violated constraint is not a temporary failure', () => {
  expect(isDatabaseUnavailable(createError('23514'))).toBe(false);
});
