import { mapValues } from 'es-toolkit';
import { object, string, type StringSchema } from 'yup';

import { i18n } from '@/i18n/i18n';
import type { DeliveryAddress } from '@/services/stores/types';

import { createTextSchema } from './text';

const MAX_LINE_LENGTH = 120;
const MAX_NUMBER_LENGTH = 20;
const STATE_CODES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(
    ' ',
  );

export type DeliveryAddressValues = Record<keyof DeliveryAddress, string>;

function stripPostalCode(text: string): string {
  return text.replace(/[\s.-]/g, '');
}

function createRequiredSchema(maxLength: number): StringSchema {
  return createTextSchema(maxLength).required(() =>
    i18n.t('stores.validation.required'),
  );
}

export const deliveryAddressSchema = object({
  postalCode: string().test({
    message: () => i18n.t('stores.validation.postalCode'),
    test: (text = '') => /^\d{8}$/.test(stripPostalCode(text)),
  }),
  street: createRequiredSchema(MAX_LINE_LENGTH),
  number: createRequiredSchema(MAX_NUMBER_LENGTH),
  complement: createTextSchema(MAX_LINE_LENGTH),
  district: createRequiredSchema(MAX_LINE_LENGTH),
  city: createRequiredSchema(MAX_LINE_LENGTH),
  state: string().test({
    message: () => i18n.t('stores.validation.state'),
    test: (text = '') => STATE_CODES.includes(text.trim().toUpperCase()),
  }),
});

export function toDeliveryAddress(
  values: DeliveryAddressValues,
): DeliveryAddress {
  const address = mapValues(values, (text) => text.trim());

  return {
    ...address,
    postalCode: stripPostalCode(address.postalCode),
    complement: address.complement || null,
    state: address.state.toUpperCase(),
  };
}
