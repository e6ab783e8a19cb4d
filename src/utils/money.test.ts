import fc from 'fast-check';

import { formatCents, parseAmount, parseAmountToCents } from './money';

describe.each(['en', 'pt-BR'] as const)(
  'parseAmountToCents in %s',
  (locale) => {
    it.each([
      ['1,23', 123],
      ['19.99', 1999],
      ['R$ 1.234,56', 123456],
      ['1,234.56', 123456],
      ['r$\u00A050', 5000],
      [' 7 ', 700],
      ['0,5', 50],
      ['.5', 50],
      ['5,', 500],
      ['0', 0],
      ['007', 700],
      ['1 234,56', 123456],
      ['1.000.000', 100000000],
      ['1,000,000', 100000000],
      ['1.15', 115],
    ])('reads "%s" as %i cents', (text, expectedCents) => {
      expect(parseAmountToCents(text, locale)).toBe(expectedCents);
    });

    it.each([
      '',
      'R$',
      ',',
      'ten',
      '-5',
      '1e3',
      '1 2',
      '1.2.3',
      '1.234.56',
      '12,34.56',
      '1.000,000.00',
      'US$ 5',
      '9'.repeat(20),
    ])('returns null for "%s"', (text) => {
      expect(parseAmountToCents(text, locale)).toBeNull();
    });

    it.each(['0.125', '0,125', '1234,567', '1.2345', '1.234,567'])(
      'reports too many decimals in "%s"',
      (text) => {
        expect(parseAmount(text, locale)).toBe('too_many_decimals');
      },
    );

    it('reads any amount that either language formats', () => {
      fc.assert(
        fc.property(
          fc.maxSafeNat(),
          fc.constantFrom('en', 'pt-BR'),
          (cents, formatLocale) =>
            parseAmountToCents(formatCents(cents, formatLocale), locale) ===
            cents,
        ),
        { seed: 1 },
      );
    });
  },
);

it.each([
  ['1.000', 'pt-BR', 100000],
  ['1,000', 'en', 100000],
  ['1.000', 'en', 'too_many_decimals'],
  ['1,000', 'pt-BR', 'too_many_decimals'],
] as const)('reads "%s" in %s as %s', (text, locale, expectedResult) => {
  expect(parseAmount(text, locale)).toBe(expectedResult);
});

it.each([
  [128450, 'en', 'R$1,284.50'],
  [128450, 'pt-BR', 'R$\u00A01.284,50'],
  [5, 'en', 'R$0.05'],
  [100000000, 'en', 'R$1,000,000.00'],
] as const)('formats %i cents in %s as %s', (cents, locale, expectedText) => {
  expect(formatCents(cents, locale)).toBe(expectedText);
});
