import {
  formatCents,
  parseAmountToCents,
  stripCurrencySymbol,
} from '@/utils/money';

import { getLanguage } from './i18n';

export function formatMoney(cents: number): string {
  return formatCents(cents, getLanguage());
}

/** Returns the text of an amount field, which has no currency symbol. */
export function formatAmountInput(cents: number): string {
  return stripCurrencySymbol(formatMoney(cents));
}

/** Returns `text` in the standard format, or unchanged if it is not an amount. */
export function normalizeAmountInput(text: string): string {
  const cents = parseAmountToCents(text, getLanguage());

  return cents === null ? text : formatAmountInput(cents);
}

/** Returns 0 for invalid `text`, which the field's schema reports. */
export function toCents(text: string): number {
  return parseAmountToCents(text, getLanguage()) ?? 0;
}
