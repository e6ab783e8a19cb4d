import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { persistedQueryOptions } from '@/services/query/query-persistence';
import type { PaymentMethod } from '@/services/wallet/types';
import { walletQueryKeys } from '@/services/wallet/wallet-queries';

/** The default method is first. */
export function usePaymentMethods(): UseQueryResult<PaymentMethod[]> {
  const { api } = useAccount();

  return useQuery({
    ...persistedQueryOptions,
    queryKey: walletQueryKeys.paymentMethods,
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/wallet/payment-methods', { signal })),
  });
}

export function useBanks(): UseQueryResult<Schemas['Bank'][]> {
  const { api } = useAccount();

  return useQuery({
    queryKey: ['banks'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/wallet/banks', { signal })),
    staleTime: Infinity,
  });
}

/** The mutation's variable is the id of the method. */
export function usePaymentMethodAction(
  action: 'makeDefault' | 'remove',
): UseMutationResult<PaymentMethod[], Error, string> {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn(paymentMethodId) {
      const request = { params: { path: { paymentMethodId } } };

      return unwrapResponse(
        action === 'remove'
          ? api.DELETE('/wallet/payment-methods/{paymentMethodId}', request)
          : api.PUT(
              '/wallet/payment-methods/{paymentMethodId}/default',
              request,
            ),
      );
    },
    onSuccess: (methods) =>
      queryClient.setQueryData(walletQueryKeys.paymentMethods, methods),
  });
}
