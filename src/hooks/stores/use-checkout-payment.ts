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
  const [isCardChosen, setIsCardChosen] = useState(false);
  const [cardCountBeforeAdding, setCardCountBeforeAdding] = useState(Infinity);
  const isCardSelected =
    isCardChosen || choice.methods.length > cardCountBeforeAdding;

  return {
    cardChoice: {
      ...choice,
      selectedMethod: isCardSelected ? choice.selectedMethod : undefined,
      selectMethod(id) {
        setIsCardChosen(true);
        choice.selectMethod(id);
      },
      addMethod(type) {
        setIsCardChosen(isCardSelected);
        setCardCountBeforeAdding(choice.methods.length);
        choice.addMethod(type);
      },
    },
    selectWallet() {
      setIsCardChosen(false);
      setCardCountBeforeAdding(Infinity);
    },
  };
}
