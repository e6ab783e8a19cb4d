import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButton } from '@/components/modules/review/decision-button';
import { ReviewDetail } from '@/components/modules/review/review-detail';
import { ReviewFact } from '@/components/modules/review/review-fact';
import { ReviewFiles } from '@/components/modules/review/review-files';
import { ReviewQueue } from '@/components/modules/review/review-queue';
import { useReviewQueue } from '@/hooks/review/use-review-queries';
import { formatDate } from '@/i18n/format-date';
import type { ApiClient } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

/** The ID is beside the selfie, so that the faces can be compared. */
const DOCUMENT_ORDER = ['selfie', 'id', 'residence'] as const;
const SUGGESTED_REASONS = ['unreadable', 'face', 'name', 'outdated'] as const;

export function VerificationQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReviewQueue('verifications', (api, cursor, signal) =>
    api.GET('/review/verifications', { params: { query: { cursor } }, signal }),
  );

  return (
    <ReviewQueue
      query={query}
      getRow={({ id, user, submittedAt }) => ({
        id,
        user,
        waitingSince: submittedAt,
      })}
      renderDetail={(request) => <VerificationDetail request={request} />}
      emptyDescription={t('review.identity.empty')}
    />
  );
}

function VerificationDetail({
  request: { id, user, joinedAt, previousReasons },
}: {
  request: Schemas['PendingVerification'];
}): ReactElement {
  const { t } = useTranslation();
  const name = user.displayName;

  function sendDecision(
    api: ApiClient,
    body: Schemas['VerificationDecisionRequest'],
  ): Promise<unknown> {
    return api.POST('/review/verifications/{verificationId}/decision', {
      params: { path: { verificationId: id } },
      body,
    });
  }

  const actions = (
    <>
      <DecisionButton
        requiresReason
        variant="dangerSecondary"
        label={t('review.identity.reject.label')}
        title={t('review.identity.reject.title', { name })}
        description={t('review.identity.reject.description')}
        confirmLabel={t('review.identity.reject.confirm')}
        successMessage={t('review.identity.reject.done', { name })}
        suggestedReasons={SUGGESTED_REASONS.map((reason) => ({
          label: t(`review.identity.reasons.${reason}.label`),
          text: t(`review.identity.reasons.${reason}.text`),
        }))}
        decide={(api, reason) =>
          sendDecision(api, { decision: 'reject', reason })
        }
      />
      <DecisionButton
        label={t('review.identity.approve.label')}
        title={t('review.identity.approve.title', { name })}
        description={t('review.identity.approve.description')}
        confirmLabel={t('review.identity.approve.confirm')}
        successMessage={t('review.identity.approve.done', { name })}
        decide={(api) => sendDecision(api, { decision: 'approve' })}
      />
    </>
  );
  const subtitle = [
    `@${user.username}`,
    t('review.identity.joined', { date: formatDate(joinedAt) }),
    t('review.identity.attempt', { count: previousReasons.length + 1 }),
  ].join(' · ');

  return (
    <ReviewDetail user={user} subtitle={subtitle} actions={actions}>
      <ReviewFiles
        files={DOCUMENT_ORDER.map((kind) => ({
          label: t(`verification.steps.${kind}.name`),
          url: `/review/verifications/${id}/documents/${kind}`,
        }))}
      />
      {previousReasons.length > 0 && (
        <ReviewFact
          label={t('review.identity.previousReasons')}
          value={previousReasons.join('\n')}
        />
      )}
    </ReviewDetail>
  );
}
