import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { VerificationFlow } from '@/components/modules/verification/verification-flow';
import { VerificationIntro } from '@/components/modules/verification/verification-intro';
import { VerificationResult } from '@/components/modules/verification/verification-result';
import { usePermission } from '@/hooks/app/use-permission';
import { useVerification } from '@/hooks/verification/use-verification';
import type { ScreenProps } from '@/navigation/routes';

export function VerifyIdentityScreen({
  route,
}: ScreenProps<'VerifyIdentity'>): ReactElement {
  const { t } = useTranslation();
  const query = useVerification();
  const camera = usePermission('camera');
  const [isStarted, setIsStarted] = useState(route.params?.isResumed === true);
  const verification = query.data;

  if (!verification || camera.status === null) {
    const skeleton = <ListSkeleton rowCount={3} />;

    return (
      <Screen header={<Header title={t('verification.title')} />}>
        <QueryState query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryState>
      </Screen>
    );
  }

  const { status, resubmissionAllowedAt } = verification;
  const canSubmit =
    status === 'none' || (status === 'rejected' && !resubmissionAllowedAt);

  // A denied camera is explained at once. A submission ends the flow.
  if (!isStarted && status === 'none' && camera.status === 'denied') {
    setIsStarted(true);
  } else if (isStarted && !canSubmit) {
    setIsStarted(false);
  }

  if (isStarted && canSubmit) {
    return <VerificationFlow camera={camera} />;
  }

  return status === 'none' ? (
    <VerificationIntro onStart={() => setIsStarted(true)} />
  ) : (
    <VerificationResult
      verification={verification}
      onResubmit={() => setIsStarted(true)}
    />
  );
}
