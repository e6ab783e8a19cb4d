import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { PaymentMethod, PaymentMethodType } from '@/services/wallet/types';

import { usePaymentMethods } from './use-payment-methods';

export const ADD_METHOD_ROUTES = {
  card: 'AddCard',
  bank_account: 'AddBankAccount',
} as const;

export interface PaymentMethodChoice {
  query: UseQueryResult<PaymentMethod[]>;
  types: PaymentMethodType[];
  methods: PaymentMethod[];
  /** The method that the user chose or added last, or else the default. */
  selectedMethod: PaymentMethod | undefined;
  selectMethod: (id: string) => void;
  addMethod: (type: PaymentMethodType) => void;
}

export function usePaymentMethodChoice(
  types: PaymentMethodType[],
): PaymentMethodChoice {
  const navigation = useAppNavigation();
  const query = usePaymentMethods();
  const [chosenId, setChosenId] = useState<string>();
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();

  const methods = query.data?.filter(({ type }) => types.includes(type)) ?? [];
  const addedMethod =
    idsBeforeAdding && methods.find(({ id }) => !idsBeforeAdding.includes(id));
  const selectedMethod =
    addedMethod ?? methods.find(({ id }) => id === chosenId) ?? methods[0];

  return {
    query,
    types,
    methods,
    selectedMethod,
    selectMethod(id) {
      setChosenId(id);
      setIdsBeforeAdding(undefined);
    },
    addMethod(type) {
      setChosenId(selectedMethod?.id);
      setIdsBeforeAdding(methods.map(({ id }) => id));
      navigation.navigate(ADD_METHOD_ROUTES[type]);
    },
  };
}
