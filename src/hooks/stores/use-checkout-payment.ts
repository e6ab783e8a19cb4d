import { useState } from 'react';

import {
  type PaymentMethodChoice,
  usePaymentMethodChoice,
} from '@/hooks/wallet/use-payment-method-choice';

export interface CheckoutPayment {
  /** Its `selectedMethod` is undefined while the wallet balance is selected. */
  cardChoice: PaymentMethodChoice;
  selectWallet: () => void;
}

/** The wallet balance is selected until the buyer chooses or adds a card. */
export function useCheckoutPayment(): CheckoutPayment {
  const choice = usePaymentMethodChoice(['card']);
  const [isCardSelected, setIsCardSelected] = useState(false);

  return {
    cardChoice: {
      ...choice,
      selectedMethod: isCardSelected ? choice.selectedMethod : undefined,
      selectMethod(id) {
        setIsCardSelected(true);
        choice.selectMethod(id);
      },
      addMethod(type) {
        setIsCardSelected(true);
        choice.addMethod(type);
      },
    },
    selectWallet: () => setIsCardSelected(false),
  };
}
