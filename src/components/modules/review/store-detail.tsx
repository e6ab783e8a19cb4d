import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeStore,
  STORE_STATUS_TONES,
} from '@/components/modules/stores/store-text';
import { Pill } from '@/components/ui/pill';
import type { Schemas } from '@/services/api/types';
import type { StoreStatus } from '@/services/stores/types';
import { formatTaxId, getTaxIdType } from '@/utils/tax-id';

import { DecisionButton } from './decision-button';
import { ReviewDetail } from './review-detail';
import { ReviewFact } from './review-fact';
import { ReviewFiles } from './review-files';

const LOGO_HEIGHT = 220;

const DECISIONS_BY_STATUS: Record<StoreStatus, Schemas['StoreDecision'][]> = {
  pending: ['reject', 'approve'],
  approved: ['suspend'],
  suspended: ['approve'],
  rejected: [],
};

export function StoreDetail({
  item,
}: {
  item: Schemas['ReviewedStore'];
}): ReactElement {
  const { t } = useTranslation();
  const { store, status, statusReason, submittedAt, logoUrl } = item;
  const { owner } = store;

  const actions = DECISIONS_BY_STATUS[status].map((decision) => {
    const key = `storeReview.decisions.${decision}` as const;

    return (
      <DecisionButton
        key={decision}
        requiresReason={decision !== 'approve'}
        variant={decision === 'approve' ? 'primary' : 'dangerSecondary'}
        label={t(`${key}.label`)}
        title={t(`${key}.title`, { name: store.name })}
        description={t(`${key}.description`)}
        confirmLabel={t(`${key}.confirm`)}
        successMessage={t(`${key}.done`)}
        decide={(api, reason) =>
          api.POST('/review/stores/{storeId}/decision', {
            params: { path: { storeId: store.id } },
            body: { decision, reason, submittedAt },
          })
        }
      />
    );
  });

  return (
    <ReviewDetail
      user={owner}
      title={store.name}
      subtitle={describeStore(store)}
      status={
        <Pill
          tone={STORE_STATUS_TONES[status]}
          label={t(`storeReview.status.${status}`)}
        />
      }
      actions={actions}
    >
      {statusReason !== null && (
        <ReviewFact label={t('storeReview.reason')} value={statusReason} />
      )}
      <ReviewFact
        label={getTaxIdType(store.taxId)}
        value={formatTaxId(store.taxId)}
        note={t('storeReview.taxIdNote')}
      />
      <ReviewFact
        label={t('storeReview.owner')}
        value={`${owner.displayName} · @${owner.username}`}
        note={t(
          owner.isVerified
            ? 'storeReview.ownerVerified'
            : 'storeReview.ownerUnverified',
        )}
      />
      <ReviewFiles
        height={LOGO_HEIGHT}
        files={[{ label: t('storeReview.logo'), url: logoUrl }]}
      />
    </ReviewDetail>
  );
}
