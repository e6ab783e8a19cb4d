import cardValidator from 'card-validator';

import { getDigits } from './get-digits';

const SUPPORTED_BRANDS = [
  'american-express',
  'diners-club',
  'discover',
  'elo',
  'hipercard',
  'jcb',
  'mastercard',
  'visa',
];
const DEFAULT_GAPS = [4, 8, 12];
const DEFAULT_SECURITY_CODE_LENGTH = 3;
const EXPIRY_PATTERN = /^(0?[1-9]|1[0-2])\/(?:20)?(\d\d)$/;
const CENTURY_START_YEAR = 2000;

export interface CardExpiry {
  month: number;
  year: number;
}

/** Returns the brand's name once the digits of `number` identify it. */
export function getCardBrand(number: string): string | undefined {
  return cardValidator.number(getDigits(number)).card?.niceType;
}

export function findCardNumberError(
  number: string,
): 'invalid' | 'unsupported' | undefined {
  const { card, isValid } = cardValidator.number(getDigits(number));

  if (!card || !isValid) {
    return 'invalid';
  }

  return SUPPORTED_BRANDS.includes(card.type) ? undefined : 'unsupported';
}

export function getSecurityCodeLength(number: string): number {
  const { card } = cardValidator.number(getDigits(number));

  return card?.code.size ?? DEFAULT_SECURITY_CODE_LENGTH;
}

/** Groups the digits of `text` as they are printed on the card. */
export function formatCardNumber(text: string): string {
  const digits = getDigits(text);
  const gaps = cardValidator.number(digits).card?.gaps ?? DEFAULT_GAPS;

  return [...digits]
    .map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit))
    .join('');
}

/** Puts a slash after the month, which a numeric keypad cannot type. */
export function formatCardExpiry(text: string): string {
  return text
    .trim()
    .replace(/\D+/g, '/')
    .replace(/^([01]\d|[2-9])(\d)/, '$1/$2');
}

/** Reads the output of `formatCardExpiry`. */
export function parseCardExpiry(text: string): CardExpiry | null {
  const match = EXPIRY_PATTERN.exec(text);

  return (
    match && {
      month: Number(match[1]),
      year: CENTURY_START_YEAR + Number(match[2]),
    }
  );
}

/** A card is valid through the last day of its month. */
export function isCardExpired({ month, year }: CardExpiry, now: Date): boolean {
  // The month index of a `Date` starts at 0, so this is the first day of the next month.
  return now >= new Date(year, month);
}
