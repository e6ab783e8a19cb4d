import { array, mixed, object, string, type StringSchema } from 'yup';

import { MAX_DISCOUNT_PERCENT } from '@/config/stores';
import { i18n } from '@/i18n/i18n';
import { isValidTaxId } from '@/utils/tax-id';

import { createAmountSchema } from './amount';
import { createTextSchema } from './text';

const MIN_STORE_NAME_LENGTH = 2;
const MAX_STORE_NAME_LENGTH = 60;
const MAX_TITLE_LENGTH = 80;
const MAX_DESCRIPTION_LENGTH = 2000;
const MAX_REASON_LENGTH = 500;
const MAX_STOCK = 1_000_000;

/** Digits, with optional thousands separators. */
const INTEGER_PATTERN = /^(\d+|\d{1,3}([.,]\d{3})+)$/;

/** Returns NaN unless `text` is a whole number. A percent sign and spaces are ignored. */
export function parseInteger(text: string): number {
  const compactText = text.replace(/[\s%]/g, '');

  return INTEGER_PATTERN.test(compactText)
    ? Number(compactText.replace(/\D/g, ''))
    : NaN;
}

function createIntegerSchema(max: number): StringSchema {
  return string().test({
    message: () => i18n.t('stores.validation.integer', { max }),
    test: (text = '') => parseInteger(text) <= max,
  });
}

export const storeSchema = object({
  logo: mixed().required(() => i18n.t('stores.validation.logo')),
  category: string().required(() => i18n.t('stores.validation.category')),
  name: createTextSchema(MAX_STORE_NAME_LENGTH).test({
    message: () => i18n.t('stores.validation.name'),
    test: (name = '') => name.length >= MIN_STORE_NAME_LENGTH,
  }),
  taxId: string().test({
    message: () => i18n.t('stores.validation.taxId'),
    test: (taxId = '') => isValidTaxId(taxId),
  }),
});

export const storeSettingsSchema = object({
  discountPercent: createIntegerSchema(MAX_DISCOUNT_PERCENT),
});

export const productSchema = object({
  photos: array().min(1, () => i18n.t('stores.validation.photos')),
  title: createTextSchema(MAX_TITLE_LENGTH).required(() =>
    i18n.t('stores.validation.title'),
  ),
  price: createAmountSchema(),
  stock: createIntegerSchema(MAX_STOCK),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

export const orderReasonSchema = object({
  reason: createTextSchema(MAX_REASON_LENGTH).required(() =>
    i18n.t('stores.validation.reason'),
  ),
});
