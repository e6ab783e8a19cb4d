import { formatPhoneNumber, normalizePhoneNumber } from './phone-number';

describe('normalizePhoneNumber', () => {
  it.each([
    '(11) 98765-4321',
    '011 98765-4321',
    '+55 11 98765 4321',
    '5511987654321',
    ' 11987654321 ',
    '0 21 11 98765-4321',
    '+55 (011) 98765-4321',
    '\u202A+55\u00A011\u00A098765\u20114321\u202C',
  ])('reads %j as a São Paulo mobile number', (text) => {
    expect(normalizePhoneNumber(text)).toBe('+5511987654321');
  });

  it('reads a leading 55 as the area code when no other follows', () => {
    expect(normalizePhoneNumber('(55) 98765-4321')).toBe('+5555987654321');
  });

  it('keeps the country of an international number', () => {
    expect(normalizePhoneNumber('+351 912 345 678')).toBe('+351912345678');
  });

  it.each(['', 'ana', '98765-4321', '(00) 98765-4321', '11987654321@mail.com'])(
    'rejects %j',
    (text) => {
      expect(normalizePhoneNumber(text)).toBeNull();
    },
  );
});

describe('formatPhoneNumber', () => {
  it('hyphenates a Brazilian mobile number', () => {
    expect(formatPhoneNumber('+5511912345678')).toBe('+55 11 91234-5678');
  });

  it('uses the international format for another country', () => {
    expect(formatPhoneNumber('+351912345678')).toBe('+351 912 345 678');
  });
});
