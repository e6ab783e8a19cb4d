import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatDateTime } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';

import { BenefitList } from './benefit-list';
import { PrivacyNote } from './privacy-note';
import { VerificationHero } from './verification-hero';

interface Props {
  verification: Schemas['Verification'];
  onResubmit(): void;
}

/** The state of a submitted request. */
export function VerificationResult({
  verification,
  onResubmit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, submittedAt, reason, resubmissionAllowedAt } = verification;

  const footer =
    status === 'rejected' ? (
      <>
        {resubmissionAllowedAt && (
          <Banner
            icon="time-outline"
            message={t('verification.rejected.wait', {
              time: formatDateTime(resubmissionAllowedAt),
            })}
          />
        )}
        <Button
          label={t('verification.rejected.resubmit')}
          disabled={resubmissionAllowedAt !== null}
          onPress={onResubmit}
        />
      </>
    ) : (
      <Button label={t('common.done')} onPress={navigation.goBack} />
    );

  return (
    <Screen
      scrollable
      header={<Header title={t('verification.title')} />}
      footer={footer}
    >
      {status === 'pending' && (
        <>
          <VerificationHero
            icon="document-text"
            accentIcon="time"
            title={t('verification.pending.title')}
            description={t('verification.pending.description')}
          />
          <ListGroup>
            <ListRow
              icon="cloud-done-outline"
              title={t('verification.pending.submitted')}
              description={
                submittedAt ? formatDateTime(submittedAt) : undefined
              }
              trailing={
                <Pill tone="warning" label={t('verification.pending.status')} />
              }
            />
          </ListGroup>
          <PrivacyNote />
        </>
      )}
      {status === 'verified' && (
        <>
          <VerificationHero
            icon="shield-checkmark"
            title={t('verification.verified.title')}
            description={t('verification.verified.description')}
          />
          <BenefitList />
        </>
      )}
      {status === 'rejected' && (
        <>
          <VerificationHero
            icon="shield-half"
            accentIcon="alert"
            title={t('verification.rejected.title')}
            description={t('verification.rejected.description')}
          />
          <ListGroup title={t('verification.rejected.reason')}>
            <ListRow icon="chatbox-ellipses-outline" title={reason ?? ''} />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
