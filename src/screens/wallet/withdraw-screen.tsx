import type { ReactElement } from 'react';

import { GatewayOperationForm } from '@/components/modules/wallet/gateway-operation-form';
import type { ScreenProps } from '@/navigation/routes';

export function WithdrawScreen({
  route: { params },
}: ScreenProps<'Withdraw'>): ReactElement {
  return (
    <GatewayOperationForm
      operation="withdrawal"
      initialCents={params?.amountCents}
    />
  );
}
