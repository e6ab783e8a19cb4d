import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionButton } from '@/components/modules/review/decision-button';
import { ReviewDetail } from '@/components/modules/review/review-detail';
import { ReviewFact } from '@/components/modules/review/review-fact';
import { ReviewFiles } from '@/components/modules/review/review-files';
import { ReviewQueue } from '@/components/modules/review/review-queue';
import { Pill } from '@/components/ui/pill';
import { useReviewQueue } from '@/hooks/review/use-review-queries';
import type { Schemas } from '@/services/api/types';

const MEDIA_HEIGHT = 220;
const DECISION_VARIANTS = {
  suspend_account: 'dangerSecondary',
  remove_content: 'secondary',
  dismiss: 'primary',
} as const;

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReviewQueue('reports', (api, cursor, signal) =>
    api.GET('/review/reports', { params: { query: { cursor } }, signal }),
  );

  return (
    <ReviewQueue
      query={query}
      getRow={({ id, reportedUser, createdAt }) => ({
        id,
        user: reportedUser,
        waitingSince: createdAt,
      })}
      renderDetail={(report) => <ReportDetail report={report} />}
      emptyDescription={t('review.report.empty')}
    />
  );
}

function ReportDetail({
  report,
}: {
  report: Schemas['OpenReport'];
}): ReactElement {
  const { t } = useTranslation();
  const { id, reportedUser, reporter, targetType, mediaRefs } = report;
  const name = reportedUser.displayName;
  const isProfile = targetType === 'user';

  function renderDecision(decision: Schemas['ReportDecision']): ReactElement {
    const key = `review.report.decisions.${decision}` as const;
    const content = t(`review.report.contents.${targetType}`);

    return (
      <DecisionButton
        requiresReason={decision !== 'dismiss'}
        variant={DECISION_VARIANTS[decision]}
        label={t(`${key}.label`)}
        title={t(`${key}.title`, { name, content })}
        description={t(`${key}.description`, { content })}
        confirmLabel={t(`${key}.confirm`)}
        successMessage={t(`${key}.done`)}
        decide={(api, reason) =>
          api.POST('/review/reports/{reportId}/decision', {
            params: { path: { reportId: id } },
            body: { decision, reason },
          })
        }
      />
    );
  }

  const actions = (
    <>
      {renderDecision('suspend_account')}
      {(!isProfile || mediaRefs.length > 0) && renderDecision('remove_content')}
      {renderDecision('dismiss')}
    </>
  );
  const subtitle = [
    `@${reportedUser.username}`,
    t('review.report.count', { count: report.otherReportCount + 1 }),
  ].join(' · ');

  return (
    <ReviewDetail
      user={reportedUser}
      subtitle={subtitle}
      status={
        <Pill tone="danger" label={t(`reports.reasons.${report.reason}`)} />
      }
      actions={actions}
    >
      <ReviewFact
        label={t(`review.report.targets.${targetType}`)}
        value={
          isProfile ? name : (report.contentText ?? t('review.report.noText'))
        }
        note={
          targetType === 'message' ? t('review.report.messageNote') : undefined
        }
      />
      {mediaRefs.length > 0 && (
        <ReviewFiles
          height={MEDIA_HEIGHT}
          files={mediaRefs.map((ref, index) => ({
            label: t('review.report.file', { number: index + 1 }),
            url: `/review/reports/${id}/media/${ref}`,
          }))}
        />
      )}
      <ReviewFact
        label={t('review.report.reporter', {
          name: reporter.displayName,
          username: reporter.username,
        })}
        value={report.details ?? t('review.report.noDetails')}
      />
    </ReviewDetail>
  );
}
