import { string, type StringSchema } from 'yup';

import { formatAmountInput, formatMoney } from '@/i18n/format-money';
import { getLanguage, i18n } from '@/i18n/i18n';
import { MAX_AMOUNT_CENTS, parseAmount } from '@/utils/money';

const EXAMPLE_CENTS = 2550;

interface AmountRange {
  minCents?: number;
  maxCents?: number;
}

/** Returns the user text that says why `text` is not an amount within the range. */
export function findAmountError(
  text: string,
  { minCents = 1, maxCents = MAX_AMOUNT_CENTS }: AmountRange = {},
): string | undefined {
  const amount = parseAmount(text, getLanguage());

  if (text.trim() === '') {
    return i18n.t('amount.required');
  }
  if (typeof amount !== 'number') {
    const example = formatAmountInput(EXAMPLE_CENTS);

    return i18n.t(`amount.${amount}`, { example });
  }
  if (amount < minCents) {
    return i18n.t('amount.tooSmall', { amount: formatMoney(minCents) });
  }

  return amount > maxCents
    ? i18n.t('amount.tooLarge', { amount: formatMoney(maxCents) })
    : undefined;
}

export function createAmountSchema(range?: AmountRange): StringSchema {
  return string().test((text = '', { createError }) => {
    const message = findAmountError(text, range);

    return message === undefined || createError({ message });
  });
}
