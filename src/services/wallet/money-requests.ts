import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import type { paths } from '@/services/api/generated/schema';

import type { IdempotentResponse } from './idempotent-requests';
import type { SplitBill, Transaction } from './types';

// A fingerprint leaves out what a user may enter differently on a second attempt, such as the
// note. If the first attempt was applied, the server then answers `idempotency_conflict`.

type MoneyPath = '/wallet/transfers' | '/wallet/topups' | '/split-bills';
type RequestFields<Path extends MoneyPath> = Omit<
  paths[Path]['post']['requestBody']['content']['application/json'],
  'idempotencyKey' | 'id'
>;

/** A transaction between the wallet and a payment method. */
export type GatewayOperation = 'topup' | 'withdrawal';

export type TransactionResponse = IdempotentResponse<Transaction>;

export function sendTransfer(
  { api, wallet }: AccountServices,
  fields: RequestFields<'/wallet/transfers'>,
): Promise<TransactionResponse> {
  return wallet.sendIdempotentRequest(
    ['transfer', fields.recipientId, fields.amountCents],
    (idempotencyKey) =>
      unwrapResponse(
        api.POST('/wallet/transfers', { body: { ...fields, idempotencyKey } }),
      ),
  );
}

export function sendGatewayOperation(
  { api, wallet }: AccountServices,
  operation: GatewayOperation,
  fields: RequestFields<'/wallet/topups'>,
): Promise<TransactionResponse> {
  const path = operation === 'topup' ? '/wallet/topups' : '/wallet/withdrawals';

  return wallet.sendIdempotentRequest(
    [operation, fields.amountCents],
    (idempotencyKey) =>
      unwrapResponse(api.POST(path, { body: { ...fields, idempotencyKey } })),
  );
}

export function createSplitBill(
  { api, wallet }: AccountServices,
  fields: RequestFields<'/split-bills'>,
): Promise<IdempotentResponse<SplitBill>> {
  return wallet.sendIdempotentRequest(
    ['split_bill', fields.totalCents, [...fields.participantIds].sort()],
    (id) =>
      unwrapResponse(api.POST('/split-bills', { body: { ...fields, id } })),
  );
}

export function paySplitShare(
  { api, wallet }: AccountServices,
  splitBillId: string,
): Promise<TransactionResponse> {
  return wallet.sendIdempotentRequest(
    ['split_payment', splitBillId],
    (idempotencyKey) =>
      unwrapResponse(
        api.POST('/split-bills/{splitBillId}/pay', {
          params: { path: { splitBillId } },
          body: { idempotencyKey },
        }),
      ),
  );
}
