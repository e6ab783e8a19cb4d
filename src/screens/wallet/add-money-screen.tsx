import type { ReactElement } from 'react';

import { GatewayOperationForm } from '@/components/modules/wallet/gateway-operation-form';
import type { ScreenProps } from '@/navigation/routes';

export function AddMoneyScreen({
  route: { params },
}: ScreenProps<'AddMoney'>): ReactElement {
  return (
    <GatewayOperationForm
      operation="topup"
      initialCents={params?.amountCents}
    />
  );
}
