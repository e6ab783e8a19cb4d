type Locale = 'en' | 'pt-BR';

export type AmountError = 'malformed' | 'too_many_decimals';

export const CURRENCY_SYMBOL = 'R$';
export const MAX_AMOUNT_CENTS = 100_000_000;

const CENT_DIGIT_COUNT = 2;

const FORMATS = {
  en: { prefix: CURRENCY_SYMBOL, group: ',', decimal: '.' },
  'pt-BR': { prefix: `${CURRENCY_SYMBOL}\u00A0`, group: '.', decimal: ',' },
};

/** `1234,56`, `1234` or `.5`. */
const UNGROUPED_PATTERN = /^(?<reais>\d*)(?:[.,](?<fraction>\d*))?$/;
/** `1.234,56`, `1,234` or `1 234`. The decimal separator differs from the group separator. */
const GROUPED_PATTERN =
  /^(?<reais>[1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](?<fraction>\d*))?$/;
/** `1.000` or `1,000`: a thousand, or one with three decimals. */
const AMBIGUOUS_PATTERN = /^\d{1,3}[.,]\d{3}$/;

export function getCurrencyPrefix(locale: Locale): string {
  return FORMATS[locale].prefix;
}

export function stripCurrencySymbol(text: string): string {
  return text.replace(/^\s*R\$\s*/i, '');
}

function matchAmount(text: string, locale: Locale): RegExpExecArray | null {
  const hasThreeDecimals =
    AMBIGUOUS_PATTERN.test(text) && text.includes(FORMATS[locale].decimal);
  const groupedMatch = hasThreeDecimals ? null : GROUPED_PATTERN.exec(text);

  return groupedMatch ?? UNGROUPED_PATTERN.exec(text);
}

/** Returns the amount of `text` in cents, or the reason why `text` is not an amount. */
export function parseAmount(
  text: string,
  locale: Locale,
): number | AmountError {
  const match = matchAmount(stripCurrencySymbol(text).trim(), locale);
  const { reais = '', fraction = '' } = match?.groups ?? {};

  if (reais === '' && fraction === '') {
    return 'malformed';
  }
  if (fraction.length > CENT_DIGIT_COUNT) {
    return 'too_many_decimals';
  }

  const cents = Number(
    reais.replace(/\D/g, '') + fraction.padEnd(CENT_DIGIT_COUNT, '0'),
  );

  return Number.isSafeInteger(cents) ? cents : 'malformed';
}

/** Accepts either decimal separator. `locale` decides only `1.000` and `1,000`. */
export function parseAmountToCents(
  text: string,
  locale: Locale,
): number | null {
  const amount = parseAmount(text, locale);

  return typeof amount === 'number' ? amount : null;
}

/** Formats non-negative `cents` as `R$1,284.50` or `R$ 1.284,50`. */
export function formatCents(cents: number, locale: Locale): string {
  const { prefix, group, decimal } = FORMATS[locale];
  const digits = String(cents).padStart(CENT_DIGIT_COUNT + 1, '0');
  const reais = digits
    .slice(0, -CENT_DIGIT_COUNT)
    .replace(/\B(?=(\d{3})+$)/g, group);

  return prefix + reais + decimal + digits.slice(-CENT_DIGIT_COUNT);
}
