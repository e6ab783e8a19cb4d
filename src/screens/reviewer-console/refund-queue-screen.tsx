import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButton } from '@/components/modules/review/decision-button';
import { ReviewDetail } from '@/components/modules/review/review-detail';
import { ReviewFact } from '@/components/modules/review/review-fact';
import { ReviewQueue } from '@/components/modules/review/review-queue';
import { DetailList } from '@/components/modules/wallet/detail-list';
import { useReviewQueue } from '@/hooks/review/use-review-queries';
import { formatDateTime } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import type { Schemas } from '@/services/api/types';

const DECISIONS = ['deny', 'approve'] as const;

export function RefundQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReviewQueue('refunds', (api, cursor, signal) =>
    api.GET('/review/refund-requests', {
      params: { query: { cursor } },
      signal,
    }),
  );

  return (
    <ReviewQueue
      query={query}
      getRow={({ id, buyer, refundRequest, createdAt }) => ({
        id,
        user: buyer,
        waitingSince: refundRequest?.createdAt ?? createdAt,
      })}
      renderDetail={(order) => <RefundDetail order={order} />}
      emptyDescription={t('storeReview.refund.empty')}
    />
  );
}

function RefundDetail({
  order,
}: {
  order: Schemas['OrderDetails'];
}): ReactElement {
  const { t } = useTranslation();
  const { buyer, store, refundRequest, paidAt, shippedAt, deliveredAt } = order;
  const amount = formatMoney(order.totalCents);
  const values = { amount, name: buyer.displayName, storeName: store.name };

  const actions = DECISIONS.map((decision) => {
    const key = `storeReview.refund.decisions.${decision}` as const;

    return (
      <DecisionButton
        key={decision}
        requiresReason
        variant={decision === 'approve' ? 'primary' : 'dangerSecondary'}
        label={t(`${key}.label`)}
        title={t(`${key}.title`, values)}
        description={t(`${key}.description`, values)}
        confirmLabel={t(`${key}.confirm`, values)}
        successMessage={t(`${key}.done`)}
        decide={(api, reason) =>
          api.POST('/review/refund-requests/{orderId}/decision', {
            params: { path: { orderId: order.id } },
            body: { decision, reason },
          })
        }
      />
    );
  });

  return (
    <ReviewDetail
      user={buyer}
      subtitle={[
        t('orders.number', { number: order.number }),
        store.name,
        amount,
      ].join(' · ')}
      actions={actions}
    >
      <ReviewFact
        label={t('orders.refundRequest.reason')}
        value={refundRequest?.reason ?? ''}
      />
      <ReviewFact
        label={t('orders.refundRequest.ownerResponse')}
        value={refundRequest?.ownerResponse ?? t('storeReview.refund.noAnswer')}
      />
      <DetailList
        rows={[
          {
            label: t('storeReview.refund.items'),
            value: order.items
              .map(({ quantity, title }) => `${quantity} × ${title}`)
              .join('\n'),
          },
          { label: t('checkout.total'), value: amount },
          {
            label: t('orders.steps.paid'),
            value: paidAt && formatDateTime(paidAt),
          },
          {
            label: t('orders.steps.shipped'),
            value: shippedAt && formatDateTime(shippedAt),
          },
          {
            label: t('orders.steps.delivered'),
            value: deliveredAt && formatDateTime(deliveredAt),
          },
        ]}
      />
    </ReviewDetail>
  );
}
