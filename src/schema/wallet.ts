import { object } from 'yup';

import { createAmountSchema } from './amount';
import { createTextSchema } from './text';

/** Not counting the creator. */
export const MAX_SPLIT_PARTICIPANT_COUNT = 49;
export const MAX_TOPUP_CENTS = 2_000_000;

const MAX_NOTE_LENGTH = 140;
const MAX_SPLIT_TITLE_LENGTH = 60;

export const transferSchema = object({
  amount: createAmountSchema(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export const gatewayOperationSchemas = {
  topup: object({ amount: createAmountSchema({ maxCents: MAX_TOPUP_CENTS }) }),
  withdrawal: object({ amount: createAmountSchema() }),
};

export const splitBillSchema = object({
  total: createAmountSchema(),
  title: createTextSchema(MAX_SPLIT_TITLE_LENGTH),
});
