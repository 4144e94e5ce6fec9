import * as fc from 'fast-check';

import { parseCaptureLink } from './captureLink';

test.each(['voice', 'scan', 'trip', 'expense', 'income'])('capture/%s names its action', (action) => {
  expect(parseCaptureLink(`milepenny://capture/${action}`)).toEqual({ action });
});

test.each([
  'MILEPENNY://Capture/Trip',
  'milepenny://capture/trip/',
  'milepenny:///capture/trip',
  'milepenny://capture/trip#top',
])('case, extra slashes and a fragment are ignored in %s', (url) => {
  expect(parseCaptureLink(url)).toEqual({ action: 'trip' });
});

test('a form link ignores its parameters, so it cannot fill in or edit an entry', () => {
  expect(parseCaptureLink('milepenny://capture/expense?id=expense-1&amount=5&text=%')).toEqual({
    action: 'expense',
  });
});

test.each([
  ['text=Starbucks%206.45', 'Starbucks 6.45'],
  ['text=Starbucks+6.45', 'Starbucks 6.45'],
  ['text=AT%26T%20%2480%20%2B%20tax', 'AT&T $80 + tax'],
  ['text=Caf%C3%A9%204', 'Café 4'],
  ['text=100%2525', '100%25'],
  ['text=a=b?c', 'a=b?c'],
  ['context=x&text=first&text=second', 'first'],
  ['text=%20Shell%2040%0A', 'Shell 40'],
])('the voice query %s has the text %p', (query, text) => {
  expect(parseCaptureLink(`milepenny://capture/voice?${query}`)).toEqual({ action: 'voice', text });
});

test.each(['text=', 'text=%20', 'text', 'other=1'])('the voice query %s has no text', (query) => {
  expect(parseCaptureLink(`milepenny://capture/voice?${query}`)).toStrictEqual({ action: 'voice' });
});

test.each([
  'milepenny://capture',
  'milepenny://capture/',
  'milepenny://capture/confirm',
  'milepenny://capture/constructor',
  'milepenny://capture/voice/extra',
  'milepenny://voice',
  'milepenny://capture/voice?text=%E0%A4%A',
])('%s is malformed', (url) => {
  expect(parseCaptureLink(url)).toBe('malformed');
});

test.each([
  '',
  'milepenny://',
  'https://example.com/capture/voice',
  'exp+milepenny://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
])('%p names no screen', (url) => {
  expect(parseCaptureLink(url)).toBeNull();
});

test('any encoded text is decoded to itself, trimmed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const link = parseCaptureLink(`milepenny://capture/voice?text=${encodeURIComponent(text)}`);
      expect(link).toEqual({ action: 'voice', text: text.trim() || undefined });
    }),
  );
});

test('no URL makes the parser throw', () => {
  const prefixes = fc.constantFrom('', 'milepenny://', 'milepenny://capture/voice?text=%');
  fc.assert(
    fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, suffix) => {
      expect(() => parseCaptureLink(prefix + suffix)).not.toThrow();
    }),
  );
});
