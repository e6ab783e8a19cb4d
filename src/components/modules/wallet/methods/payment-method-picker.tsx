import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/components/common/query-state';
import { OptionRow } from '@/components/ui/option-row';
import { Skeleton } from '@/components/ui/skeleton';
import { radii } from '@/config/theme';
import type { PaymentMethodChoice } from '@/hooks/wallet/use-payment-method-choice';

import { AddMethodRows } from './add-method-rows';
import { getPaymentMethodName, METHOD_ICONS } from './payment-method-text';

export function PaymentMethodPicker({
  choice,
}: {
  choice: PaymentMethodChoice;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryState
      query={choice.query}
      skeleton={<Skeleton height={64} radius={radii.card} />}
    >
      {() => (
        <View>
          {choice.methods.map((method) => (
            <OptionRow
              key={method.id}
              icon={METHOD_ICONS[method.type]}
              title={getPaymentMethodName(method)}
              description={t(
                `paymentMethods.${method.type}.${method.isDefault ? 'default' : 'kind'}`,
              )}
              selected={method.id === choice.selectedMethod?.id}
              onPress={() => choice.selectMethod(method.id)}
            />
          ))}
          <AddMethodRows types={choice.types} onAdd={choice.addMethod} />
        </View>
      )}
    </QueryState>
  );
}
