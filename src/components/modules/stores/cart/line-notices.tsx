import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { formatMoney } from '@/i18n/format-money';
import type { CartLine } from '@/services/stores/cart-lines';

/** Points out what has changed since `line` was added to the cart. */
export function LineNotices({ line }: { line: CartLine }): ReactElement {
  const { t } = useTranslation();
  const { stockIssue, previousPriceCents } = line;

  return (
    <>
      {stockIssue && (
        <Text variant="small" weight="bold" color="danger">
          {t(`checkout.stockIssues.${stockIssue}`, { stock: line.maxQuantity })}
        </Text>
      )}
      {previousPriceCents !== null && (
        <Text
          variant="small"
          weight="bold"
          color={
            line.unitPriceCents > previousPriceCents ? 'warning' : 'success'
          }
        >
          {t('checkout.cart.priceChanged', {
            amount: formatMoney(previousPriceCents),
          })}
        </Text>
      )}
    </>
  );
}
