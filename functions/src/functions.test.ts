import { BUILT_IN_CATEGORIES } from '@/domain/ledger/categories';

import { CATEGORY_NAMES } from './categories';
import { normalizeEmailAddress } from './emailAddress';
import { computeKeyedHash } from './keyedHash';
import { mailCode } from './mail';
import { getCallerAddress } from './requests';
import { getSuggestion } from './suggestions';

const mockCreateTransport = jest.fn(() => ({ sendMail: async () => undefined }));
jest.mock('nodemailer', () => ({ createTransport: (options) => mockCreateTransport(options) }));
jest.mock('./entitlements', () => ({ hasPaidPlan: async () => true }));

test('the model is offered the app’s built-in categories, except the two LLC charges', () => {
  const categories = BUILT_IN_CATEGORIES.filter(({ id }) => !id.startsWith('llc'));

  expect(Object.entries(CATEGORY_NAMES)).toEqual(categories.map(({ id, name }) => [id, name]));
});

test.each([
  [" Maya.O'Neil@Example.com ", "maya.o'neil@example.com"],
  ['maya+tax@mail.example.co.uk', 'maya+tax@mail.example.co.uk'],
  ['maya@example', null],
  ['a@example.com,b@example.com', null],
  ['Maya <maya@example.com>', null],
  ['maya@example.com\nBcc: b@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
  [42, null],
])('the address %j normalizes to %j', (value, expectedAddress) => {
  expect(normalizeEmailAddress(value)).toBe(expectedAddress);
});

test('a keyed hash depends on its key and its purpose', () => {
  const hashes = [
    computeKeyedHash('first', 'address', 'x'),
    computeKeyedHash('second', 'address', 'x'),
    computeKeyedHash('first', 'caller', 'x'),
  ];

  expect(new Set(hashes).size).toBe(3);
});

test('an empty key is an error, not an unkeyed hash', () => {
  expect(() => computeKeyedHash('', 'address', 'x')).toThrow('HASH_KEY is empty');
});

test('the caller’s address is the last X-Forwarded-For entry, which the caller cannot set', () => {
  const request = { headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' }, socket: {} };

  expect(getCallerAddress(request)).toBe('203.0.113.7');
});

test.each([
  ['smtp.example.com', 587, { secure: false, requireTLS: true }],
  ['smtp.example.com', 465, { secure: true, requireTLS: true }],
  ['127.0.0.1', 2525, { secure: false, requireTLS: false }],
])('mail to %s:%i uses %j', async (host, port, expectedOptions) => {
  await mailCode(
    { host, port, user: 'user', password: 'password', from: 'a@example.com' },
    'b@example.com',
    '123456',
  );

  expect(mockCreateTransport).toHaveBeenLastCalledWith(expect.objectContaining(expectedOptions));
});

test('without a model URL, a suggestion is unavailable', async () => {
  await expect(getSuggestion('uid', { description: 'Udemy', amountCents: 1 })).rejects.toMatchObject({
    code: 'unavailable',
    message: 'SUGGESTION_URL or SUGGESTION_MODEL is not set',
  });
});
