import { getDialUrl, getSpokenPhone, getTextUrl } from './phone';

test.each([
  ['919-555-0100', 'tel:+19195550100'],
  ['(919) 555-0100', 'tel:+19195550100'],
  ['1-800-555-0100', 'tel:+18005550100'],
  ['919-555-0100 ext. 212', 'tel:+19195550100'],
  ['919-555-0100 Local 212', 'tel:+19195550100'],
  ['211', 'tel:211'],
])('getDialUrl converts %s to %s', (phone, expected) => {
  expect(getDialUrl(phone)).toBe(expected);
});

test('getTextUrl adds no country code to a short code', () => {
  expect(getTextUrl('838255')).toBe('sms:838255');
});

test('getSpokenPhone separates every digit', () => {
  expect(getSpokenPhone('919-555-0100')).toBe('9 1 9, 5 5 5, 0 1 0 0');
});
