import {
  findCardNumberError,
  formatCardExpiry,
  formatCardNumber,
  getCardBrand,
  isCardExpired,
  parseCardExpiry,
} from './card';

it.each([
  ['4011780000000006', 'Elo'],
  ['4242 4242 4242 4242', 'Visa'],
  ['5555-5555-5555-4444', 'Mastercard'],
])('identifies %s as %s', (number, expectedBrand) => {
  expect(getCardBrand(number)).toBe(expectedBrand);
});

it.each([
  ['4242.4242.4242.4242', undefined],
  ['4242 4242 4242 4241', 'invalid'],
  ['4242 4242', 'invalid'],
  ['6200 0000 0000 0005', 'unsupported'],
])('finds in %s the error %s', (number, expectedError) => {
  expect(findCardNumberError(number)).toBe(expectedError);
});

it.each([
  ['42424', '4242 4'],
  ['4242 ', '4242'],
  ['378282246310005', '3782 822463 10005'],
])('formats the number "%s" as "%s"', (text, expectedText) => {
  expect(formatCardNumber(text)).toBe(expectedText);
});

it.each(['0329', '329', '3/29', '03/2029', '03 / 29', '03-29', '032029'])(
  'reads the expiry "%s" as March 2029',
  (text) => {
    expect(parseCardExpiry(formatCardExpiry(text))).toEqual({
      month: 3,
      year: 2029,
    });
  },
);

it.each(['13/29', '00/29', '03/2', ''])('rejects the expiry "%s"', (text) => {
  expect(parseCardExpiry(formatCardExpiry(text))).toBeNull();
});

it.each([
  [new Date(2029, 11, 31, 23, 59), false],
  [new Date(2030, 0, 1), true],
])('treats December 2029 on %s as expired: %s', (now, expectedResult) => {
  expect(isCardExpired({ month: 12, year: 2029 }, now)).toBe(expectedResult);
});
